import type { FeatureRoutes } from '../../shared/navigation';
import { TasksScreen } from './TasksScreen';

export type TasksParamList = Record<never, never>;

export const tasksRoutes: FeatureRoutes = { tabs: { Tasks: TasksScreen } };
