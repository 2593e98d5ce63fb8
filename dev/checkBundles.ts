import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { runExpoExport } from './runExpoExport';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;
// Source map paths start at the project root.
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|benchmarks)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function findBundlePath(platform: string): string {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`No Hermes bundle in directory=${directory}`);
  return path.join(directory, fileName);
}

function listBundleViolations(platform: string): string[] {
  const bundlePath = findBundlePath(platform);
  const byteCount = statSync(bundlePath).size;
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  console.log(`${platform}: ${byteCount} of ${MAX_BUNDLE_BYTES} bytes, ${sources.length} modules`);

  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `contains the development module ${source}`);
  // With another path format, the pattern would match nothing and the check would always pass.
  if (!sources.includes('/App.tsx')) violations.push('has a source map that lacks /App.tsx');
  if (byteCount > MAX_BUNDLE_BYTES) violations.push(`exceeds ${MAX_BUNDLE_BYTES} bytes`);
  return violations.map((violation) => `The ${platform} bundle ${violation}`);
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
runExpoExport(PROJECT_ROOT, [
  ...platformArguments,
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);

for (const violation of PLATFORMS.flatMap(listBundleViolations)) {
  console.error(violation);
  process.exitCode = 1;
}
