import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { saveDraft } from '@/data/evidence/draftsRepository';
import { insertEvidenceItem } from '@/data/evidence/evidenceRepository';
import { insertRentEntry } from '@/data/rent/rentRepository';
import { updateSettings } from '@/data/settings/settingsRepository';
import { EncryptedFileStore } from '@/storage/EncryptedFileStore';
import { FILE_KEY_NAME } from '@/storage/keys';

import { findPlaintextUris, readSample } from '../../../tests/support/evidenceFiles';
import {
  chooseSource,
  createServicesWithItem,
  lockApp,
  openAddSheet,
  openViewer,
  pauseFileReads,
} from '../../../tests/support/evidenceInteractions';
import {
  openTab,
  pressButton,
  pressControl,
  pressDialogButton,
  typeText,
} from '../../../tests/support/interactions';
import { createServicesWithCase, relaunchApp, renderApp } from '../../../tests/support/renderApp';

const REPAIRS_URL = '/evidence?category=repairs';
const photo = readSample('photo-exif-rotated.jpg');
const video = readSample('video-5s.mp4');

function findButton(name) {
  return screen.findByRole('button', { name });
}

async function shareOpenItem(services) {
  await pressButton('Share');
  await pressDialogButton('Share copy');
  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  return services.sharing.sharedFiles[0];
}

describe('the tab', () => {
  test('selects the segment that a link names while it is mounted', async () => {
    await renderApp({ services: await createServicesWithCase(), initialUrl: REPAIRS_URL });
    await pressControl('radio', 'Rent');
    await openTab('Home');

    await act(() => router.navigate(REPAIRS_URL));

    expect(await screen.findByRole('radio', { name: 'Repairs' })).toBeChecked();
  });

  test('decrypts only the first thumbnails of 2,000 items', async () => {
    const services = await createServicesWithCase({}, ({ db }) => {
      for (let index = 0; index < 2000; index++) {
        const id = `item${index}`;
        insertEvidenceItem(db, {
          id,
          kind: 'photo',
          category: 'repairs',
          title: id,
          thumbnailPath: id,
          addedAt: index,
        });
      }
    });
    const readBytesSpy = jest.spyOn(EncryptedFileStore.prototype, 'readBytes');

    await renderApp({ services, initialUrl: REPAIRS_URL });
    await findButton(/^item1999\./);

    expect(readBytesSpy).toHaveBeenCalledWith('item1999');
    expect(readBytesSpy.mock.calls.length).toBeLessThanOrEqual(32);
    readBytesSpy.mockRestore();
  });

  test('says that an interrupted capture was not saved', async () => {
    const capture = { category: 'repairs', date: '2027-01-10' };
    const services = await createServicesWithCase({}, ({ db }) =>
      saveDraft(db, 'pendingCapture', capture),
    );

    await renderApp({ services, initialUrl: REPAIRS_URL });

    expect(await screen.findByText('Your last photo was not saved')).toBeOnTheScreen();
  });
});

