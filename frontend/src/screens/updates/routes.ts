import type { FeatureRoutes } from '../../shared/navigation';
import { ComposeUpdateScreen } from './ComposeUpdateScreen';
import { PatientUpdatesScreen } from './PatientUpdatesScreen';
import { UpdatesScreen } from './UpdatesScreen';

export type UpdatesParamList = {
  Updates: undefined;
  PatientUpdates: { patientId: string };
  ComposeUpdate: { patientId: string };
};

export const updatesRoutes: FeatureRoutes = {
  patient: { Updates: UpdatesScreen },
  staff: { PatientUpdates: PatientUpdatesScreen, ComposeUpdate: ComposeUpdateScreen },
};
