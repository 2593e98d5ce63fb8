import { useStore } from 'zustand';
import type { ConnectionStore } from '../store/connectionStore';
import type { LyricsStore } from '../store/lyricsStore';
import type { ProjectionStore } from '../store/projectionStore';
import type { ScheduleStore } from '../store/scheduleStore';
import type { SettingsStore } from '../store/settingsStore';
import type { StatusStore } from '../store/statusStore';
import type { TranslationStore } from '../store/translationStore';
import { useAppEnvironment, useDesktopSession } from './appContexts';

export function useSettingsStore<Slice>(selector: (store: SettingsStore) => Slice): Slice {
  return useStore(useAppEnvironment().settingsStore, selector);
}

export function useConnectionStore<Slice>(selector: (store: ConnectionStore) => Slice): Slice {
  return useStore(useDesktopSession().connectionStore, selector);
}

export function useStatusStore<Slice>(selector: (store: StatusStore) => Slice): Slice {
  return useStore(useDesktopSession().statusStore, selector);
}

export function useProjectionStore<Slice>(selector: (store: ProjectionStore) => Slice): Slice {
  return useStore(useDesktopSession().projectionStore, selector);
}

export function useScheduleStore<Slice>(selector: (store: ScheduleStore) => Slice): Slice {
  return useStore(useDesktopSession().scheduleStore, selector);
}

export function useLyricsStore<Slice>(selector: (store: LyricsStore) => Slice): Slice {
  return useStore(useDesktopSession().lyricsStore, selector);
}

export function useTranslationStore<Slice>(selector: (store: TranslationStore) => Slice): Slice {
  return useStore(useDesktopSession().translationStore, selector);
}
