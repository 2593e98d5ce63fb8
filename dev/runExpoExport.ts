import { execFileSync } from 'node:child_process';

/** Runs `expo export` without network access, and throws if it fails. */
export function runExpoExport(projectDirectory: string, exportArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
    cwd: projectDirectory,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
