import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { SosButton } from '../../components/SosButton';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStyles, useTheme } from '../../shared/theme';
import { WelcomeArtwork } from '../auth/WelcomeArtwork';
import { SignOutButton } from '../settings/SignOutButton';
import { BIOMETRIC_ICONS } from './useBiometricSupport';
import type { BiometricUnlock } from './useBiometricUnlock';

interface LockScreenProps {
  biometricUnlock: BiometricUnlock;
  isRequestingCode: boolean;
  codeError: unknown;
  onRequestCode: () => void;
}

/** It names nobody, since whoever holds the phone can see it. */
export function LockScreen({
  biometricUnlock: { support, isPrompting, hasFailed, openPrompt },
  isRequestingCode,
  codeError,
  onRequestCode,
}: LockScreenProps) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const kind = support?.availability === 'available' ? support.kind : undefined;

  return (
    <View style={styles.screen}>
      <View style={[styles.sos, { top: insets.top + spacing.md }]}>
        <SosButton />
      </View>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <WelcomeArtwork />
        <Stack gap="xl" style={styles.body}>
          <Stack gap="sm">
            <Text role="heading" variant="title" align="center">
              {t('lock.title')}
            </Text>
            {support && (
              <Text color="textMuted" align="center">
                {kind ? t(`lock.message.${kind}`) : t('lock.biometricsMissing')}
              </Text>
            )}
          </Stack>
          <Stack>
            {hasFailed && kind && <Banner tone="danger" message={t('lock.notRecognised')} />}
            <ErrorBanner error={codeError} />
            {kind && (
              <Button
                icon={BIOMETRIC_ICONS[kind]}
                label={hasFailed ? t('lock.retry') : t('lock.unlock')}
                busy={isPrompting}
                onPress={openPrompt}
              />
            )}
            <Button
              variant={support && !kind ? 'primary' : 'secondary'}
              label={t('lock.requestCode')}
              busy={isRequestingCode}
              requiresConnection
              onPress={onRequestCode}
            />
            <SignOutButton variant="text" />
          </Stack>
        </Stack>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  sos: { position: 'absolute', right: spacing.lg, zIndex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  body: { paddingHorizontal: spacing.xl },
}));
