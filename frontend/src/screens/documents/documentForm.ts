import { z } from 'zod';
import type { PickedFile } from '../../shared/adapters';
import { i18n } from '../../shared/i18n';

const MAX_UPLOAD_BYTES = 25 * 1024 * 1024;
export const CATEGORIES = ['report', 'scan', 'lab', 'other'] as const;
export const MAX_TITLE_LENGTH = 120;

export const documentSchema = z.object({
  title: z.string().trim().min(1, i18n.t('documents.form.titleRequired')).max(MAX_TITLE_LENGTH),
  category: z.enum(CATEGORIES, i18n.t('documents.form.categoryRequired')),
});

export type DocumentValues = z.infer<typeof documentSchema>;

/** Turns "day_3_bloods.pdf" into "day 3 bloods". */
export function suggestTitle(fileName: string): string {
  const stem = fileName.replace(/\.[a-z0-9]{2,4}$/i, '').replaceAll('_', ' ');
  return stem.slice(0, MAX_TITLE_LENGTH).trim();
}

/** The error code with which the server would refuse the file's size. */
export function getSizeErrorCode({
  sizeBytes,
}: PickedFile): 'file_empty' | 'file_too_large' | null {
  if (sizeBytes === 0) return 'file_empty';
  return sizeBytes > MAX_UPLOAD_BYTES ? 'file_too_large' : null;
}
