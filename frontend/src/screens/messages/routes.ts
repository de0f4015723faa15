import type { FeatureRoutes } from '../../shared/navigation';
import { MessagesScreen } from './MessagesScreen';
import { ThreadScreen } from './ThreadScreen';

export type MessagesParamList = {
  Thread: { patientId: string };
};

export const messagesRoutes: FeatureRoutes = {
  tabs: { Messages: MessagesScreen },
  staff: { Thread: ThreadScreen },
};
