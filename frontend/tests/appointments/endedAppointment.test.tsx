import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppointmentScreen } from '../../src/screens/appointments/AppointmentScreen';
import { AppointmentsScreen } from '../../src/screens/appointments/AppointmentsScreen';
import { HomeScreen } from '../../src/screens/home/HomeScreen';
import { createHome } from '../home/fixtures';
import { device } from '../support/adapters';
import { stubRoute } from '../support/api';
import { renderWithProviders } from '../support/render';
import { createAppointment, MINUTE_MS, setUpClinic } from './fixtures';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/London' }] }));

const firstAppointment = createAppointment('2027-01-14T10:00:00Z');
const secondAppointment = createAppointment('2027-01-21T10:00:00Z', { id: 'appointment-2' });
const TWO_DAYS_AFTER_FIRST = '2027-01-16T10:00:00Z';

setUpClinic();

async function advanceClockTo(instant: string) {
  jest.setSystemTime(Date.parse(instant));
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
}

async function stayOfflineUntil(instant: string) {
  await act(async () => device.setConnected(false));
  await advanceClockTo(instant);
}

describe('Home', () => {
  async function renderHome() {
    stubRoute('get', '/home', createHome({ nextAppointment: firstAppointment }));
    const result = await renderWithProviders(<HomeScreen />);
    await screen.findByText('Thu 14 Jan, 10:00 am');
    return result;
  }

  test('keeps an appointment that is in progress', async () => {
    await renderHome();

    await stayOfflineUntil(firstAppointment.start);

    expect(screen.getByText(/Next appointment · today/i)).toBeOnTheScreen();
  });

  test('links to the list in place of a saved appointment that has ended', async () => {
    const { onNavigate } = await renderHome();
    await stayOfflineUntil(TWO_DAYS_AFTER_FIRST);

    fireEvent.press(screen.getByText('Your appointment on Thu 14 Jan has passed.'));

    expect(screen.queryByText(/Next appointment/i)).toBeNull();
    expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Appointments' });
  });

  test('loads the following appointment when one ends online', async () => {
    await renderHome();
    stubRoute('get', '/home', createHome({ nextAppointment: secondAppointment }));

    await advanceClockTo(firstAppointment.end);

    expect(await screen.findByText('Thu 21 Jan, 10:00 am')).toBeOnTheScreen();
  });
});

test('the saved upcoming list omits an appointment that has ended', async () => {
  const page = { items: [firstAppointment, secondAppointment], nextCursor: null };
  stubRoute('get', '/patients/{patientId}/appointments', page);
  await renderWithProviders(<AppointmentsScreen />);
  await screen.findByLabelText(/14 January/);

  await stayOfflineUntil(TWO_DAYS_AFTER_FIRST);

  expect(screen.queryByLabelText(/14 January/)).toBeNull();
  expect(screen.getByLabelText(/21 January/)).toBeOnTheScreen();
});

test('a saved appointment that has ended offers the patient no action', async () => {
  const appointment = { ...firstAppointment, videoUrl: 'https://video.example/room' };
  stubRoute('get', '/appointments/{appointmentId}', appointment);
  await renderWithProviders(<AppointmentScreen />, { params: { appointmentId: appointment.id } });
  await screen.findByText('Reschedule');

  await stayOfflineUntil(TWO_DAYS_AFTER_FIRST);

  expect(screen.queryByRole('button', { name: /Join|Reschedule|Cancel/ })).toBeNull();
});
