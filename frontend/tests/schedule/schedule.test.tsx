import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Icon } from '../../src/components/Icon';
import { ScheduleScreen } from '../../src/screens/schedule/ScheduleScreen';
import { patternSchema } from '../../src/screens/schedule/schemas';
import type { ScheduleSlot } from '../../src/shared/hooks/schedule';
import { createSlot, setUpClinic } from '../appointments/fixtures';
import { createApiError, stubRoute } from '../support/api';
import { renderWithProviders } from '../support/render';
import { setWindow } from '../support/window';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Calcutta' }] }));

const freeSlot: ScheduleSlot = {
  ...createSlot('2027-01-11T14:00:00Z'),
  state: 'free',
  appointment: null,
};
const bookedSlot: ScheduleSlot = {
  ...createSlot('2027-01-11T10:00:00Z'),
  state: 'booked',
  appointment: {
    id: 'appointment-1',
    patientId: 'patient-1',
    patientName: 'Priya Nair',
    status: 'confirmed',
    hasVideoUrl: false,
  },
};

setUpClinic();

async function renderSchedule(role: 'doctor' | 'coordinator', slots: ScheduleSlot[]) {
  stubRoute('get', '/schedule/doctors', { items: [{ id: 'doctor-1', fullName: 'Dr Marsh' }] });
  const getSchedule = stubRoute('get', '/schedule', { slots });
  const { onNavigate } = await renderWithProviders(<ScheduleScreen />, { role });
  await screen.findByText(/Monday 11 January$/);
  return { getSchedule, onNavigate };
}

async function openSlotAction(name: string) {
  fireEvent.press(screen.getByLabelText('Manage slots'));
  fireEvent.press(await screen.findByText(name));
}

test('a booking opens its appointment', async () => {
  const { onNavigate } = await renderSchedule('doctor', [bookedSlot]);

  fireEvent.press(screen.getByText('Priya Nair'));

  expect(onNavigate).toHaveBeenCalledWith('Appointment', { appointmentId: 'appointment-1' });
});

test.each([
  [390, true],
  [320, false],
])('at %d points a chevron takes width from the name: %s', async (width, hasChevron) => {
  setWindow({ width, fontScale: 1 });

  await renderSchedule('doctor', [bookedSlot]);

  const icons = screen.getByRole('button', { name: /Priya Nair/ }).findAllByType(Icon);
  expect(icons.some(({ props }) => props.name === 'chevron-right')).toBe(hasChevron);
});

test('a doctor has no controls for slots', async () => {
  await renderSchedule('doctor', [freeSlot]);

  expect(screen.queryByLabelText('Manage slots')).toBeNull();
  expect(screen.queryByRole('button', { name: /Free/ })).toBeNull();
});

test("another team's booking shows only Booked", async () => {
  await renderSchedule('coordinator', [{ ...bookedSlot, appointment: null }]);

  expect(screen.getByText('Booked')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Booked/ })).toBeNull();
});

test('the doctor can still be changed when a week fails to load', async () => {
  await renderSchedule('coordinator', []);
  stubRoute('get', '/schedule', createApiError(500, 'internal_error'));

  fireEvent.press(screen.getByLabelText('Next week'));

  await screen.findByText('We couldn’t load this');
  expect(screen.getByRole('button', { name: 'Doctor, Dr Marsh' })).toBeOnTheScreen();
});

test("requests a week from Monday's midnight in the device's time zone", async () => {
  const { getSchedule } = await renderSchedule('doctor', []);

  fireEvent.press(screen.getByLabelText('Next week'));

  await screen.findByText('Nothing on Monday 18 January');
  expect(getSchedule.mock.lastCall?.[0].query).toEqual({
    doctorId: 'doctor-1',
    start: '2027-01-17T18:30:00.000Z',
    end: '2027-01-24T18:30:00.000Z',
  });
});

test("a slot is edited in the clinic's wall time", async () => {
  const replace = stubRoute('put', '/slots/{slotId}', freeSlot);
  await renderSchedule('coordinator', [freeSlot]);

  fireEvent.press(screen.getByText('Free'));
  fireEvent.press(await screen.findByRole('radio', { name: 'In person' }));
  fireEvent.press(screen.getByText('Save slot'));

  await screen.findByText('Slot saved');
  expect(replace.mock.calls[0]?.[0].body).toEqual({
    date: '2027-01-11',
    startTime: '14:00',
    durationMinutes: 30,
    mode: 'in_person',
  });
});

test('a removed slot leaves the agenda', async () => {
  stubRoute('delete', '/slots/{slotId}', undefined);
  await renderSchedule('coordinator', [freeSlot]);
  stubRoute('get', '/schedule', { slots: [] });

  fireEvent.press(screen.getByText('Free'));
  fireEvent.press(await screen.findByText('Remove slot'));
  await screen.findByText('Remove this slot?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Remove slot' }).at(-1)!);

  await waitFor(() => expect(screen.getByText('Nothing on Monday 11 January')).toBeOnTheScreen());
});

test.each(['slot_overlap', 'nonexistent_time'])('a %s refusal names its dates', async (code) => {
  stubRoute('post', '/slot-patterns', createApiError(409, code, ['2027-03-28', '2027-04-04']));
  await renderSchedule('coordinator', [freeSlot]);
  await openSlotAction('Add a weekly pattern');

  fireEvent.press(await screen.findByText('Add slots'));

  expect(await screen.findByText('28 Mar, 4 Apr')).toBeOnTheScreen();
});

test('clearing a range reports the bookings that remain', async () => {
  stubRoute('post', '/schedule/clear', { removedCount: 4, bookedCount: 1 });
  await renderSchedule('coordinator', [freeSlot]);
  await openSlotAction('Clear free slots');

  fireEvent.press(await screen.findByText('Clear slots'));

  expect(await screen.findByText('4 slots removed. 1 booking remains.')).toBeOnTheScreen();
});

test.each([
  ['endDate', { endDate: '2027-01-10' }],
  ['endDate', { endDate: '2028-01-13' }],
  ['weekdays', { weekdays: [] }],
  ['weekdays', { weekdays: [5], endDate: '2027-01-14' }],
  ['endTime', { endTime: '09:20' }],
  ['endTime', { endTime: '22:00', durationMinutes: '15' }],
])('the pattern schema reports %s for %j', (field, values) => {
  const result = patternSchema.safeParse({
    startDate: '2027-01-11',
    endDate: '2028-01-10',
    weekdays: [1],
    startTime: '09:00',
    endTime: '12:00',
    durationMinutes: '30',
    mode: 'video',
    ...values,
  });

  expect(result.error?.issues.map((issue) => issue.path)).toEqual([[field]]);
});
