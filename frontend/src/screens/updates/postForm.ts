import { z } from 'zod';
import type { Schemas } from '../../shared/api/types';
import { formatDate, formatDateTime } from '../../shared/format/dateTime';
import { i18n } from '../../shared/i18n';
import { formatCycleType } from '../cycles/format';

export const MAX_TITLE_LENGTH = 80;
export const MAX_BODY_LENGTH = 2000;
export const NO_LINK = 'none';

export const postFormSchema = z.object({
  title: z.string().trim().min(1, i18n.t('updates.compose.titleRequired')).max(MAX_TITLE_LENGTH),
  body: z.string().trim().min(1, i18n.t('updates.compose.bodyRequired')).max(MAX_BODY_LENGTH),
  /** `NO_LINK`, or `TYPE/ID`. */
  link: z.string(),
});

export type PostFormValues = z.infer<typeof postFormSchema>;

function getTargetLabel({ type, name }: Schemas['LinkTarget']): string {
  switch (type) {
    case 'hormone_result':
    case 'invoice':
      return i18n.t(`updates.targets.${type}`, { name });
    case 'appointment':
      return i18n.t(name === 'video' ? 'updates.targets.video' : 'updates.targets.in_person');
    case 'cycle':
      return formatCycleType(name as Schemas['CycleType']);
    default:
      return name;
  }
}

export function createLinkOptions(targets: Schemas['LinkTarget'][]) {
  const targetOptions = targets.map((target) => {
    const formatTargetDate = target.type === 'appointment' ? formatDateTime : formatDate;
    return {
      value: `${target.type}/${target.id}`,
      label: `${getTargetLabel(target)} · ${formatTargetDate(target.datedAt)}`,
    };
  });
  return [{ value: NO_LINK, label: i18n.t('updates.compose.noLink') }, ...targetOptions];
}

export function parseLinkOption(value: string): Schemas['Link'] | null {
  const [type, id] = value.split('/');
  return id === undefined ? null : { type: type as Schemas['LinkType'], id };
}
