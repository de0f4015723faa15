import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';
import { showToast } from '../../components/Toast';
import { useAdapters } from '../../shared/adapters';
import { useSession } from '../../shared/stores/session';
import { saveLockOwner, useIsLockEnabled } from './lockSetting';
import { BIOMETRIC_ICONS, useBiometricSupport } from './useBiometricSupport';

export function LockToggle() {
  const { t } = useTranslation();
  const { biometrics } = useAdapters();
  const { userId } = useSession();
  const isEnabled = useIsLockEnabled();
  const support = useBiometricSupport();
  const kind = support?.availability === 'available' ? support.kind : undefined;

  /** A successful prompt first proves that the user will be able to unlock. */
  async function enableLock() {
    const result = await biometrics.authenticate({
      message: t('lock.toggle.prompt'),
      cancelLabel: t('common.actions.cancel'),
    });
    if (result === 'success') await saveLockOwner(userId);
    if (result === 'failed') showToast(t('lock.toggle.notConfirmed'), 'error');
  }

  const changeSetting = useMutation({
    mutationFn: (shouldEnable: boolean) => (shouldEnable ? enableLock() : saveLockOwner(null)),
    onError: () => showToast(t('lock.toggle.saveError'), 'error'),
  });

  function getSubtitle() {
    if (!support) return undefined;
    if (isEnabled && !kind) return t('lock.toggle.enabledWithoutBiometrics');
    return t(`lock.toggle.${support.availability}`);
  }

  return (
    <SwitchRow
      icon={kind ? BIOMETRIC_ICONS[kind] : 'lock-outline'}
      title={t(`lock.toggle.${kind ?? 'generic'}`)}
      subtitle={getSubtitle()}
      value={isEnabled}
      // A lock that is on stays on without biometrics, and can still be turned off.
      disabled={changeSetting.isPending || (!isEnabled && !kind)}
      onChange={changeSetting.mutate}
    />
  );
}