describe('the add sheet', () => {
  test('offers the phone settings after a refused permission', async () => {
    const services = await openAddSheet();

    await chooseSource(services, 'Take photo', 'permission_denied');
    await pressButton('Open phone settings');

    expect(screen.getByText(/The camera is off for this app/)).toBeOnTheScreen();
    expect(services.linking.appSettingsOpenCount).toBe(1);
  });

  test('reports low space in place of opening the camera', async () => {
    const services = await openAddSheet();
    services.fileSystem.availableBytes = 1000;

    await pressButton(/^Take photo/);

    expect(await screen.findByText('Not enough space on this phone')).toBeOnTheScreen();
  });

  test("suggests the photo's date in the details form", async () => {
    await chooseSource(await openAddSheet(), 'Choose photo or video', [photo]);

    expect(await findButton('When did it happen?: Mon, Dec 14, 2026')).toBeOnTheScreen();
  });

  test('keeps a capture when its details form is closed', async () => {
    await chooseSource(await openAddSheet(), 'Take photo', [photo]);
    await screen.findByLabelText('Title');

    await act(() => router.back());

    expect(await findButton('Photo 1. Photo. Jan 11, 2027')).toBeOnTheScreen();
  });

  test('shows a result for each of several files', async () => {
    const files = [photo, photo, readSample('empty.pdf'), readSample('statement-truncated.pdf')];

    await chooseSource(await openAddSheet(), 'Choose photo or video', files);

    expect(await screen.findByRole('heading', { name: 'Saved 2 of 4' })).toBeOnTheScreen();
    for (const message of [
      /^Saved$/,
      /already have this file in Repairs/,
      /file is empty/,
      /PDF is damaged/,
    ]) {
      expect(screen.getByText(message)).toBeOnTheScreen();
    }
  });

  test('asks before closing cancels an import', async () => {
    const services = await openAddSheet();
    const resumeReads = pauseFileReads(services);
    await chooseSource(services, 'Choose photo or video', [photo, video]);
    await screen.findByRole('progressbar');

    await pressButton('Close');
    await pressDialogButton('Keep going');
    resumeReads();

    expect(await screen.findByRole('heading', { name: 'Saved 2 of 2' })).toBeOnTheScreen();
  });

  async function failToSaveCapture() {
    const services = await openAddSheet();
    jest.spyOn(services.fileSystem, 'getSha256').mockRejectedValueOnce(new Error('EIO'));
    await chooseSource(services, 'Take photo', [photo]);
    await screen.findByText("Couldn't save, try again");
    return services;
  }

  test('saves a failed capture later, also after the sheet was closed', async () => {
    await failToSaveCapture();

    await pressButton('Close');
    await pressButton('Save your photo');
    await pressButton('Try again');

    expect(await screen.findByText('Saved and encrypted')).toBeOnTheScreen();
  });

  test('deletes a failed capture when the tenant discards it', async () => {
    const services = await failToSaveCapture();

    await pressButton('Discard photo');
    await pressDialogButton('Discard photo');

    await findButton(/^Take photo/);
    expect(findPlaintextUris(services, photo)).toEqual([]);
  });
});

describe('a note', () => {
  async function startNote(text, addData) {
    const services = await openAddSheet(addData);
    await pressButton(/^Write note/);
    await typeText('Title', 'Call to landlord');
    await typeText('What happened?', text);
    return services;
  }

  test('is saved and shown in the viewer', async () => {
    await startNote('Nobody came.');

    await pressButton('Save note');
    await pressButton(/^Call to landlord\. Note/);

    await findButton('Share');
    expect(screen.getByText('Nobody came.')).toBeOnTheScreen();
  });

  test('over 5,000 characters is refused and keeps its text', async () => {
    await startNote('a'.repeat(5001));

    await pressButton('Save note');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Use 5,000 characters or fewer. You have 5,001.',
    );
    expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('a'.repeat(5001));
  });

  test('survives the lock', async () => {
    const services = await startNote('Nobody came.', ({ db }) =>
      updateSettings(db, { appLock: true }),
    );
    await lockApp(services);

    services.authenticator.result = 'success';
    await fireEvent.press(screen.getAllByRole('button', { name: 'Unlock' }).at(-1));

    expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue('Nobody came.');
  });

  test('survives a restart', async () => {
    const services = await startNote('Nobody came.');
    await act(() => services.appState.emit('background'));

    await relaunchApp({ services, initialUrl: '/evidence' });
    await pressButton('Finish your note');

    expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue('Nobody came.');
  });

  test('leaves no draft after it is saved', async () => {
    const services = await startNote('Nobody came.');
    await act(() => services.appState.emit('background'));
    await pressButton('Save note');
    await findButton(/^Call to landlord\. Note/);

    await relaunchApp({ services, initialUrl: '/evidence/note' });

    expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue('');
  });

  test('leaves no draft after it is discarded', async () => {
    const services = await startNote('Nobody came.');
    await act(() => services.appState.emit('background'));
    await act(() => router.back());
    await pressDialogButton('Discard');
    await findButton('Add repair evidence');

    await relaunchApp({ services, initialUrl: '/evidence/note' });

    expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue('');
  });
});

