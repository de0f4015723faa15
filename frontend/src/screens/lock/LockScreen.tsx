import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ArtworkScreen } from '../auth/ArtworkScreen';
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
  const kind = support?.availability === 'available' ? support.kind : undefined;

  return (
    <ArtworkScreen>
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
    </ArtworkScreen>
  );
}
