import { buildSong } from '../../../dev/fixtures/builders';
import { SHORT_TIMEOUT_MS, connect, getOutcome, waitUntil } from '../support';

const songs = ['A', 'B', 'C', 'D'].map((title, index) =>
  buildSong({ title, number: `${index + 1}` }),
);
const schedule = [
  { type: 'song', song: 'A' },
  { type: 'song', song: 'B' },
] as const;

async function connectUntrusted(timing = {}) {
  const phone = await connect('companion', { songs, schedule: [...schedule], timing });
  phone.desktop.access.setApprovalRequired(true);
  phone.desktop.operator.showSong('A');
  await phone.waitForLiveItem({ title: 'A' });
  phone.desktop.clearScreenHistory();
  const waitForApprovals = (expected) =>
    waitUntil(() => expect(phone.getApprovals()).toMatchObject(expected));
  /** Resolves when the desktop holds the request. */
  const tapHeldSection = async (title, sectionIndex = 0) => {
    const controller = new AbortController();
    const outcome = getOutcome(
      phone.project({ ...(await phone.findSong(title)), sectionIndex }, controller.signal),
    );
    await waitUntil(() =>
      expect(phone.getApprovals()).toContainEqual(
        expect.objectContaining({ title, isSuperseded: false }),
      ),
    );
    return { outcome, supersede: () => controller.abort() };
  };
  return { ...phone, waitForApprovals, tapHeldSection };
}

test('lists a held request until it is allowed, then shows the tapped section', async () => {
  const { desktop, tapHeldSection, getApprovals } = await connectUntrusted();
  const { outcome } = await tapHeldSection('B', 1);
  expect(getApprovals()).toMatchObject([{ action: 'project', title: 'B' }]);
  desktop.access.allow();
  expect(await outcome).toBe('succeeded');
  expect(getApprovals()).toEqual([]);
  expect(desktop.getScreen()).toMatchObject({ title: 'B', sectionIndex: 1 });
});

test('leaves the live song untouched when the request is denied', async () => {
  const { desktop, tapHeldSection } = await connectUntrusted();
  const { outcome } = await tapHeldSection('B', 1);
  desktop.access.deny();
  expect(await outcome).toBe('denied');
  expect(desktop.getScreenHistory()).toEqual([]);
});

test('polls, selects and clears while a request is held', async () => {
  const { desktop, client, tapHeldSection, project, getLiveItem } = await connectUntrusted();
  await tapHeldSection('B');
  await client.refreshStatus();
  await project({ ...getLiveItem(), sectionIndex: 1 });
  await client.clearScreen();
  expect(desktop.getScreenHistory()).toMatchObject([{ title: 'A', sectionIndex: 1 }, null]);
  expect(desktop.access.getPendingApprovals()).toHaveLength(1);
});

test('marks a superseded request, and sends no further step when it is allowed', async () => {
  const { desktop, client, tapHeldSection, getApprovals, waitForLiveItem, getCommands } =
    await connectUntrusted();
  const { outcome, supersede } = await tapHeldSection('B', 1);
  supersede();
  expect(await outcome).toBe('cancelled');
  expect(getApprovals()).toMatchObject([{ isSuperseded: true }]);
  desktop.access.allow();
  await waitForLiveItem({ title: 'B', sectionIndex: 0 });
  await client.refreshStatus();
  expect(getCommands()).toHaveLength(1);
});

test('joins the held request for a tap on another section of its song', async () => {
  const { desktop, tapHeldSection } = await connectUntrusted();
  (await tapHeldSection('B', 1)).supersede();
  const { outcome } = await tapHeldSection('B', 2);
  desktop.access.allow();
  expect(await outcome).toBe('succeeded');
  expect(desktop.getRequests({ path: '/api/project' })).toHaveLength(1);
  expect(desktop.getScreenHistory().map(({ sectionIndex }) => sectionIndex)).toEqual([0, 2]);
});

test('refuses a third request while two are held', async () => {
  const { desktop, tapHeldSection, findSong, addToSchedule } = await connectUntrusted();
  await tapHeldSection('B');
  await tapHeldSection('C');
  expect(await getOutcome(addToSchedule(await findSong('D')))).toBe('tooManyApprovals');
  expect(desktop.access.getPendingApprovals()).toHaveLength(2);
});

test('runs one read at a time while two requests are held', async () => {
  const { desktop, client, tapHeldSection } = await connectUntrusted();
  await tapHeldSection('B');
  await tapHeldSection('C');
  const stall = desktop.faults.add({ type: 'stall', path: '/api/pictures' });
  void getOutcome(Promise.all([client.fetchPictures(), client.fetchPictures()]));
  await stall.matched;
  await client.refreshStatus();
  expect(desktop.getRequests({ path: '/api/pictures' })).toHaveLength(1);
});

test('keeps a request pending through a suspension', async () => {
  const { desktop, client, findSong, addToSchedule, waitForApprovals } = await connectUntrusted();
  const added = addToSchedule(await findSong('C'));
  await waitForApprovals([{ action: 'add', title: 'C' }]);
  client.suspend();
  desktop.access.allow();
  expect((await added).items).toHaveLength(3);
});

test('reports an add that times out as unknown, and shows one row when it is allowed later', async () => {
  const { desktop, client, findSong, addToSchedule, getApprovals, getCommands } =
    await connectUntrusted({ approvalTimeoutMs: SHORT_TIMEOUT_MS });
  expect(await getOutcome(addToSchedule(await findSong('C')))).toBe('outcomeUnknown');
  expect(getApprovals()).toEqual([]);
  desktop.access.allow();
  expect((await client.fetchSchedule()).items).toHaveLength(3);
  expect(getCommands()).toHaveLength(1);
});

test('sends removals one approval at a time, each with its own decision', async () => {
  const { desktop, client, waitForApprovals } = await connectUntrusted();
  const { items, revision } = await client.fetchSchedule();
  const outcomes = Promise.all(
    items.map(({ id }) => getOutcome(client.removeScheduleItem(id, revision))),
  );
  await waitForApprovals([{ action: 'remove', title: '1 - A' }]);
  expect(desktop.access.getPendingApprovals()).toHaveLength(1);
  desktop.access.deny();
  await waitForApprovals([{ action: 'remove', title: '2 - B' }]);
  desktop.access.allow();
  expect(await outcomes).toEqual(['denied', 'succeeded']);
  expect(desktop.getSchedule()).toMatchObject([{ title: 'A' }]);
});

test("does not credit an abandoned removal's decision to the next one", async () => {
  const { desktop, client } = await connectUntrusted({ approvalTimeoutMs: 1_000 });
  const { items, revision } = await client.fetchSchedule();
  expect(await getOutcome(client.removeScheduleItem(items[0].id, revision))).toBe('outcomeUnknown');
  await client.refreshStatus();
  const outcome = getOutcome(client.removeScheduleItem(items[1].id, revision));
  await waitUntil(() => expect(desktop.access.getPendingApprovals()).toHaveLength(2));
  desktop.access.deny();
  desktop.access.allow();
  expect(await outcome).toBe('succeeded');
});
