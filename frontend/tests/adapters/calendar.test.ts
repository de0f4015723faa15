import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendar } from '../../adapters/calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = {
  title: 'Appointment',
  start: new Date('2027-03-22T09:00:00Z'),
  end: new Date('2027-03-22T09:30:00Z'),
};

beforeEach(() => jest.clearAllMocks());

test('opens the system editor with the event', async () => {
  await calendar.addEvent(EVENT);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Appointment',
    startDate: EVENT.start,
    endDate: EVENT.end,
  });
});

test.each([
  ['16.4', Platform.OS === 'ios' ? 1 : 0],
  ['17.0', 0],
])('OS version %s requests calendar access %i times', async (version, expectedCount) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  await calendar.addEvent(EVENT);

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});
