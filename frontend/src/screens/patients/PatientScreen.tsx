import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Row } from '../../components/Stack';
import { formatCountry } from '../../shared/format/countries';
import { formatDate, formatTime, getAge, getDateKey } from '../../shared/format/dateTime';
import { usePatientSummaryQuery, type PatientSummary } from '../../shared/hooks/patients';
import { useTimeDependentText } from '../../shared/hooks/useTimeDependentText';
import { useRouteParams } from '../../shared/navigation';
import { createStyles } from '../../shared/theme';
import { VerifyCard } from '../hormones/VerifyCard';
import { MarkerTiles } from './MarkerTiles';
import { SummaryRows } from './SummaryRows';

type Patient = PatientSummary['patient'];

export function PatientScreen() {
  const { t } = useTranslation();
  const { patientId } = useRouteParams<'Patient'>();
  const query = usePatientSummaryQuery(patientId);

  return (
    <Screen
      header={
        query.data ? (
          <PatientHeader patient={query.data.patient} />
        ) : (
          <ScreenHeader variant="back" title={t('patients.title')} />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query}>
        {(summary) => (
          <>
            <PatientNotices patient={summary.patient} />
            {summary.unverifiedResults[0] && (
              <VerifyCard
                key={summary.unverifiedResults[0].id}
                result={summary.unverifiedResults[0]}
              />
            )}
            <MarkerTiles summary={summary} />
            <SummaryRows summary={summary} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function PatientHeader({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const params = { patientId: patient.id };
  const subtitle = useTimeDependentText(() =>
    t('patients.subtitle', {
      age: getAge(patient.dateOfBirth, getDateKey(Date.now(), patient.timeZone)),
      country: formatCountry(patient.country),
      time: formatTime(Date.now(), patient.timeZone),
    }),
  );

  return (
    <ScreenHeader variant="back" title={patient.fullName} subtitle={subtitle}>
      <Row wrap>
        <Button
          size="small"
          icon="message-text-outline"
          label={t('patients.message')}
          // The thread links here, so `pop` returns to it instead of opening a second copy.
          onPress={() => navigation.navigate('Thread', params, { pop: true })}
          style={styles.action}
        />
        <Button
          variant="secondary"
          size="small"
          icon="bullhorn-outline"
          label={t('patients.postUpdate')}
          onPress={() => navigation.navigate('ComposeUpdate', params)}
          style={styles.action}
        />
      </Row>
    </ScreenHeader>
  );
}

function PatientNotices({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  return (
    <>
      {patient.deletionRequestedAt !== null && (
        <Banner
          tone="warning"
          icon="account-remove-outline"
          title={t('patients.notices.deletionTitle')}
          message={t('patients.notices.deletionMessage', {
            date: formatDate(patient.deletionRequestedAt, 'dayMonth'),
          })}
        />
      )}
      {patient.status === 'discharged' && (
        <Banner
          icon="account-arrow-right-outline"
          title={t('patients.notices.dischargedTitle')}
          message={t('patients.notices.dischargedMessage')}
        />
      )}
    </>
  );
}

const useStyles = createStyles(() => ({ action: { flexGrow: 1 } }));
