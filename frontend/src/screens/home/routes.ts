import type { FeatureRoutes } from '../../shared/navigation';

export type HomeParamList = Record<never, never>;

export const homeRoutes: FeatureRoutes = {};
