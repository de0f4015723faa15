import { fireEvent, screen } from '@testing-library/react-native';
import { formatCyclePeriod } from '../../src/screens/cycles/format';
import { PatientRecordsScreen } from '../../src/screens/records/PatientRecordsScreen';
import { addDays, getDateKey } from '../../src/shared/format/dateTime';
import type { Cycle } from '../../src/shared/hooks/cycles';
import { pressButton } from '../documents/steps';
import { stubRoute } from '../support/api';
import type { Role } from '../support/app';
import { renderWithProviders } from '../support/render';

const CYCLE: Cycle = {
  id: 'cycle-1',
  patientId: 'patient-1',
  type: 'IVF',
  startDate: '2026-05-11',
  endDate: '2026-06-03',
  status: 'completed',
  notes: '9 eggs collected.',
  updatedAt: '2026-06-03T09:00:00Z',
};

async function renderTimeline(role: Role, cycle = CYCLE) {
  stubRoute('get', '/patients/{patientId}/cycles', { items: [cycle] });
  stubRoute('get', '/patients/{patientId}/prior-treatments', [
    { id: 'treatment-1', type: 'IUI', year: 2024, clinicCountry: 'IN', outcome: '' },
  ]);
  const params = { patientId: 'patient-1', segment: 'cycles' };
  await renderWithProviders(<PatientRecordsScreen />, { role, params });
  await screen.findByText(cycle.notes);
}

test.each<[Partial<Cycle>, string | RegExp]>([
  [{}, '11\u00a0May – 3\u00a0Jun 2026'],
  [{ status: 'planned', endDate: null }, 'Planned for 11\u00a0May 2026'],
  [{ status: 'cancelled', endDate: null }, /^11\u00a0May 2026$/],
  [{ status: 'in_progress', startDate: addDays(getDateKey(), -6) }, /day 7$/],
])('describes the period of %j', (overrides, expectedText) => {
  expect(formatCyclePeriod({ ...CYCLE, ...overrides })).toMatch(expectedText);
});

test('lists earlier treatments from the intake', async () => {
  await renderTimeline('doctor');

  expect(await screen.findByText('IUI · 2024')).toBeOnTheScreen();
});

test('the doctor edits a cycle', async () => {
  const save = stubRoute('put', '/patients/{patientId}/cycles/{cycleId}', CYCLE);
  await renderTimeline('doctor');
  await pressButton('Edit');

  fireEvent.changeText(screen.getByLabelText(/Visible to the patient/), '2 embryos frozen.');
  await pressButton('Save');

  await screen.findByText('Cycle saved');
  expect(save.mock.lastCall?.[0]).toMatchObject({
    path: { cycleId: 'cycle-1' },
    body: { type: 'IVF', endDate: '2026-06-03', notes: '2 embryos frozen.' },
  });
});

test('refuses an end date before the start date', async () => {
  await renderTimeline('doctor', { ...CYCLE, endDate: '2026-05-10' });
  await pressButton('Edit');

  await pressButton('Save');

  expect(await screen.findByText(/can’t be before the start date/)).toBeOnTheScreen();
});

test('a coordinator can neither add nor edit a cycle', async () => {
  await renderTimeline('coordinator');

  expect(screen.queryByRole('button', { name: /Add a cycle|Edit/ })).toBeNull();
});
