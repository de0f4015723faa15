/** The states that `QueryBoundary` gives every screen, on a tab and on a stack screen. */
import { getButton, openTab } from '../support/appointments';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { openIntake } from '../support/intakeSteps';
import { captureScreen } from '../support/screenshots';

test('loading', async ({ careTeam, openApp }) => {
  const page = await openApp(careTeam.patient.email);
  // A route that is never answered keeps the request pending.
  await page.route(`${API_URL}/patients/*/appointments?*`, () => {});
  await openTab(page, 'Appointments');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'state-loading');
});

test('error', async ({ careTeam, openApp }) => {
  const page = await openApp(careTeam.patient.email, {
    beforeLoad: (newPage) =>
      newPage.route(`${API_URL}/patients/*/intake`, (route) =>
        route.fulfill({ status: 500, json: { code: 'internal_error' } }),
      ),
  });
  await openIntake(page);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'state-error');
});

test('failed refresh', async ({ careTeam, openApp }) => {
  const page = await openApp(careTeam.patient.email);
  await expect(getButton(page, /questionnaire/i)).toBeVisible();
  await page.route(`${API_URL}/home`, (route) =>
    route.fulfill({ status: 503, json: { code: 'service_unavailable' } }),
  );
  // The socket's reconnection refetches every screen.
  await page.context().setOffline(true);
  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText(/may be out of date/)).toBeVisible();
  await captureScreen(page, 'state-failed-refresh');
});

test('offline without saved data', async ({ careTeam, openApp }) => {
  const page = await openApp(careTeam.coordinator.email);
  await openTab(page, 'Schedule');
  await expect(getButton(page, /^Doctor,/)).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, 'Next week').click();
  await expect(page.getByText('Not saved on this phone yet')).toBeVisible();
  await captureScreen(page, 'state-offline');
});
