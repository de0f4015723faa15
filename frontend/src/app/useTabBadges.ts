import { useHomeQuery } from '../shared/hooks/home';
import { useInboxCountsQuery } from '../shared/hooks/inbox';
import { useTaskCountQuery } from '../shared/hooks/tasks';
import { useSession } from '../shared/stores/session';
import type { TabParamList } from './routes';

/** The count on each tab. A tab with no count or 0 has no badge. */
export function useTabBadges(): Partial<Record<keyof TabParamList, number>> {
  const isPatient = useSession().role === 'patient';
  return {
    Messages: useHomeQuery({ enabled: isPatient }).data?.unreadMessageCount,
    Inbox: useInboxCountsQuery({ enabled: !isPatient }).data?.unreadThreadCount,
    Tasks: useTaskCountQuery({ enabled: !isPatient }).data?.taskCount,
  };
}
