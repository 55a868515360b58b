import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { updateSettings } from '@/data/settings/settingsRepository';

import { lockApp, openAddSheet, unlockApp } from '../../../../tests/support/evidenceInteractions';
import { pressButton, pressDialogButton, typeText } from '../../../../tests/support/interactions';
import { relaunchApp } from '../../../../tests/support/renderApp';

async function startNote(text, addData) {
  const services = await openAddSheet(addData);
  await pressButton(/^Write note/);
  await typeText('Title', 'Call to landlord');
  await typeText('What happened?', text);
  return services;
}

test('a note is saved and shown in the viewer', async () => {
  await startNote('Nobody came.');

  await pressButton('Save note');
  await pressButton(/^Call to landlord\. Note/);

  await screen.findByRole('button', { name: 'Share' });
  expect(screen.getByText('Nobody came.')).toBeOnTheScreen();
});

test('a note over 5,000 characters is refused and keeps its text', async () => {
  await startNote('a'.repeat(5001));

  await pressButton('Save note');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Use 5,000 characters or fewer. You have 5,001.',
  );
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('a'.repeat(5001));
});

test('a note survives the lock', async () => {
  const services = await startNote('Nobody came.', ({ db }) =>
    updateSettings(db, { appLock: true }),
  );
  await lockApp(services);

  await unlockApp(services);

  expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue('Nobody came.');
});

test('a note survives a restart', async () => {
  const services = await startNote('Nobody came.');
  await act(() => services.appState.emit('background'));

  await relaunchApp({ services, initialUrl: '/evidence' });
  await pressButton('Finish your note');

  expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue('Nobody came.');
});

test('a note survives a restart that follows a failed save', async () => {
  const services = await startNote('Nobody came.');
  jest.spyOn(services.cipher, 'createUuid').mockImplementationOnce(() => {
    throw new Error('EIO');
  });
  await pressButton('Save note');
  await screen.findByText("Couldn't save, try again");
  await act(() => services.appState.emit('background'));

  await relaunchApp({ services, initialUrl: '/evidence/note' });

  expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue('Nobody came.');
});

test('a note leaves no draft after it is saved', async () => {
  const services = await startNote('Nobody came.');
  await act(() => services.appState.emit('background'));
  await pressButton('Save note');
  await screen.findByRole('button', { name: /^Call to landlord\. Note/ });

  await relaunchApp({ services, initialUrl: '/evidence/note' });

  expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue('');
});

test('a note leaves no draft after it is discarded', async () => {
  const services = await startNote('Nobody came.');
  await act(() => services.appState.emit('background'));
  await act(() => router.back());
  await pressDialogButton('Discard');
  await screen.findByRole('button', { name: 'Add repair evidence' });

  await relaunchApp({ services, initialUrl: '/evidence/note' });

  expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue('');
});
