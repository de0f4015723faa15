import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormFields';
import { IconTile } from '../../components/IconTile';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { i18n } from '../../shared/i18n';

const MAX_PASSWORD_LENGTH = 127;

const passwordSchema = z.object({
  password: z.string().min(1, i18n.t('documents.password.required')),
});

interface PasswordFormProps {
  busy: boolean;
  isRejected: boolean;
  onSubmit: (password: string) => void;
}

export function PasswordForm({ busy, isRejected, onSubmit }: PasswordFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { password: '' },
  });
  const submitPassword = handleSubmit(({ password }) => onSubmit(password));

  return (
    <Card>
      <IconTile icon="lock-outline" />
      <Stack gap="xs">
        <Text role="heading" variant="heading">
          {t('documents.password.title')}
        </Text>
        <Text color="textMuted">{t('documents.password.message')}</Text>
      </Stack>
      <FormTextField
        secureTextEntry
        control={control}
        name="password"
        label={t('documents.password.label')}
        hint={t('documents.password.hint')}
        maxLength={MAX_PASSWORD_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitPassword()}
      />
      {isRejected && <Banner tone="danger" message={t('documents.password.wrong')} />}
      <Button
        requiresConnection
        label={t('documents.password.submit')}
        busy={busy}
        onPress={submitPassword}
      />
    </Card>
  );
}
