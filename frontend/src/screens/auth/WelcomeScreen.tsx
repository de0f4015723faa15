import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormFields';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useRequestCodeMutation } from '../../shared/hooks/auth';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { useSessionStore } from '../../shared/stores/session';
import { useTheme } from '../../shared/theme';
import { ArtworkScreen } from './ArtworkScreen';
import { HelpButton } from './HelpButton';
import type { AuthScreenProps } from './routes';
import { emailFormSchema } from './schemas';

/** The narrowest window in which the display type sets the title on two lines. */
const MIN_DISPLAY_WIDTH = 375;

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { compactFontScale } = useTheme();
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isOnline = useIsOnline();
  const hasSessionExpired = useSessionStore((state) => state.hasExpired);
  const requestCode = useRequestCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });

  const submitEmail = handleSubmit(({ email }) => {
    if (requestCode.isPending) return;
    requestCode.mutate(email, { onSuccess: () => navigation.navigate('CodeEntry', { email }) });
  });

  return (
    <ArtworkScreen>
      <Stack gap="sm">
        <Text
          role="heading"
          variant={width < MIN_DISPLAY_WIDTH || isLargeText ? 'title' : 'display'}
          maxFontSizeMultiplier={compactFontScale}
        >
          {t('auth.welcome.title')}
        </Text>
        <Text color="textMuted">{t('auth.welcome.subtitle')}</Text>
      </Stack>
      <Stack>
        {hasSessionExpired && <Banner message={t('errors.unauthenticated')} />}
        {isOnline ? (
          <ErrorBanner error={requestCode.error} />
        ) : (
          <Banner tone="warning" icon="wifi-off" message={t('auth.welcome.offline')} />
        )}
        <FormTextField
          control={control}
          name="email"
          label={t('auth.welcome.emailLabel')}
          placeholder={t('auth.welcome.emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => void submitEmail()}
        />
        <Button
          label={t('auth.welcome.submit')}
          busy={requestCode.isPending}
          onPress={submitEmail}
        />
        <HelpButton />
        <Text variant="caption" color="textMuted" align="center">
          {t('auth.welcome.footnote')}
        </Text>
      </Stack>
    </ArtworkScreen>
  );
}
