import type { FeatureRoutes } from '../../shared/navigation';
import { InboxScreen } from './InboxScreen';
import { InvitePatientScreen } from './InvitePatientScreen';

export type InboxParamList = { InvitePatient: undefined };

export const inboxRoutes: FeatureRoutes = {
  tabs: { Inbox: InboxScreen },
  staff: { InvitePatient: InvitePatientScreen },
};
