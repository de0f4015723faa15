import type { IconName } from '../../components/Icon';
import type { Schemas } from '../../shared/api/types';
import { formatRelativeTime } from '../../shared/format/dateTime';
import { useTimeDependentText } from '../../shared/hooks/useTimeDependentText';

const ICON_BY_LINK_TYPE: Record<Schemas['LinkType'], IconName> = {
  appointment: 'calendar-blank-outline',
  cycle: 'sync',
  document: 'file-document-outline',
  hormone_result: 'flask-outline',
  intake: 'clipboard-text-outline',
  invoice: 'receipt-text-outline',
  thread: 'message-text-outline',
  update: 'bullhorn-outline',
};

export function getUpdateIcon({ link }: Schemas['UpdateResponse']): IconName {
  return ICON_BY_LINK_TYPE[link?.type ?? 'update'];
}

/** "Dr Helen Marsh · 2 hours ago" */
export function useUpdateByline({ authorName, createdAt }: Schemas['UpdateResponse']): string {
  const age = useTimeDependentText(() => formatRelativeTime(createdAt));
  // No-break spaces make the line wrap before the age, not inside it.
  return authorName ? `${authorName} · ${age.replaceAll(' ', '\u00a0')}` : age;
}
