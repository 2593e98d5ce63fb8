import { connect, waitUntil } from '../support';

// Longer than any test. Stopping the server completes the fade.
const ENDLESS_FADE_MS = 600_000;

async function startFadeOut() {
  const phone = await connect('companion', { delays: { clearFadeMs: ENDLESS_FADE_MS } });
  const { desktop } = phone;
  const post = (path) =>
    fetch(`http://${desktop.getHost()}:${desktop.getPort('companion')}${path}`, { method: 'POST' });
  desktop.operator.showSong('Amazing Grace');
  await post('/api/clear');
  return { ...phone, post, finishFade: () => desktop.stop() };
}

test('a section that is selected during the fade-out is cleared with it', async () => {
  const { desktop, post, finishFade } = await startFadeOut();
  await post('/api/songs/_/select?section=1');
  await finishFade();
  expect(desktop.getScreen()).toBeNull();
});

test('a verse that is shown during the fade-out stays on screen', async () => {
  const { desktop, project, findVerses, finishFade } = await startFadeOut();
  await project(await findVerses('43', 3, 16));
  await finishFade();
  expect(desktop.getScreen()).toMatchObject({ title: 'John 3:16' });
});

test('a second Clear during the fade-out does not clear a later item', async () => {
  const { desktop, post, finishFade } = await startFadeOut();
  await post('/api/clear');
  desktop.operator.showVerse('John 3:16');
  await finishFade();
  expect(desktop.getScreen()).toMatchObject({ title: 'John 3:16' });
});

test('a section that is tapped during a long fade-out is sent after it', async () => {
  const { desktop, client, project, findSong } = await connect('companion', {
    delays: { clearFadeMs: 1_300 },
  });
  const song = await findSong('Amazing Grace');
  await project(song);
  await Promise.all([client.clearScreen(), project({ ...song, sectionIndex: 1 })]);
  await waitUntil(() => expect(desktop.isIdle()).toBe(true));
  expect(desktop.getScreen()).toMatchObject({ sectionIndex: 1 });
});
