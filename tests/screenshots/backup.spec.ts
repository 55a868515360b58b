import { readFileSync } from 'node:fs';

import { captureScreen } from './captureScreen';

const BACKUP_PATH = 'tests/fixtures/version-1/case.casebackup';
const { recoveryCode } = JSON.parse(readFileSync('tests/fixtures/version-1/keys.json', 'utf8'));

const BACKUP = { path: '/backup', case: 'sample' };
const RESTORE = { path: '/restore', case: 'empty' };

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function confirmCode(page, t) {
  await pressButton(page, t('backup.overview.getCode'));
  await page.getByRole('checkbox', { name: t('backup.code.confirm') }).click();
  await pressButton(page, t('common.continue'));
}

async function saveBackup(page, t) {
  await confirmCode(page, t);
  await pressButton(page, t('backup.overview.save'));
}

async function chooseFile(page, t, filePath = BACKUP_PATH) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('backup.restore.chooseFile'));
  await (await fileChooser).setFiles(filePath);
}

async function submitCode(page, t, code = recoveryCode) {
  await chooseFile(page, t);
  await page.getByRole('textbox').fill(code.replace(/.{5}/g, '$& '));
  await pressButton(page, t('common.continue'));
}

captureScreen('backup-first', { ...BACKUP, isMain: true });

captureScreen('backup-code', { ...BACKUP, path: '/backup/code', isMain: true });

captureScreen('backup-ready', { ...BACKUP, isMain: true, act: confirmCode });

captureScreen('backup-progress', {
  ...BACKUP,
  prepare: ({ fileSystem }) => void (fileSystem.pickDirectory = () => new Promise(() => {})),
  act: saveBackup,
});

captureScreen('backup-no-space', {
  ...BACKUP,
  prepare: ({ fileSystem }) => void (fileSystem.availableBytes = 0),
  act: saveBackup,
});

captureScreen('backup-saved', { ...BACKUP, act: saveBackup });

captureScreen('backup-up-to-date', {
  ...BACKUP,
  path: '/settings',
  act: async (page, t) => {
    await pressButton(page, t('settings.saveBackup'));
    await saveBackup(page, t);
    await pressButton(page, t('common.done'));
    await pressButton(page, t('settings.saveBackup'));
  },
});

captureScreen('backup-code-hidden', {
  ...BACKUP,
  path: '/settings',
  act: async (page, t) => {
    await page.getByRole('switch').click();
    await pressButton(page, t('settings.saveBackup'));
    await pressButton(page, t('backup.overview.getCode'));
  },
});

captureScreen('backup-unreadable-items', {
  ...BACKUP,
  isMain: true,
  prepare: ({ keyStore }) => void keyStore.items.delete('fileKey'),
  act: saveBackup,
});

captureScreen('backup-shared', {
  ...BACKUP,
  act: async (page, t) => {
    await confirmCode(page, t);
    await pressButton(page, t('backup.overview.share'));
  },
});

captureScreen('restore-start', { ...RESTORE, isMain: true });

captureScreen('restore-not-a-backup', {
  ...RESTORE,
  act: (page, t) => chooseFile(page, t, 'tests/fixtures/samples/lease-mixed-pages.pdf'),
});

captureScreen('restore-wrong-code', {
  ...RESTORE,
  isMain: true,
  act: (page, t) => submitCode(page, t, '2'.repeat(30)),
});

captureScreen('restore-review', { ...RESTORE, isMain: true, act: submitCode });

captureScreen('restore-done', {
  path: '/restore',
  isMain: true,
  prepare: ({ notifications }) => void (notifications.promptAnswer = 'denied'),
  act: async (page, t) => {
    await submitCode(page, t);
    await pressButton(page, t('backup.restore.start'));
    await page.getByRole('heading', { name: t('backup.restored.title') }).waitFor();
  },
});
