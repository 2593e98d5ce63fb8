import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` whenever it changes. iOS has no live regions, so this is explicit. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
