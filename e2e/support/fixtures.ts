import {
  test as base,
  expect,
  type APIRequestContext,
  type BrowserContext,
  type ConsoleMessage,
  type Page,
} from '@playwright/test';
import { STORAGE_KEYS, type DeviceSettings } from '../../dev/protocol';
import { createCareTeam, createSession, type CareTeam } from './api';
import { forwardAppRedirects } from './device';
import { API_URL, PREVIEW_URL } from './environment';

interface OpenAppOptions {
  device?: Partial<DeviceSettings>;
  /** Defaults to the user's own time zone. */
  timeZone?: string;
  /** Runs before the app loads, for `page.clock.install` or `page.route`. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  careTeam: CareTeam;
  /** Opens the app on a new phone: signed in as `email`, or freshly installed without one. */
  openApp: (email?: string, options?: OpenAppOptions) => Promise<Page>;
  createApiClient: (email: string) => Promise<APIRequestContext>;
  patientApi: APIRequestContext;
  doctorApi: APIRequestContext;
  coordinatorApi: APIRequestContext;
}

async function createSignedInStorage(email: string) {
  const { deviceId, timeZone, ...session } = await createSession(email);
  const items = {
    [STORAGE_KEYS.installationMarker]: 'true',
    [`${STORAGE_KEYS.securePrefix}deviceId`]: deviceId,
    [`${STORAGE_KEYS.securePrefix}session`]: JSON.stringify(session),
  };
  return { items, timeZone };
}

/** Prints what an error boundary caught. Chromium's own network messages have no arguments. */
function printAppError(message: ConsoleMessage): void {
  if (message.type() === 'error' && message.args().length > 0) console.error(message.text());
}

export const test = base.extend<Fixtures>({
  careTeam: async ({}, use) => use(await createCareTeam()),

  async openApp({ browser, timezoneId }, use) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await use(async (email, options = {}) => {
      const signedIn = email ? await createSignedInStorage(email) : null;
      const localStorage = Object.entries({
        [STORAGE_KEYS.apiUrl]: API_URL,
        [STORAGE_KEYS.deviceSettings]: JSON.stringify(options.device ?? {}),
        ...signedIn?.items,
      }).map(([name, value]) => ({ name, value }));

      const context = await browser.newContext({
        timezoneId: options.timeZone ?? signedIn?.timeZone ?? timezoneId,
        storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      page.on('console', printAppError);
      forwardAppRedirects(page);
      await options.beforeLoad?.(page);
      await page.goto('/');
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  async createApiClient({ playwright }, use) {
    const clients: APIRequestContext[] = [];
    await use(async (email) => {
      const { token } = await createSession(email);
      const client = await playwright.request.newContext({
        baseURL: API_URL,
        extraHTTPHeaders: { Authorization: `Bearer ${token}` },
      });
      clients.push(client);
      return client;
    });
    await Promise.all(clients.map((client) => client.dispose()));
  },

  patientApi: async ({ careTeam, createApiClient }, use) =>
    use(await createApiClient(careTeam.patient.email)),
  doctorApi: async ({ careTeam, createApiClient }, use) =>
    use(await createApiClient(careTeam.doctor.email)),
  coordinatorApi: async ({ careTeam, createApiClient }, use) =>
    use(await createApiClient(careTeam.coordinator.email)),
});

export { expect };
