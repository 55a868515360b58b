import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { insertEvidenceItem } from '@/data/evidence/evidenceRepository';
import { insertRentEntry } from '@/data/rent/rentRepository';
import { FILE_KEY_NAME } from '@/storage/keys';

import { readSample } from '../../../../tests/support/evidenceFiles';
import { createServicesWithItem, openViewer } from '../../../../tests/support/evidenceInteractions';
import {
  pressButton,
  pressControl,
  pressDialogButton,
  typeText,
} from '../../../../tests/support/interactions';
import { createServicesWithCase, renderApp } from '../../../../tests/support/renderApp';

const photo = readSample('photo-exif-rotated.jpg');
const video = readSample('video-5s.mp4');

async function shareOpenItem(services) {
  await pressButton('Share');
  await pressDialogButton('Share copy');
  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  return services.sharing.sharedFiles[0];
}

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

  await screen.findByRole('button', { name: 'Zoom in' });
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
  await screen.findByRole('button', { name: /^Rent paid.*Proof added$/ });
  await act(() => router.push('/evidence/receipt'));

  await pressButton('Delete');
  await pressDialogButton('Delete');

  expect(await screen.findByRole('button', { name: /^Rent paid.*2027$/ })).toBeOnTheScreen();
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
  expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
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
