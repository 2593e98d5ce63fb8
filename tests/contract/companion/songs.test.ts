import { buildSong } from '../../../dev/fixtures/builders';
import { connect, createPhone, getOutcome, waitUntil } from '../support';

const SHARED_CHORUS_SONGS = ['Hymns', 'Gospel'].map((songbook) =>
  buildSong({
    songbook,
    title: 'Beta',
    lyrics: `[Verse 1]\nVerse in ${songbook}\n{Chorus}\nShared`,
  }),
);

test('shares one request between concurrent song and songbook lists', async () => {
  const { desktop, client } = await connect('companion');
  await Promise.all([client.fetchSongs(), client.fetchSongbooks()]);
  expect(desktop.getRequests({ path: '/api/songs' })).toHaveLength(1);
});

test('gives exact duplicates ids that survive a reorder and a new client', async () => {
  const songs = ['Watts', 'Newton'].map((author) => buildSong({ author, number: '0012' }));
  const { desktop, client } = await connect('companion', { songs });
  const before = await client.fetchSongs();
  desktop.operator.reverseSongs();
  const after = await (await createPhone(desktop, 'companion')).client.fetchSongs();
  expect(before[0].id).not.toBe(before[1].id);
  expect(after).toEqual([...before].reverse());
});

test('refuses a song for which the desktop would show another', async () => {
  const songs = ['Hymns', 'Gospel'].map((songbook) =>
    buildSong({ songbook, title: 'Beta', number: '' }),
  );
  const { findSong, project, addToSchedule, getCommands } = await connect('companion', { songs });
  const song = await findSong('Beta', 'Gospel');
  expect(await getOutcome(project(song))).toBe('ambiguousSong');
  expect(await getOutcome(addToSchedule(song))).toBe('ambiguousSong');
  expect(getCommands()).toEqual([]);
});

test('refuses an unnumbered song in a songbook that has a song 0', async () => {
  const songs = [
    buildSong({ title: 'Zero', number: '0' }),
    buildSong({ title: 'Free', number: '' }),
  ];
  const { findSong, project } = await connect('companion', { songs });
  expect(await getOutcome(project(await findSong('Free')))).toBe('ambiguousSong');
});

test('keeps the live namesake on a slide that both songs have', async () => {
  const { desktop, findSong, waitForLiveItem, getLiveItem } = await connect('companion', {
    songs: SHARED_CHORUS_SONGS,
  });
  desktop.operator.showSong({ songbook: 'Hymns' });
  await waitForLiveItem({ sectionIndex: 0 });
  desktop.operator.step();
  await waitForLiveItem({ sectionIndex: 1 });
  expect(getLiveItem().refId).toBe((await findSong('Beta', 'Hymns')).refId);
});

test('names no song when the live slide could belong to either namesake', async () => {
  const { desktop, waitForLiveItem, getLiveItem } = await connect('companion', {
    songs: SHARED_CHORUS_SONGS,
  });
  desktop.operator.showSong({ songbook: 'Hymns' }, 1);
  await waitForLiveItem({ title: 'Beta' });
  expect(getLiveItem().kind).toBe('unsupported');
});

test("offsets taps while a title slide is on, until the operator's next step", async () => {
  const { desktop, project, waitForLiveItem, getLiveItem } = await connect('companion', {
    songs: [buildSong()],
  });
  desktop.operator.showSong('Morning Song');
  desktop.operator.showTitleSlide();
  await waitForLiveItem({ kind: 'song', sectionIndex: null });
  for (const sectionIndex of [3, 1]) {
    await project({ ...getLiveItem(), sectionIndex });
    expect(desktop.getScreen().sectionIndex).toBe(sectionIndex);
    expect(getLiveItem().sectionIndex).toBe(sectionIndex);
  }
  desktop.operator.step();
  await waitForLiveItem({ sectionIndex: 2 });
  await project({ ...getLiveItem(), sectionIndex: 0 });
  expect(desktop.getScreen().sectionIndex).toBe(0);
});

test('reports the whole song on one slide without a section', async () => {
  const { desktop, waitForLiveItem, getLiveItem } = await connect('companion');
  desktop.operator.showSong('Amazing Grace', -1);
  await waitForLiveItem({ kind: 'song' });
  expect(getLiveItem().sectionIndex).toBeNull();
});

test('keeps a repeated chorus while an announcement is shown over it', async () => {
  const { desktop, client, waitForLiveItem, getLiveItem } = await connect('companion', {
    songs: [buildSong()],
  });
  desktop.operator.showSong('Morning Song', 3);
  await waitForLiveItem({ sectionIndex: 3 });
  desktop.operator.showAnnouncement('Lights on');
  await client.refreshStatus();
  expect(getLiveItem().sectionIndex).toBe(3);
});

test('does not restore a song through a select after another was staged', async () => {
  const { desktop, client, findSong, project, addToSchedule } = await connect('companion', {
    delays: { songLoadMs: 0 },
  });
  const section = { ...(await findSong('Amazing Grace')), sectionIndex: 1 };
  await project(section);
  await client.clearScreen();
  await addToSchedule(await findSong('It Is Well with My Soul'));
  desktop.clearScreenHistory();
  await project(section);
  expect(desktop.getScreenHistory().map(({ title }) => title)).toEqual([
    'Amazing Grace',
    'Amazing Grace',
  ]);
});

test('lets a slow song load finish before a newer tap is sent', async () => {
  const { desktop, findSong, findVerses, project } = await connect('companion', {
    delays: { songLoadMs: 100 },
  });
  const [song, verse] = [await findSong('Amazing Grace'), await findVerses('43', 3, 16)];
  const controller = new AbortController();
  void getOutcome(project(song, controller.signal));
  await waitUntil(() => expect(desktop.getRequests({ path: '/api/project' })).toHaveLength(1));
  controller.abort();
  await project(verse);
  await waitUntil(() => expect(desktop.isIdle()).toBe(true));
  expect(desktop.getScreen().title).toBe('John 3:16');
});

test('reports an accepted song that never appears as unknown', async () => {
  const { desktop, findSong, project } = await connect('companion', {
    timing: { confirmationTimeoutMs: 50 },
  });
  desktop.faults.add({ type: 'respond', status: 200, body: '{"ok":true}', path: '/api/project' });
  expect(await getOutcome(project(await findSong('Amazing Grace')))).toBe('outcomeUnknown');
});

test('reports a song that was removed while its request was under way as notFound', async () => {
  const { desktop, findSong, project } = await connect('companion', {
    timing: { confirmationTimeoutMs: 50 },
  });
  const hold = desktop.faults.add({ type: 'hold', path: '/api/project' });
  const outcome = getOutcome(project(await findSong('Amazing Grace')));
  await hold.matched;
  desktop.operator.removeSong('Amazing Grace');
  hold.release();
  expect(await outcome).toBe('notFound');
});

test('names the live song while the catalog stalls, and resolves it afterwards', async () => {
  const { desktop, waitForLiveItem, getLiveItem } = await connect('companion');
  const hold = desktop.faults.add({ type: 'hold', path: '/api/songs' });
  desktop.operator.showSong('Amazing Grace');
  await waitForLiveItem({ kind: 'unsupported', title: 'Amazing Grace' });
  hold.release();
  await waitUntil(() => expect(getLiveItem().kind).toBe('song'));
});
