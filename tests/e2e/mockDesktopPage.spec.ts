import { buildSong } from '../../dev/fixtures/builders';
import { expect, test } from './support/fixtures';

const TITLE = '<b id="injected">A/B?</b> #1 100% & "more" 🙏 هللويا';

test.use({
  desktopOptions: {
    songs: [buildSong({ title: TITLE })],
    schedule: [{ type: 'song', song: TITLE }],
  },
});

test('the mock desktop’s page shows markup in a title as text', async ({ page, desktop }) => {
  desktop.operator.showSong(TITLE);

  await page.goto(`http://${desktop.getHost()}:${desktop.getPort('revision')}/`);

  await expect(page.getByText(`First verse of ${TITLE}`)).toBeVisible();
  await expect(page.locator('#injected')).toHaveCount(0);
});
