import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormFields';
import { useRequestDeletionMutation } from '../../shared/hooks/privacy';
import { i18n } from '../../shared/i18n';

const deletionFormSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .pipe(z.literal('DELETE', i18n.t('privacy.deletion.confirmInvalid'))),
});

export function DeletionForm() {
  const { t } = useTranslation();
  const requestDeletion = useRequestDeletionMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(deletionFormSchema),
    defaultValues: { confirmation: '' },
  });
  const submitRequest = handleSubmit(() => requestDeletion.mutate());

  return (
    <Card>
      <FormTextField
        control={control}
        name="confirmation"
        label={t('privacy.deletion.confirmLabel')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <ErrorBanner error={requestDeletion.error} />
      <Button
        variant="danger"
        label={t('privacy.deletion.title')}
        busy={requestDeletion.isPending}
        disabled={!formState.isValid}
        onDisabledPress={formState.isValid ? undefined : submitRequest}
        requiresConnection
        onPress={submitRequest}
      />
    </Card>
  );
}
