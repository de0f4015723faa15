import type { FeatureRoutes } from '../../shared/navigation';

type RecordsSegment = 'documents' | 'hormones' | 'cycles';

export type RecordsTabParams = {
  segment?: RecordsSegment;
  marker?: 'AMH' | 'FSH' | 'AFC';
  resultId?: string;
};

export type RecordsParamList = {
  PatientRecords: { patientId: string; segment: RecordsSegment };
};

export const recordsRoutes: FeatureRoutes = {};
