import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  visible: boolean;
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardDialog({ visible, onDiscard, onCancel }: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      visible={visible}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      destructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
