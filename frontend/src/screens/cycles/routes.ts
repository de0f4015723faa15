import type { FeatureRoutes } from '../../shared/navigation';

export type CyclesParamList = Record<never, never>;

export const cyclesRoutes: FeatureRoutes = {};
