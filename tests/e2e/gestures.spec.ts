import { expect, test } from './support/fixtures';
import { startTouch, swipe } from './support/touch';
import { connectApp, expectScreen, getButton, openChapter, tap } from './support/userActions';

test.beforeEach(({ page, desktop }) => connectApp(page, desktop, 'revision'));

test('a long press starts a verse range without projecting', async ({ page, desktop }) => {
  await openChapter(page, 'John', 3);

  const touch = await startTouch(page, getButton(page, /^Verse 1,/));
  await expect(getButton(page, 'Cancel selection')).toBeVisible();
  await touch.end();
  await tap(page, /^Verse 3,/);

  await expect(page.getByText('John 3:1–3')).toBeVisible();
  expect(desktop.getCommands()).toEqual([]);
  await tap(page, 'Project');
  await expectScreen(desktop, { title: 'John 3:1-3' });
});

test('scrolling the verses neither projects nor starts a range', async ({ page, desktop }) => {
  await openChapter(page, 'John', 3);

  await swipe(page, getButton(page, /^Verse 4,/), { y: -300 });

  await expect(getButton(page, /^Verse 1,/)).not.toBeInViewport();
  await expect(getButton(page, 'Cancel selection')).toHaveCount(0);
  expect(desktop.getCommands()).toEqual([]);
});

test('a swipe in the picture preview moves on without projecting', async ({ page, desktop }) => {
  await tap(page, 'Pictures');
  await tap(page, /^Dawn/);

  await swipe(page, page.getByRole('img', { name: /^Dawn/ }), { x: -140 });

  await expect(page.getByRole('img', { name: /^Still waters/ })).toBeInViewport();
  expect(desktop.getCommands()).toEqual([]);
  await tap(page, 'Project');
  await expectScreen(desktop, { fileName: 'Still waters.jpg' });
});
