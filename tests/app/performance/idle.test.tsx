import { waitFor } from '@testing-library/react-native';
import { DEFAULT_TIMING } from '../../../src/services/desktop/defaultTiming';
import { PROTOCOLS, startDesktop } from '../../support/launchApp';
import { findNowShowing, tap } from '../../support/userActions';
import { getWrittenKeys, launchProfiledApp } from './launchProfiledApp';

const IDLE_POLL_COUNT = 30;
const TIMING = { ...DEFAULT_TIMING, pollIntervalMs: 50, statusTimeoutMs: 10_000 };

test.each(PROTOCOLS)(
  'on the %s protocol, polls and media events cause no render and no storage write',
  async (protocol) => {
    const desktop = await startDesktop();
    desktop.operator.showVideo('Welcome');
    desktop.operator.showSong('Amazing Grace');
    let commitCount = 0;
    await launchProfiledApp(desktop, protocol, TIMING, () => commitCount++);
    await findNowShowing('Amazing Grace');
    await tap('Songs');

    // Any activity restarts the count, so this passes only after an unbroken idle period.
    let activityCount = 0;
    await waitFor(() => {
      const previousCount = activityCount;
      activityCount = commitCount + getWrittenKeys().length;
      if (activityCount !== previousCount) desktop.clearRequests();
      desktop.operator.emitMediaState();
      const polls = desktop.getRequests({ path: '/api/status' });
      expect(polls.length).toBeGreaterThanOrEqual(IDLE_POLL_COUNT);
    });
  },
);
