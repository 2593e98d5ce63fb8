import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';

import type { ConnectionSettings } from '../../types/connection';
import type { SecureStorage } from '../device/DeviceServices';
import { readStoredJson } from './readStoredJson';
import { createTaskQueue } from './taskQueue';

const CONNECTION_ROW_KEY = 'verger:connection:v1';
// expo-secure-store allows only letters, digits, `.`, `-` and `_` in a key.
const CREDENTIAL_KEY = 'verger.credential.v1';

const connectionSchema = z.object({
  host: z.string(),
  port: z.number().int(),
  deviceId: z.string(),
  lastConnectedAt: z.nullable(z.string()),
  serverName: z.nullable(z.string()),
});

// The key is stored with its host, because the two stores can disagree: the app can be killed
// between the writes, and the iOS keychain outlives a reinstall.
const credentialSchema = z.object({ host: z.string(), apiKey: z.string() });

const enqueueTask = createTaskQueue();

function readCredential(
  secureStorage: SecureStorage,
): Promise<z.infer<typeof credentialSchema> | null> {
  return readStoredJson(secureStorage.getItem(CREDENTIAL_KEY), credentialSchema);
}

async function writeCredential(
  secureStorage: SecureStorage,
  { host, apiKey }: ConnectionSettings,
): Promise<void> {
  const stored = await readCredential(secureStorage);
  if (apiKey === null) {
    if (stored !== null) await secureStorage.removeItem(CREDENTIAL_KEY);
  } else if (stored?.host !== host || stored.apiKey !== apiKey) {
    await secureStorage.setItem(CREDENTIAL_KEY, JSON.stringify({ host, apiKey }));
  }
}

/** Resolves to null when no readable settings are stored. Never rejects. */
export function readConnectionSettings(
  secureStorage: SecureStorage,
): Promise<ConnectionSettings | null> {
  return enqueueTask(async () => {
    const [connection, credential] = await Promise.all([
      readStoredJson(AsyncStorage.getItem(CONNECTION_ROW_KEY), connectionSchema),
      readCredential(secureStorage),
    ]);
    if (connection === null) return null;
    const apiKey = credential?.host === connection.host ? credential.apiKey : null;
    return { ...connection, apiKey };
  });
}

/** Rejects when either store refuses the write; the previous settings then stay. */
export function writeConnectionSettings(
  secureStorage: SecureStorage,
  settings: ConnectionSettings,
): Promise<void> {
  return enqueueTask(async () => {
    const previous = await readStoredJson(
      AsyncStorage.getItem(CONNECTION_ROW_KEY),
      connectionSchema,
    );
    // Parsing strips `apiKey`, which the schema does not list.
    const connection = connectionSchema.parse(settings);
    await AsyncStorage.setItem(CONNECTION_ROW_KEY, JSON.stringify(connection));
    try {
      await writeCredential(secureStorage, settings);
    } catch (error) {
      if (previous === null) await AsyncStorage.removeItem(CONNECTION_ROW_KEY);
      else await AsyncStorage.setItem(CONNECTION_ROW_KEY, JSON.stringify(previous));
      throw error;
    }
  });
}

export function eraseConnectionSettings(secureStorage: SecureStorage): Promise<void> {
  return enqueueTask(async () => {
    await secureStorage.removeItem(CREDENTIAL_KEY);
    await AsyncStorage.removeItem(CONNECTION_ROW_KEY);
  });
}
