import { act, screen } from '@testing-library/react-native';
import { HomeScreen } from '../../src/screens/home/HomeScreen';
import { MessagesScreen } from '../../src/screens/messages/MessagesScreen';
import { RecordsScreen } from '../../src/screens/records/RecordsScreen';
import { ScheduleScreen } from '../../src/screens/schedule/ScheduleScreen';
import { setUpClinic } from '../appointments/fixtures';
import { createHome } from '../home/fixtures';
import { createMessage, stubThread } from '../messages/support';
import { stubRoute } from '../support/api';
import { renderWithProviders } from '../support/render';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/London' }] }));

setUpClinic();

/** Moves from Monday 11 to Tuesday 12 January while the screen stays mounted. */
async function advanceToNextDay() {
  jest.setSystemTime(new Date('2027-01-12T09:00:00Z'));
  await act(() => jest.advanceTimersByTimeAsync(30_000));
}

test('the thread\'s "Today" becomes "Yesterday"', async () => {
  stubThread([createMessage(0, { sentAt: '2027-01-11T08:00:00.000Z' })]);
  await renderWithProviders(<MessagesScreen />);
  await screen.findByText('Today');

  await advanceToNextDay();

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('the day of a cycle in progress increases', async () => {
  stubRoute('get', '/patients/{patientId}/cycles', {
    items: [
      {
        id: 'cycle-1',
        patientId: 'patient-1',
        type: 'IVF',
        startDate: '2027-01-05',
        endDate: null,
        status: 'in_progress',
        notes: '',
        updatedAt: '2027-01-05T09:00:00Z',
      },
    ],
  });
  await renderWithProviders(<RecordsScreen />, { params: { segment: 'cycles' } });
  await screen.findByText(/day 7$/);

  await advanceToNextDay();

  expect(screen.getByText(/day 8$/)).toBeOnTheScreen();
});

test('an invoice on Home becomes overdue', async () => {
  const unpaidTotals = [
    {
      currency: 'GBP',
      invoiceCount: 1,
      totalMinor: 45_000,
      earliestDueDate: '2027-01-11',
    } as const,
  ];
  stubRoute('get', '/home', createHome({ unpaidTotals }));
  await renderWithProviders(<HomeScreen />);
  await screen.findByText('Due 11 Jan');

  await advanceToNextDay();

  expect(screen.getByText('Was due on 11 Jan')).toBeOnTheScreen();
});

test('the schedule moves to the new day', async () => {
  stubRoute('get', '/schedule', { slots: [] });
  await renderWithProviders(<ScheduleScreen />, { role: 'doctor' });
  await screen.findByText(/Monday 11 January$/);

  await advanceToNextDay();

  expect(screen.getByText(/Tuesday 12 January$/)).toBeOnTheScreen();
});
