import { showToast } from '../../components/Toast';
import { i18n } from '../../shared/i18n';

/** For a rejected enqueue. The edit is still sent from memory, but would not survive a restart. */
export function reportStorageError(): void {
  showToast(i18n.t('intake.storageError'), 'error');
}
