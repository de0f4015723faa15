import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from './FormFields';
import { FormSheet } from './FormSheet';
import { showToast } from './Toast';

interface ReasonSheetProps {
  title: string;
  subtitle?: string;
  label: string;
  hint: string;
  placeholder?: string;
  maxLength: number;
  requiredMessage: string;
  submitLabel: string;
  successMessage: string;
  destructive?: boolean;
  /** Takes the trimmed reason. */
  mutation: UseMutationResult<unknown, Error, string>;
  onClose: () => void;
  /** Shown above the field. */
  children?: ReactNode;
}

/** Asks for the reason that an action requires, and sends it. Mount it only while it is open. */
export function ReasonSheet({
  title,
  subtitle,
  requiredMessage,
  submitLabel,
  successMessage,
  destructive,
  mutation,
  onClose,
  children,
  ...fieldProps
}: ReasonSheetProps) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ reason: z.string().trim().min(1, requiredMessage) })),
    defaultValues: { reason: '' },
  });

  function closeSheet() {
    mutation.reset();
    onClose();
  }

  const sendReason = handleSubmit(({ reason }) =>
    mutation.mutate(reason, {
      onSuccess: () => {
        showToast(successMessage);
        closeSheet();
      },
    }),
  );

  return (
    <FormSheet
      title={title}
      subtitle={subtitle}
      submitLabel={submitLabel}
      destructive={destructive}
      isDirty={formState.isDirty}
      mutation={mutation}
      onSubmit={sendReason}
      onClose={closeSheet}
    >
      {children}
      <FormTextField control={control} name="reason" multiline {...fieldProps} />
    </FormSheet>
  );
}
