import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useDeleteDraftMutation, type Invoice } from '../../shared/hooks/billing';
import { showToastOnSuccess } from './showToastOnSuccess';
import { VoidSheet } from './VoidSheet';

export function CoordinatorActions({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteDraft = useDeleteDraftMutation(invoice);
  const [openOverlay, setOpenOverlay] = useState<'delete' | 'void' | null>(null);
  const isDraft = invoice.status === 'draft';
  const isVoidable = invoice.status === 'issued' || invoice.status === 'failed';

  function closeOverlay() {
    setOpenOverlay(null);
    deleteDraft.reset();
  }

  function deleteAndLeave() {
    const request = deleteDraft.mutateAsync().then(() => navigation.goBack());
    showToastOnSuccess(request, t('billing.deleteDraft.done'));
  }

  return (
    <>
      <RowGroup>
        {!isDraft && (
          <ListRow
            icon="message-text-outline"
            title={t('billing.invoice.messagePatient')}
            onPress={() => navigation.navigate('Thread', { patientId: invoice.patientId })}
          />
        )}
        {isVoidable && (
          <ListRow
            icon="cancel"
            tone="danger"
            title={t('billing.void.action')}
            onPress={() => setOpenOverlay('void')}
          />
        )}
        {isDraft && (
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title={t('billing.deleteDraft.action')}
            onPress={() => setOpenOverlay('delete')}
          />
        )}
      </RowGroup>
      {openOverlay === 'void' && <VoidSheet invoice={invoice} onClose={closeOverlay} />}
      <ConfirmDialog
        visible={openOverlay === 'delete'}
        title={t('billing.deleteDraft.title')}
        message={t('billing.deleteDraft.message')}
        confirmLabel={t('common.actions.delete')}
        destructive
        busy={deleteDraft.isPending}
        error={deleteDraft.error}
        requiresConnection
        onConfirm={deleteAndLeave}
        onCancel={closeOverlay}
      />
    </>
  );
}
