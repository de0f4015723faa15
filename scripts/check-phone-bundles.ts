/** Exports the iOS and Android release bundles, then checks their sources and sizes. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { FRONTEND_DIRECTORY, runExpo } from './commands';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BYTECODE_BYTES = 7_000_000;
const MAX_ASSET_BYTES = 2_000_000;
const OUTPUT_DIRECTORY = path.join(FRONTEND_DIRECTORY, 'dist');
// Source map paths start at the workspace root.
const FORBIDDEN_SOURCE =
  /^\/(dev|e2e|frontend\/tests)\/|\/node_modules\/(react-dom|react-native-web)\//;

// hermes-compiler ships no Linux binary for Arm, where the size limit is therefore not checked.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string }[] }>;
}

function readJson<Value>(file: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));
}

function getSizeBytes(file: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, file)).size;
}

runExpo(['export', '--source-maps', ...(canCompileBytecode ? [] : ['--no-bytecode'])]);

for (const platform of PLATFORMS) {
  const { bundle, assets } = readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const bundleBytes = getSizeBytes(bundle);
  const assetBytes = assets.reduce((total, asset) => total + getSizeBytes(asset.path), 0);
  console.log(`${platform}: bundle_bytes=${bundleBytes} asset_bytes=${assetBytes}`);

  // Also proves that FORBIDDEN_SOURCE is matched against paths of the expected form.
  assert(
    sources.includes('/frontend/adapters/index.ts'),
    `${platform}: native adapters are missing`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  assert(assetBytes < MAX_ASSET_BYTES, `${platform}: assets exceed ${MAX_ASSET_BYTES} bytes`);
  if (canCompileBytecode) {
    assert(
      bundleBytes < MAX_BYTECODE_BYTES,
      `${platform}: bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`,
    );
  }
}
