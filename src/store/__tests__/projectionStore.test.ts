import { advanceTime } from '../../../tests/property/simulation/clock';
import { PROTOCOLS } from '../../../tests/property/simulation/startSimulation';
import { CONFIRMED, startWithLiveItem, UNKNOWN } from './support';

describe.each(PROTOCOLS)('screen commands over the %s API', (protocol) => {
  test('a tap is pending at once, and live only when the desktop reports it', async () => {
    const { tap, delayCommand, getProjection, getLiveItem } = await startWithLiveItem(
      protocol,
      'song',
    );
    delayCommand(500);
    tap(2);
    expect(getProjection().pendingCommand).toMatchObject({ item: { sectionIndex: 2 } });
    await advanceTime(400);
    expect(getLiveItem().sectionIndex).toBe(0);
    await advanceTime(400);
    expect(getLiveItem().sectionIndex).toBe(2);
  });

  test('a repeated tap on the pending item sends nothing', async () => {
    const { tap, network } = await startWithLiveItem(protocol, 'song');
    tap(1);
    tap(1);
    await advanceTime(1_000);
    expect(network.getCommands()).toHaveLength(1);
  });

  test('a newer tap drops the one that still waits', async () => {
    const { tap, delayCommand, getShown, notices } = await startWithLiveItem(protocol, 'song');
    delayCommand(500);
    for (const position of [1, 2, 3]) {
      tap(position);
      await advanceTime(100);
    }
    await advanceTime(1_000);
    expect(getShown()).toEqual(['Alpha#1', 'Alpha#3']);
    expect(notices).toEqual([CONFIRMED]);
  });

  test('a Clear that an overtaken tap undoes is reported, and not sent again', async () => {
    const phone = await startWithLiveItem(protocol, 'song');
    phone.delayCommand(1_000);
    phone.tap(1);
    await advanceTime(100);
    void phone.getProjection().clearScreen();
    await advanceTime(10_000);
    expect(phone.getShown()).toEqual(['nothing', 'Alpha#1']);
    expect(phone.getLiveItem().sectionIndex).toBe(1);
    expect(phone.notices).toEqual([UNKNOWN]);
  });

  test('a tap after Clear waits for the tap that Clear overtook', async () => {
    const { tap, delayCommand, getProjection, getShown } = await startWithLiveItem(
      protocol,
      'song',
    );
    delayCommand(1_000);
    tap(1);
    await advanceTime(100);
    void getProjection().clearScreen();
    tap(2);
    await advanceTime(10_000);
    expect(getShown().at(-1)).toBe('Alpha#2');
  });

  test('a Clear that is pending when the app goes to the background gives one notice', async () => {
    const phone = await startWithLiveItem(protocol, 'song');
    phone.delayCommand(Infinity);
    void phone.getProjection().clearScreen();
    phone.getConnection().pausePolling();
    await advanceTime(10_000);
    expect(phone.notices).toEqual([UNKNOWN]);
  });

  test('steps that fail with the connection give one notice', async () => {
    const { network, getProjection, notices } = await startWithLiveItem(protocol, 'presentation');
    void getProjection().stepSlide(1);
    void getProjection().stepSlide(1);
    network.stopDesktop();
    await advanceTime(10_000);
    expect(notices).toEqual([UNKNOWN]);
  });

  test('a waiting tap is not sent after the app returns from the background', async () => {
    const { tap, delayCommand, getConnection, getShown } = await startWithLiveItem(
      protocol,
      'song',
    );
    delayCommand(2_000);
    tap(1);
    await advanceTime(100);
    tap(2);
    getConnection().pausePolling();
    getConnection().resumePolling();
    await advanceTime(10_000);
    expect(getShown()).toEqual(['Alpha#1']);
  });

  test('steps start from a select in the live deck that is still pending', async () => {
    const phone = await startWithLiveItem(protocol, 'presentation');
    phone.delayCommand(500);
    phone.tap(2);
    void phone.getProjection().stepSlide(1);
    void phone.getProjection().stepSlide(1);
    await advanceTime(2_000);
    expect(phone.getShown()).toEqual(['Sermon#2', 'Sermon#3', 'Sermon#4']);
  });
});