describe('the viewer', () => {
  test('shares the original bytes under a valid name with the extension of their type', async () => {
    const heic = readSample('photo-heic-named.jpg');
    const services = await createServicesWithItem(heic, { title: 'Baño 1/2 "leak"? 💧*' });
    await openViewer(services);

    const sharedFile = await shareOpenItem(services);

    expect(sharedFile).toMatchObject({ name: 'Baño 1 2 leak.heic', mimeType: 'image/heic' });
    expect(Buffer.compare(sharedFile.bytes, heic.bytes)).toBe(0);
  });

  test('shares a note as text', async () => {
    const note = {
      id: 'call',
      kind: 'note',
      category: 'repairs',
      title: 'Call',
      noteText: 'Llamé.',
      addedAt: 0,
    };
    const services = await createServicesWithCase({}, ({ db }) => insertEvidenceItem(db, note));
    await openViewer(services);

    const { name, bytes } = await shareOpenItem(services);

    expect([name, Buffer.from(bytes).toString()]).toEqual(['Call.txt', 'Call\n\nLlamé.\n']);
  });

  test('shares nothing when the warning is declined', async () => {
    const services = await createServicesWithItem(photo);
    await openViewer(services);

    await pressButton('Share');
    await pressDialogButton('Cancel');

    await findButton('Zoom in');
    expect(services.sharing.sharedFiles).toEqual([]);
  });

  test('shows an edit after the form closes', async () => {
    await openViewer(await createServicesWithItem(photo));

    await pressButton('Edit');
    await typeText('Title', 'Ceiling');
    await pressControl('radio', 'Notices');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Ceiling' })).toBeOnTheScreen();
    expect(screen.getByText('Notices')).toBeOnTheScreen();
  });

  test('deletes the item and its files after a confirmation', async () => {
    const services = await createServicesWithItem(photo);
    await openViewer(services);

    await pressButton('Delete');
    await pressDialogButton('Delete');

    expect(await screen.findByText('Show what is broken')).toBeOnTheScreen();
    expect(services.fileSystem.listFiles()).toEqual([]);
  });

  test('removes a deleted receipt from the rent record', async () => {
    const services = await createServicesWithCase({}, ({ db }) => {
      insertEvidenceItem(db, {
        id: 'receipt',
        kind: 'note',
        category: 'rent',
        title: 'Receipt',
        addedAt: 0,
      });
      insertRentEntry(db, {
        id: 'payment',
        kind: 'paid',
        date: '2027-01-02',
        amountCents: 100,
        receiptItemId: 'receipt',
        addedAt: 0,
      });
    });
    await renderApp({ services, initialUrl: '/rent' });
    await findButton(/^Rent paid.*Proof added$/);
    await act(() => router.push('/evidence/receipt'));

    await pressButton('Delete');
    await pressDialogButton('Delete');

    expect(await findButton(/^Rent paid.*2027$/)).toBeOnTheScreen();
  });

  test('offers only deletion when the file key is missing', async () => {
    const services = await createServicesWithItem(photo);
    await services.keyStore.deleteItem(FILE_KEY_NAME);

    await openViewer(services);

    expect(await screen.findByText("Can't open this file")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete this item' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /^(Share|Edit|Try again)$/ })).toHaveLength(0);
  });

  test.each([
    ['statement-user-password.pdf', 'This PDF needs a password'],
    ['statement-truncated.pdf', 'This PDF is damaged'],
  ])('explains %s and offers sharing', async (name, heading) => {
    await openViewer(await createServicesWithItem(readSample(name)));

    expect(
      await screen.findByRole('heading', { name: heading }, { timeout: 20_000 }),
    ).toBeOnTheScreen();
    expect(await findButton('Share')).toBeOnTheScreen();
  });

  test('plays a video only once there is space for its copy', async () => {
    const services = await createServicesWithItem(video);
    services.fileSystem.availableBytes = 1000;
    await openViewer(services);
    await screen.findByText('Not enough space on this phone');

    services.fileSystem.availableBytes = null;
    await pressButton('Try again');

    expect(await screen.findByTestId('video-view')).toBeOnTheScreen();
  });
});
