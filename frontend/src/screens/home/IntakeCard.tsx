import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Schemas } from '../../shared/api/types';
import { useIntakeQuery } from '../../shared/hooks/intake';
import { i18n } from '../../shared/i18n';
import { useSession } from '../../shared/stores/session';

type Intake = Schemas['IntakeProgress'];

const SECONDS_PER_QUESTION = 20;

function describeProgress({ status, percent, remainingQuestionCount }: Intake): string {
  if (status === 'submitted') return i18n.t('home.intake.submitted');
  if (percent === 100) return i18n.t('home.intake.readyToSubmit');
  const count = Math.ceil((remainingQuestionCount * SECONDS_PER_QUESTION) / 60);
  return i18n.t(percent === 0 ? 'home.intake.notStarted' : 'home.intake.remaining', { count });
}

export function IntakeCard({ intake }: { intake: Intake }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { percent, status } = intake;
  // Loads a draft in the background, so that it can be opened and answered offline.
  useIntakeQuery(useSession().userId, { enabled: status === 'draft' });

  return (
    <Card onPress={() => navigation.navigate('Intake')}>
      <Row gap="md">
        <IconTile
          icon={status === 'draft' ? 'clipboard-text-outline' : 'clipboard-check-outline'}
        />
        <Stack fill gap="xxs">
          <Text variant="bodyStrong">{t('home.intake.title')}</Text>
          <Text variant="label" color="textMuted">
            {describeProgress(intake)}
          </Text>
        </Stack>
        <Text variant="heading" color="primary">
          {t('home.intake.percent', { percent })}
        </Text>
      </Row>
      {status === 'draft' && (
        <ProgressBar percent={percent} label={t('home.intake.progressLabel')} />
      )}
    </Card>
  );
}
