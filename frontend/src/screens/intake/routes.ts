import type { FeatureRoutes } from '../../shared/navigation';
import { IntakeScreen } from './IntakeScreen';
import { PatientIntakeScreen } from './PatientIntakeScreen';
import { ReviewScreen } from './ReviewScreen';
import { SectionScreen } from './SectionScreen';

export type IntakeParamList = {
  Intake: undefined;
  /** `questionId` is the question that the patient chose on the review screen. */
  IntakeSection: { sectionId: string; questionId?: string };
  IntakeReview: undefined;
  PatientIntake: { patientId: string };
};

export const intakeRoutes: FeatureRoutes = {
  patient: { Intake: IntakeScreen, IntakeSection: SectionScreen, IntakeReview: ReviewScreen },
  staff: { PatientIntake: PatientIntakeScreen },
};
