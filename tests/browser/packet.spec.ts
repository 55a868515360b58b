import { spawnSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

import { openPreview } from '../support/openPreview';
import { pressButton } from '../support/pageInteractions';

/** Shares the previewed PDF, which the preview turns into a download, and returns its path. */
async function downloadPdf(page, testInfo) {
  await pressButton(page, 'Print, save or send');
  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, 'Share copy');
  const download = await pendingDownload;
  const filePath = testInfo.outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return filePath;
}

/** qpdf exits with 3 for a warning and with 2 for an error. */
function expectValidPdf(filePath) {
  const { status, stderr } = spawnSync('qpdf', ['--check', filePath], { encoding: 'utf8' });
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
}

test('the packet of the sample case passes qpdf --check', async ({ page }, testInfo) => {
  await openPreview(page, '/packet', { case: 'sample' });
  for (const name of ['Rent record', 'Notes saved as evidence', 'Your descriptions']) {
    await page.getByRole('switch', { name }).click();
    await expect(page.getByRole('switch', { name })).toBeChecked();
  }
  await pressButton(page, 'Continue');
  await pressButton(page, 'Make the packet');

  expectValidPdf(await downloadPdf(page, testInfo));
});

test('the summary of the sample case passes qpdf --check', async ({ page }, testInfo) => {
  await openPreview(page, '/summary', { case: 'sample' });
  await pressButton(page, 'Make the summary');

  expectValidPdf(await downloadPdf(page, testInfo));
});
