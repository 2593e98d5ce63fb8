import { advanceTime } from '../../../tests/property/simulation/clock';
import { PROTOCOLS } from '../../../tests/property/simulation/startSimulation';
import { startWithLiveItem } from './support';

describe.each(PROTOCOLS)('the status over the %s API', (protocol) => {
  test('idle polls do not notify the status or schedule store', async () => {
    const { session } = await startWithLiveItem(protocol, 'song');
    const listener = jest.fn();
    session.statusStore.subscribe(listener);
    session.scheduleStore.subscribe(listener);
    await advanceTime(60_000);
    expect(listener).not.toHaveBeenCalled();
  });

  test("a command's late response does not replace the operator's newer item", async () => {
    const { desktop, network, session, tapPosition } = await startWithLiveItem(protocol, 'song');
    network.faults.push({ path: '/api/status', requestDelayMs: 600 });
    network.faults.push({ method: 'POST', responseDelayMs: 1_000 });
    await advanceTime(1_100);
    tapPosition(1);
    await advanceTime(100);
    desktop.operator.showVerse('John 1:1');
    const shownKinds = [];
    session.statusStore.subscribe(({ status }) => shownKinds.push(status.current.kind));
    await advanceTime(5_000);
    expect(shownKinds).toEqual(['bible']);
  });

  test('Restore offers the item that was cleared', async () => {
    const { desktop, session } = await startWithLiveItem(protocol, 'song');
    desktop.operator.clearScreen();
    await advanceTime(2_000);
    expect(session.statusStore.getState().clearedItem).toMatchObject({ title: 'Alpha' });
  });

  test('Restore offers nothing for a screen that was cleared in the background', async () => {
    const { desktop, session, getConnection, getLiveItem } = await startWithLiveItem(
      protocol,
      'song',
    );
    getConnection().pausePolling();
    desktop.operator.showSong('Beta');
    desktop.operator.clearScreen();
    getConnection().resumePolling();
    await advanceTime(1_000);
    expect(getLiveItem()).toBeNull();
    expect(session.statusStore.getState().clearedItem).toBeNull();
  });

  test('a response that arrives after the session has closed changes nothing', async () => {
    const { session, tapPosition, notices, getLiveItem } = await startWithLiveItem(
      protocol,
      'song',
    );
    tapPosition(1);
    await advanceTime(1);
    session.close();
    await advanceTime(1_000);
    expect(getLiveItem().sectionIndex).toBe(0);
    expect(notices).toEqual([]);
  });
});
