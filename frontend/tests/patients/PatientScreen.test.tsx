import { fireEvent, screen } from '@testing-library/react-native';
import { PatientScreen } from '../../src/screens/patients/PatientScreen';
import type { PatientSummary } from '../../src/shared/hooks/patients';
import { createAppointment } from '../appointments/fixtures';
import { createApiError, stubRoute } from '../support/api';
import { patient } from '../support/fixtures';
import { renderWithProviders } from '../support/render';

const SUMMARY_URL = '/patients/{patientId}/summary';
const params = { patientId: patient.id };

const emptySummary: PatientSummary = {
  patient,
  intake: {
    status: 'draft',
    submittedAt: null,
    reviewedAt: null,
    requiredCount: 10,
    answeredCount: 0,
    percent: 0,
    remainingQuestionCount: 20,
    hasOpenEditRequest: false,
  },
  documentCount: 0,
  newDocumentCount: 0,
  resultCount: 0,
  latestResults: [],
  unverifiedResults: [],
  currentCycle: null,
  nextAppointment: null,
  unpaidTotals: [],
  lastUpdateAt: null,
};

async function renderSummary(fields: Partial<PatientSummary> = {}) {
  stubRoute('get', SUMMARY_URL, { ...emptySummary, ...fields });
  const result = await renderWithProviders(<PatientScreen />, { role: 'doctor', params });
  await screen.findByText('Questionnaire');
  return result;
}

test.each([
  ['Message', 'Thread', {}],
  ['Post update', 'ComposeUpdate', {}],
  ['FSH', 'PatientRecords', { segment: 'hormones', marker: 'FSH' }],
  ['Questionnaire', 'PatientIntake', {}],
  ['Documents', 'PatientRecords', { segment: 'documents' }],
  ['Hormones', 'PatientRecords', { segment: 'hormones' }],
  ['Cycles', 'PatientRecords', { segment: 'cycles' }],
  ['Appointments', 'PatientAppointments', {}],
  ['Invoices', 'PatientInvoices', {}],
  ['Updates', 'PatientUpdates', {}],
  ['Care team', 'CareTeam', {}],
])('%s opens %s', async (label, route, otherParams) => {
  const { onNavigate } = await renderSummary();

  fireEvent.press(screen.getByText(label));

  expect(onNavigate).toHaveBeenCalledWith(route, { ...params, ...otherParams });
});

test.each([
  ['2027-01-14T10:00:00Z', 1],
  ['2027-01-09T10:00:00Z', 0],
])('an appointment at %s is named as the next one %i times', async (start, expectedCount) => {
  await renderSummary({ nextAppointment: createAppointment(start) });

  expect(screen.queryAllByText(/^Next: /)).toHaveLength(expectedCount);
});

test('unpaid amounts in two currencies are not added together', async () => {
  const total = { invoiceCount: 1, earliestDueDate: '2027-01-24' };

  await renderSummary({
    unpaidTotals: [
      { ...total, currency: 'GBP', totalMinor: 45_000 },
      { ...total, currency: 'INR', totalMinor: 123_456_700 },
    ],
  });

  expect(screen.getByText('£450.00 and ₹12,34,567.00 to pay')).toBeOnTheScreen();
});

test.each([
  ['Account deletion pending', { deletionRequestedAt: '2027-01-03T12:00:00Z' }],
  ['Discharged', { status: 'discharged' as const }],
])('the notice "%s" is shown', async (notice, fields) => {
  await renderSummary({ patient: { ...patient, ...fields } });

  expect(screen.getByText(notice)).toBeOnTheScreen();
});

test('a 403 shows No access and no actions', async () => {
  stubRoute('get', SUMMARY_URL, createApiError(403, 'no_access'));

  await renderWithProviders(<PatientScreen />, { role: 'doctor', params });

  expect(await screen.findByText('No access')).toBeOnTheScreen();
  expect(screen.queryByText('Post update')).toBeNull();
});
