import { modelName } from 'expo-device';
import { getCalendars } from 'expo-localization';
import { version } from '../package.json';
import type { DeviceAdapter } from '../src/shared/adapters';

export const device: DeviceAdapter = {
  // Not `deviceName`, which often contains the owner's name.
  name: modelName,
  appVersion: version,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
