/** Fails when the OpenAPI file or the app's API types were stale. It leaves them regenerated. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './commands';

const GENERATED_FILES = ['backend/openapi.json', 'frontend/src/shared/api/schema.d.ts'];

function readFile(file: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8');
}

const previousContents = GENERATED_FILES.map(readFile);
execFileSync('npm', ['run', '--silent', 'generate:api'], { cwd: ROOT_DIRECTORY, stdio: 'inherit' });

const staleFiles = GENERATED_FILES.filter(
  (file, index) => readFile(file) !== previousContents[index],
);
assert(staleFiles.length === 0, `Regenerated stale files; commit them: ${staleFiles.join(', ')}`);
