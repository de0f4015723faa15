import type { FeatureRoutes } from '../../shared/navigation';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export type NotificationsParamList = {
  NotificationSettings: undefined;
};

const screens = { NotificationSettings: NotificationSettingsScreen };

export const notificationsRoutes: FeatureRoutes = { patient: screens, staff: screens };
