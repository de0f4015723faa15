import type { FeatureRoutes } from '../../shared/navigation';
import { ScheduleScreen } from './ScheduleScreen';

export type ScheduleParamList = Record<never, never>;

export const scheduleRoutes: FeatureRoutes = { tabs: { Schedule: ScheduleScreen } };
