import { fireEvent, screen } from '@testing-library/react-native';
import { ComposeUpdateScreen } from '../../src/screens/updates/ComposeUpdateScreen';
import { createApiError, stubRoute } from '../support/api';
import { patient } from '../support/fixtures';
import { renderWithProviders } from '../support/render';
import { createUpdate, RECORD_ID } from './fixtures';

const SERVER_ERROR_TEXT = 'Something went wrong on our side. Please try again.';

async function renderComposer() {
  stubRoute('get', '/patients/{patientId}', patient);
  stubRoute('get', '/patients/{patientId}/updates/link-targets', {
    items: [{ type: 'hormone_result', id: RECORD_ID, name: 'AMH', datedAt: '2027-01-08' }],
  });
  const createPost = stubRoute('post', '/patients/{patientId}/updates', createUpdate());
  const params = { patientId: patient.id };
  await renderWithProviders(<ComposeUpdateScreen />, { role: 'doctor', params });
  await screen.findByLabelText('Title');
  return createPost;
}

function fillForm(body = 'We start on Monday.') {
  fireEvent.changeText(screen.getByLabelText('Title'), ' Your plan ');
  fireEvent.changeText(screen.getByLabelText('Update'), body);
}

async function submitForm(expectedText: string) {
  fireEvent.press(screen.getByRole('button', { name: 'Post update' }));
  await screen.findByText(expectedText);
}

async function renderComposerAfterFailure() {
  const createPost = await renderComposer();
  createPost.mockReturnValueOnce(createApiError(500, 'internal_error'));
  fillForm();
  await submitForm(SERVER_ERROR_TEXT);
  const countClientIds = () =>
    new Set(createPost.mock.calls.map(([request]) => request.body.clientId)).size;
  return { countClientIds };
}

test('an empty form names what is missing and sends nothing', async () => {
  const createPost = await renderComposer();

  await submitForm('Add a title.');

  expect(screen.getByText('Write the update.')).toBeOnTheScreen();
  expect(createPost).not.toHaveBeenCalled();
});

test('a post is sent with the chosen link', async () => {
  const createPost = await renderComposer();
  fillForm();
  fireEvent.press(screen.getByRole('button', { name: /Link \(optional\)/ }));
  fireEvent.press(await screen.findByText('AMH result · 8 Jan 2027'));

  await submitForm('Update posted');

  expect(createPost.mock.lastCall?.[0].body).toMatchObject({
    title: 'Your plan',
    link: { type: 'hormone_result', id: RECORD_ID },
  });
});

test('a failed post keeps its text', async () => {
  await renderComposerAfterFailure();

  expect(screen.getByDisplayValue('We start on Monday.')).toBeOnTheScreen();
});

test('an unchanged retry keeps its clientId', async () => {
  const { countClientIds } = await renderComposerAfterFailure();

  await submitForm('Update posted');

  expect(countClientIds()).toBe(1);
});

test('an edited retry gets a new clientId', async () => {
  const { countClientIds } = await renderComposerAfterFailure();
  fillForm('We start on Tuesday.');

  await submitForm('Update posted');

  expect(countClientIds()).toBe(2);
});

test('two presses before the next render share one clientId', async () => {
  const createPost = await renderComposer();
  fillForm();

  fireEvent.press(screen.getByRole('button', { name: 'Post update' }));
  await submitForm('Update posted');

  const clientIds = createPost.mock.calls.map(([request]) => request.body.clientId);
  expect(new Set(clientIds).size).toBe(1);
});
