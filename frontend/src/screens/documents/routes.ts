import type { FeatureRoutes } from '../../shared/navigation';
import { DocumentScreen } from './DocumentScreen';

export type DocumentsParamList = {
  Document: { documentId: string };
};

export const documentsRoutes: FeatureRoutes = {
  patient: { Document: DocumentScreen },
  staff: { Document: DocumentScreen },
};
