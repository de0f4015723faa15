import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/shared/navigation';
import { signIn, signOut } from '../../src/shared/session/lifecycle';
import { createSession } from '../support/app';
import { renderApp } from '../support/renderApp';
import { stubThread } from './support';

const params = { patientId: 'patient-1' };

async function openThread() {
  await act(async () => navigationRef.navigate('Thread', params));
}

async function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Write a message'), text);
  await act(() => jest.advanceTimersByTimeAsync(1_000));
}

async function goBack(screenCount: number) {
  for (let index = 0; index < screenCount; index++) await act(async () => navigationRef.goBack());
}

async function startDraft() {
  stubThread([]);
  await renderApp('coordinator');
  await openThread();
  await typeMessage('About your');
}

/** Leaves the stack as thread, patient, thread, which a link from an invoice or a push can. */
async function openSecondThread() {
  await act(async () => navigationRef.navigate('Patient', params));
  await openThread();
}

test('the first of two open threads does not overwrite a draft written in the second', async () => {
  await startDraft();
  await openSecondThread();
  await typeMessage('About your invoice');

  await goBack(3);
  await openThread();

  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('About your invoice');
});

test('the first of two open threads does not offer a message sent from the second', async () => {
  await startDraft();
  await openSecondThread();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: /^Send/ })));

  await goBack(2);

  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
});

test("the next user does not get the previous user's draft", async () => {
  await startDraft();

  await act(signOut);
  await act(() => signIn({ ...createSession('doctor'), invitedName: null }));
  await openThread();

  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
});
