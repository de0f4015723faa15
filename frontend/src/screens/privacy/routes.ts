import type { FeatureRoutes } from '../../shared/navigation';

export type PrivacyParamList = {
  AccessHistory: undefined;
  Export: undefined;
  DeleteAccount: undefined;
};

export const privacyRoutes: FeatureRoutes = {};
