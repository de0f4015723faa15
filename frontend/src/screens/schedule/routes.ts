import type { FeatureRoutes } from '../../shared/navigation';

export type ScheduleParamList = Record<never, never>;

export const scheduleRoutes: FeatureRoutes = {};
