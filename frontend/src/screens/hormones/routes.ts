import type { FeatureRoutes } from '../../shared/navigation';

export type HormonesParamList = {
  HormoneResult: { resultId: string };
};

export const hormonesRoutes: FeatureRoutes = {};
