import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppointmentScreen } from '../../src/screens/appointments/AppointmentScreen';
import { AppointmentsScreen } from '../../src/screens/appointments/AppointmentsScreen';
import type { Appointment } from '../../src/shared/hooks/appointments';
import { adapters } from '../support/adapters';
import { createApiError, stubRoute } from '../support/api';
import type { Role } from '../support/app';
import { patient } from '../support/fixtures';
import { renderWithProviders } from '../support/render';
import { CLINIC_ADDRESS, createAppointment, MINUTE_MS, setUpClinic } from './fixtures';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Calcutta' }] }));

const VIDEO_URL = 'https://video.example/room';
const IN_20_HOURS = '2027-01-12T05:00:00Z';

setUpClinic();

async function renderAppointment(appointment: Appointment, role: Role = 'patient') {
  stubRoute('get', '/appointments/{appointmentId}', appointment);
  const params = { appointmentId: appointment.id };
  const result = await renderWithProviders(<AppointmentScreen />, { role, params });
  await screen.findByText(/at the clinic$/);
  return result;
}

function pressLastButton(name: string) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
}

test('the list shows both time zones and opens an appointment', async () => {
  const page = { items: [createAppointment()], nextCursor: null };
  stubRoute('get', '/patients/{patientId}/appointments', page);
  const { onNavigate } = await renderWithProviders(<AppointmentsScreen />);

  fireEvent.press(await screen.findByLabelText(/14 January, 3:30 pm, 10:00 am at the clinic/));

  expect(onNavigate).toHaveBeenCalledWith('Appointment', { appointmentId: 'appointment-1' });
});

test('a patient cancels after confirming the dialog', async () => {
  await renderAppointment(createAppointment());
  const cancelled = createAppointment(undefined, { status: 'cancelled', cancelledBy: 'patient' });
  stubRoute('post', '/appointments/{appointmentId}/cancel', cancelled);
  stubRoute('get', '/appointments/{appointmentId}', cancelled);

  pressLastButton('Cancel appointment');
  await screen.findByText('Cancel this appointment?');
  pressLastButton('Cancel appointment');

  expect(await screen.findByText('You cancelled this appointment')).toBeOnTheScreen();
});

test('"Message coordinator" replaces the changes when the 24-hour deadline passes', async () => {
  await renderAppointment(createAppointment('2027-01-12T09:01:00Z'));
  expect(screen.getByText('Reschedule')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE_MS));

  expect(screen.getByText('Message coordinator')).toBeOnTheScreen();
  expect(screen.queryByText('Reschedule')).toBeNull();
  expect(screen.queryByText('Cancel appointment')).toBeNull();
});

test('Join appears 15 minutes before the start', async () => {
  await renderAppointment(createAppointment('2027-01-11T09:16:00Z', { videoUrl: VIDEO_URL }));
  expect(screen.queryByText('Join video call')).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE_MS));
  fireEvent.press(screen.getByText('Join video call'));

  expect(adapters.system.openExternalUrl).toHaveBeenCalledWith(VIDEO_URL);
});

test('an in-person appointment shows the address', async () => {
  await renderAppointment(createAppointment(undefined, { mode: 'in_person' }));

  expect(screen.getByText(CLINIC_ADDRESS)).toBeOnTheScreen();
});

test('the calendar event has a neutral title and no notes', async () => {
  const appointment = createAppointment(undefined, { notes: 'IVF review' });
  await renderAppointment(appointment);

  fireEvent.press(screen.getByText('Add to calendar'));

  expect(adapters.calendar.addEvent).toHaveBeenCalledWith({
    title: 'Appointment',
    start: new Date(appointment.start),
    end: new Date(appointment.end),
  });
});

test('the doctor confirms the start that is on screen', async () => {
  const appointment = createAppointment(undefined, { status: 'requested' });
  const confirm = stubRoute('post', '/appointments/{appointmentId}/confirm', createAppointment());
  await renderAppointment(appointment, 'doctor');

  fireEvent.press(screen.getByText('Confirm appointment'));

  expect(await screen.findByText('Appointment confirmed')).toBeOnTheScreen();
  expect(confirm.mock.calls[0]?.[0].body).toEqual({ start: appointment.start });
});

