import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { expect, test } from '../support/fixtures';
import { captureWebPage } from '../support/screenshots';

test('the summary in an export', async ({ createApiClient, page }, testInfo) => {
  const api = await createApiClient('patient@anara.example');
  const getDownloadUrl = async () => (await (await api.get('/me/export')).json()).downloadUrl;
  await expect(await api.post('/me/export')).toBeOK();
  await expect.poll(getDownloadUrl, { timeout: 60_000 }).not.toBeNull();

  const archivePath = testInfo.outputPath('export.zip');
  await writeFile(archivePath, await (await api.get(await getDownloadUrl())).body());
  execFileSync('python3', ['-m', 'zipfile', '--extract', archivePath, testInfo.outputDir]);

  await page.goto(pathToFileURL(testInfo.outputPath('summary.html')).href);
  await expect(page.getByRole('heading', { name: 'Hormone results' })).toBeVisible();
  await captureWebPage(page, 'privacy-export-summary');
});
