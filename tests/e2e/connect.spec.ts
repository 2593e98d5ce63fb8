import { expect, test } from './support/fixtures';

test('a scanned code connects the app to the desktop', async ({ page, desktop }) => {
  const code = `churchpresenter://connect?host=127.0.0.1&port=${desktop.getPort('companion')}`;
  await page.goto('/');

  await page.getByRole('button', { name: 'Scan code' }).tap();
  await page.getByRole('button', { name: 'Allow camera' }).tap();
  await page.getByLabel('Code text').fill(code);
  await page.getByRole('button', { name: 'Scan this text' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(page.getByText('Connected to ChurchPresenter')).toBeVisible();
});
