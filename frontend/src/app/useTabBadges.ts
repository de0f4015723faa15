import type { TabParamList } from './routes';

/** The count on each tab. A tab with no count or 0 has no badge. */
export function useTabBadges(): Partial<Record<keyof TabParamList, number>> {
  return {};
}
