import { buildSong } from '../../fixtures/builders';
import { generateSongs } from '../../fixtures/generateLibrary';
import { TEST_API_KEY } from '../../fixtures/testApiKey';
import { connectSocket, fetchJson, sendRequest, startDesktop, waitUntil } from './support';

const AMAZING_GRACE = { songNumber: 12, title: 'Amazing Grace', songbook: 'Hymnal' };

const send = (desktop, route, body, options) =>
  sendRequest(desktop, 'companion', route, body, options);

describe('songs', () => {
  test('a section select ignores the song number', async () => {
    const desktop = await startDesktop();
    desktop.operator.showSong('Amazing Grace');
    await send(desktop, 'POST /api/songs/120/select?section=1');
    expect(desktop.getScreen()).toMatchObject({ title: 'Amazing Grace', sectionIndex: 1 });
  });

  test('project answers before the song loads', async () => {
    const desktop = await startDesktop({ delays: { songLoadMs: 60_000 } });
    const response = await send(desktop, 'POST /api/project', { item: AMAZING_GRACE });
    expect([response.status, desktop.getScreen()]).toEqual([200, null]);
  });

  test('adding a song stages it without showing it', async () => {
    const desktop = await startDesktop();
    const { getPayloads } = await connectSocket(desktop);
    await send(desktop, 'POST /api/schedule/add', { item: AMAZING_GRACE });
    await waitUntil(() => getPayloads('live_state_changed').length > 0);
    expect(getPayloads('live_state_changed')).toMatchObject([
      { contentType: 'LYRICS', liveSlide: 'NONE', songTitle: 'Amazing Grace' },
    ]);
  });

  test('the section index counts slides, while the detail keeps chords and breaks', async () => {
    const lyrics =
      '[Verse 1]\n[G]One\n[---]\nTwo\n{Chorus}\nThree\n[Verse 2]\nFour\n[Bridge]\nFive';
    const desktop = await startDesktop({ songs: [buildSong({ title: 'Alpha', lyrics })] });
    desktop.operator.showSong('Alpha');
    for (const index of [1, 2, 3, 4, 5, 6])
      await send(desktop, `POST /api/songs/1/select?section=${index}`);
    const detail = await fetchJson(desktop, 'companion', 'GET /api/songs/1');
    expect(detail.sections[0].lines).toEqual(['[G]One', '[---]', 'Two']);
    expect(desktop.getScreenHistory().map(({ text }) => text)).toEqual([
      'One',
      'Two',
      'Three',
      'Four',
      'Three',
      'Five',
    ]);
  });

  test('a title slide shifts the section indexes by one', async () => {
    const desktop = await startDesktop();
    desktop.operator.showSong('Amazing Grace');
    desktop.operator.showTitleSlide();
    await send(desktop, 'POST /api/songs/12/select?section=2');
    expect(desktop.getScreen().sectionLabel).toBe('Verse 2');
  });
});

describe('verses, pictures and slides', () => {
  test.each([
    [false, /^For God so loved.*everlasting life\.$/],
    [true, /^Sent text$/],
  ])('a range with useClientText=%s shows %s', async (useClientText, expectedText) => {
    const desktop = await startDesktop();
    const range = { bookName: 'John', chapter: 3, verseNumber: 16, verseRange: '16-18' };
    await send(desktop, 'POST /api/bible/select', {
      ...range,
      verseText: 'Sent text',
      useClientText,
    });
    expect(desktop.getScreen().text).toMatch(expectedText);
  });

  test('an unknown folder id shows that index of the open folder', async () => {
    const desktop = await startDesktop();
    await send(desktop, 'POST /api/pictures/select', { 'folder-id': 'unknown', index: 1 });
    expect(desktop.getScreen().fileName).toBe('Still waters.jpg');
  });

  test('an image answers GET but not HEAD', async () => {
    const desktop = await startDesktop();
    const { images } = await fetchJson(desktop, 'companion', 'GET /api/pictures');
    const getResponse = await send(desktop, `GET ${images[0]['thumbnail-url']}`);
    const headResponse = await send(desktop, `HEAD ${images[0]['thumbnail-url']}`);
    expect([getResponse.headers.get('content-type'), headResponse.status]).toEqual([
      'image/jpeg',
      405,
    ]);
  });

  test('a slide select ignores the deck id', async () => {
    const desktop = await startDesktop();
    const row = desktop.getSchedule().find(({ title }) => title === 'The Good Shepherd');
    await send(desktop, `POST /api/presentations/${row.id}/select?index=4`);
    expect(desktop.getScreen()).toMatchObject({ title: 'Welcome and Notices', slideIndex: 4 });
  });

  test('next_slide skips a hidden slide', async () => {
    const desktop = await startDesktop();
    desktop.operator.showSlide('The Good Shepherd', 2);
    desktop.operator.hideSlides('The Good Shepherd', [3]);
    const { sendCommand, getPayloads } = await connectSocket(desktop);
    sendCommand('next_slide');
    await waitUntil(() => getPayloads('command_ack').length > 0);
    expect(desktop.getScreen().slideIndex).toBe(4);
  });

  test('a deck is 404 until it has rendered', async () => {
    const desktop = await startDesktop();
    const route = `GET /api/presentations/${desktop.getSchedule()[0].id}`;
    desktop.operator.holdDeckRendering('Welcome and Notices');
    const whileRendering = await send(desktop, route);
    desktop.operator.finishDeckRendering('Welcome and Notices');
    expect([whileRendering.status, (await send(desktop, route)).status]).toEqual([404, 200]);
  });
});

