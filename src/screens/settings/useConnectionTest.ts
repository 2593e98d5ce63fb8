import { useEffect, useState } from 'react';
import { useAppEnvironment } from '../../hooks/appContexts';
import { useSettingsStore } from '../../hooks/stores';
import { testConnection, type ConnectionTestResult } from '../../services/discovery/testConnection';
import type { DesktopAddress } from '../../types/connection';

/** Tests each new `address` object once. The result is null while it runs, and without an address. */
export function useConnectionTest(address: DesktopAddress | null): ConnectionTestResult | null {
  const { timing } = useAppEnvironment();
  const deviceId = useSettingsStore((store) => store.deviceId);
  const [lastTest, setLastTest] = useState<{
    address: DesktopAddress;
    result: ConnectionTestResult;
  }>();

  useEffect(() => {
    if (!address) return;
    const controller = new AbortController();
    void testConnection(address, { deviceId, timing, signal: controller.signal }).then((result) => {
      if (!controller.signal.aborted) setLastTest({ address, result });
    });
    return () => controller.abort();
  }, [address, deviceId, timing]);

  return lastTest?.address === address ? lastTest.result : null;
}
