import type { FeatureRoutes } from '../../shared/navigation';

export type PatientsParamList = {
  Patient: { patientId: string };
  CareTeam: { patientId: string };
  InvitePatient: undefined;
};

export const patientsRoutes: FeatureRoutes = {};
