import type { FeatureRoutes } from '../../shared/navigation';

export type MessagesParamList = {
  Thread: { patientId: string };
};

export const messagesRoutes: FeatureRoutes = {};
