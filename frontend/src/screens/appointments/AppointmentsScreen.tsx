import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { getDateKey } from '../../shared/format/dateTime';
import { useAppointmentsQuery, type Appointment } from '../../shared/hooks/appointments';
import { usePatientQuery } from '../../shared/hooks/patient';
import { useRouteParams } from '../../shared/navigation';
import { useSession } from '../../shared/stores/session';
import { AppointmentCard } from './AppointmentCard';
import { RestrictedState, RestrictionBanner } from './BookingUnavailable';
import { getBookingRestriction } from './rules';
import { useAudience } from './useAudience';
import { useUpcomingAppointments } from './useUpcomingAppointments';

const PERIODS = ['upcoming', 'past'] as const;

export function AppointmentsScreen() {
  return <AppointmentList patientId={useSession().userId} />;
}

export function PatientAppointmentsScreen() {
  const { patientId } = useRouteParams<'PatientAppointments'>();
  const { data: patient } = usePatientQuery(patientId);
  return <AppointmentList patientId={patientId} subtitle={patient?.fullName} />;
}

function getYear({ start }: Appointment): string {
  return getDateKey(start).slice(0, 4);
}

function AppointmentList({ patientId, subtitle }: { patientId: string; subtitle?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const audience = useAudience();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const query = useAppointmentsQuery(patientId, period);
  const restriction = getBookingRestriction(usePatientQuery(patientId).data);
  const isPast = period === 'past';
  const fetchedAppointments = query.data ?? [];
  const upcomingAppointments = useUpcomingAppointments(isPast ? [] : fetchedAppointments);
  const appointments = isPast ? fetchedAppointments : upcomingAppointments;
  const hasChangeRule = audience === 'patient' && !isPast && !restriction;

  function renderEmptyState() {
    if (restriction && !isPast) return <RestrictedState restriction={restriction} />;
    return (
      <EmptyState
        illustration="calendar"
        title={t(`appointments.list.${period}Title`)}
        message={
          isPast
            ? t('appointments.list.pastMessage')
            : t(`appointments.list.upcomingMessage.${audience}`)
        }
      />
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          variant={audience === 'patient' ? 'large' : 'back'}
          title={t('appointments.title')}
          subtitle={subtitle}
        >
          <SegmentedControl
            label={t('appointments.periods.label')}
            options={PERIODS.map((value) => ({ value, label: t(`appointments.periods.${value}`) }))}
            value={period}
            onChange={setPeriod}
          />
        </ScreenHeader>
      }
      footerVariant="plain"
      footer={
        query.data &&
        !restriction && (
          <Button
            icon="plus"
            label={t('appointments.book')}
            requiresConnection
            onPress={() => navigation.navigate('BookAppointment', { patientId })}
          />
        )
      }
    >
      <QueryBoundary query={query}>
        {() => (
          <CardList
            key={period}
            variant="cards"
            items={appointments}
            keyExtractor={(appointment) => appointment.id}
            renderItem={(appointment) => <AppointmentCard appointment={appointment} />}
            getSectionTitle={isPast ? getYear : undefined}
            pagination={query}
            onRefresh={query.refetch}
            header={
              restriction &&
              appointments.length > 0 && <RestrictionBanner restriction={restriction} />
            }
            footer={
              hasChangeRule &&
              appointments.length > 0 && (
                <Text variant="label" color="textMuted" align="center">
                  {t('appointments.list.changeRule')}
                </Text>
              )
            }
            empty={renderEmptyState()}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
