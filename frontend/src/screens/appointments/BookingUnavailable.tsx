import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import type { Schemas } from '../../shared/api/types';
import type { AppointmentMode } from '../../shared/hooks/appointments';
import { navigateToTab } from '../../shared/navigation';
import { useAudience } from './useAudience';

function useMessageCoordinatorAction() {
  const { t } = useTranslation();
  if (useAudience() === 'staff') return undefined;
  return { label: t('appointments.messageCoordinator'), onPress: () => navigateToTab('Messages') };
}

interface RestrictionProps {
  restriction: Schemas['BookingRestriction'];
}

function useRestrictionContent(restriction: Schemas['BookingRestriction']) {
  const { t } = useTranslation();
  const audience = useAudience();
  const messageAction = useMessageCoordinatorAction();
  return {
    title: t(`appointments.restrictions.${restriction}.title`),
    message: t(`appointments.restrictions.${restriction}.${audience}`),
    action: restriction === 'no_doctor_assigned' ? undefined : messageAction,
  };
}

export function RestrictedState({ restriction }: RestrictionProps) {
  return <EmptyState illustration="calendar" {...useRestrictionContent(restriction)} />;
}

export function RestrictionBanner({ restriction }: RestrictionProps) {
  return <Banner {...useRestrictionContent(restriction)} />;
}

interface NoSlotsStateProps {
  mode: AppointmentMode;
  /** Another mode that has slots. */
  availableMode: AppointmentMode | undefined;
  onSelectMode: (mode: AppointmentMode) => void;
}

export function NoSlotsState({ mode, availableMode, onSelectMode }: NoSlotsStateProps) {
  const { t } = useTranslation();
  const audience = useAudience();
  const messageAction = useMessageCoordinatorAction();
  const modeAction = availableMode && {
    label: t(`appointments.booking.showMode.${availableMode}`),
    onPress: () => onSelectMode(availableMode),
  };
  return (
    <EmptyState
      illustration="calendar"
      title={t(`appointments.booking.noSlotsTitle.${mode}`)}
      message={t(`appointments.booking.noSlotsMessage.${audience}`)}
      action={modeAction ?? messageAction}
    />
  );
}
