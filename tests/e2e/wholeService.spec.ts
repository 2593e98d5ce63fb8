import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { closeDrawer, expectRowTitles, getRow, openDrawer } from './support/scheduleDrawer';
import {
  connectApp,
  expectClearedScreen,
  expectScreen,
  getButton,
  getNowShowing,
  PROTOCOLS,
  tap,
} from './support/userActions';

const HYMN = 'Blessed Assurance';
const SERMON = 'The Good Shepherd';

test.use({ desktopOptions: { schedule: [], openDeck: SERMON } });

async function search(page: Page, query: string) {
  await tap(page, 'Quick find');
  await page.getByRole('searchbox').fill(query);
}

async function addToSchedule(page: Page, title: string) {
  await tap(page, 'Add to schedule');
  await expect(page.getByText(`Added to schedule: ${title}`)).toBeVisible();
}

async function goBack(page: Page, screenCount = 1) {
  for (let index = 0; index < screenCount; index++) await tap(page, 'Back');
}

for (const protocol of PROTOCOLS) {
  test(`an operator runs a whole service (${protocol})`, async ({ page, desktop }) => {
    test.slow();
    const expectedScreens: Record<string, unknown>[] = [];

    async function tapAndExpect(name: string | RegExp, screen: Record<string, unknown>) {
      await tap(page, name);
      await expectScreen(desktop, screen);
      await expect(getNowShowing(page, String(screen.title))).toBeVisible();
      expectedScreens.push(screen);
    }

    await connectApp(page, desktop, protocol);

    await test.step('prepare the order', async () => {
      await search(page, '120');
      await tap(page, new RegExp(`^120, ${HYMN}`));
      await addToSchedule(page, HYMN);
      await goBack(page);
      await page.getByRole('searchbox').fill('John 10:11');
      await addToSchedule(page, 'John 10:11');
      await page.getByRole('searchbox').fill('good shepherd');
      await tap(page, new RegExp(`^${SERMON},`));
      await addToSchedule(page, SERMON);
      await goBack(page, 2);
      await openDrawer(page);
      await expectRowTitles(page, [HYMN, 'John 10:11', SERMON]);
      await closeDrawer(page);
      expect(desktop.getScreenHistory()).toEqual([]);
    });

    await test.step('a song with a repeated chorus', async () => {
      await tapAndExpect(`Project ${HYMN}`, { title: HYMN, sectionLabel: 'Verse 1' });
      await tapAndExpect('Next', { title: HYMN, sectionLabel: 'Chorus' });
      await tapAndExpect('Next', { title: HYMN, sectionLabel: 'Verse 2' });
      await getNowShowing(page, HYMN).tap();
      await tapAndExpect('Jump to Chorus', { title: HYMN, sectionLabel: 'Chorus' });
      await tapAndExpect('Jump to Verse 1', { title: HYMN, sectionLabel: 'Verse 1' });
      await goBack(page);
    });

    await test.step('an unplanned song', async () => {
      await search(page, '124');
      await tapAndExpect('Project Rock of Ages', { title: 'Rock of Ages', sectionIndex: 0 });
      await tapAndExpect('Next', { title: 'Rock of Ages', sectionIndex: 1 });
      await goBack(page);
    });

    await test.step('three verses', async () => {
      await tapAndExpect('Project John 10:11', { title: 'John 10:11' });
      await tapAndExpect('Next', { title: 'John 10:12' });
      await tapAndExpect('Next', { title: 'John 10:13' });
    });

    await test.step('slides', async () => {
      await openDrawer(page);
      await tapAndExpect(new RegExp(`^${SERMON},`), { title: SERMON, slideIndex: 0 });
      await tapAndExpect('Next', { title: SERMON, slideIndex: 1 });
      await expect(getRow(page, SERMON)).toHaveAccessibleName(/Live$/);
      await closeDrawer(page);
    });

    await test.step('a Wi-Fi drop while the desktop moves on', async () => {
      desktop.clearRequests();
      await page.context().setOffline(true);
      await expect(page.getByText('You’re offline', { exact: true })).toBeVisible();
      await expect(getButton(page, 'Next')).toBeDisabled();
      await expectScreen(desktop, { title: SERMON, slideIndex: 1 });
      desktop.operator.step();
      expectedScreens.push({ title: SERMON, slideIndex: 2 });

      await page.context().setOffline(false);
      await expect(getNowShowing(page, `${SERMON}, Slide 3 of`)).toBeVisible({ timeout: 20_000 });
      expect(desktop.getCommands()).toEqual([]);
      await tapAndExpect('Next', { title: SERMON, slideIndex: 3 });
    });

    await test.step('clear', async () => {
      await tap(page, 'Clear screen');
      await expectClearedScreen(page, desktop);
    });

    // No other content was ever shown. A Companion desktop is blank while it loads its first deck.
    expect(desktop.getScreenHistory().filter(Boolean)).toMatchObject(expectedScreens);
  });
}
