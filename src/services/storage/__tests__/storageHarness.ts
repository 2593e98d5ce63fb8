import { LimitedAsyncStorage } from '../../../../tests/support/limitedAsyncStorage';

export const SETTINGS = {
  host: '127.0.0.5',
  port: 8765,
  apiKey: 'key-for-first-host',
  deviceId: 'verger-1a2b',
  lastConnectedAt: '2026-01-04T09:30:00.000Z',
  serverName: 'Sanctuary',
};

export function createSongs(songCount: number, lyrics = 'How sweet the sound') {
  return Array.from({ length: songCount }, (_, index) => ({
    id: `s${index}`,
    number: String(index + 1),
    title: `Hymn ${index + 1}`,
    songbookId: 'hymns',
    sections: [{ index: 0, label: 'Verse 1', text: lyrics }],
  }));
}

/** Both stores of one phone. They outlive the app, whose modules `launchApp` loads afresh. */
export function createPhone() {
  const asyncStorage = new LimitedAsyncStorage();
  const secureRows = new Map<string, string>();
  const secureStorage = {
    getItem: jest.fn(async (key: string) => secureRows.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void secureRows.set(key, value)),
    removeItem: jest.fn(async (key: string) => void secureRows.delete(key)),
  };

  function launchApp(): typeof import('../cachedLists') & typeof import('../connectionSettings') {
    asyncStorage.remainingChangeCount = Infinity;
    asyncStorage.writtenKeys = [];
    jest.resetModules();
    jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage);
    return {
      ...jest.requireActual('../cachedLists'),
      ...jest.requireActual('../connectionSettings'),
    };
  }

  return { asyncStorage, secureRows, secureStorage, launchApp };
}
