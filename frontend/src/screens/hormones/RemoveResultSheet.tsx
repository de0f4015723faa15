import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '../../components/ReasonSheet';
import { useRemoveHormoneResultMutation, type HormoneResult } from '../../shared/hooks/hormones';
import { PatientIdentity } from '../patients/PatientIdentity';
import { formatResult, formatResultOrigin } from './format';

const MAX_REASON_LENGTH = 300;

interface RemoveResultSheetProps {
  result: HormoneResult;
  onClose: () => void;
}

export function RemoveResultSheet({ result, onClose }: RemoveResultSheetProps) {
  const { t } = useTranslation();
  const mutation = useRemoveHormoneResultMutation(result);

  return (
    <ReasonSheet
      destructive
      title={t('hormones.removal.action')}
      subtitle={`${result.marker} ${formatResult(result)} · ${formatResultOrigin(result)}`}
      label={t('hormones.removal.reason')}
      hint={t('hormones.removal.reasonHint')}
      maxLength={MAX_REASON_LENGTH}
      requiredMessage={t('hormones.removal.reasonRequired')}
      submitLabel={t('hormones.removal.action')}
      successMessage={t('hormones.removal.done')}
      mutation={mutation}
      onClose={onClose}
    >
      <PatientIdentity patientId={result.patientId} />
    </ReasonSheet>
  );
}
