import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { IntakeScreen } from '../../src/screens/intake/IntakeScreen';
import { ReviewScreen } from '../../src/screens/intake/ReviewScreen';
import { enqueueAnswer } from '../../src/shared/hooks/intake';
import { createApiError, stubRoute } from '../support/api';
import { renderWithProviders } from '../support/render';
import { createAnswers, createIntake, createQuestion, stubIntake, UPDATED_AT } from './support';

const phone = createQuestion('Phone', { required: true });
const completeDraft = createIntake([phone], { answers: createAnswers({ Phone: '123' }) });
const submission = { ...completeDraft, status: 'submitted', submittedAt: UPDATED_AT } as const;

function stubSubmit() {
  return stubRoute('post', '/patients/{patientId}/intake/submit', () => {
    stubIntake(submission);
    return submission;
  });
}

function findSubmitButton() {
  return screen.findByRole('button', { name: 'Submit' });
}

test('a tap on the disabled Submit highlights every missing answer', async () => {
  stubIntake(
    createIntake([phone, createQuestion('Goal', { required: true }), createQuestion('Note')]),
  );
  await renderWithProviders(<ReviewScreen />);

  fireEvent.press(await findSubmitButton());

  expect(await findSubmitButton()).toBeDisabled();
  expect(screen.getAllByText('We need this answer before you submit')).toHaveLength(2);
});

test('Submit returns to the read-only view', async () => {
  stubIntake(completeDraft);
  stubSubmit();
  const { onNavigate } = await renderWithProviders(<ReviewScreen />);

  fireEvent.press(await findSubmitButton());

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Intake', undefined));
  expect(screen.getByText('Questionnaire submitted')).toBeOnTheScreen();
});

describe('with an answer whose first attempt failed', () => {
  const outage = createApiError(503, 'service_unavailable');

  async function renderWithUnsentAnswer() {
    const { save } = stubIntake(completeDraft);
    const sendAnswer = save.getMockImplementation()!;
    const submit = stubSubmit();
    save.mockReturnValue(outage);
    await renderWithProviders(<ReviewScreen />);
    await findSubmitButton();
    await act(() => enqueueAnswer('patient-1', phone, '456'));
    await screen.findByText('Saving offline');
    return { save, submit, endOutage: () => save.mockImplementation(sendAnswer) };
  }

  test('Submit sends the answer first', async () => {
    const { save, submit, endOutage } = await renderWithUnsentAnswer();
    endOutage();

    fireEvent.press(await findSubmitButton());

    await waitFor(() => expect(submit).toHaveBeenCalled());
    expect(save.mock.results.at(-1)?.value.answers.Phone.value).toBe('456');
    expect(save.mock.invocationCallOrder.at(-1)).toBeLessThan(submit.mock.invocationCallOrder[0]!);
  });

  test('Submit stops while the answer cannot be sent', async () => {
    const { submit } = await renderWithUnsentAnswer();

    fireEvent.press(await findSubmitButton());

    expect(await screen.findByText(/Anara is unavailable just now/)).toBeOnTheScreen();
    expect(submit).not.toHaveBeenCalled();
  });
});

test('an answer that arrives after submission is shown to the patient', async () => {
  const { get, save } = stubIntake(completeDraft);
  await renderWithProviders(<IntakeScreen />);
  await screen.findByText('Saved');
  get.mockReturnValue(submission);
  save.mockReturnValue(createApiError(409, 'intake_submitted'));

  await act(() => enqueueAnswer('patient-1', phone, '456'));

  expect(await screen.findByText(/^Submitted on/)).toBeOnTheScreen();
  expect(screen.getByText(/had already been submitted/)).toBeOnTheScreen();
  expect(screen.getByText('456')).toBeOnTheScreen();
});

test('the reason of an edit request survives a failure', async () => {
  stubIntake(submission);
  const request = stubRoute(
    'post',
    '/patients/{patientId}/intake/edit-requests',
    createApiError(409, 'edit_request_open'),
  );
  await renderWithProviders(<IntakeScreen />);
  fireEvent.press(await screen.findByRole('button', { name: 'Ask to change an answer' }));

  fireEvent.changeText(await screen.findByLabelText('What would you like to change?'), 'My number');
  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));

  expect(await screen.findByText(/already have a request/)).toBeOnTheScreen();
  expect(request.mock.lastCall?.[0].body).toEqual({ reason: 'My number' });
  expect(screen.getByDisplayValue('My number')).toBeOnTheScreen();
});
