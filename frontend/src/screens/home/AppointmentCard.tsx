import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/StatusBadge';
import type { Schemas } from '../../shared/api/types';
import { formatClinicTime, formatDateTime, formatDaysUntil } from '../../shared/format/dateTime';
import { useTimeDependentText } from '../../shared/hooks/useTimeDependentText';
import { navigateToTab } from '../../shared/navigation';
import { HeroCard } from './HeroCard';

/** The next appointment, or else whether and how the patient can book one. */
export function AppointmentCard({ home }: { home: Schemas['HomeResponse'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nextAppointment, doctorName, status } = home;

  if (nextAppointment) {
    return <NextAppointment appointment={nextAppointment} clinicTimeZone={home.clinicTimeZone} />;
  }
  if (doctorName === null) {
    return (
      <HeroCard
        overline={t('home.noDoctor.overline')}
        title={t('home.noDoctor.title')}
        message={t('home.noDoctor.message')}
      />
    );
  }
  if (status === 'discharged' || home.deletionRequestedAt !== null) {
    return (
      <HeroCard
        overline={t('home.bookingClosed.overline')}
        title={t('home.bookingClosed.title')}
        message={t('home.bookingClosed.message')}
        onPress={() => navigateToTab('Appointments')}
      />
    );
  }
  return (
    <HeroCard
      overline={t(status === 'registering' ? 'home.booking.welcome' : 'home.booking.overline')}
      title={t('home.booking.title')}
      message={t('home.booking.message')}
      detail={{ icon: 'calendar-plus', text: t('home.booking.doctor', { doctorName }) }}
      onPress={() => navigation.navigate('BookAppointment')}
    />
  );
}

interface NextAppointmentProps {
  appointment: Schemas['AppointmentResponse'];
  clinicTimeZone: string;
}

function NextAppointment({ appointment, clinicTimeZone }: NextAppointmentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, start, mode, status, doctorName } = appointment;
  const when = useTimeDependentText(() => formatDaysUntil(start));
  const clinicTime = formatClinicTime(start, clinicTimeZone);

  return (
    <HeroCard
      overline={t('home.appointment.overline', { when })}
      badge={
        status === 'confirmed' ? (
          <StatusBadge tone="success" icon="check" label={t('home.appointment.confirmed')} />
        ) : (
          <StatusBadge
            tone="warning"
            icon="clock-outline"
            label={t('home.appointment.requested')}
          />
        )
      }
      title={formatDateTime(start)}
      message={clinicTime ? t('home.appointment.clinicTime', { time: clinicTime }) : undefined}
      detail={{
        icon: mode === 'video' ? 'video-outline' : 'map-marker-outline',
        text: t(`home.appointment.${mode}`, { doctorName }),
      }}
      onPress={() => navigation.navigate('Appointment', { appointmentId: id })}
    />
  );
}
