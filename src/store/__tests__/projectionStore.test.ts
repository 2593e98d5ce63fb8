import { advanceTime } from '../../../tests/property/simulation/clock';
import { PROTOCOLS } from '../../../tests/property/simulation/startSimulation';
import { CONFIRMED_NOTICE, OUTCOME_UNKNOWN_NOTICE, startWithLiveItem } from './support';

describe.each(PROTOCOLS)('screen commands over the %s API', (protocol) => {
  test('a tap is pending at once, and live only when the desktop reports it', async () => {
    const { tapPosition, delayCommand, getProjection, getLiveItem } = await startWithLiveItem(
      protocol,
      'song',
    );
    delayCommand(500);
    tapPosition(2);
    expect(getProjection().pendingCommand).toMatchObject({ item: { sectionIndex: 2 } });
    await advanceTime(400);
    expect(getLiveItem().sectionIndex).toBe(0);
    await advanceTime(400);
    expect(getLiveItem().sectionIndex).toBe(2);
  });

  test('a repeated tap on the pending item sends nothing', async () => {
    const { tapPosition, network } = await startWithLiveItem(protocol, 'song');
    tapPosition(1);
    tapPosition(1);
    await advanceTime(1_000);
    expect(network.getCommands()).toHaveLength(1);
  });

  test('a newer tap drops the one that still waits', async () => {
    const { tapPosition, delayCommand, getShownPositions, notices } = await startWithLiveItem(
      protocol,
      'song',
    );
    delayCommand(500);
    for (const position of [1, 2, 3]) {
      tapPosition(position);
      await advanceTime(100);
    }
    await advanceTime(1_000);
    expect(getShownPositions()).toEqual(['Alpha#1', 'Alpha#3']);
    expect(notices).toEqual([CONFIRMED_NOTICE]);
  });

  test('a Clear that an overtaken tap undoes is reported, and not sent again', async () => {
    const phone = await startWithLiveItem(protocol, 'song');
    phone.delayCommand(1_000);
    phone.tapPosition(1);
    await advanceTime(100);
    void phone.getProjection().clearScreen();
    await advanceTime(10_000);
    expect(phone.getShownPositions()).toEqual(['nothing', 'Alpha#1']);
    expect(phone.getLiveItem().sectionIndex).toBe(1);
    expect(phone.notices).toEqual([OUTCOME_UNKNOWN_NOTICE]);
  });

  test('a tap after Clear waits for the tap that Clear overtook', async () => {
    const { tapPosition, delayCommand, getProjection, getShownPositions } = await startWithLiveItem(
      protocol,
      'song',
    );
    delayCommand(1_000);
    tapPosition(1);
    await advanceTime(100);
    void getProjection().clearScreen();
    tapPosition(2);
    await advanceTime(10_000);
    expect(getShownPositions().at(-1)).toBe('Alpha#2');
  });

  test('a Clear that is pending when the app goes to the background gives one notice', async () => {
    const phone = await startWithLiveItem(protocol, 'song');
    phone.delayCommand(Infinity);
    void phone.getProjection().clearScreen();
    phone.getConnection().pausePolling();
    await advanceTime(10_000);
    expect(phone.notices).toEqual([OUTCOME_UNKNOWN_NOTICE]);
  });

  test('steps that fail with the connection give one notice', async () => {
    const { network, getProjection, notices } = await startWithLiveItem(protocol, 'presentation');
    void getProjection().stepSlide(1);
    void getProjection().stepSlide(1);
    network.stopDesktop();
    await advanceTime(10_000);
    expect(notices).toEqual([OUTCOME_UNKNOWN_NOTICE]);
  });

  test('a waiting tap is not sent after the app returns from the background', async () => {
    const { tapPosition, delayCommand, getConnection, getShownPositions } = await startWithLiveItem(
      protocol,
      'song',
    );
    delayCommand(2_000);
    tapPosition(1);
    await advanceTime(100);
    tapPosition(2);
    getConnection().pausePolling();
    getConnection().resumePolling();
    await advanceTime(10_000);
    expect(getShownPositions()).toEqual(['Alpha#1']);
  });

  test('steps start from a select in the live deck that is still pending', async () => {
    const phone = await startWithLiveItem(protocol, 'presentation');
    phone.delayCommand(500);
    phone.tapPosition(2);
    void phone.getProjection().stepSlide(1);
    void phone.getProjection().stepSlide(1);
    await advanceTime(2_000);
    expect(phone.getShownPositions()).toEqual(['Sermon#2', 'Sermon#3', 'Sermon#4']);
  });
});
