import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { StatusBadge } from '../../components/StatusBadge';
import type { Tone } from '../../components/tones';
import type { Appointment } from '../../shared/hooks/appointments';

const BADGE_PROPS: Record<Appointment['status'], { tone: Tone; icon?: IconName }> = {
  requested: { tone: 'warning', icon: 'clock-outline' },
  confirmed: { tone: 'success', icon: 'check' },
  cancelled: { tone: 'neutral', icon: 'close' },
  completed: { tone: 'neutral' },
  no_show: { tone: 'neutral' },
};

export function AppointmentStatusBadge({ status }: Pick<Appointment, 'status'>) {
  const { t } = useTranslation();
  return <StatusBadge label={t(`appointments.statuses.${status}`)} {...BADGE_PROPS[status]} />;
}
