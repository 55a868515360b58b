import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { openPreview } from '../support/openPreview';
import { pickValue, pressButton } from '../support/pageInteractions';

const EVIDENCE_FILES = [
  { title: 'Leaking ceiling', source: 'Take photo', fileName: 'photo-exif-rotated.jpg' },
  { title: 'Lease', source: 'Choose PDF', fileName: 'lease-mixed-pages.pdf' },
  { title: 'Cold radiator', source: 'Choose photo or video', fileName: 'video-5s.mp4' },
];

function getSamplePath(fileName) {
  return path.join(__dirname, '../fixtures/samples', fileName);
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

function goBack(page) {
  return page.getByLabel(/back$/i).filter({ visible: true }).click();
}

function pressDialogButton(page, name) {
  return pressButton(page.getByRole('alertdialog'), name);
}

async function finishStartFlow(page) {
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Michigan' }).click();
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Summons or complaint' }).click();
  await page.getByLabel('Amount claimed').fill('$1,250.00');
  await pickValue(page, 'Hearing date', '2027-01-21');
  await pressButton(page, 'Save my case');
  await expect(page.getByRole('button', { name: /^Next date: Hearing/ })).toBeVisible();
}

async function addEvidence(page, { title, source, fileName }) {
  await page.getByRole('button', { name: /^Add( rent evidence| evidence)?$/ }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: source }).click();
  await (await fileChooser).setFiles(getSamplePath(fileName));
  await page.getByLabel('Title', { exact: true }).fill(title);
  await pressButton(page, 'Save');
}

async function shareEvidence(page, title) {
  await page.getByRole('button', { name: title }).click();
  await pressButton(page, 'Share');
  const download = page.waitForEvent('download');
  await pressDialogButton(page, 'Share copy');
  const sharedBytes = await readFile(await (await download).path());
  await goBack(page);
  return sharedBytes;
}

async function answerQuestions(page) {
  await openTab(page, 'Defenses');
  await pressButton(page, 'Start the questions');
  for (let number = 1; number <= 12; number += 1) {
    await page.getByRole('radio', { name: 'Yes' }).click();
    await pressButton(page, number === 12 ? 'See my results' : 'Next');
  }
  await expect(page.getByText('May apply').first()).toBeVisible();
}

async function deleteAllData(page) {
  await openTab(page, 'Home');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete all case data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete everything');
  await expect(page.getByRole('checkbox', { name: 'I understand' })).toBeVisible();
}

test('a tenant goes from first launch to Delete all, and no request leaves the origin', async ({
  page,
  baseURL,
}) => {
  const requestedUrls = [];
  const pageErrors = [];
  page.on('request', (request) => requestedUrls.push(new URL(request.url())));
  page.on('pageerror', (error) => pageErrors.push(error.message));
  await openPreview(page, '/');

  await test.step('start flow', () => finishStartFlow(page));
  await openTab(page, 'Evidence');
  for (const file of EVIDENCE_FILES) {
    await test.step(`Share returns the bytes of ${file.fileName}`, async () => {
      await addEvidence(page, file);
      expect(await shareEvidence(page, file.title)).toEqual(
        await readFile(getSamplePath(file.fileName)),
      );
    });
  }
  await test.step('questionnaire', () => answerQuestions(page));
  await test.step('call for help', async () => {
    await pressButton(page, 'Talk to legal aid');
    await page
      .getByRole('button', { name: /^Call / })
      .first()
      .click();
    expect(await page.evaluate(() => window.fakeServices.linking.dialedNumbers)).toHaveLength(1);
  });
  await test.step('Delete all', () => deleteAllData(page));

  expect(await page.evaluate(() => window.fakeServices.fileSystem.listFiles())).toEqual([]);
  const networkOrigins = requestedUrls
    .filter(({ protocol }) => protocol !== 'data:')
    .map(({ origin }) => origin);
  expect(new Set(networkOrigins)).toEqual(new Set([baseURL]));
  expect(pageErrors).toEqual([]);
});
