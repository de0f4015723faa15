import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  findChromium,
  PHONE_VIEWPORT,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';
import { EXPO_ENVIRONMENT } from './scripts/commands';

const shouldReuse = Boolean(process.env.E2E_REUSE);

const EXPORT_COMMAND = 'npx expo export --platform web --no-minify';
const SERVE_COMMAND = `python3 -m http.server ${PREVIEW_PORT} --bind 127.0.0.1 --directory dist 2>/dev/null`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? 2 : 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    // Chromium counts a page that Playwright served (see `restartApp`) as a public site.
    permissions: ['local-network-access'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    {
      name: 'preview',
      command: shouldReuse ? SERVE_COMMAND : `${EXPORT_COMMAND} && ${SERVE_COMMAND}`,
      cwd: 'dev',
      env: EXPO_ENVIRONMENT,
      url: PREVIEW_URL,
      reuseExistingServer: shouldReuse,
      timeout: 900_000,
    },
    {
      name: 'api',
      command: `poetry -C backend run python -m dev --port ${API_PORT} --temporary`,
      url: `${API_URL}/ready`,
      reuseExistingServer: shouldReuse,
      timeout: 300_000,
      // Lets the server drop its database.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    },
  ],
});
