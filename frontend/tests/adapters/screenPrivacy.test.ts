import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { screenPrivacy } from '../../adapters/screenPrivacy';

jest.mock('expo-screen-capture');

const isIos = Platform.OS === 'ios';

beforeEach(() => jest.clearAllMocks());

test('app switcher protection blurs on iOS and sets FLAG_SECURE on Android', async () => {
  await screenPrivacy.setAppSwitcherProtection(true);

  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

test("disabling app switcher protection keeps a screen's own capture block", async () => {
  await screenPrivacy.preventCapture('records');

  await screenPrivacy.setAppSwitcherProtection(false);

  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledWith('records');
  expect(ScreenCapture.allowScreenCaptureAsync).not.toHaveBeenCalledWith('records');
});
