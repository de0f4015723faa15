import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/HeroCard';
import type { Schemas } from '../../shared/api/types';
import {
  formatClinicTime,
  formatDate,
  formatDateTime,
  formatDaysUntil,
} from '../../shared/format/dateTime';
import { useTimeDependentText } from '../../shared/hooks/useTimeDependentText';
import { navigateToTab } from '../../shared/navigation';
import { AppointmentStatusBadge } from '../appointments/AppointmentStatusBadge';
import { describeAppointment, MODE_ICONS } from '../appointments/presentation';
import { useHasEnded } from '../appointments/useUpcomingAppointments';

/** The next appointment, or else whether and how the patient can book one. */
export function AppointmentHero({ home }: { home: Schemas['HomeResponse'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nextAppointment, doctorName, status } = home;
  const hasEnded = useHasEnded(nextAppointment);

  if (nextAppointment && hasEnded) {
    // A cached Home does not say whether another appointment follows.
    const date = formatDate(nextAppointment.start, 'weekdayShort');
    return (
      <HeroCard
        overline={t('home.endedAppointment.overline')}
        title={t('home.endedAppointment.title')}
        message={t('home.endedAppointment.message', { date })}
        detail={{ icon: 'arrow-right-circle', text: t('home.endedAppointment.action') }}
        onPress={() => navigateToTab('Appointments')}
      />
    );
  }
  if (nextAppointment) {
    return <NextAppointment appointment={nextAppointment} clinicTimeZone={home.clinicTimeZone} />;
  }
  if (doctorName === null) {
    return (
      <HeroCard
        overline={t('home.welcome')}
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
      overline={t(status === 'registering' ? 'home.welcome' : 'home.booking.overline')}
      title={t('home.booking.title')}
      message={t('home.booking.message')}
      detail={{ icon: 'arrow-right-circle', text: t('home.booking.doctor', { doctorName }) }}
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
  const { id, start, mode, status } = appointment;
  const when = useTimeDependentText(() => formatDaysUntil(start));
  const clinicTime = formatClinicTime(start, clinicTimeZone);

  return (
    <HeroCard
      overline={t('home.nextAppointment', { when })}
      badge={<AppointmentStatusBadge status={status} />}
      title={formatDateTime(start)}
      message={clinicTime ? t('appointments.time.atClinic', { time: clinicTime }) : undefined}
      detail={{ icon: MODE_ICONS[mode], text: describeAppointment(appointment) }}
      onPress={() => navigation.navigate('Appointment', { appointmentId: id })}
    />
  );
}
