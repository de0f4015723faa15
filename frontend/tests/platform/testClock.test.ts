import { sendRequest } from '../../src/shared/api/client';
import { useConnectivityStore } from '../../src/shared/stores/connectivity';
import { stubRoute } from '../support/api';
import { launchServices } from '../support/app';

// The second run fails if the first run's slow-request timer, due after 8 seconds, survives it.
test.each([1, 2])('an unanswered request affects no later test (run %d)', async () => {
  await launchServices('patient');
  stubRoute('get', '/me', () => new Promise(() => {}));

  void sendRequest('get', '/me');
  await jest.advanceTimersByTimeAsync(5_000);

  expect(useConnectivityStore.getState().isServerResponsive).toBe(true);
});
