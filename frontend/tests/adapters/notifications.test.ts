import { Platform } from 'react-native';
import { createNotifications } from '../../adapters/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.requireMock('expo-notifications');
const notifications = createNotifications();
const DATA = { type: 'update', id: '42' };
const RESPONSE = { notification: { request: { content: { data: DATA } } } };

beforeEach(() => {
  jest.resetAllMocks();
  native.getLastNotificationResponse.mockReturnValue(RESPONSE);
  native.clearLastNotificationResponse.mockImplementation(() =>
    native.getLastNotificationResponse.mockReturnValue(null),
  );
});

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('status=%s and canAskAgain=%s is %s', async (status, canAskAgain, expected) => {
  native.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await notifications.getPermission()).toBe(expected);
});

test('only Android has a channel by the time of the permission prompt', async () => {
  let channelCount;
  native.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = native.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted' };
  });

  await notifications.requestPermission();

  expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('the device token names its platform', async () => {
  native.getDevicePushTokenAsync.mockResolvedValue({ data: 'abc' });

  expect(await notifications.getDeviceToken()).toEqual({ platform: Platform.OS, token: 'abc' });
});

test('the device token is null without push credentials', async () => {
  native.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is not initialized'));

  expect(await notifications.getDeviceToken()).toBeNull();
});

test('a rotated token reaches the listener', () => {
  const listener = jest.fn();
  notifications.subscribeToDeviceToken(listener);

  native.addPushTokenListener.mock.lastCall[0]({ data: 'rotated' });

  expect(listener).toHaveBeenCalledWith({ platform: Platform.OS, token: 'rotated' });
});

test('the launch notification is returned once', async () => {
  expect(await notifications.consumeInitialResponse()).toEqual(DATA);
  expect(await notifications.consumeInitialResponse()).toBeNull();
});

test('a tap that a listener received is not replayed as the launch notification', async () => {
  const listener = jest.fn();
  notifications.subscribeToResponses(listener);

  native.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);

  expect(listener).toHaveBeenCalledWith(DATA);
  expect(await notifications.consumeInitialResponse()).toBeNull();
});
