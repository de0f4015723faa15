import type { Marker } from '../../shared/hooks/hormones';
import type { FeatureRoutes } from '../../shared/navigation';
import { PatientRecordsScreen } from './PatientRecordsScreen';
import { RecordsScreen } from './RecordsScreen';

export type RecordsSegment = 'documents' | 'hormones' | 'cycles';

export type RecordsTabParams = {
  segment?: RecordsSegment;
  marker?: Marker;
};

export type RecordsParamList = {
  PatientRecords: RecordsTabParams & { patientId: string; segment: RecordsSegment };
};

export const recordsRoutes: FeatureRoutes = {
  tabs: { Records: RecordsScreen },
  staff: { PatientRecords: PatientRecordsScreen },
};
