import { createContext, useContext, type Context } from 'react';
import type { StoreApi } from 'zustand';
import type { DeviceServices } from '../services/device/DeviceServices';
import type { DesktopSession } from '../store/desktopSession';
import type { SettingsStore } from '../store/settingsStore';
import type { TimingSettings } from '../types/connection';

export interface AppEnvironment {
  deviceServices: DeviceServices;
  timing: TimingSettings;
  settingsStore: StoreApi<SettingsStore>;
}

export const AppEnvironmentContext = createContext<AppEnvironment | null>(null);
export const DesktopSessionContext = createContext<DesktopSession | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (!value) throw new Error(`No provider is mounted for ${contextName}`);
  return value;
}

export function useAppEnvironment(): AppEnvironment {
  return useRequiredContext(AppEnvironmentContext, 'AppEnvironmentContext');
}

export function useDesktopSession(): DesktopSession {
  return useRequiredContext(DesktopSessionContext, 'DesktopSessionContext');
}
