import type { FeatureRoutes } from '../../shared/navigation';

export type InboxParamList = Record<never, never>;

export const inboxRoutes: FeatureRoutes = {};
