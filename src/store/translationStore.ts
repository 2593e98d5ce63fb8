import { createStore, type StoreApi } from 'zustand/vanilla';
import { getFailureKind } from '../services/desktop/DesktopError';
import type { BibleTranslation } from '../types/bible';
import type { SessionContext } from './SessionContext';

export interface TranslationStore {
  /** Null means the desktop's primary translation. */
  selectedTranslationId: string | null;
  download: { translationId: string; fraction: number } | null;
  /** Downloads the translation first if needed. Resolves to true once it is selected. */
  selectTranslation: (translation: BibleTranslation) => Promise<boolean>;
  cancelDownload: () => void;
}

export function createTranslationStore(
  context: SessionContext,
  reloadTranslations: () => Promise<void>,
): StoreApi<TranslationStore> {
  let downloadController: AbortController | undefined;

  return createStore<TranslationStore>((set, get) => {
    async function downloadTranslation(translationId: string, signal: AbortSignal): Promise<void> {
      const onProgress = (fraction: number): void => {
        if (!signal.aborted) set({ download: { translationId, fraction } });
      };
      onProgress(0);
      try {
        await context.getOnlineClient().downloadTranslation(translationId, { signal, onProgress });
        await reloadTranslations();
      } finally {
        if (!signal.aborted) set({ download: null });
      }
    }

    return {
      selectedTranslationId: null,
      download: null,

      async selectTranslation({ id, books }) {
        if (get().download?.translationId === id) return false;
        get().cancelDownload();
        downloadController = new AbortController();
        const { signal } = downloadController;
        try {
          if (!books) await downloadTranslation(id, signal);
        } catch (error) {
          context.showNotice({ type: 'failed', failure: getFailureKind(error) });
          return false;
        }
        if (!signal.aborted) set({ selectedTranslationId: id });
        return !signal.aborted;
      },
      cancelDownload() {
        downloadController?.abort();
        set({ download: null });
      },
    };
  });
}
