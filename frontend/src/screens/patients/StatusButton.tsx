import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { showToast } from '../../components/Toast';
import type { Schemas } from '../../shared/api/types';
import { usePatientStatusMutation } from '../../shared/hooks/patients';
import { PatientIdentity } from './PatientIdentity';

/** Discharges the patient, or reactivates a discharged one, after a confirmation. */
export function StatusButton({ patient }: { patient: Schemas['PatientResponse'] }) {
  const { t } = useTranslation();
  const mutation = usePatientStatusMutation(patient.id);
  const availableAction = patient.status === 'discharged' ? 'reactivate' : 'discharge';
  // Kept in state, so that a refetch cannot swap the action of an open dialog.
  const [action, setAction] = useState<typeof availableAction>();

  function closeDialog() {
    mutation.reset();
    setAction(undefined);
  }

  return (
    <>
      <Button
        variant={availableAction === 'discharge' ? 'dangerSoft' : 'secondary'}
        label={t(`patients.${availableAction}.action`)}
        requiresConnection
        onPress={() => setAction(availableAction)}
      />
      {action && (
        <ConfirmDialog
          visible
          title={t(`patients.${action}.title`)}
          message={t(`patients.${action}.message`)}
          confirmLabel={t(`patients.${action}.confirm`)}
          destructive={action === 'discharge'}
          mutation={mutation}
          onConfirm={() =>
            mutation.mutate(action, {
              onSuccess: () => {
                showToast(t(`patients.${action}.done`));
                closeDialog();
              },
            })
          }
          onCancel={closeDialog}
        >
          <PatientIdentity patientId={patient.id} />
        </ConfirmDialog>
      )}
    </>
  );
}
