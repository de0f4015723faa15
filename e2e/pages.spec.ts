import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

test('a server page loads the app’s fonts', async ({ page }) => {
  await page.goto(`${API_URL}/help`);

  const loadedFonts = await page.evaluate(async () =>
    [...(await document.fonts.ready)]
      .filter((font) => font.status === 'loaded')
      .map((font) => `${font.family} ${font.weight}`),
  );

  expect(loadedFonts).toEqual(['Figtree 400', 'Figtree 600', 'Fraunces 600']);
});

test('the terms lead to Help', async ({ page }) => {
  await page.goto(`${API_URL}/terms`);

  await page.getByRole('link', { name: 'Help' }).click();

  await expect(page.getByRole('heading', { name: 'Common questions' })).toBeVisible();
});
