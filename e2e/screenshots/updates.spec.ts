import type { Page } from '@playwright/test';
import { createPatient } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { openPatientView } from '../support/intakeSteps';
import { captureScreen } from '../support/screenshots';
import { addResult, postUpdate } from '../support/updateSteps';

const LONG_TITLE =
  'Everything you need to know before you travel to London for your egg collection';

/** Changes fields of the real response, for states that no route can set up. */
function overrideHome(fields: object) {
  return (page: Page) =>
    page.route(`${API_URL}/home`, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
    });
}

async function captureWithText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('Home and the feed, mid-treatment', async ({ openApp }) => {
  const page = await openApp('patient@anara.example');
  await captureWithText(page, 'Latest updates', 'home');
  await page.getByRole('button', { name: 'Turn on' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-notification-prompt');

  await page.context().setOffline(true);
  await captureWithText(page, 'You’re offline', 'home-offline');
  await page.context().setOffline(false);

  await page.getByRole('button', { name: 'See all' }).click();
  await captureWithText(page, 'We will monitor you', 'updates');
});

test('Home and the feed of a new patient', async ({ openApp }) => {
  const page = await openApp('new-patient@anara.example');
  await captureWithText(page, 'Welcome to Anara', 'home-new');

  await page.getByRole('button', { name: 'Updates', exact: true }).click();
  await captureWithText(page, 'Message your care team', 'updates-empty');
});

test('Home without a care team', async ({ careTeam, openApp }) => {
  const page = await openApp(careTeam.patient.email, {
    beforeLoad: overrideHome({ doctorName: null }),
  });
  await captureWithText(page, 'being arranged', 'home-no-team');
});

test('Home with long content and a pending deletion', async ({ careTeam, doctorApi, openApp }) => {
  const patient = await createPatient(careTeam, {
    fullName: 'Venkatalakshmi Subramaniam-Whitlock',
  });
  await postUpdate(doctorApi, patient.id, { title: LONG_TITLE });
  const total = { invoiceCount: 1, earliestDueDate: '2027-01-04' };
  const beforeLoad = overrideHome({
    deletionRequestedAt: '2027-01-04T09:00:00Z',
    unreadMessageCount: 128,
    unpaidTotals: [
      { ...total, currency: 'INR', totalMinor: 123_456_700 },
      { ...total, currency: 'GBP', totalMinor: 45_000 },
    ],
  });
  const page = await openApp(patient.email, { beforeLoad });
  await captureWithText(page, 'Nothing is booked', 'home-deletion');
  await page.getByText(LONG_TITLE).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-long');
});

test('Home when it cannot load', async ({ careTeam, openApp }) => {
  const page = await openApp(careTeam.patient.email, {
    beforeLoad: (page) =>
      page.route(`${API_URL}/home`, async (route) =>
        route.fulfill({
          response: await route.fetch(),
          status: 500,
          json: { code: 'internal_error' },
        }),
      ),
  });
  await captureWithText(page, 'We couldn’t load this', 'home-error');
});

test('Tasks', async ({ careTeam, openApp }) => {
  for (const [email, text, name] of [
    ['doctor@anara.example', 'Bookings to confirm', 'tasks-doctor'],
    ['coordinator@anara.example', 'New documents', 'tasks-coordinator'],
    [careTeam.doctor.email, 'Nothing is waiting', 'tasks-empty'],
  ] as const) {
    const page = await openApp(email);
    await page.getByRole('tab', { name: 'Tasks' }).click();
    await captureWithText(page, text, name);
  }
});

test('the care team’s feed and composer', async ({ careTeam, doctorApi, openApp }) => {
  const { doctor, patient } = careTeam;
  const page = await openApp(doctor.email);
  await openPatientView(page, patient.fullName);
  await page.getByRole('button', { name: /^Updates/ }).click();
  await captureWithText(page, 'No updates yet', 'staff-updates-empty');

  await addResult(doctorApi, patient.id);
  await page.getByRole('button', { name: 'Post an update' }).click();
  await page.getByRole('button', { name: 'Post update' }).click();
  await captureWithText(page, 'Add a title', 'compose-update-invalid');

  await page.getByRole('textbox', { name: 'Title' }).fill(LONG_TITLE);
  await page.getByRole('textbox', { name: 'Update' }).fill('Let us go through it on Thursday.');
  await page.getByRole('button', { name: /^Link/ }).click();
  await captureWithText(page, 'AMH result ·', 'compose-update-link');
  await page.getByRole('radio', { name: /AMH result/ }).click();
  await captureScreen(page, 'compose-update');

  await page.getByRole('button', { name: 'Post update' }).click();
  await captureWithText(page, 'Withdraw', 'staff-updates');
  await page.getByRole('button', { name: 'Withdraw' }).click();
  await captureWithText(page, 'Withdraw this update?', 'staff-updates-withdraw');
});

test('notification settings', async ({ careTeam, openApp }) => {
  for (const notificationPermission of ['granted', 'blocked'] as const) {
    const page = await openApp(careTeam.patient.email, { device: { notificationPermission } });
    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('button', { name: /^Notifications/ }).click();
    await captureWithText(page, 'Tell me about', `notification-settings-${notificationPermission}`);
  }
});
