import { act, fireEvent, screen } from '@testing-library/react-native';

import { updateSettings } from '@/data/settings/settingsRepository';

import { importSourceFile } from './evidenceFiles';
import { pressButton } from './interactions';
import { createServicesWithCase, createTestServices, renderApp } from './renderApp';
import { createCase } from '../../dev/sample/createCase';

export const REPAIRS_URL = '/evidence?category=repairs';
const LOCK_TIMEOUT_MS = 5 * 60 * 1000;

/** Launches an empty case with the add sheet open above the Repairs segment. */
export async function openAddSheet(addData = undefined) {
  const services = await createServicesWithCase({}, addData);
  await renderApp({ services, initialUrl: REPAIRS_URL });
  await pressButton('Add repair evidence');
  return services;
}

/** `pickResult` goes to `FakeMediaPicker.enqueue`. */
export async function chooseSource(services, sourceName, pickResult) {
  services.mediaPicker.enqueue(pickResult);
  await pressButton(new RegExp(`^${sourceName}\\.`));
}

/** Returns fakes whose case holds `sourceFile` under Repairs. */
export async function createServicesWithItem(
  sourceFile,
  { title = 'Exhibit', appLock = false } = {},
) {
  const services = await createTestServices();
  await createCase(services, {}, async (storage) => {
    await importSourceFile({ services, storage }, sourceFile, { title });
    updateSettings(storage.db, { appLock });
  });
  return services;
}

/** Launches the app and opens the only item under Repairs. */
export async function openViewer(services) {
  await renderApp({ services, initialUrl: REPAIRS_URL });
  await pressButton(/\. (Photo|Video|PDF|Note)\. /);
}

export async function lockApp({ appState, authenticator, clock }) {
  authenticator.result = 'failure';
  await act(() => appState.emit('background'));
  clock.advanceMs(LOCK_TIMEOUT_MS);
  await act(() => appState.emit('active'));
  await screen.findAllByRole('button', { name: 'Unlock' });
}

export async function unlockApp({ authenticator }) {
  authenticator.result = 'success';
  await fireEvent.press(screen.getAllByRole('button', { name: 'Unlock' }).at(-1));
}

/** Makes every later file read wait until the returned function is called. */
export function pauseFileReads({ fileSystem }) {
  const { promise, resolve } = Promise.withResolvers();
  const openReader = fileSystem.openReader.bind(fileSystem);
  fileSystem.openReader = (uri) => {
    const reader = openReader(uri);
    return { ...reader, read: (...range) => promise.then(() => reader.read(...range)) };
  };
  return resolve;
}
