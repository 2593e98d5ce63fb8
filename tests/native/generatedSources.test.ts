import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const repositoryRoot = path.resolve(__dirname, '../..');
// Prebuild writes the native projects and edits package.json, so it runs on a copy.
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'verger-prebuild-'));

function readGeneratedFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(repositoryRoot, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(repositoryRoot, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('Android installs the one-shot HTTP client before React Native loads', () => {
  const source = readGeneratedFile(
    'android/app/src/main/java/org/verger/remote/MainApplication.kt',
  );

  expect(source).toMatch(
    /addInterceptor\(OneShotInterceptor\(\)\)[^]*loadReactNative\(this\)[^]*isOneShot\(\) = true/,
  );
});

test('iOS empties the URL cache at launch', () => {
  expect(readGeneratedFile('ios/Verger/AppDelegate.swift')).toMatch(
    /-> Bool \{\s+URLCache\.shared = URLCache\(/,
  );
});
