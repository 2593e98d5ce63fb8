import { sleep } from '../desktop/sleep';

const SILENT_EFFECT_DURATION_MS = 500;

/** Allows time for an accepted command whose effect may cause no event. */
export function waitForSilentEffect(): Promise<void> {
  return sleep(SILENT_EFFECT_DURATION_MS);
}
