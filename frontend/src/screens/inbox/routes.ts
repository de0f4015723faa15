import type { FeatureRoutes } from '../../shared/navigation';
import { InboxScreen } from './InboxScreen';

export type InboxParamList = Record<never, never>;

export const inboxRoutes: FeatureRoutes = { tabs: { Inbox: InboxScreen } };
