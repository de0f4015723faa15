/** Controls the simulated phone behind a preview page. */
import type { Locator, Page, Route } from '@playwright/test';
import path from 'node:path';
import type { DeviceLog, DeviceSettings } from '../../dev/protocol';
import type { AppState, NotificationData } from '../../frontend/src/shared/adapters';
import { EXPORT_DIRECTORY, PREVIEW_URL } from './environment';

export function configureDevice(page: Page, settings: Partial<DeviceSettings>): Promise<void> {
  return page.evaluate((changes) => window.previewDevice.configure(changes), settings);
}

export function getDeviceLog(page: Page): Promise<DeviceLog> {
  return page.evaluate(() => window.previewDevice.getLog());
}

export function setAppState(page: Page, state: AppState): Promise<void> {
  return page.evaluate((nextState) => window.previewDevice.setAppState(nextState), state);
}

export function tapNotification(page: Page, data: NotificationData): Promise<void> {
  return page.evaluate((payload) => window.previewDevice.tapNotification(payload), data);
}

export function openLink(page: Page, url: string): Promise<void> {
  return page.evaluate((link) => window.previewDevice.openLink(link), url);
}

/** Delivers HTTP redirects to `anara://` to the app, as a phone's browser does. */
export function forwardAppRedirects(page: Page): void {
  page.on('response', async (response) => {
    const { location } = response.headers();
    if (location?.startsWith('anara://')) await openLink(page, location);
  });
}

/** Taps `control`, which opens the document or photo picker, and picks `file`. */
export async function pickFile(
  control: Locator,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const [chooser] = await Promise.all([
    control.page().waitForEvent('filechooser'),
    control.click(),
  ]);
  await chooser.setFiles(file);
}

function serveExportedFile(route: Route): Promise<void> {
  const { pathname } = new URL(route.request().url());
  const file = route.request().isNavigationRequest() ? 'index.html' : decodeURIComponent(pathname);
  return route.fulfill({ path: path.join(EXPORT_DIRECTORY, file) });
}

/** A cold start that keeps the storage. Like an installed app, it also starts offline. */
export async function restartApp(page: Page): Promise<void> {
  await page.route(`${PREVIEW_URL}/**`, serveExportedFile);
  await page.goto('/');
}
