import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppState } from 'react-native';
import { appState } from '../../adapters/appState';
import { browser } from '../../adapters/browser';
import { device } from '../../adapters/device';
import { links } from '../../adapters/links';
import { system } from '../../adapters/system';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Kolkata' }] }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

test.each([
  ['999', 'tel:999'],
  ['+44 (0)20 7946-0000', 'tel:+442079460000'],
])('the phone number %s is dialled as %s', async (phoneNumber, expectedUrl) => {
  await system.callPhoneNumber(phoneNumber);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test.each([
  ['success', 'completed'],
  ['cancel', 'cancelled'],
  ['dismiss', 'cancelled'],
])('the auth session result %s is reported as %s', async (type, expected) => {
  (openAuthSessionAsync as jest.Mock).mockResolvedValue({ type });

  expect(await browser.openAuthSession('https://bank.example', 'anara://return')).toBe(expected);
});

test('an incoming link reaches the listener', () => {
  const listener = jest.fn();
  links.subscribeToUrls(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url: 'anara://updates' });

  expect(listener).toHaveBeenCalledWith('anara://updates');
});

test('an unknown app state is reported as inactive', () => {
  const listener = jest.fn();
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  appState.subscribe(listener);

  for (const status of ['unknown', 'background', 'active'] as const) {
    addEventListener.mock.lastCall![1](status);
  }

  expect(listener.mock.calls).toEqual([['inactive'], ['background'], ['active']]);
});

test("the time zone comes from the device's calendar settings", () => {
  expect(device.getTimeZone()).toBe('Asia/Kolkata');
});
