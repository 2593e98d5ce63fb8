import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceServices } from '../services/device/DeviceServices';
import { eraseCachedLists } from '../services/storage/cachedLists';
import {
  eraseConnectionSettings,
  readConnectionSettings,
  writeConnectionSettings,
} from '../services/storage/connectionSettings';
import type { ConnectionSettings, DesktopAddress, TimingSettings } from '../types/connection';
import type { DesktopIdentity } from '../types/status';
import { openDesktopSession, type DesktopSession } from './desktopSession';
import type { Notice } from './Notice';

/** The saved connection, and the session that belongs to it. */
export interface SettingsStore {
  settings: ConnectionSettings | null;
  deviceId: string;
  /** Null until the settings are read. */
  session: DesktopSession | null;
  /** Changes with `session`, for use as a React key. */
  sessionNumber: number;
  loadSettings: () => Promise<void>;
  /** Rejects, and changes nothing, when the phone cannot store the settings. */
  saveAddress: (address: DesktopAddress) => Promise<'changed' | 'unchanged'>;
  forgetDesktop: () => Promise<void>;
}

export interface SettingsStoreOptions {
  deviceServices: DeviceServices;
  timing: TimingSettings;
  onNotice: (notice: Notice) => void;
}

/** Readable, because the desktop operator sees the raw id. */
function createDeviceId(deviceServices: DeviceServices): string {
  const hexBytes = Array.from(deviceServices.getRandomBytes(6), (byte) =>
    byte.toString(16).padStart(2, '0'),
  );
  return `verger-${hexBytes.join('')}`;
}

export function createSettingsStore(options: SettingsStoreOptions): StoreApi<SettingsStore> {
  const { deviceServices, timing, onNotice } = options;
  const { secureStorage } = deviceServices;

  return createStore<SettingsStore>((set, get) => {
    function recordConnection({ name }: DesktopIdentity): void {
      const saved = get().settings;
      if (!saved) return;
      const settings = { ...saved, serverName: name, lastConnectedAt: new Date().toISOString() };
      set({ settings });
      writeConnectionSettings(secureStorage, settings).catch((error: unknown) =>
        // The stored address is intact, and the user has nothing to repeat.
        console.warn('Could not store lastConnectedAt', error),
      );
    }

    /** Polling pauses meanwhile, or a reconnection could store the previous settings again. */
    async function updateStorage(writeSettings: () => Promise<void>): Promise<void> {
      const connection = get().session?.connectionStore.getState();
      connection?.pausePolling();
      try {
        await writeSettings();
      } catch (error) {
        connection?.resumePolling();
        throw error;
      }
    }

    function replaceSession(settings: ConnectionSettings | null): void {
      get().session?.close();
      set({
        settings,
        deviceId: settings?.deviceId ?? createDeviceId(deviceServices),
        session: openDesktopSession({ settings, timing, onNotice, onConnected: recordConnection }),
        sessionNumber: get().sessionNumber + 1,
      });
    }

    return {
      settings: null,
      deviceId: '',
      session: null,
      sessionNumber: 0,

      async loadSettings() {
        replaceSession(await readConnectionSettings(secureStorage));
      },
      async saveAddress(address) {
        const { settings: saved, deviceId, session } = get();
        const isSameDesktop = saved?.host === address.host && saved.port === address.port;
        if (isSameDesktop && saved.apiKey === address.apiKey) {
          session?.connectionStore.getState().reconnect();
          return 'unchanged';
        }
        const settings = isSameDesktop
          ? { ...saved, ...address }
          : { ...address, deviceId, lastConnectedAt: null, serverName: null };
        await updateStorage(() => writeConnectionSettings(secureStorage, settings));
        const erasure = isSameDesktop ? undefined : eraseCachedLists();
        replaceSession(settings);
        await erasure;
        return 'changed';
      },
      async forgetDesktop() {
        await updateStorage(() => eraseConnectionSettings(secureStorage));
        replaceSession(null);
        await eraseCachedLists();
      },
    };
  });
}
