import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { updateSettings } from '@/data/settings/settingsRepository';
import { EncryptedFileStore } from '@/storage/EncryptedFileStore';

import { createCase } from '../../../dev/sample/createCase';
import {
  addNoteItem,
  addSampleItem,
  listPlaintextFiles,
} from '../../../tests/support/createDocumentContext';
import {
  pressButton,
  pressControl,
  pressDialogButton,
  setSwitch,
  typeText,
} from '../../../tests/support/interactions';
import { readPdf } from '../../../tests/support/readPdf';
import { createTestServices, relaunchApp, renderApp } from '../../../tests/support/renderApp';
import { loadGenerators } from './loadGenerators';

const PREVIEW = { name: 'Preview of the PDF' };
const LOCK_DELAY_MS = 6 * 60_000;

beforeAll(() => void loadGenerators());

async function addEvidence(context) {
  await addSampleItem(context, 'photo-exif-rotated.jpg', {
    title: 'Leak',
    eventDate: '2026-12-14',
  });
  await addSampleItem(context, 'notice-filled-form.pdf', {
    title: 'Notice',
    eventDate: '2026-12-01',
  });
  addNoteItem(context.storage, { title: 'Call', eventDate: '2026-12-20' });
}

async function createServices(addData = addEvidence, serviceOptions = {}) {
  const services = await createTestServices(serviceOptions);
  await createCase(services, {}, (storage) => addData({ services, storage }));
  return services;
}

async function openPacket(initialUrl, ...parameters) {
  const services = await createServices(...parameters);
  await renderApp({ services, initialUrl });
  return services;
}

function listExhibitLabels() {
  return screen
    .getAllByRole('button', { name: /^Exhibit \d/ })
    .map(({ props }) => /^Exhibit \d+\. \w+/.exec(props.accessibilityLabel)[0])
    .sort();
}

async function sharePreview(
  services,
  buttonName = 'Print, save or send',
  confirmName = 'Share copy',
) {
  await pressButton(buttonName);
  await pressDialogButton(confirmName);
  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  return readPdf(services.sharing.sharedFiles[0].bytes);
}

describe('picker', () => {
  test('explains that evidence comes first when there is none', async () => {
    await openPacket('/packet', () => {});

    expect(await screen.findByRole('heading', { name: 'Add evidence first' })).toBeOnTheScreen();
  });

  test('offers a note only after notes are turned on', async () => {
    await openPacket('/packet');
    await screen.findByRole('checkbox', { name: /Leak/ });
    expect(screen.queryByRole('checkbox', { name: /Call/ })).toBeNull();

    await setSwitch('Notes saved as evidence', true);

    expect(await screen.findByRole('checkbox', { name: /Call/ })).toBeChecked();
  });

  test('cannot continue with nothing picked', async () => {
    await openPacket('/packet');

    await pressButton('Pick none');

    expect(await screen.findByRole('button', { name: 'Pick at least one item' })).toBeDisabled();
  });

  test('decrypts only the thumbnails near the screen', async () => {
    const services = await createServices(({ storage }) => {
      for (let index = 0; index < 300; index++)
        addNoteItem(storage, { kind: 'photo', thumbnailPath: `thumbnail-${index}` });
    });
    const readBytes = jest.spyOn(EncryptedFileStore.prototype, 'readBytes');

    await renderApp({ services, initialUrl: '/packet' });

    await waitFor(() => expect(readBytes).toHaveBeenCalled());
    expect(readBytes.mock.calls.length).toBeLessThan(30);
    readBytes.mockRestore();
  });
});

describe('order', () => {
  test('starts in the order of the event dates', async () => {
    await openPacket('/packet/order');

    await waitFor(() =>
      expect(listExhibitLabels()).toEqual(['Exhibit 1. Notice', 'Exhibit 2. Leak']),
    );
  });

  test('announces the new number after a move', async () => {
    const services = await openPacket('/packet/order');
    const announce = jest.spyOn(services.accessibility, 'announce');

    await pressButton('Move exhibit 2 up: Leak');

    await waitFor(() => expect(announce).toHaveBeenCalledWith('Leak is now exhibit 1.'));
  });

  test('keeps a typed position after a restart', async () => {
    const services = await openPacket('/packet/order');
    await pressButton(/^Exhibit 1\. Notice/);
    await typeText('New exhibit number', '2');
    await pressButton('Move');
    await screen.findByRole('button', { name: /^Exhibit 2\. Notice/ });

    await relaunchApp({ services, initialUrl: '/packet/order' });

    await waitFor(() =>
      expect(listExhibitLabels()).toEqual(['Exhibit 1. Leak', 'Exhibit 2. Notice']),
    );
  });

  test('refuses a position outside the list', async () => {
    await openPacket('/packet/order');
    await pressButton(/^Exhibit 1\. Notice/);

    await typeText('New exhibit number', '3');
    await pressButton('Move');

    expect(await screen.findByRole('alert')).toHaveTextContent('Type a number from 1 to 2.');
  });
});

