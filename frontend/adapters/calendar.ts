// The current API opens the editor only from a calendar object, which requires calendar access.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarAdapter } from '../src/shared/adapters';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

export const calendar: CalendarAdapter = {
  async addEvent({ title, start, end, location }) {
    if (
      Platform.OS === 'ios' &&
      parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
    ) {
      // After a refusal, createEventInCalendarAsync rejects.
      await requestCalendarPermissionsAsync();
    }
    await createEventInCalendarAsync({ title, startDate: start, endDate: end, location });
  },
};
