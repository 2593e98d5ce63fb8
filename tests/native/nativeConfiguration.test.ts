import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'ru', 'uk'];
const USAGE_KEYS = ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription'];

function runExpo(commandArguments) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function readProjectFile(filePath) {
  return readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');
}

const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

describe('iOS', () => {
  test('plain HTTP is allowed to any host, with no key that would cancel it', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  test('only the camera and the local network have a usage text', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual(USAGE_KEYS);
  });

  test('the default usage texts are the English ones', () => {
    expect(ios.infoPlist).toMatchObject(JSON.parse(readProjectFile(config.locales.en)).ios);
  });

  test.each(LANGUAGES)('the language %s is declared and has both usage texts', (language) => {
    const usageTexts = JSON.parse(readProjectFile(config.locales[language])).ios;

    expect(ios.infoPlist.CFBundleLocalizations).toContain(language);
    expect(Object.keys(usageTexts).sort()).toEqual(USAGE_KEYS);
  });

  test('the app adopts the scene lifecycle', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toHaveProperty(
      'UIWindowSceneSessionRoleApplication',
    );
  });

  test('the app rotates to landscape', () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toContain(
      'UIInterfaceOrientationLandscapeLeft',
    );
  });
});

describe('Android', () => {
  test('plain HTTP is allowed', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
  });

  test('backup is off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('exactly five permissions are requested', () => {
    const permissionNames = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);

    expect(permissionNames.sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  // Gradle merges the libraries' manifests later, so introspection alone would miss these.
  test('every permission that an installed library declares is either listed or removed', () => {
    const { dependencies } = JSON.parse(readProjectFile('package.json'));
    const libraryPermissions = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((manifestPath) => existsSync(path.resolve(PROJECT_ROOT, manifestPath)))
      .flatMap(
        (manifestPath) => readProjectFile(manifestPath).match(/android\.permission\.\w+/g) ?? [],
      );
    const knownPermissions = manifest['uses-permission'].map(({ $ }) => $['android:name']);

    expect(libraryPermissions).toContain('android.permission.CAMERA');
    expect(knownPermissions).toEqual(expect.arrayContaining(libraryPermissions));
  });

  test('the AsyncStorage database may grow to 200 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });

  test('a device without a camera can install the app', () => {
    expect(manifest['uses-feature']).toContainEqual({
      $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
    });
  });

  test('the upload backend of the QR decoder is removed', () => {
    expect(application.service).toContainEqual({
      $: {
        'android:name': expect.stringMatching(/TransportBackendDiscovery$/),
        'tools:node': 'remove',
      },
    });
  });
});
