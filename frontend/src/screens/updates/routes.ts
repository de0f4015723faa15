import type { FeatureRoutes } from '../../shared/navigation';

export type UpdatesParamList = {
  Updates: undefined;
  PatientUpdates: { patientId: string };
  ComposeUpdate: { patientId: string };
};

export const updatesRoutes: FeatureRoutes = {};