describe('the socket', () => {
  test('going live takes two frames, which keep the keys of the previous content', async () => {
    const desktop = await startDesktop();
    desktop.operator.showSong('Amazing Grace');
    const { getPayloads } = await connectSocket(desktop);
    desktop.operator.showVerse('John 3:16');
    await waitUntil(() => getPayloads('live_state_changed').length === 3);
    expect(getPayloads('live_state_changed').slice(1)).toMatchObject([
      { liveSlide: 'LYRICS', bookName: 'John' },
      { liveSlide: 'BIBLE', songTitle: 'Amazing Grace', songSectionIndex: null },
    ]);
  });

  test('a large song catalog is broadcast with an empty payload', async () => {
    const desktop = await startDesktop();
    const { getPayloads } = await connectSocket(desktop);
    desktop.operator.setSongs(generateSongs(6000));
    await waitUntil(() => getPayloads('songs_updated').length === 2);
    expect(getPayloads('songs_updated')).toEqual(['', '']);
  });

  test('a decision is a bare frame after the ack', async () => {
    const desktop = await startDesktop();
    desktop.access.setApprovalRequired(true);
    const { sendCommand, frames } = await connectSocket(desktop);
    sendCommand('remove_from_schedule', { id: desktop.getSchedule()[0].id });
    await waitUntil(() => frames.at(-1).type === 'command_ack');
    desktop.access.deny();
    await waitUntil(() => frames.at(-1).type === undefined);
    expect(frames.slice(-2)).toEqual([
      { type: 'command_ack', payload: { commandId: 'c1', ok: true, reason: 'pending_approval' } },
      { ok: false, reason: 'denied' },
    ]);
  });
});

describe('access', () => {
  test('a request that its client aborted still runs when allowed', async () => {
    const desktop = await startDesktop({ schedule: [] });
    desktop.access.setApprovalRequired(true);
    const controller = new AbortController();
    const response = send(
      desktop,
      'POST /api/schedule/add',
      { item: AMAZING_GRACE },
      { signal: controller.signal },
    );
    await waitUntil(() => desktop.access.getPendingApprovals().length === 1);
    controller.abort();
    await expect(response).rejects.toMatchObject({ name: 'AbortError' });
    desktop.access.allow();
    expect(desktop.getSchedule()).toMatchObject([{ title: 'Amazing Grace' }]);
  });

  test('the API key guards the status', async () => {
    const desktop = await startDesktop({ apiKey: TEST_API_KEY });
    const withoutKey = await send(desktop, 'GET /api/status');
    const withKey = await send(desktop, `GET /api/status?apiKey=${TEST_API_KEY}`);
    expect([withoutKey.status, await withoutKey.text(), withKey.status]).toEqual([
      401,
      'Invalid API key',
      200,
    ]);
  });

  test('a null for a non-nullable key rejects the body', async () => {
    const desktop = await startDesktop();
    const response = await send(desktop, 'POST /api/project', {
      item: { ...AMAZING_GRACE, id: null },
    });
    expect(response.status).toBe(400);
  });
});
