import { createPhone, SETTINGS } from './storageHarness';

const OTHER_SETTINGS = { ...SETTINGS, host: '127.0.0.6', apiKey: 'key-for-second-host' };

async function createConfiguredPhone() {
  const phone = createPhone();
  const app = phone.launchApp();
  await app.writeConnectionSettings(phone.secureStorage, SETTINGS);
  const readAfterRelaunch = () => phone.launchApp().readConnectionSettings(phone.secureStorage);
  return { ...phone, app, readAfterRelaunch };
}

test('a fresh install has no settings', async () => {
  const { launchApp, secureStorage } = createPhone();
  expect(await launchApp().readConnectionSettings(secureStorage)).toBeNull();
});

test('settings survive a relaunch', async () => {
  const { readAfterRelaunch } = await createConfiguredPhone();
  expect(await readAfterRelaunch()).toEqual(SETTINGS);
});

test('the key is not in AsyncStorage', async () => {
  const { asyncStorage } = await createConfiguredPhone();
  expect([...asyncStorage.rows.values()].join()).not.toContain(SETTINGS.apiKey);
});

test('the secure storage key has only the characters that expo-secure-store allows', async () => {
  const { secureRows } = await createConfiguredPhone();
  expect([...secureRows.keys()]).toEqual([expect.stringMatching(/^[\w.-]+$/)]);
});

test('an unchanged key is not written again', async () => {
  const { app, secureStorage } = await createConfiguredPhone();
  await app.writeConnectionSettings(secureStorage, { ...SETTINGS, serverName: 'Chapel' });
  expect(secureStorage.setItem).toHaveBeenCalledTimes(1);
});

test('saving without a key removes the stored key', async () => {
  const { app, secureStorage, secureRows } = await createConfiguredPhone();
  await app.writeConnectionSettings(secureStorage, { ...SETTINGS, apiKey: null });
  expect(secureRows.size).toBe(0);
});

test('a kill between the two writes does not give the old key to the new host', async () => {
  const { app, secureStorage, readAfterRelaunch } = await createConfiguredPhone();
  await new Promise<void>((notifyKilled) => {
    secureStorage.setItem.mockImplementationOnce(() => new Promise(() => notifyKilled()));
    void app.writeConnectionSettings(secureStorage, OTHER_SETTINGS);
  });
  expect(await readAfterRelaunch()).toEqual({ ...OTHER_SETTINGS, apiKey: null });
});

test('a keychain entry that outlives a reinstall is not used', async () => {
  const { asyncStorage, secureStorage, launchApp, readAfterRelaunch } =
    await createConfiguredPhone();
  asyncStorage.rows.clear();
  expect(await readAfterRelaunch()).toBeNull();
  await launchApp().writeConnectionSettings(secureStorage, { ...SETTINGS, apiKey: null });
  expect(await readAfterRelaunch()).toEqual({ ...SETTINGS, apiKey: null });
});

test('a write to a full disk rejects and keeps the previous settings', async () => {
  const { app, asyncStorage, secureStorage, readAfterRelaunch } = await createConfiguredPhone();
  asyncStorage.databaseLimitBytes = 0;
  await expect(app.writeConnectionSettings(secureStorage, OTHER_SETTINGS)).rejects.toThrow('full');
  expect(await readAfterRelaunch()).toEqual(SETTINGS);
});

test('a refused secure write rejects and keeps the previous settings', async () => {
  const { app, secureStorage, readAfterRelaunch } = await createConfiguredPhone();
  secureStorage.setItem.mockRejectedValueOnce(new Error('Keystore refused'));
  await expect(app.writeConnectionSettings(secureStorage, OTHER_SETTINGS)).rejects.toThrow(
    'Keystore',
  );
  expect(await readAfterRelaunch()).toEqual(SETTINGS);
});

test('an unreadable key leaves the other settings usable', async () => {
  const { secureStorage, readAfterRelaunch } = await createConfiguredPhone();
  secureStorage.getItem.mockRejectedValueOnce(new Error('Could not decrypt'));
  expect(await readAfterRelaunch()).toEqual({ ...SETTINGS, apiKey: null });
});

test.each(['{"host":', '{"host":5}', 'null'])('the corrupt row %s reads as null', async (text) => {
  const { asyncStorage, readAfterRelaunch } = await createConfiguredPhone();
  asyncStorage.rows.forEach((_, key) => asyncStorage.rows.set(key, text));
  expect(await readAfterRelaunch()).toBeNull();
});

test('erasing empties both stores, also when a write is in flight', async () => {
  const { app, asyncStorage, secureStorage, secureRows } = await createConfiguredPhone();
  await Promise.all([
    app.writeConnectionSettings(secureStorage, OTHER_SETTINGS),
    app.eraseConnectionSettings(secureStorage),
  ]);
  expect([...asyncStorage.rows, ...secureRows]).toEqual([]);
});
