import { buildSong } from '../../dev/fixtures/builders';
import { PROTOCOLS, connect, getOutcome } from './support';

const CHORD_SONG = buildSong({
  title: 'Tide',
  lyrics:
    '[Verse 1]\n[G]Light on the [D/F#]water\n[---]\nWind\n{Chorus}\nCarry us\n[Verse 2]\nStars',
});

const NAMESAKES = [
  buildSong({ songbook: 'Hymns', number: '5', title: 'Alpha' }),
  buildSong({ songbook: 'Hymns', number: '5', title: 'Beta' }),
  buildSong({ songbook: 'Gospel', number: '5', title: 'Beta' }),
];

describe.each(PROTOCOLS)('songs over the %s API', (protocol) => {
  test('lists each song with its number and songbook', async () => {
    const songs = [
      buildSong({ number: '123', title: 'Numbered', songbook: 'A' }),
      buildSong({ number: '', title: 'Unnumbered', songbook: 'B' }),
    ];
    const { client } = await connect(protocol, { songs });
    const songbooks = await client.fetchSongbooks();
    expect(songbooks.map(({ name }) => name)).toEqual(['A', 'B']);
    expect(await client.fetchSongs()).toMatchObject([
      { number: '123', title: 'Numbered', songbookId: songbooks[0].id },
      { number: null, title: 'Unnumbered', songbookId: songbooks[1].id },
    ]);
  });

  test('lists slides in play order without chords', async () => {
    const { client, findSong } = await connect(protocol, { songs: [CHORD_SONG] });
    expect(await client.fetchSongSections((await findSong('Tide')).refId)).toEqual([
      { index: 0, label: 'Verse 1', text: 'Light on the water' },
      { index: 1, label: 'Verse 1', text: 'Wind' },
      { index: 2, label: 'Chorus', text: 'Carry us' },
      { index: 3, label: 'Verse 2', text: 'Stars' },
      { index: 4, label: 'Chorus', text: 'Carry us' },
    ]);
  });

  test('labels a bridge as a bridge', async () => {
    const songs = [buildSong({ title: 'Span', lyrics: '[Bridge]\nOver the water' })];
    const { client, findSong } = await connect(protocol, { songs });
    expect(await client.fetchSongSections((await findSong('Span')).refId)).toMatchObject([
      { label: 'Bridge' },
    ]);
  });

  test('shows each tapped slide and reports it before resolving', async () => {
    const { desktop, findSong, project, getLiveItem } = await connect(protocol, {
      songs: [CHORD_SONG],
    });
    const song = await findSong('Tide');
    for (const sectionIndex of [4, 1, 2, 0, 3]) {
      await project({ ...song, sectionIndex });
      expect(desktop.getScreen()).toMatchObject({ title: 'Tide', sectionIndex });
      expect(getLiveItem()).toMatchObject({ refId: song.refId, sectionIndex });
    }
  });

  test("never shows the live song's chorus for a tap on another song's", async () => {
    const { desktop, findSong, project } = await connect(protocol, { songs: NAMESAKES });
    await project(await findSong('Alpha'));
    desktop.clearScreenHistory();
    await project({ ...(await findSong('Beta', 'Hymns')), sectionIndex: 1 });
    expect(desktop.getScreen()).toMatchObject({ title: 'Beta', sectionLabel: 'Chorus' });
    expect(desktop.getScreenHistory()).not.toContainEqual(
      expect.objectContaining({ title: 'Alpha' }),
    );
  });

  test('sends exactly one request for the next section of a song that the operator showed', async () => {
    const { desktop, project, waitForLiveItem, getLiveItem } = await connect(protocol);
    desktop.operator.showSong('Amazing Grace');
    await waitForLiveItem({ kind: 'song' });
    desktop.clearRequests();
    await project({ ...getLiveItem(), sectionIndex: 1 });
    expect(desktop.getRequests()).toMatchObject([{ method: 'POST' }]);
  });

  test('restores a section after Clear without showing another', async () => {
    const { desktop, client, findSong, project } = await connect(protocol);
    const section = { ...(await findSong('Amazing Grace')), sectionIndex: 2 };
    await project(section);
    await client.clearScreen();
    desktop.clearScreenHistory();
    await project(section);
    expect(desktop.getScreenHistory()).toMatchObject([{ sectionIndex: 2 }]);
  });

  test('opens and projects each namesake, also after the list is reordered', async () => {
    const { desktop, client, findSong, project, getLiveItem } = await connect(protocol, {
      songs: NAMESAKES,
    });
    const refs = await Promise.all(
      NAMESAKES.map(({ title, songbook }) => findSong(title, songbook)),
    );
    for (const index of [1, 2, 0, 2, 1]) {
      const { title, songbook } = NAMESAKES[index];
      const text = `Chorus of ${title} in ${songbook}`;
      expect((await client.fetchSongSections(refs[index].refId))[1].text).toBe(text);
      await project({ ...refs[index], sectionIndex: 1 });
      expect(desktop.getScreen().text).toBe(text);
      expect(getLiveItem().refId).toBe(refs[index].refId);
      desktop.operator.reverseSongs();
    }
  });

  test('keeps punctuation, markup, emoji and right-to-left text as text', async () => {
    const title = `../a?b#c%20&"d" <b>🎵</b> שלום`;
    const songs = [buildSong({ title, number: '1/?#%', songbook: 'Youth/Camp & 100%' })];
    const { desktop, findSong, project } = await connect(protocol, { songs });
    await project({ ...(await findSong(title)), sectionIndex: 1 });
    expect(desktop.getScreen()).toMatchObject({ title, sectionIndex: 1 });
  });

  test('reports a removed song as notFound and shows nothing else', async () => {
    const { desktop, findSong, project } = await connect(protocol, { songs: NAMESAKES });
    const song = await findSong('Beta', 'Hymns');
    desktop.operator.removeSong({ title: 'Beta', songbook: 'Hymns' });
    expect(await getOutcome(project(song))).toBe('notFound');
    expect(desktop.getScreenHistory()).toEqual([]);
  });

  test('returns the same array until the list changes', async () => {
    const { desktop, client } = await connect(protocol);
    const songs = await client.fetchSongs();
    expect(await client.fetchSongs()).toBe(songs);
    desktop.operator.addSong(buildSong());
    expect(await client.fetchSongs()).toHaveLength(songs.length + 1);
  });

  test('answers a second load while the first one stalls', async () => {
    const { desktop, client } = await connect(protocol);
    const stall = desktop.faults.add({ type: 'stall', path: '/api/songs', once: true });
    void getOutcome(client.fetchSongs());
    await stall.matched;
    expect(await client.fetchSongs()).not.toEqual([]);
  });
});
