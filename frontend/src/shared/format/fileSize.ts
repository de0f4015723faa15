import { i18n } from '../i18n';

const BYTES_PER_KILOBYTE = 1024;

/** "340 KB" or "1.2 MB", in the binary units of the upload limit. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < BYTES_PER_KILOBYTE)
    return i18n.t('common.fileSize.kilobytes', { size: kilobytes });
  const megabytes = Number((kilobytes / BYTES_PER_KILOBYTE).toFixed(1));
  return i18n.t('common.fileSize.megabytes', { size: megabytes });
}
