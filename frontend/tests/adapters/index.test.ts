import { createNativeAdapters } from '../../adapters';
import { listFiles, writeCacheFile } from './support/fileSystem';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));

test.each(['Camera', 'DocumentPicker', 'ImagePicker', 'Print', 'transfers', 'uploads'])(
  'a plaintext copy that a killed process left in %s is deleted at launch',
  (directoryName) => {
    writeCacheFile(`${directoryName}/report.pdf`, 'AMH result');

    createNativeAdapters('https://api.example');

    expect(listFiles()).toEqual([]);
  },
);
