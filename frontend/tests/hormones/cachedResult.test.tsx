import { act, fireEvent, screen } from '@testing-library/react-native';
import { invalidatePatientQueries } from '../../src/shared/api/queryClient';
import type { HormoneResult } from '../../src/shared/hooks/hormones';
import { navigateToTab, navigationRef } from '../../src/shared/navigation';
import { device } from '../support/adapters';
import { stubRoute } from '../support/api';
import { renderApp } from '../support/renderApp';
import { createResult } from './factories';

const REMOVAL = { removedAt: '2026-07-05T09:00:00Z', removalReason: 'This is the LH value' };

async function openResult() {
  const row = await screen.findByRole('button', { name: /3 Jul 2026/ });
  await act(async () => fireEvent.press(row));
  await act(() => jest.advanceTimersByTimeAsync(1_000));
}

/** Opens the result from its list and returns, so that both are cached. */
async function visitResult(fetchedResult: HormoneResult) {
  stubRoute('get', '/patients/{patientId}/hormone-results', { items: [createResult()] });
  stubRoute('get', '/hormone-results/{resultId}', fetchedResult);
  await renderApp('patient');
  await act(async () => navigateToTab('Records', { segment: 'hormones' }));
  await screen.findByText('Patient-entered');
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  await openResult();
  await act(async () => navigationRef.goBack());
}

test('offline, a result opens as its list shows it when the list is newer', async () => {
  await visitResult(createResult());
  stubRoute('get', '/patients/{patientId}/hormone-results', { items: [createResult(REMOVAL)] });
  await act(() => invalidatePatientQueries('patient-1'));
  await screen.findByText('Removed by the doctor');
  act(() => device.setConnected(false));

  await openResult();

  expect(screen.getByText(REMOVAL.removalReason)).toBeOnTheScreen();
});

test('offline, an older list does not replace the cached result', async () => {
  await visitResult(createResult(REMOVAL));
  act(() => device.setConnected(false));

  await openResult();

  expect(screen.getByText(REMOVAL.removalReason)).toBeOnTheScreen();
});
