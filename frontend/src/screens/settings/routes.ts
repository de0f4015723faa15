import type { FeatureRoutes } from '../../shared/navigation';

export type SettingsParamList = {
  PatientSettings: undefined;
};

export const settingsRoutes: FeatureRoutes = {};
