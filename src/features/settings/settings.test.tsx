import { screen, waitFor } from '@testing-library/react-native';

import { insertKeyDate } from '../../../dev/sample/insertKeyDate';
import {
  pressButton,
  pressControl,
  setSwitch,
  typeText,
} from '../../../tests/support/interactions';
import {
  createServicesWithCase,
  createTestServices,
  relaunchApp,
  renderApp,
} from '../../../tests/support/renderApp';

test("follows the phone's language", async () => {
  await renderApp({ services: await createTestServices({ languageCodes: ['vi', 'es', 'en'] }) });

  expect(screen.getByRole('checkbox', { name: 'Entiendo' })).toBeOnTheScreen();
});

test('the language chosen on Welcome is kept after a restart', async () => {
  const services = await createTestServices();
  await renderApp({ services });
  await pressButton('Español');
  await screen.findByRole('checkbox', { name: 'Entiendo' });

  await relaunchApp({ services });

  expect(screen.getByRole('checkbox', { name: 'Entiendo' })).toBeOnTheScreen();
});

test('a new language rewrites the scheduled reminders', async () => {
  const addDate = ({ db }) =>
    insertKeyDate(db, { label: 'Juicio', date: '2027-01-21', reminderLeadDays: 1 });
  const services = await createServicesWithCase({}, addDate, { notificationPermission: 'granted' });
  await renderApp({ services, initialUrl: '/settings' });

  await pressControl('radio', 'Español');

  await waitFor(() =>
    expect(services.notifications.scheduled[0].body).toMatch(
      /^Juicio el jueves, 21 de enero de 2027/,
    ),
  );
});

test('app lock stays off on a phone without a passcode', async () => {
  const services = await createServicesWithCase();
  services.authenticator.isPasscodeSet = false;
  await renderApp({ services, initialUrl: '/settings' });

  await setSwitch(/^App lock/, true);

  expect(await screen.findByText(/^App lock needs a passcode/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /^App lock/ })).not.toBeChecked();
});

test.each([
  ['DELET', true],
  ['delete ', false],
])('after typing %j, the delete button has disabled %s', async (text, expectedIsDisabled) => {
  await renderApp({ services: await createServicesWithCase(), initialUrl: '/settings/delete' });

  await typeText('Type DELETE to confirm', text);

  expect(
    screen.getByRole('button', { name: 'Delete everything', disabled: expectedIsDisabled }),
  ).toBeOnTheScreen();
});

test('About says what no person has checked', async () => {
  await renderApp({ services: await createServicesWithCase(), initialUrl: '/settings/about' });

  expect(
    screen.getAllByText(/No lawyer has reviewed|Nobody has dialed|No translator has reviewed/),
  ).toHaveLength(3);
});
