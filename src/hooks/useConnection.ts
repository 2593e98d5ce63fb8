import { useTranslation } from 'react-i18next';
import type { Capabilities } from '../types/status';
import { useConnectionStore, useStatusStore } from './stores';

export function useIsOnline(): boolean {
  return useConnectionStore((store) => store.state === 'online');
}

/** False during the first attempt, so that a normal launch shows no offline state. */
export function useIsOffline(): boolean {
  return useConnectionStore((store) => store.failure !== null);
}

/** True when the connected desktop refuses this operation. */
export function useIsForbidden(capability: keyof Capabilities): boolean {
  const isOnline = useIsOnline();
  return useStatusStore((store) => isOnline && store.status?.capabilities[capability] === false);
}

export function useIsAvailable(capability: keyof Capabilities): boolean {
  const isOnline = useIsOnline();
  return !useIsForbidden(capability) && isOnline;
}

export function useConnectionText(): string {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isOffline = useIsOffline();
  const name = useStatusStore((store) => store.status?.name ?? '');
  if (isOnline) return t('connection.connectedTo', { name });
  return t(isOffline ? 'connection.notConnected' : 'connection.connecting');
}
