import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';
import { ListRow } from './ListRow';
import { showToast } from './Toast';

interface DeleteRowProps {
  text: Record<'action' | 'title' | 'message' | 'done', string>;
  mutation: UseMutationResult<unknown, Error, void>;
  onDeleted: () => void;
}

/** A row that deletes a record once the user has confirmed it. */
export function DeleteRow({ text, mutation, onDeleted }: DeleteRowProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog() {
    setIsConfirming(false);
    mutation.reset();
  }

  function finishDeletion() {
    showToast(text.done);
    onDeleted();
  }

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        tone="danger"
        title={text.action}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={text.title}
        message={text.message}
        confirmLabel={t('common.actions.delete')}
        mutation={mutation}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: finishDeletion })}
        onCancel={closeDialog}
      />
    </>
  );
}
