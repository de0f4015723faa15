import { fireEvent, screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';
import { HormoneResultScreen } from '../../src/screens/hormones/HormoneResultScreen';
import { VerifyCard } from '../../src/screens/hormones/VerifyCard';
import { RecordsScreen } from '../../src/screens/records/RecordsScreen';
import type { HormoneResult } from '../../src/shared/hooks/hormones';
import { pressButton } from '../documents/steps';
import { createApiError, stubRoute } from '../support/api';
import type { Role } from '../support/app';
import { renderWithProviders } from '../support/render';
import { setWindow } from '../support/window';
import { createResult } from './factories';

const REMOVAL = { removedAt: '2026-07-05T09:00:00Z', removalReason: 'This is the LH value' };

function renderHistory(items: HormoneResult[]) {
  stubRoute('get', '/patients/{patientId}/hormone-results', { items });
  return renderWithProviders(<RecordsScreen />, { params: { segment: 'hormones' } });
}

async function layOutChart() {
  const nativeEvent = { layout: { width: 320 } };
  fireEvent(await screen.findByTestId('hormone-chart'), 'layout', { nativeEvent });
}

async function renderResult(role: Role, result = createResult()) {
  stubRoute('get', '/hormone-results/{resultId}', result);
  await renderWithProviders(<HormoneResultScreen />, { role, params: { resultId: result.id } });
  await screen.findByText('Equal to <0.07 pmol/L');
}

test('the unit switch converts the table and the chart', async () => {
  await renderHistory([createResult()]);
  await layOutChart();

  fireEvent.press(screen.getByRole('tab', { name: 'pmol/L' }));

  expect(screen.getByRole('button', { name: '<0.07 pmol/L' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^<0.07 pmol\/L/ })).toBeOnTheScreen();
});

test.each([
  [1, 12],
  [2, 24],
])('at a font scale of %d the chart’s labels are %d points', async (fontScale, expectedSize) => {
  setWindow({ fontScale });
  await renderHistory([createResult()]);

  await layOutChart();

  const fontSizes = screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.fontSize);
  expect(new Set(fontSizes)).toEqual(new Set([expectedSize]));
});

test('a tap on a point shows its date', async () => {
  await renderHistory([createResult(), createResult({ id: 'result-2', takenOn: '2025-02-01' })]);
  await layOutChart();

  fireEvent.press(screen.getByRole('radio', { name: /1 Feb 2025/ }));

  expect(screen.getByText('1 Feb 2025')).toBeOnTheScreen();
});

test('a removed result is listed but not charted', async () => {
  await renderHistory([createResult(REMOVAL)]);

  expect(await screen.findByText('Removed by the doctor')).toBeOnTheScreen();
  expect(screen.queryByTestId('hormone-chart')).toBeNull();
});

test('saving again after a failure repeats the same id', async () => {
  const create = stubRoute(
    'post',
    '/patients/{patientId}/hormone-results',
    createApiError(503, 'service_unavailable'),
  );
  await renderHistory([createResult()]);
  await pressButton('Add a result');
  fireEvent.press(screen.getAllByRole('radio', { name: 'AFC' }).at(-1)!);
  fireEvent.changeText(screen.getByLabelText('Value'), '0');
  await pressButton(/^Date of the test/);
  fireEvent(screen.getByTestId('date-time-picker'), 'change', '2026-07-03');
  const doneButton = screen.queryByRole('button', { name: 'Done' });
  if (doneButton) fireEvent.press(doneButton);
  await pressButton('Save');
  await screen.findByText(/unavailable just now/);
  const retry = stubRoute('post', '/patients/{patientId}/hormone-results', createResult());

  await pressButton('Save');

  await screen.findByText('Result saved');
  expect(retry.mock.lastCall?.[0].body).toEqual(create.mock.lastCall?.[0].body);
  expect(retry.mock.lastCall?.[0].body).toMatchObject({ marker: 'AFC', value: '0', unit: 'count' });
});

test('the doctor verifies the version on screen', async () => {
  const verify = stubRoute('post', '/hormone-results/{resultId}/verify', createResult());
  await renderResult('doctor', createResult({ version: 3 }));

  await pressButton('Verify');

  await screen.findByText('Result verified');
  expect(verify.mock.lastCall?.[0].body).toEqual({ version: 3 });
});

test('the doctor is told when the value changed before verification', async () => {
  stubRoute('post', '/hormone-results/{resultId}/verify', createApiError(409, 'result_changed'));
  await renderResult('doctor');

  await pressButton('Verify');

  expect(await screen.findByText(/has changed since you opened it/)).toBeOnTheScreen();
});

test('the patient sees why a result was removed', async () => {
  await renderResult('patient', createResult(REMOVAL));

  expect(screen.getByText(REMOVAL.removalReason)).toBeOnTheScreen();
});

test('the patient cannot change a verified result', async () => {
  await renderResult('patient', createResult({ verifiedBy: 'doctor-1' }));

  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
});

test('a coordinator can open the report but not verify', async () => {
  const card = <VerifyCard result={createResult({ documentId: 'document-1' })} />;
  const { onNavigate } = await renderWithProviders(card, { role: 'coordinator' });

  await pressButton('View report');

  expect(onNavigate).toHaveBeenCalledWith('Document', { documentId: 'document-1' });
  expect(screen.queryByRole('button', { name: 'Verify' })).toBeNull();
});
