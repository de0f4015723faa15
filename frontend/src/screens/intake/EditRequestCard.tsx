import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ReasonSheet } from '../../components/ReasonSheet';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { formatDateTime } from '../../shared/format/dateTime';
import {
  useApproveEditMutation,
  useDeclineEditMutation,
  type Intake,
} from '../../shared/hooks/intake';
import { useSession } from '../../shared/stores/session';
import { PatientIdentity } from '../patients/PatientIdentity';
import { MAX_NOTE_LENGTH } from './schemas';

interface EditRequestCardProps {
  patientId: string;
  request: NonNullable<Intake['editRequest']>;
}

/** An open edit request, for staff. Only the coordinator can decide on it. */
export function EditRequestCard({ patientId, request }: EditRequestCardProps) {
  const { t } = useTranslation();
  const { role } = useSession();
  return (
    <Card>
      <CardHeading
        icon="pencil-outline"
        tone="warning"
        title={t('intake.staff.requestTitle')}
        subtitle={t('intake.staff.requestDate', { date: formatDateTime(request.createdAt) })}
      />
      <Text selectable>{request.reason}</Text>
      {role === 'coordinator' ? (
        <DecisionButtons patientId={patientId} request={request} />
      ) : (
        <Text variant="label" color="textMuted">
          {t('intake.staff.awaitingCoordinator')}
        </Text>
      )}
    </Card>
  );
}

function DecisionButtons({ patientId, request }: EditRequestCardProps) {
  const { t } = useTranslation();
  const approval = useApproveEditMutation(patientId, request.id);
  const decline = useDeclineEditMutation(patientId, request.id);
  const [decision, setDecision] = useState<'approve' | 'decline'>();

  function closeDecision() {
    approval.reset();
    setDecision(undefined);
  }

  function approveRequest() {
    approval.mutate(undefined, {
      onSuccess: () => {
        showToast(t('intake.staff.approved'));
        closeDecision();
      },
    });
  }

  return (
    <>
      <Row align="flex-start">
        <Stack fill>
          <Button
            variant="secondary"
            size="small"
            label={t('intake.staff.decline')}
            requiresConnection
            onPress={() => setDecision('decline')}
          />
        </Stack>
        <Stack fill>
          <Button
            size="small"
            label={t('intake.staff.approve')}
            requiresConnection
            onPress={() => setDecision('approve')}
          />
        </Stack>
      </Row>
      <ConfirmDialog
        visible={decision === 'approve'}
        title={t('intake.staff.approveTitle')}
        message={t('intake.staff.approveMessage')}
        confirmLabel={t('intake.staff.approve')}
        mutation={approval}
        onConfirm={approveRequest}
        onCancel={closeDecision}
      >
        <PatientIdentity patientId={patientId} />
      </ConfirmDialog>
      {decision === 'decline' && (
        <ReasonSheet
          title={t('intake.staff.declineTitle')}
          label={t('intake.staff.declineLabel')}
          hint={t('intake.staff.declineHint')}
          requiredMessage={t('intake.staff.declineRequired')}
          submitLabel={t('intake.staff.decline')}
          successMessage={t('intake.staff.declined')}
          maxLength={MAX_NOTE_LENGTH}
          mutation={decline}
          onClose={closeDecision}
        >
          <PatientIdentity patientId={patientId} />
        </ReasonSheet>
      )}
    </>
  );
}
