import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { updateSettings } from '@/data/settings/settingsRepository';

import { findPlaintextUris, readSample } from '../../../../tests/support/evidenceFiles';
import {
  chooseSource,
  lockApp,
  openAddSheet,
  pauseFileReads,
} from '../../../../tests/support/evidenceInteractions';
import { pressButton, pressDialogButton } from '../../../../tests/support/interactions';

const photo = readSample('photo-exif-rotated.jpg');
const video = readSample('video-5s.mp4');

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

  expect(
    await screen.findByRole('button', { name: 'When did it happen?: Mon, Dec 14, 2026' }),
  ).toBeOnTheScreen();
});

test('keeps a capture when its details form is closed', async () => {
  await chooseSource(await openAddSheet(), 'Take photo', [photo]);
  await screen.findByLabelText('Title');

  await act(() => router.back());

  expect(
    await screen.findByRole('button', { name: 'Photo 1. Photo. Jan 11, 2027' }),
  ).toBeOnTheScreen();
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

test('finishes an import after the sheet closes and offers its results', async () => {
  const services = await openAddSheet();
  const resumeReads = pauseFileReads(services);
  await chooseSource(services, 'Choose photo or video', [photo, readSample('video-300s.mp4')]);
  await screen.findByRole('progressbar');

  await pressButton('Close');
  await screen.findByRole('button', { name: 'See progress' });
  resumeReads();
  await pressButton('See what happened');

  expect(await screen.findByText(/This video is too long/)).toBeOnTheScreen();
});

test('offers the sources again after its results were closed', async () => {
  await chooseSource(await openAddSheet(), 'Choose photo or video', [photo, video]);
  await pressButton('Done');

  await pressButton('Add');

  expect(await screen.findByRole('button', { name: /^Take photo/ })).toBeOnTheScreen();
});

test('offers no picker while a closed sheet is still saving its capture', async () => {
  const services = await openAddSheet();
  const resumeReads = pauseFileReads(services);
  await chooseSource(services, 'Take photo', [photo]);
  await pressButton('Close');

  await pressButton('Add repair evidence');

  expect(await screen.findByText('Saving your photo…')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Take photo/ })).toBeNull();
  resumeReads();
  await screen.findByText('Saved and encrypted');
});

test('saves a photo that the camera returns while the app is locked', async () => {
  const services = await openAddSheet(({ db }) => updateSettings(db, { appLock: true }));
  const camera = Promise.withResolvers();
  const takePhoto = services.mediaPicker.takePhoto.bind(services.mediaPicker);
  services.mediaPicker.takePhoto = () => camera.promise.then(takePhoto);
  await chooseSource(services, 'Take photo', [photo]);
  await lockApp(services);

  camera.resolve();
  await screen.findByText('Saved and encrypted', { includeHiddenElements: true });

  expect(screen.queryByText('Saved and encrypted')).toBeNull();
  expect(findPlaintextUris(services, photo)).toEqual([]);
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

  await screen.findByRole('button', { name: /^Take photo/ });
  expect(findPlaintextUris(services, photo)).toEqual([]);
});
