import { existsSync } from 'node:fs';
import path from 'node:path';

/** The API's port. The preview takes the next one, and the database is named after it. */
export const API_PORT = Number(process.env.E2E_PORT ?? 8090);
export const PREVIEW_PORT = API_PORT + 1;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export const EXPORT_DIRECTORY = path.resolve(__dirname, '../../dev/dist');
export const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}
