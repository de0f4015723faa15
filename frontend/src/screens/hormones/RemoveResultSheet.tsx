import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormFields';
import { showToast } from '../../components/Toast';
import { useRemoveHormoneResultMutation, type HormoneResult } from '../../shared/hooks/hormones';
import { i18n } from '../../shared/i18n';
import { PatientIdentity } from '../patients/PatientIdentity';
import { formatResult, formatResultOrigin } from './format';

const MAX_REASON_LENGTH = 300;

const removalSchema = z.object({
  reason: z.string().trim().min(1, i18n.t('hormones.removal.reasonRequired')),
});

interface RemoveResultSheetProps {
  result: HormoneResult;
  onClose: () => void;
}

export function RemoveResultSheet({ result, onClose }: RemoveResultSheetProps) {
  const { t } = useTranslation();
  const removal = useRemoveHormoneResultMutation(result);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(removalSchema),
    defaultValues: { reason: '' },
  });

  function finishRemoval() {
    showToast(t('hormones.removal.done'));
    onClose();
  }

  return (
    <BottomSheet
      visible
      isDirty={formState.isDirty}
      busy={removal.isPending}
      title={t('hormones.removal.action')}
      subtitle={`${result.marker} ${formatResult(result)} · ${formatResultOrigin(result)}`}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={removal.error} />
          <Button
            requiresConnection
            variant="danger"
            label={t('hormones.removal.action')}
            busy={removal.isPending}
            onPress={handleSubmit((body) => removal.mutate(body, { onSuccess: finishRemoval }))}
          />
        </>
      }
    >
      <PatientIdentity patientId={result.patientId} />
      <FormTextField
        multiline
        control={control}
        name="reason"
        label={t('hormones.removal.reason')}
        hint={t('hormones.removal.reasonHint')}
        maxLength={MAX_REASON_LENGTH}
      />
    </BottomSheet>
  );
}
