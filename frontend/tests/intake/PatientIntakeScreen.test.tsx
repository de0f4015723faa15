import { fireEvent, screen } from '@testing-library/react-native';
import { PatientIntakeScreen } from '../../src/screens/intake/PatientIntakeScreen';
import { stubRoute } from '../support/api';
import type { Role } from '../support/app';
import { patient } from '../support/fixtures';
import { renderWithProviders } from '../support/render';
import { createAnswers, createIntake, createQuestion, stubIntake, UPDATED_AT } from './support';

const questions = [
  createQuestion('Births', { type: 'number' }),
  createQuestion('Allergic', { type: 'yesno' }),
];
const submission = createIntake(questions, {
  answers: createAnswers({ Births: 0, Allergic: false }),
  status: 'submitted',
  submittedAt: UPDATED_AT,
  editRequest: {
    id: 'request-1',
    status: 'open',
    reason: 'A correction',
    declineReason: null,
    createdAt: UPDATED_AT,
    decidedAt: null,
  },
});

async function renderIntake(role: Role, intake = submission) {
  stubIntake(intake);
  stubRoute('get', '/patients/{patientId}', patient);
  await renderWithProviders(<PatientIntakeScreen />, { role, params: { patientId: patient.id } });
  await screen.findByText('Born 14 March 1990');
}

test('zero and No are shown as answers', async () => {
  await renderIntake('doctor');

  expect(screen.getByText('0')).toBeOnTheScreen();
  expect(screen.getByText('No')).toBeOnTheScreen();
});

test('an intake that was never saved has an empty state', async () => {
  await renderIntake('doctor', createIntake(questions, { updatedAt: null }));

  expect(screen.getByText('No answers yet')).toBeOnTheScreen();
});

test.each([
  ['doctor', 'Mark as reviewed', 'Reopen'],
  ['coordinator', 'Reopen', 'Mark as reviewed'],
] as const)('the %s is offered "%s" and not "%s"', async (role, offeredAction, otherAction) => {
  await renderIntake(role);

  expect(screen.getByRole('button', { name: offeredAction })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: otherAction })).toBeNull();
});

test('a decline needs a reason', async () => {
  await renderIntake('coordinator');
  fireEvent.press(screen.getByRole('button', { name: 'Decline' }));
  await screen.findByText('Decline the request');

  fireEvent.press(screen.getAllByRole('button', { name: 'Decline' }).at(-1)!);

  expect(await screen.findByText('Give the patient a reason.')).toBeOnTheScreen();
});

test('an exclusive choice is shown with the options that it excludes', async () => {
  const options = ['Diabetes', 'Epilepsy', 'None'];
  const history = createQuestion('History', { type: 'multi', options, exclusiveOptions: ['None'] });
  const answers = createAnswers({ History: ['None'] });

  await renderIntake('doctor', createIntake([history], { answers }));

  expect(screen.getByText('The choices were: Diabetes · Epilepsy')).toBeOnTheScreen();
});
