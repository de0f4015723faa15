import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { formatDate } from '../../shared/format/dateTime';
import { usePatientQuery } from '../../shared/hooks/patient';
import { useRouteParams } from '../../shared/navigation';
import { Conversation } from './Conversation';

/** One patient's thread, for their doctor or coordinator. */
export function ThreadScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { patientId } = useRouteParams<'Thread'>();
  const { data: patient } = usePatientQuery(patientId);

  return (
    <Conversation
      patientId={patientId}
      header={
        <ScreenHeader
          variant="back"
          title={patient?.fullName ?? t('messages.staffThread.title')}
          subtitle={
            patient &&
            t('messages.staffThread.dateOfBirth', { date: formatDate(patient.dateOfBirth) })
          }
          trailing={
            patient && (
              <IconButton
                icon="card-account-details-outline"
                variant="secondary"
                label={t('messages.staffThread.openPatient')}
                onPress={() => navigation.navigate('Patient', { patientId })}
              />
            )
          }
        />
      }
      empty={
        <EmptyState
          illustration="messages"
          title={t('messages.empty.staffTitle')}
          message={t('messages.empty.staffMessage')}
        />
      }
    />
  );
}
