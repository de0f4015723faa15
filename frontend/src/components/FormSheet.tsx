import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  destructive?: boolean;
  isDirty: boolean;
  mutation: { isPending: boolean; error: unknown };
  /** Replaces the usual banner for `mutation.error`. */
  errorBanner?: ReactNode;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet whose form is sent by `mutation`. Mount it only while it is open. */
export function FormSheet({
  submitLabel,
  destructive,
  mutation,
  errorBanner = <ErrorBanner error={mutation.error} />,
  onSubmit,
  ...sheetProps
}: FormSheetProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      {errorBanner}
      <Button
        requiresConnection
        variant={destructive ? 'danger' : 'primary'}
        label={submitLabel ?? t('common.actions.save')}
        busy={mutation.isPending}
        onPress={onSubmit}
      />
    </>
  );
  return <BottomSheet visible busy={mutation.isPending} footer={footer} {...sheetProps} />;
}