describe('preview', () => {
  test('shares only the picked items', async () => {
    const services = await openPacket('/packet');
    await pressControl('checkbox', /Notice/);
    await screen.findByRole('heading', { name: '1 of 2 picked' });
    await pressButton('Continue');
    await pressButton('Make the packet');

    const { text } = await sharePreview(services);

    expect(text).toContain('Exhibit 1 Leak');
    expect(text).not.toMatch(/Notice|Call/);
  });

  test('shares nothing when the warning is declined', async () => {
    const services = await openPacket('/packet/preview');

    await pressButton('Print, save or send');
    await pressDialogButton('Cancel');

    await waitFor(() => expect(screen.queryByRole('alertdialog')).toBeNull());
    expect(services.sharing.sharedFiles).toEqual([]);
  });

  test('deletes the plaintext when the screen closes', async () => {
    const services = await openPacket('/packet/preview');
    await screen.findByRole('img', PREVIEW);
    expect(listPlaintextFiles(services)).toHaveLength(1);

    await act(() => router.back());

    await waitFor(() => expect(listPlaintextFiles(services)).toEqual([]));
  });

  test('removes the pages while the app is locked', async () => {
    const services = await openPacket('/packet/preview', async (context) => {
      await addEvidence(context);
      updateSettings(context.storage.db, { appLock: true });
    });
    await screen.findByRole('img', PREVIEW);
    services.authenticator.authenticate = async () => 'failure';

    services.appState.emit('background');
    services.clock.advanceMs(LOCK_DELAY_MS);
    services.appState.emit('active');

    await waitFor(() =>
      expect(screen.queryByTestId('pdf-view', { includeHiddenElements: true })).toBeNull(),
    );
  });

  test('returns to the order and leaves no plaintext after Stop', async () => {
    const services = await openPacket('/packet/order');
    const rendering = Promise.withResolvers();
    services.imageProcessor.renderJpeg = jest.fn(() => rendering.promise);
    await pressButton('Make the packet');
    await waitFor(() => expect(services.imageProcessor.renderJpeg).toHaveBeenCalled());

    await pressButton('Stop');

    expect(await screen.findByRole('button', { name: 'Make the packet' })).toBeOnTheScreen();
    rendering.resolve(null);
    await waitFor(() => expect(listPlaintextFiles(services)).toEqual([]));
  });

  test('succeeds on a retry after space is freed', async () => {
    const services = await openPacket('/packet/order');
    services.fileSystem.availableBytes = 0;
    await pressButton('Make the packet');
    await screen.findByRole('heading', { name: 'Not enough space on this phone' });

    services.fileSystem.availableBytes = null;
    await pressButton('Try again');

    expect(await screen.findByRole('img', PREVIEW)).toBeOnTheScreen();
  });

  test('names a damaged file before sharing is offered', async () => {
    await openPacket('/packet/preview', async (context) => {
      await addEvidence(context);
      await addSampleItem(context, 'statement-truncated.pdf', { title: 'Statement' });
    });

    expect(await screen.findByText(/This file is damaged/)).toBeOnTheScreen();
    expect(screen.getByText('Statement')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Print, save or send' })).toBeNull();
  });
});

describe('summary', () => {
  test('is in English when the app is in Spanish', async () => {
    const services = await openPacket('/summary', addEvidence, { languageCodes: ['es'] });
    await pressButton('Crear el resumen');

    const { text } = await sharePreview(services, 'Imprimir o compartir', /^Compartir/);

    expect(text).toContain('Dec 14, 2026 Leak Repairs Photo');
  });

  test('points out missing characters before the preview', async () => {
    await openPacket('/summary', ({ storage }) => addNoteItem(storage, { title: '水' }));

    await pressButton('Make the summary');

    expect(await screen.findByText(/will print as \[\?\]: 水/)).toBeOnTheScreen();
  });
});
