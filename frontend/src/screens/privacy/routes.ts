import type { FeatureRoutes } from '../../shared/navigation';
import { AccessHistoryScreen } from './AccessHistoryScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ExportScreen } from './ExportScreen';

export type PrivacyParamList = {
  AccessHistory: undefined;
  Export: undefined;
  DeleteAccount: undefined;
};

export const privacyRoutes: FeatureRoutes = {
  patient: {
    AccessHistory: AccessHistoryScreen,
    Export: ExportScreen,
    DeleteAccount: DeleteAccountScreen,
  },
};
