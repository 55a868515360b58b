import { captureScreen } from './captureScreen';

const OPTIONS = { path: '/', case: 'empty' };

captureScreen('recovery-keystore', {
  ...OPTIONS,
  prepare: ({ keyStore }) => void (keyStore.error = new Error('Locked')),
});

captureScreen('recovery-key-missing', {
  ...OPTIONS,
  isMain: true,
  prepare: ({ keyStore }) => keyStore.items.clear(),
});

captureScreen('recovery-no-encryption', {
  ...OPTIONS,
  prepare: ({ database }) => void (database.isCipherActive = false),
});

captureScreen('recovery-damaged-database', {
  ...OPTIONS,
  prepare: ({ database }) => void database.file.bytes.fill(1, 0, 100),
});

captureScreen('deletion-leftovers', {
  ...OPTIONS,
  prepare: ({ fileSystem, notifications }) => {
    fileSystem.writeFile(`${fileSystem.documentDirectory}deletion-pending`, new Uint8Array());
    notifications.deleteAll = () => Promise.reject(new Error('Unavailable'));
  },
});

captureScreen('deletion-unfinished', {
  ...OPTIONS,
  prepare: ({ fileSystem, keyStore }) => {
    fileSystem.writeFile(`${fileSystem.documentDirectory}deletion-pending`, new Uint8Array());
    keyStore.error = new Error('Locked');
  },
});
