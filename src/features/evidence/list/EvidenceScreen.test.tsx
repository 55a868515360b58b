import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { saveDraft } from '@/data/evidence/draftsRepository';
import { insertEvidenceItem } from '@/data/evidence/evidenceRepository';
import { EncryptedFileStore } from '@/storage/EncryptedFileStore';

import { REPAIRS_URL } from '../../../../tests/support/evidenceInteractions';
import { openTab, pressControl } from '../../../../tests/support/interactions';
import { createServicesWithCase, renderApp } from '../../../../tests/support/renderApp';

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
  await screen.findByRole('button', { name: /^item1999\./ });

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
