import type { FeatureRoutes } from '../../shared/navigation';
import { CareTeamScreen } from './CareTeamScreen';
import { PatientScreen } from './PatientScreen';

export type PatientsParamList = {
  Patient: { patientId: string };
  CareTeam: { patientId: string };
};

export const patientsRoutes: FeatureRoutes = {
  staff: { Patient: PatientScreen, CareTeam: CareTeamScreen },
};
