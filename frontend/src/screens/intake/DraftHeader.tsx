import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Row, Stack } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { useIntakeEdits } from '../../shared/hooks/intake';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { useIsSaveScheduled } from './useAutosave';

const BADGES = {
  saved: { tone: 'success', icon: 'cloud-check-outline' },
  saving: { tone: 'neutral', icon: 'cloud-upload-outline' },
  offline: { tone: 'warning', icon: 'cloud-off-outline' },
  refused: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

function useSaveStatus(): keyof typeof BADGES {
  const statuses = useIntakeEdits().map((item) => item.status);
  const isSaveScheduled = useIsSaveScheduled();
  const isOnline = useIsOnline();
  if (isSaveScheduled || statuses.some((status) => status !== 'refused')) {
    return isOnline && !statuses.includes('retrying') ? 'saving' : 'offline';
  }
  return statuses.length > 0 ? 'refused' : 'saved';
}

interface DraftHeaderProps {
  title: string;
  subtitle?: string;
  percent: number;
}

/** The header of every screen of a draft, with the progress and the save status. */
export function DraftHeader({ title, subtitle, percent }: DraftHeaderProps) {
  const { t } = useTranslation();
  const status = useSaveStatus();
  const label = t(`intake.saveStatus.${status}`);
  const isFocused = useIsFocused();

  // The status at opening is not announced, and neither is the brief "Saving" before "Saved".
  const previousStatusRef = useRef(status);
  useEffect(() => {
    const hasChanged = status !== previousStatusRef.current;
    previousStatusRef.current = status;
    if (hasChanged && isFocused && status !== 'saving') {
      AccessibilityInfo.announceForAccessibility(label);
    }
  }, [isFocused, label, status]);

  return (
    <ScreenHeader variant="back" title={title} subtitle={subtitle}>
      <Row gap="md">
        <Stack fill>
          <ProgressBar percent={percent} label={t('intake.progressLabel')} />
        </Stack>
        <StatusBadge label={label} {...BADGES[status]} />
      </Row>
    </ScreenHeader>
  );
}
