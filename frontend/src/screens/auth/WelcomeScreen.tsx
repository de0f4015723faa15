import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormFields';
import { SosButton } from '../../components/SosButton';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useRequestCodeMutation } from '../../shared/hooks/auth';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { useSessionStore } from '../../shared/stores/session';
import { createStyles, useTheme } from '../../shared/theme';
import { HelpButton } from './HelpButton';
import type { AuthScreenProps } from './routes';
import { emailFormSchema } from './schemas';
import { WelcomeArtwork } from './WelcomeArtwork';

/** The narrowest window in which the display type sets the title on two lines. */
const MIN_DISPLAY_WIDTH = 375;

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { compactFontScale, sizes, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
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
    <View style={styles.screen}>
      <View style={[styles.sos, { top: insets.top + spacing.md }]}>
        <SosButton />
      </View>
      <KeyboardAwareScrollView
        bottomOffset={sizes.control + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <WelcomeArtwork />
        <Stack gap="xl" style={styles.body}>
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
        </Stack>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  sos: { position: 'absolute', right: spacing.lg, zIndex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  body: { paddingHorizontal: spacing.xl },
}));
