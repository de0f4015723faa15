import { fireEvent, screen } from '@testing-library/react-native';
import { CareTeamScreen } from '../../src/screens/patients/CareTeamScreen';
import type { Schemas } from '../../src/shared/api/types';
import { createApiError, stubRoute } from '../support/api';
import type { Role } from '../support/app';
import { patient } from '../support/fixtures';
import { renderWithProviders } from '../support/render';

const OTHER_DOCTOR = { id: 'doctor-2', role: 'doctor', fullName: 'Dr Daniel Reyes' } as const;

async function renderCareTeam(
  role: Role,
  candidate: Schemas['StaffMemberResponse'] = OTHER_DOCTOR,
) {
  stubRoute('get', '/patients/{patientId}', patient);
  stubRoute('get', '/staff', [patient.doctor!, patient.coordinator!, candidate]);
  await renderWithProviders(<CareTeamScreen />, { role, params: { patientId: patient.id } });
  await screen.findByText('Dr Helen Marsh');
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('the doctor can change nothing', async () => {
  await renderCareTeam('doctor');

  expect(screen.queryByRole('button', { name: /Change|Discharge/ })).toBeNull();
});

test('a handover offers only the other members of that role', async () => {
  await renderCareTeam('coordinator');

  pressButton('Change doctor');

  expect(await screen.findByRole('radio')).toHaveTextContent(/Dr Daniel Reyes/);
});

test('a handover without a candidate says so', async () => {
  await renderCareTeam('coordinator');

  pressButton('Change coordinator');

  expect(await screen.findByText('Nobody else to choose')).toBeOnTheScreen();
});

test('a refused handover shows the reason', async () => {
  const refusal = createApiError(422, 'invalid_staff_member');
  const handover = stubRoute('post', '/patients/{patientId}/handover', refusal);
  await renderCareTeam('coordinator');
  pressButton('Change doctor');

  fireEvent.press(await screen.findByRole('radio'));
  pressButton('Hand over');

  expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
  expect(handover.mock.lastCall?.[0].body).toEqual({ role: 'doctor', staffId: 'doctor-2' });
});

test('handing over one’s own role sends no request that the server would refuse', async () => {
  await renderCareTeam('coordinator', { id: 'other', role: 'coordinator', fullName: 'Nina Rao' });
  pressButton('Change coordinator');
  fireEvent.press(await screen.findByRole('radio'));
  stubRoute('post', '/patients/{patientId}/handover', undefined);
  stubRoute('post', '/me/patient-access', { patientIds: [] });
  const getPatient = stubRoute('get', '/patients/{patientId}', createApiError(403, 'no_access'));

  pressButton('Hand over');

  expect(await screen.findByText('No access')).toBeOnTheScreen();
  expect(getPatient).not.toHaveBeenCalled();
});
