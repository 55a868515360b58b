import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { detectFileType } from '@/data/evidence/fileTypes';
import { SHARE_GRACE_PERIOD_MS } from '@/storage/temporaryFiles';

import { findPlaintextUris, readSample } from '../support/evidenceFiles';
import {
  chooseSource,
  createServicesWithItem,
  lockApp,
  openAddSheet,
  openViewer,
  pauseFileReads,
  REPAIRS_URL,
} from '../support/evidenceInteractions';
import { pressButton, pressDialogButton, typeText } from '../support/interactions';
import { relaunchApp } from '../support/renderApp';

const photo = readSample('photo-exif-rotated.jpg');
const pdf = readSample('lease-mixed-pages.pdf');
const video = { ...readSample('video-5s.mp4'), durationSec: 5 };
const longVideo = { ...readSample('video-300s.mp4'), durationSec: 300 };

function waitForNoPlaintext(services, sourceFile) {
  return waitFor(() => expect(findPlaintextUris(services, sourceFile)).toEqual([]));
}

function waitForPlaintext(services, sourceFile) {
  return waitFor(() => expect(findPlaintextUris(services, sourceFile)).toHaveLength(1));
}

test('check 6: a photo is listed under Repairs and its stored files are not readable images', async () => {
  const services = await openAddSheet();

  await chooseSource(services, 'Take photo', [photo]);
  await typeText('Title', 'Leaking ceiling');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Leaking ceiling\. Photo/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Repairs 1 item' })).toBeChecked();
  // The original and its thumbnail.
  expect(services.fileSystem.listFiles().map(({ bytes }) => detectFileType(bytes))).toEqual([
    null,
    null,
  ]);
  expect(findPlaintextUris(services, photo)).toEqual([]);
});

test('check 7: a 5-minute video is rejected with the limit message', async () => {
  const services = await openAddSheet();

  await chooseSource(services, 'Choose photo or video', [longVideo]);

  expect(await screen.findByText(/Videos can be up to 3 minutes and 200 MB/)).toBeOnTheScreen();
  expect(services.fileSystem.listFiles()).toEqual([]);
});

describe('no plaintext remains on disk', () => {
  test.each([
    ['Choose photo or video', video],
    ['Choose PDF', pdf],
  ])('after an import through "%s"', async (sourceName, sourceFile) => {
    const services = await openAddSheet();

    await chooseSource(services, sourceName, [sourceFile]);
    await screen.findByText('Saved and encrypted');

    expect(findPlaintextUris(services, sourceFile)).toEqual([]);
  });

  test('after a cancelled import', async () => {
    const services = await openAddSheet();
    const resumeReads = pauseFileReads(services);
    await chooseSource(services, 'Choose photo or video', [photo, video]);

    await pressButton('Stop');
    resumeReads();

    expect(await screen.findAllByText('You stopped before this file was saved.')).toHaveLength(2);
    expect(services.fileSystem.listFiles()).toEqual([]);
  });

  test('after the viewer closes', async () => {
    const services = await createServicesWithItem(photo);
    await openViewer(services);
    await waitForPlaintext(services, photo);

    await act(() => router.back());

    await waitForNoPlaintext(services, photo);
  });

  test('while the app is locked above a video', async () => {
    const services = await createServicesWithItem(video, { appLock: true });
    await openViewer(services);
    await screen.findByTestId('video-view');

    await lockApp(services);

    await waitForNoPlaintext(services, video);
    expect(
      screen.queryAllByTestId(/^(video|image)-view$/, { includeHiddenElements: true }),
    ).toEqual([]);
  });

  test("after a share, once Android's grace period ends", async () => {
    const services = await createServicesWithItem(pdf);
    await openViewer(services);
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    await pressButton('Share');
    await pressDialogButton('Share copy');
    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
    await act(() => router.back());
    await waitFor(() =>
      expect(findPlaintextUris(services, pdf)).toHaveLength(Platform.OS === 'android' ? 1 : 0),
    );

    for (const [index, [callback, delayMs]] of setTimeoutSpy.mock.calls.entries()) {
      if (delayMs !== SHARE_GRACE_PERIOD_MS) continue;
      clearTimeout(setTimeoutSpy.mock.results[index].value);
      callback();
    }
    setTimeoutSpy.mockRestore();

    await waitForNoPlaintext(services, pdf);
  });

  test('at the launch after a crash during an import', async () => {
    const services = await openAddSheet();
    pauseFileReads(services);
    await chooseSource(services, 'Choose PDF', [pdf]);
    await screen.findByRole('progressbar');

    await relaunchApp({ services });

    expect(findPlaintextUris(services, pdf)).toEqual([]);
  });

  test('after "Delete all" with a file open', async () => {
    const services = await createServicesWithItem(photo);
    await openViewer(services);
    await waitForPlaintext(services, photo);

    await act(() => router.push('/settings/delete'));
    await typeText(/^Type DELETE/, 'DELETE');
    await pressButton('Delete everything');

    await waitFor(() => expect(services.fileSystem.listFiles()).toEqual([]));
  });
});

test('a photo taken before the process was killed is saved at the next launch', async () => {
  const services = await openAddSheet();
  const cameraSpy = jest
    .spyOn(services.mediaPicker, 'takePhoto')
    .mockReturnValue(new Promise(() => {}));
  await pressButton(/^Take photo/);
  await waitFor(() => expect(cameraSpy).toHaveBeenCalled());
  services.mediaPicker.writeImagePickerCopy(photo);

  await relaunchApp({ services, initialUrl: REPAIRS_URL });

  expect(await screen.findByText('Your photo was saved')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Photo 1/ })).toBeOnTheScreen();
  expect(findPlaintextUris(services, photo)).toEqual([]);
});

test('a photo that a launch has no space to save is kept for another attempt', async () => {
  const services = await openAddSheet();
  jest.spyOn(services.fileSystem, 'getSha256').mockRejectedValueOnce(new Error('EIO'));
  await chooseSource(services, 'Take photo', [photo]);
  await screen.findByText("Couldn't save, try again");
  services.fileSystem.availableBytes = 100;
  await relaunchApp({ services });
  services.fileSystem.availableBytes = null;

  await pressButton('Save your photo');
  await pressButton('Try again');

  expect(await screen.findByText('Saved and encrypted')).toBeOnTheScreen();
});
