import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { captureWebPage } from '../support/screenshots';

test('help', async ({ page }) => {
  await page.goto(`${API_URL}/help`);
  await page.getByText('My sign-in code has not arrived').click();
  await captureWebPage(page, 'page-help');

  await page.getByLabel('Your email address').fill('maya@anara.example');
  await page.getByLabel('How can we help?').fill(' ');
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureWebPage(page, 'page-help-error');

  await page.getByLabel('How can we help?').fill('I have a new email address.');
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(page.getByRole('status')).toBeVisible();
  await captureWebPage(page, 'page-help-sent');
});

for (const name of ['terms', 'privacy']) {
  test(name, async ({ page }) => {
    await page.goto(`${API_URL}/${name}`);
    await expect(page.getByRole('article')).toBeVisible();
    await captureWebPage(page, `page-${name}`);
  });
}
