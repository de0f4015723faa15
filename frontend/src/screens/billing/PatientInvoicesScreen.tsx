import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePatientQuery } from '../../shared/hooks/patient';
import { useRouteParams } from '../../shared/navigation';
import { useSession } from '../../shared/stores/session';
import { InvoiceList } from './InvoiceList';

export function PatientInvoicesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { patientId } = useRouteParams<'PatientInvoices'>();
  const { data: patient } = usePatientQuery(patientId);
  const isCoordinator = useSession().role === 'coordinator';

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          variant="back"
          title={t('billing.list.staffTitle')}
          subtitle={patient?.fullName}
        />
      }
      footerVariant="plain"
      footer={
        isCoordinator &&
        patient && (
          <Button
            icon="plus"
            label={t('billing.list.newInvoice')}
            requiresConnection
            onPress={() => navigation.navigate('InvoiceEditor', { patientId })}
          />
        )
      }
    >
      <InvoiceList
        patientId={patientId}
        emptyMessage={t(`billing.list.${isCoordinator ? 'emptyCoordinator' : 'emptyDoctor'}`)}
      />
    </Screen>
  );
}
