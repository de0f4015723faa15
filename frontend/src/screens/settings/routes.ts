import type { FeatureRoutes } from '../../shared/navigation';
import { DevicesScreen } from './DevicesScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParamList = {
  PatientSettings: undefined;
  Profile: undefined;
  Devices: undefined;
};

export const settingsRoutes: FeatureRoutes = {
  tabs: { Settings: SettingsScreen },
  patient: { PatientSettings: SettingsScreen, Profile: ProfileScreen, Devices: DevicesScreen },
  staff: { Devices: DevicesScreen },
};
