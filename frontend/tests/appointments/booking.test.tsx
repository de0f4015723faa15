import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BookAppointmentScreen } from '../../src/screens/appointments/BookAppointmentScreen';
import type { Schemas } from '../../src/shared/api/types';
import { createApiError, createNetworkError, stubRoute } from '../support/api';
import { renderWithProviders } from '../support/render';
import { createAppointment, createSlot, MINUTE_MS, setUpClinic } from './fixtures';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Calcutta' }] }));

const HOLD_PATH = '/patients/{patientId}/slots/{slotId}/hold';
const BOOKING_PATH = '/patients/{patientId}/appointments';
const firstSlot = createSlot('2027-01-14T09:00:00Z');
const secondSlot = createSlot('2027-01-14T11:00:00Z');

setUpClinic();

beforeEach(() => {
  stubAvailability([firstSlot, secondSlot]);
  stubRoute('put', HOLD_PATH, ({ path }) => ({
    slotId: path.slotId,
    expiresAt: new Date(Date.now() + 5 * MINUTE_MS).toISOString(),
  }));
});

function stubAvailability(
  slots: Schemas['SlotResponse'][],
  restriction: Schemas['BookingRestriction'] | null = null,
) {
  stubRoute('get', '/patients/{patientId}/slots', { slots, restriction });
}

async function holdSlot(time: string) {
  fireEvent.press(await screen.findByText(time));
  await screen.findByText(/^Held for you/);
}

async function reviewSlot(time: string) {
  await holdSlot(time);
  fireEvent.press(screen.getByText(`Continue with ${time}`));
}

function getNotesField() {
  return screen.getByLabelText('Notes for your doctor (optional)');
}

test('lists 19:00 London on 18 January under 19 January in India', async () => {
  stubAvailability([createSlot('2027-01-18T19:00:00Z')]);

  await renderWithProviders(<BookAppointmentScreen />);

  expect(await screen.findByText('Mon 18 Jan, 7:00 pm UK')).toBeOnTheScreen();
  expect(screen.getByText('12:30 am')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Tuesday 19 January/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /^Monday 18 January/ })).toBeDisabled();
});

test('shows 09:00 London an hour earlier in India after the clocks change', async () => {
  stubAvailability([createSlot('2027-03-22T09:00:00Z'), createSlot('2027-03-29T08:00:00Z')]);
  await renderWithProviders(<BookAppointmentScreen />);
  expect(await screen.findByText('2:30 pm')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: /^Monday 29 March/ }));

  expect(await screen.findByText('1:30 pm')).toBeOnTheScreen();
  expect(screen.getByText('9:00 am UK')).toBeOnTheScreen();
});

test('the next month opens on its first day with slots', async () => {
  stubAvailability([firstSlot, createSlot('2027-02-09T09:00:00Z')]);
  await renderWithProviders(<BookAppointmentScreen />);

  fireEvent.press(await screen.findByLabelText('Next month'));

  expect(await screen.findByRole('radio', { name: /^Tuesday 9 February/ })).toBeChecked();
});

test('the appointment type filters the slots', async () => {
  stubAvailability([firstSlot, { ...secondSlot, mode: 'in_person' }]);
  await renderWithProviders(<BookAppointmentScreen />);
  await screen.findByText('2:30 pm');

  fireEvent.press(screen.getByRole('tab', { name: 'In person' }));

  expect(await screen.findByText('4:30 pm')).toBeOnTheScreen();
  expect(screen.queryByText('2:30 pm')).toBeNull();
});

test('books the held slot with notes and opens the appointment', async () => {
  const book = stubRoute('post', BOOKING_PATH, createAppointment(firstSlot.start));
  const { onNavigate } = await renderWithProviders(<BookAppointmentScreen />);
  await reviewSlot('2:30 pm');

  fireEvent.changeText(getNotesField(), 'Scan results');
  fireEvent.press(screen.getByText('Confirm booking'));

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('Appointment', { appointmentId: 'appointment-1' }),
  );
  expect(book.mock.calls[0]?.[0].body).toEqual({ slotId: firstSlot.id, notes: 'Scan results' });
});

test('counts the hold down until it ends', async () => {
  await renderWithProviders(<BookAppointmentScreen />);
  await holdSlot('2:30 pm');

  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS + 30_000));
  expect(screen.getByText(/^Held for you for 3:\d\d$/)).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(4 * MINUTE_MS));

  expect(screen.getByText(/^The hold has ended/)).toBeOnTheScreen();
});

test('releases the hold when the screen closes', async () => {
  const release = stubRoute('delete', HOLD_PATH, undefined);
  await renderWithProviders(<BookAppointmentScreen />);
  await holdSlot('2:30 pm');

  screen.unmount();
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(release.mock.calls[0]?.[0].path.slotId).toBe(firstSlot.id);
});

test('a refused hold shows "Slot just taken" with fresh slots', async () => {
  await renderWithProviders(<BookAppointmentScreen />);
  const slotButton = await screen.findByText('2:30 pm');
  stubRoute('put', HOLD_PATH, createApiError(409, 'slot_taken'));
  stubAvailability([secondSlot]);

  fireEvent.press(slotButton);

  expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('2:30 pm')).toBeNull());
  expect(screen.getByRole('button', { name: 'Choose a time' })).toBeDisabled();
});

test('keeps the notes when the slot is taken at confirmation', async () => {
  stubRoute('post', BOOKING_PATH, createApiError(409, 'slot_taken'));
  await renderWithProviders(<BookAppointmentScreen />);
  await reviewSlot('2:30 pm');
  fireEvent.changeText(getNotesField(), 'Scan results');

  fireEvent.press(screen.getByText('Confirm booking'));
  await screen.findByText('Slot just taken');
  await reviewSlot('4:30 pm');

  expect(getNotesField()).toHaveDisplayValue('Scan results');
});

test('keeps the sheet open when the request gets no response', async () => {
  stubRoute('post', BOOKING_PATH, createNetworkError());
  await renderWithProviders(<BookAppointmentScreen />);
  await reviewSlot('2:30 pm');

  fireEvent.press(screen.getByText('Confirm booking'));

  expect(await screen.findByText(/we can’t reach the clinic/)).toBeOnTheScreen();
  expect(getNotesField()).toBeOnTheScreen();
});

test.each([
  ['appointment_limit_reached', /up to 3 upcoming appointments/],
  ['patient_discharged', /You’ve been discharged/],
  ['deletion_pending', /Cancel the deletion/],
  ['no_doctor_assigned', /arranging your care team/],
] as const)('explains %s in place of the slots', async (restriction, message) => {
  stubAvailability([firstSlot], restriction);

  await renderWithProviders(<BookAppointmentScreen />);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByText('2:30 pm')).toBeNull();
});

test('moves an appointment at the limit of three', async () => {
  stubAvailability([firstSlot], 'appointment_limit_reached');
  stubRoute('get', '/appointments/{appointmentId}', createAppointment());
  const move = stubRoute('post', '/appointments/{appointmentId}/reschedule', createAppointment());
  const params = { appointmentId: 'appointment-1' };
  await renderWithProviders(<BookAppointmentScreen />, { params });
  await reviewSlot('2:30 pm');

  fireEvent.press(screen.getByText('Confirm new time'));

  expect(await screen.findByText('Appointment moved')).toBeOnTheScreen();
  expect(move.mock.calls[0]?.[0].body).toEqual({ slotId: firstSlot.id });
});
