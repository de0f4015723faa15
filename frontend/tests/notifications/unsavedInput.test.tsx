import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/shared/navigation';
import { createAppointment, setUpClinic } from '../appointments/fixtures';
import { createIntake, stubIntake, UPDATED_AT } from '../intake/support';
import { device } from '../support/adapters';
import { stubRoute } from '../support/api';
import { patient } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { RECORD_ID } from '../updates/fixtures';

const DISCARD_TITLE = 'Discard your changes?';
const OTHER_RECORD_ID = '00000000-0000-4000-8000-000000000002';

setUpClinic();

function tapNotification(type: string, id = RECORD_ID) {
  return act(async () => device.events.notificationResponse.emit({ type, id }));
}

function getCurrentRouteName() {
  return navigationRef.getCurrentRoute()?.name;
}

describe('an open sheet', () => {
  beforeEach(async () => {
    stubIntake(createIntake([], { status: 'submitted', submittedAt: UPDATED_AT }));
    await renderApp('patient');
    await tapNotification('intake');
    fireEvent.press(await screen.findByRole('button', { name: 'Ask to change an answer' }));
  });

  function typeEditRequest() {
    fireEvent.changeText(screen.getByLabelText('What would you like to change?'), 'My number');
  }

  test('closes without a question for a link to a tab when it is empty', async () => {
    await tapNotification('thread');

    expect(getCurrentRouteName()).toBe('Messages');
  });

  test('keeps its text when the user declines a link to a tab', async () => {
    typeEditRequest();
    await tapNotification('thread');

    fireEvent.press(screen.getByRole('button', { name: 'Keep editing' }));

    expect(screen.getByDisplayValue('My number')).toBeOnTheScreen();
  });

  test('closes for a link to a tab when the user discards its text', async () => {
    typeEditRequest();
    await tapNotification('thread');

    fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

    expect(getCurrentRouteName()).toBe('Messages');
  });

  test('asks before a link to a tab while another screen covers it', async () => {
    typeEditRequest();
    await tapNotification('update');

    await tapNotification('thread');

    expect(screen.getByText(DISCARD_TITLE)).toBeVisible();
  });
});

test('a form that another screen covers asks before a link to a tab', async () => {
  stubRoute('get', '/me', { ...patient, role: 'patient', email: '', createdAt: '', patient });
  await renderApp('patient');
  await act(async () => navigationRef.navigate('Profile'));
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Priya Menon');
  await tapNotification('update');

  await tapNotification('thread');

  expect(screen.getByText(DISCARD_TITLE)).toBeVisible();
});

describe('a reason typed for an appointment', () => {
  beforeEach(async () => {
    stubRoute('get', '/appointments/{appointmentId}', createAppointment());
    await renderApp('coordinator');
    await tapNotification('appointment');
    fireEvent.press(await screen.findByRole('button', { name: 'Cancel appointment' }));
    fireEvent.changeText(screen.getByLabelText('Reason'), 'The doctor is ill');
  });

  test('is hidden by a link to another appointment', async () => {
    await tapNotification('appointment', OTHER_RECORD_ID);

    expect(screen.queryByDisplayValue('The doctor is ill')).toBeNull();
  });

  test('is still there after going back from a link to another appointment', async () => {
    await tapNotification('appointment', OTHER_RECORD_ID);

    await act(async () => navigationRef.goBack());

    expect(screen.getByDisplayValue('The doctor is ill')).toBeVisible();
  });

  test('stays in view after a link to the same appointment', async () => {
    await tapNotification('appointment');

    expect(screen.getByDisplayValue('The doctor is ill')).toBeVisible();
  });
});
