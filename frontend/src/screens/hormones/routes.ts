import type { FeatureRoutes } from '../../shared/navigation';
import { HormoneResultScreen } from './HormoneResultScreen';

export type HormonesParamList = {
  HormoneResult: { resultId: string };
};

export const hormonesRoutes: FeatureRoutes = {
  patient: { HormoneResult: HormoneResultScreen },
  staff: { HormoneResult: HormoneResultScreen },
};
