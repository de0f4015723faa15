import type { FeatureRoutes } from '../../shared/navigation';

export type NotificationsParamList = {
  NotificationSettings: undefined;
};

export const notificationsRoutes: FeatureRoutes = {};
