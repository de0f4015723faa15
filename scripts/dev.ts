/** Starts the dev API and, unless `--backend-only` is given, Metro for the phone and the preview. */
import { concurrently } from 'concurrently';
import { spawnSync } from 'node:child_process';
import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './commands';

const API_PORT = Number(process.env.DEV_API_PORT ?? 8000);
const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;

// Loopback by default, because the dev mailbox shows every sign-in code to whoever can reach it.
const lanHost = process.env.DEV_HOST;
const host = lanHost ?? '127.0.0.1';

function findMissingPrerequisite(): string | null {
  const probe = spawnSync('poetry', ['-C', 'backend', 'run', 'python', '-c', 'import aiosmtpd'], {
    cwd: ROOT_DIRECTORY,
  });
  if (probe.error) return 'Poetry was not found on PATH. Run: pipx install poetry';
  if (probe.status !== 0)
    return "The server's packages are missing. Run: poetry -C backend install";
  return null;
}

const missingPrerequisite = findMissingPrerequisite();
if (missingPrerequisite) {
  console.error(missingPrerequisite);
  process.exit(1);
}

const metroEnvironment = {
  ...EXPO_ENVIRONMENT,
  EXPO_PUBLIC_API_URL: `http://${host}:${API_PORT}`,
  // Turns off Bonjour advertising and the debugger window.
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

const resetOption = process.argv.includes('--reset') ? '--reset' : '';
const api = {
  name: 'api',
  command: `poetry -C backend run python -m dev --host ${host} --port ${API_PORT} ${resetOption}`,
};
const phone = {
  name: 'phone',
  command: `npm exec -w frontend -- expo start --port ${PHONE_PORT} ${lanHost ? '--lan' : '--localhost'}`,
  env: { ...metroEnvironment, REACT_NATIVE_PACKAGER_HOSTNAME: host },
};
const preview = {
  name: 'preview',
  command: `npm exec -w dev -- expo start --port ${PREVIEW_PORT} --localhost`,
  env: metroEnvironment,
};

const isBackendOnly = process.argv.includes('--backend-only');
if (!isBackendOnly) {
  console.log(`Browser preview   http://localhost:${PREVIEW_PORT}`);
  console.log(`Metro for a phone http://${host}:${PHONE_PORT}`);
}

concurrently(isBackendOnly ? [api] : [api, phone, preview], {
  cwd: ROOT_DIRECTORY,
  killOthersOn: ['success', 'failure'],
  prefixColors: ['auto'],
}).result.catch(() => {
  process.exitCode = 1;
});
