import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { useAdapters } from '../adapters';
import { getApiUrl } from '../api/client';

/** Returns a function that opens one of the server's public pages in the in-app browser. */
export function useOpenPage(): (path: '/help' | '/terms' | '/privacy') => void {
  const { t } = useTranslation();
  const { browser } = useAdapters();
  return function openPage(path) {
    browser.openUrl(getApiUrl(path)).catch(() => showToast(t('common.pageUnavailable'), 'error'));
  };
}
