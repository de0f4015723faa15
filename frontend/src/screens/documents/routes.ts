import type { FeatureRoutes } from '../../shared/navigation';

export type DocumentsParamList = {
  Document: { documentId: string };
};

export const documentsRoutes: FeatureRoutes = {};
