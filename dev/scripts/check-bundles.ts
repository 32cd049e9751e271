// Exports the production bundles, and fails if one holds a module from dev/ or is too large.
import { spawnSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { OFFLINE_ENVIRONMENT } from '../stack/child-process';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'] as const;
const MAX_BYTECODE_MB = 7;
// Hermes ships no compiler for Linux on Arm, where only the bundles' contents can be checked.
const HAS_BYTECODE_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');
const NON_PRODUCTION_SOURCE = /^\/?(dev|tests|backend)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const sizeMb = statSync(bundlePath).size / 1e6;
  const { sources } = readJson(`${bundlePath}.map`) as { sources: string[] };
  const problems = sources
    .filter((source) => NON_PRODUCTION_SOURCE.test(source))
    .map((source) => `holds ${source}`);
  if (!sources.includes('/index.tsx')) problems.push('has a source map without /index.tsx');
  if (HAS_BYTECODE_COMPILER && sizeMb > MAX_BYTECODE_MB) problems.push('is over the size limit');
  console.log(
    `${platform}: ${sizeMb.toFixed(2)} MB (bytecode limit: ${MAX_BYTECODE_MB} MB), ${sources.length} modules`,
  );
  for (const problem of problems) console.error(`The ${platform} bundle ${problem}.`);
  if (problems.length > 0) process.exitCode = 1;
}

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    ...['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    ...(HAS_BYTECODE_COMPILER ? [] : ['--no-bytecode']),
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ],
  { stdio: ['ignore', 'ignore', 'inherit'], env: { ...process.env, ...OFFLINE_ENVIRONMENT } },
);
if (status !== 0) process.exit(1);

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json')) as ExportMetadata;
for (const platform of PLATFORMS) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}
