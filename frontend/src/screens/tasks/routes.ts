import type { FeatureRoutes } from '../../shared/navigation';

export type TasksParamList = Record<never, never>;

export const tasksRoutes: FeatureRoutes = {};
