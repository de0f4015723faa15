import type { FeatureRoutes } from '../../shared/navigation';
import { HomeScreen } from './HomeScreen';

export type HomeParamList = Record<never, never>;

export const homeRoutes: FeatureRoutes = { tabs: { Home: HomeScreen } };
