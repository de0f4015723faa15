import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigateToTab, navigationRef } from '../../src/shared/navigation';
import { createAppointment, setUpClinic } from '../appointments/fixtures';
import { createHome } from '../home/fixtures';
import { stubThread } from '../messages/support';
import { adapters } from '../support/adapters';
import { stubRoute } from '../support/api';
import { patient } from '../support/fixtures';
import { renderApp } from '../support/renderApp';

let mockTimeZone: string;
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: mockTimeZone }] }));

setUpClinic();

beforeEach(() => {
  mockTimeZone = 'Asia/Kolkata';
  jest.mocked(adapters.device.getTimeZone).mockImplementation(() => mockTimeZone);
});

async function changeTimeZone(timeZone: string) {
  mockTimeZone = timeZone;
  await act(() => jest.advanceTimersByTimeAsync(30_000));
}

test('Home shows the next appointment in the new time zone', async () => {
  const nextAppointment = createAppointment('2027-01-14T10:00:00Z');
  stubRoute('get', '/home', createHome({ nextAppointment }));
  await renderApp('patient');
  await screen.findByText('Thu 14 Jan, 3:30 pm');

  await changeTimeZone('Europe/London');

  expect(screen.getByText('Thu 14 Jan, 10:00 am')).toBeOnTheScreen();
});

test('an open form keeps its text', async () => {
  stubRoute('get', '/me', { ...patient, role: 'patient', email: '', createdAt: '', patient });
  await renderApp('patient');
  await act(async () => navigationRef.navigate('Profile'));
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Priya Menon');

  await changeTimeZone('Europe/London');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Priya Menon');
});

describe('a sheet on a screen that shows times', () => {
  beforeEach(async () => {
    stubRoute('get', '/appointments/{appointmentId}', createAppointment('2027-01-14T10:00:00Z'));
    await renderApp('coordinator');
    await act(async () => navigationRef.navigate('Appointment', { appointmentId: 'id' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Add video link' }));
  });

  test('keeps its text', async () => {
    fireEvent.changeText(screen.getByLabelText('Link to the call'), 'https://video.example');

    await changeTimeZone('Europe/London');

    expect(screen.getByDisplayValue('https://video.example')).toBeOnTheScreen();
  });

  test('delays the new time zone only until it closes', async () => {
    await changeTimeZone('Europe/London');

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Close' })));

    expect(screen.queryByText(/3:30\spm/)).toBeNull();
    expect(screen.getByText(/^10:00\sam/)).toBeOnTheScreen();
  });
});

test('an unsent message keeps its text', async () => {
  stubThread([]);
  await renderApp('patient');
  await act(async () => navigateToTab('Messages'));
  fireEvent.changeText(await screen.findByLabelText('Write a message'), 'I have landed');

  await changeTimeZone('Europe/London');

  expect(screen.getByDisplayValue('I have landed')).toBeOnTheScreen();
});
