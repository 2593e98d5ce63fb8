import { useEffect, useState } from 'react';
import { useAppEnvironment } from '../../hooks/appContexts';
import { useOnAppActive } from '../../hooks/useOnAppActive';
import { findDesktops, type DiscoveredDesktop } from '../../services/discovery/findDesktops';
import { isScannableAddress } from '../../services/discovery/subnet';

interface DiscoveryState {
  phase: 'searching' | 'finished' | 'noNetwork';
  fraction: number;
  desktops: DiscoveredDesktop[];
}

interface DesktopDiscovery extends DiscoveryState {
  restartSearch: () => void;
  cancelSearch: () => void;
}

const INITIAL_STATE: DiscoveryState = {
  phase: 'searching',
  fraction: 0,
  desktops: [],
};
const PROGRESS_STEP_COUNT = 50;

/** Searches while the screen is mounted. */
export function useDesktopDiscovery(): DesktopDiscovery {
  const { deviceServices } = useAppEnvironment();
  const [state, setState] = useState(INITIAL_STATE);
  const [searchNumber, setSearchNumber] = useState(0);
  const isSearching = state.phase === 'searching';

  function restartSearch(): void {
    setState(INITIAL_STATE);
    setSearchNumber(searchNumber + 1);
  }

  // The first search on iOS raises the local network prompt, and every probe fails while it is open.
  useOnAppActive(() => {
    if (state.desktops.length === 0) restartSearch();
  });

  useEffect(() => {
    if (!isSearching) return;
    const controller = new AbortController();
    const { signal } = controller;

    function updateProgress(exactFraction: number): void {
      // Rounded, so that 508 probes do not cause 508 renders.
      const fraction = Math.floor(exactFraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
      setState((current) => (fraction === current.fraction ? current : { ...current, fraction }));
    }

    function addDesktop(desktop: DiscoveredDesktop): void {
      setState((current) => ({ ...current, desktops: [...current.desktops, desktop] }));
    }

    async function searchNetwork(): Promise<DiscoveryState['phase']> {
      const localIpAddress = await deviceServices.getLocalIpAddress();
      if (localIpAddress === null || !isScannableAddress(localIpAddress)) return 'noNetwork';
      await findDesktops({
        localIpAddress,
        signal,
        onProgress: updateProgress,
        onFound: addDesktop,
      });
      return 'finished';
    }

    void searchNetwork().then((phase) => {
      if (!signal.aborted) setState((current) => ({ ...current, phase }));
    });
    return () => controller.abort();
  }, [deviceServices, isSearching, searchNumber]);

  return {
    ...state,
    restartSearch,
    cancelSearch: () => setState((current) => ({ ...current, phase: 'finished' })),
  };
}
