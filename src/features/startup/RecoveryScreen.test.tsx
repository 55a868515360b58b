import { screen, waitFor } from '@testing-library/react-native';

import { insertKeyDate } from '../../../dev/sample/insertKeyDate';
import { pressButton, pressDialogButton, typeText } from '../../../tests/support/interactions';
import { createServicesWithCase, renderApp } from '../../../tests/support/renderApp';

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

test.each([
  ['Your case is still locked', ({ keyStore }) => (keyStore.error = new Error('Locked'))],
  ['The key to your case is missing', ({ keyStore }) => keyStore.items.clear()],
  ['Encryption is not working', ({ database }) => (database.isCipherActive = false)],
  ['Your case did not open', ({ database }) => database.file.bytes.fill(1, 0, 100)],
])('shows "%s" for its failure', async (title, breakDevice) => {
  const services = await createServicesWithCase();
  breakDevice(services);

  await renderApp({ services });

  expect(await findHeading(title)).toBeOnTheScreen();
});

test('a retry opens the case once the keystore answers', async () => {
  const services = await createServicesWithCase();
  services.keyStore.error = new Error('Locked');
  await renderApp({ services });

  services.keyStore.error = null;
  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: /Dates/ })).toBeOnTheScreen();
});

test('says when a retry fails again', async () => {
  const services = await createServicesWithCase();
  services.keyStore.error = new Error('Locked');
  await renderApp({ services });

  await pressButton('Try again');

  expect(
    await screen.findByText('That did not work. Your case is still closed.'),
  ).toBeOnTheScreen();
});

test('erases nothing when starting over is cancelled', async () => {
  const services = await createServicesWithCase();
  services.keyStore.items.clear();
  const expectedFile = services.database.file;
  await renderApp({ services });

  await pressButton(/^Start over/);
  await pressDialogButton('Cancel');

  expect(services.database.file).toBe(expectedFile);
});

test('starting over leads to Welcome', async () => {
  const services = await createServicesWithCase();
  services.keyStore.items.clear();
  await renderApp({ services });

  await pressButton(/^Start over/);
  await pressDialogButton('Erase and start over');

  expect(await screen.findByRole('checkbox', { name: 'I understand' })).toBeOnTheScreen();
});

test('reports calendar events that a resumed deletion leaves, then leads to Welcome', async () => {
  const services = await createServicesWithCase({}, ({ db }) =>
    insertKeyDate(db, { label: 'Hearing', date: '2027-01-21', calendarEventId: 'event-1' }),
  );
  services.fileSystem.writeFile(
    `${services.fileSystem.documentDirectory}deletion-pending`,
    new Uint8Array(),
  );
  await renderApp({ services });

  expect(await screen.findByText(/^Dates are still in your calendar/)).toBeOnTheScreen();
  await pressButton('Continue');

  expect(await screen.findByRole('checkbox', { name: 'I understand' })).toBeOnTheScreen();
});

test('a return to the foreground during "Delete all" still leads to Welcome', async () => {
  const services = await createServicesWithCase();
  const deletion = Promise.withResolvers();
  const deleteAll = jest
    .spyOn(services.notifications, 'deleteAll')
    .mockReturnValue(deletion.promise);
  await renderApp({ services, initialUrl: '/settings/delete' });
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
  await waitFor(() => expect(deleteAll).toHaveBeenCalled());

  const listScheduled = jest.spyOn(services.notifications, 'listScheduled');
  services.appState.emit('active');
  await waitFor(() => expect(listScheduled).toHaveBeenCalled());
  deletion.resolve();

  expect(await screen.findByRole('checkbox', { name: 'I understand' })).toBeOnTheScreen();
});
