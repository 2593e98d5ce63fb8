import { advanceTime } from '../../../tests/property/simulation/clock';
import { createScheduleItem } from '../../utils/projectedItem';
import { CONFIRMED_NOTICE, OUTCOME_UNKNOWN_NOTICE, startWithLiveItem } from './support';

test('a section tap does not address the song that a late event has yet to report', async () => {
  const { tapPosition, network, getShownPositions } = await startWithLiveItem('companion', 'song');
  network.sockets.forEach((socket) => socket.delayEvents(2_500));
  tapPosition(0, 1);
  await advanceTime(300);
  tapPosition(2, 0);
  await advanceTime(5_000);
  expect(getShownPositions()).toEqual(['Beta#0', 'Alpha#0', 'Alpha#2']);
});

test('a section tap after Clear does not address a song that is being added', async () => {
  const phone = await startWithLiveItem('companion', 'song');
  void phone.getProjection().clearScreen();
  await advanceTime(500);
  phone.network.sockets.forEach((socket) => socket.delayEvents(1_000));
  void phone.getSchedule().addItem(createScheduleItem(phone.items.song(1)));
  await advanceTime(300);
  phone.tapPosition(2);
  await advanceTime(5_000);
  expect(phone.getShownPositions()).toEqual(['nothing', 'Alpha#0', 'Alpha#2']);
});

test('a section tap is not reset by the reload that its row started', async () => {
  const phone = await startWithLiveItem('companion', 'song', { delays: { songLoadMs: 300 } });
  void phone.getProjection().projectScheduleItem(phone.getSchedule().schedule.items[0]);
  await advanceTime(100);
  phone.tapPosition(2);
  await advanceTime(2_000);
  expect(phone.getShownPositions()).toEqual(['Alpha#2']);
});

test('a tap while the socket is briefly down is sent, and the app stays online', async () => {
  const { tapPosition, network, notices, getConnection } = await startWithLiveItem(
    'companion',
    'song',
  );
  network.faults.push({ path: '/api/status', requestDelayMs: 1_000 });
  network.dropSockets();
  await advanceTime(100);
  tapPosition(2);
  await advanceTime(500);
  expect(notices).toEqual([CONFIRMED_NOTICE]);
  expect(getConnection().state).toBe('online');
});

test('a song that is allowed while the socket is briefly down reaches its section', async () => {
  const { tapPosition, desktop, network, notices, getShownPositions } = await startWithLiveItem(
    'companion',
    'song',
  );
  desktop.access.setApprovalRequired(true);
  tapPosition(2, 1);
  await advanceTime(1_000);
  network.faults.push({ path: '/api/status', requestDelayMs: 1_000 });
  network.dropSockets();
  await advanceTime(100);
  desktop.access.allow();
  await advanceTime(2_000);
  expect(getShownPositions()).toEqual(['Beta#0', 'Beta#2']);
  expect(notices).toEqual([CONFIRMED_NOTICE]);
});

test('a song that loads while the socket drops is confirmed after the reopening', async () => {
  const { tapPosition, network, notices, getShownPositions } = await startWithLiveItem(
    'companion',
    'song',
    {
      delays: { songLoadMs: 300 },
    },
  );
  tapPosition(2, 1);
  await advanceTime(150);
  network.dropSockets();
  await advanceTime(2_000);
  expect(getShownPositions()).toEqual(['Beta#0', 'Beta#2']);
  expect(notices).toEqual([CONFIRMED_NOTICE]);
});

test('a repeated chorus keeps its index while other content is staged behind it', async () => {
  const { desktop, network, getLiveItem } = await startWithLiveItem('companion', 'song');
  network.sockets.forEach((socket) => socket.delayEvents(100));
  desktop.operator.showSong('Beta', 3);
  desktop.state.projector.stage('ANNOUNCEMENTS', { title: 'Welcome' });
  await advanceTime(500);
  expect(getLiveItem()).toMatchObject({ title: 'Beta', sectionIndex: 3 });
});

test("a deck's row selects no earlier slide when the socket drops during its reload", async () => {
  const phone = await startWithLiveItem('companion', 'presentation', {
    delays: { deckLoadMs: 3_000 },
  });
  phone.tapPosition(2);
  await advanceTime(200);
  void phone.getProjection().projectScheduleItem(phone.getSchedule().schedule.items[4]);
  await advanceTime(500);
  phone.network.dropSockets();
  await advanceTime(5_000);
  expect(phone.network.getCommands().at(-1).path).toBe('/api/project');
  expect(phone.notices).toEqual([CONFIRMED_NOTICE, OUTCOME_UNKNOWN_NOTICE]);
});

test('Next steps the live deck while the request for another one is held', async () => {
  const phone = await startWithLiveItem('companion', 'presentation');
  phone.desktop.access.setApprovalRequired(true);
  phone.tapPosition(2, 1);
  await advanceTime(1_000);
  void phone.getProjection().stepSlide(1);
  await advanceTime(200);
  expect(phone.getShownPositions()).toEqual(['Sermon#1']);
  expect(phone.session.statusStore.getState().approvals).toMatchObject([{ isSuperseded: true }]);
});

test('Next during the load of another deck steps that deck', async () => {
  const phone = await startWithLiveItem('companion', 'presentation', {
    delays: { deckLoadMs: 3_000 },
  });
  phone.tapPosition(0, 1);
  await advanceTime(1_500);
  void phone.getProjection().stepSlide(1);
  await advanceTime(3_000);
  expect(phone.getShownPositions()).toEqual(['Notices#0', 'Notices#1']);
});

test("Next does not undo the operator's simultaneous jump to an earlier slide", async () => {
  const { tapPosition, desktop, getProjection, getShownPositions } = await startWithLiveItem(
    'companion',
    'presentation',
  );
  tapPosition(3);
  await advanceTime(200);
  void getProjection().stepSlide(1);
  desktop.operator.showSlide('Sermon', 0);
  await advanceTime(2_000);
  expect(getShownPositions()).toEqual(['Sermon#3', 'Sermon#0', 'Sermon#1']);
});

test("a deck that the operator opens during the phone's load is named at once", async () => {
  const { tapPosition, desktop, getLiveItem } = await startWithLiveItem(
    'companion',
    'presentation',
    {
      delays: { deckLoadMs: 3_000 },
    },
  );
  tapPosition(0, 1);
  await advanceTime(1_000);
  desktop.operator.showSlide('Welcome', 1);
  await advanceTime(200);
  expect(getLiveItem()).toMatchObject({ title: 'Welcome', slideIndex: 1 });
});
