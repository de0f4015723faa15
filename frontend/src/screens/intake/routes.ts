import type { FeatureRoutes } from '../../shared/navigation';

export type IntakeParamList = {
  Intake: undefined;
  PatientIntake: { patientId: string };
};

export const intakeRoutes: FeatureRoutes = {};
