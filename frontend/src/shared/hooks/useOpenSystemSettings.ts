import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { useAdapters } from '../adapters';

/** Returns a function that opens the app's permissions in the phone's settings. */
export function useOpenSystemSettings(): () => void {
  const { t } = useTranslation();
  const { system } = useAdapters();
  return function openSystemSettings() {
    system.openSettings().catch(() => showToast(t('common.settingsUnavailable'), 'error'));
  };
}
