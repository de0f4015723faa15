import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const FRONTEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'frontend');

/** The project uses none of Expo's hosted services, so its CLI needs no network. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs the Expo CLI on the phone app, with the settings of a release build. */
export function runExpo(args: string[], projectDirectory = FRONTEND_DIRECTORY): void {
  execFileSync('npx', ['expo', ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://api.anara.example' },
    stdio: 'inherit',
  });
}
