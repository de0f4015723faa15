import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { Appointment } from '../../shared/hooks/appointments';
import { usePatientQuery } from '../../shared/hooks/patient';
import { useSession } from '../../shared/stores/session';
import { isUpcoming } from './rules';
import { useAudience } from './useAudience';

/** Explains a cancellation, or what the appointment is waiting for. */
export function AppointmentNotice({ appointment, now }: { appointment: Appointment; now: number }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const audience = useAudience();
  const { data: patient } = usePatientQuery(appointment.patientId);
  const { cancelledBy, doctorId, doctorName: name } = appointment;

  if (cancelledBy) {
    const actor = cancelledBy === 'patient' && audience === 'patient' ? 'you' : cancelledBy;
    return (
      <Banner
        title={t(`appointments.notices.cancelledBy.${actor}`)}
        message={appointment.cancellationReason ?? undefined}
      />
    );
  }
  if (!isUpcoming(appointment, now)) return null;
  if (patient && patient.doctor?.id !== doctorId) {
    return (
      <Banner
        tone="warning"
        title={t('appointments.notices.formerDoctorTitle')}
        message={t(`appointments.notices.formerDoctorMessage.${audience}`, { name })}
      />
    );
  }
  if (appointment.status !== 'requested' || doctorId === userId) return null;
  return (
    <Banner
      tone="warning"
      icon="clock-outline"
      message={t('appointments.notices.requested', { name })}
    />
  );
}
