import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs `listener` when the user returns to the app, for example from the system settings. */
export function useOnAppActive(listener: () => void): void {
  const onActive = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') onActive();
    });
    return () => subscription.remove();
  }, []);
}