test('a refused confirmation shows the cancellation that caused it', async () => {
  await renderAppointment(createAppointment(undefined, { status: 'requested' }), 'doctor');
  const refusal = createApiError(409, 'appointment_changed');
  stubRoute('post', '/appointments/{appointmentId}/confirm', refusal);
  const cancelled = createAppointment(undefined, { status: 'cancelled', cancelledBy: 'patient' });
  stubRoute('get', '/appointments/{appointmentId}', cancelled);

  fireEvent.press(screen.getByText('Confirm appointment'));

  expect(await screen.findByText(/has just changed/)).toBeOnTheScreen();
  expect(await screen.findByText('Cancelled by the patient')).toBeOnTheScreen();
});

test('the coordinator cannot confirm', async () => {
  await renderAppointment(createAppointment(undefined, { status: 'requested' }), 'coordinator');

  expect(screen.queryByText('Confirm appointment')).toBeNull();
});

test('staff need a reason to cancel, also within 24 hours', async () => {
  await renderAppointment(createAppointment(IN_20_HOURS), 'coordinator');

  pressLastButton('Cancel appointment');
  await screen.findByLabelText('Reason');
  pressLastButton('Cancel appointment');

  expect(await screen.findByText('Give a reason for the patient.')).toBeOnTheScreen();
});

test('a video link must start with https', async () => {
  await renderAppointment(createAppointment(), 'coordinator');

  fireEvent.press(screen.getByText('Add video link'));
  fireEvent.changeText(await screen.findByLabelText('Link to the call'), 'http://video.example');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText(/starts with https/)).toBeOnTheScreen();
});

test('staff record the outcome after the start', async () => {
  const appointment = createAppointment('2027-01-10T10:00:00Z');
  const record = stubRoute('put', '/appointments/{appointmentId}/outcome', appointment);
  await renderAppointment(appointment, 'doctor');

  fireEvent.press(screen.getByRole('radio', { name: 'Not attended' }));

  expect(await screen.findByText('Outcome saved')).toBeOnTheScreen();
  expect(record.mock.calls[0]?.[0].body).toEqual({ status: 'no_show' });
});

test("a former doctor's booking is offered for rescheduling, not confirmation", async () => {
  const appointment = createAppointment(undefined, { doctorId: 'doctor-2', status: 'requested' });

  await renderAppointment(appointment, 'doctor');

  expect(await screen.findByText('Booked with a former doctor')).toBeOnTheScreen();
  expect(screen.getByText('Reschedule')).toBeOnTheScreen();
  expect(screen.queryByText('Confirm appointment')).toBeNull();
});

test('the patient is told that a booking is with a former doctor', async () => {
  await renderAppointment(createAppointment(undefined, { doctorId: 'doctor-2' }));

  expect(await screen.findByText(/no longer on your care team/)).toBeOnTheScreen();
});

describe.each([
  ['Booking is closed', { status: 'discharged' }],
  ['Booking is paused', { deletionRequestedAt: '2027-01-10T09:00:00Z' }],
  ['No doctor yet', { doctor: null }],
] as const)('"%s"', (reason, overrides) => {
  beforeEach(() => void stubRoute('get', '/patients/{patientId}', { ...patient, ...overrides }));

  test.each([
    ['an empty list', []],
    ['a list', [createAppointment()]],
  ])('replaces Book on %s', async (_name, items) => {
    stubRoute('get', '/patients/{patientId}/appointments', { items, nextCursor: null });

    await renderWithProviders(<AppointmentsScreen />);

    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(screen.queryByText('Book an appointment')).toBeNull();
  });

  test('replaces Reschedule, but not Cancel', async () => {
    await renderAppointment(createAppointment());

    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(screen.queryByText('Reschedule')).toBeNull();
    expect(screen.getByRole('button', { name: 'Cancel appointment' })).toBeEnabled();
  });

  test('replaces "Book another time"', async () => {
    await renderAppointment(createAppointment(undefined, { status: 'cancelled' }));

    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(screen.queryByText('Book another time')).toBeNull();
  });
});
