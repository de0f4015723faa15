import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormFields';
import { showToast } from '../../components/Toast';
import { MAX_NOTE_LENGTH } from './schemas';

interface ReasonSheetProps {
  text: Record<'title' | 'label' | 'hint' | 'required' | 'submit' | 'success', string>;
  mutation: UseMutationResult<unknown, Error, string>;
  onClose: () => void;
  /** Shown above the field. */
  children?: ReactNode;
}

/** Asks for the reason of an edit request or of its decline. */
export function ReasonSheet({ text, mutation, onClose, children }: ReasonSheetProps) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ reason: z.string().trim().min(1, text.required) })),
    defaultValues: { reason: '' },
  });

  function closeSheet() {
    mutation.reset();
    onClose();
  }

  const sendReason = handleSubmit(({ reason }) =>
    mutation.mutate(reason, {
      onSuccess: () => {
        showToast(text.success);
        closeSheet();
      },
    }),
  );

  return (
    <BottomSheet
      visible
      title={text.title}
      isDirty={formState.isDirty}
      busy={mutation.isPending}
      onClose={closeSheet}
      footer={
        <Button
          label={text.submit}
          busy={mutation.isPending}
          requiresConnection
          onPress={sendReason}
        />
      }
    >
      {children}
      <FormTextField
        control={control}
        name="reason"
        label={text.label}
        hint={text.hint}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      <ErrorBanner error={mutation.error} />
    </BottomSheet>
  );
}
