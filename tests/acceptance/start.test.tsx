import { screen } from '@testing-library/react-native';

import { openTab, pickValue, pressButton, pressControl, typeText } from '../support/interactions';
import { createTestServices, relaunchApp, renderApp } from '../support/renderApp';

async function launchFreshInstall() {
  const services = await createTestServices();
  await renderApp({ services });
  return services;
}

async function acceptDisclaimer() {
  await pressControl('checkbox', 'I understand');
  await pressButton('Continue');
  await screen.findByRole('heading', { name: 'Which state is your home in?' });
}

async function chooseState(name) {
  await pressControl('radio', name);
  await pressButton('Continue');
  await screen.findByRole('heading', { name: 'Which paper did you get?' });
}

async function saveCase() {
  await pressControl('radio', /^Summons or complaint/);
  await pressButton('Save my case');
  await screen.findByRole('heading', { name: 'Your case' });
}

test('check 1: Continue is disabled until the disclaimer is ticked', async () => {
  await launchFreshInstall();

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('check 1: the state picker opens after the disclaimer is ticked', async () => {
  await launchFreshInstall();

  await acceptDisclaimer();

  expect(screen.getAllByRole('radio')).toHaveLength(5);
});

test('check 2: an unlisted state gets the not-covered message', async () => {
  await launchFreshInstall();
  await acceptDisclaimer();

  await pressControl('radio', "My state isn't listed");

  expect(screen.getByText('This app does not cover your state')).toBeOnTheScreen();
});

test('check 2: Help has a court suggestion and no entries for an unlisted state', async () => {
  await launchFreshInstall();
  await acceptDisclaimer();
  await chooseState("My state isn't listed");
  await saveCase();

  await openTab('Help');

  expect(await screen.findByText(/^Contact your local court today/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Call|Website)/ })).toBeNull();
});

test('check 5: a received date adds no date to Dates', async () => {
  const services = await launchFreshInstall();
  await acceptDisclaimer();
  await chooseState('California');
  await pickValue('Date you got the paper', '2027-01-08');
  await saveCase();

  await openTab('Dates');

  expect(await screen.findByRole('heading', { name: 'No dates saved yet' })).toBeOnTheScreen();
  expect(services.notifications.scheduled).toEqual([]);
});

test('the start flow resumes at step 3 after a restart', async () => {
  const services = await launchFreshInstall();
  await acceptDisclaimer();
  await chooseState('Texas');

  await relaunchApp({ services });

  expect(await screen.findByRole('radio', { name: /Notice to Vacate/ })).toBeOnTheScreen();
});

test('Back leads from step 3 to the chosen state after a restart', async () => {
  const services = await launchFreshInstall();
  await acceptDisclaimer();
  await chooseState('Texas');
  await relaunchApp({ services });

  await pressButton('Back');

  expect(await screen.findByRole('radio', { name: 'Texas' })).toBeChecked();
});

test('a case without a paper type is not saved and keeps what was typed', async () => {
  await launchFreshInstall();
  await acceptDisclaimer();
  await chooseState('Michigan');
  await typeText('Landlord name', 'Riverbend LLC');

  await pressButton('Save my case');

  expect(await screen.findByText('Choose the paper you got.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Landlord name')).toHaveDisplayValue('Riverbend LLC');
});

test.each(['/dates', '/start/details'])(
  'a link to %s opens Welcome on a fresh install',
  async (initialUrl) => {
    await renderApp({ services: await createTestServices(), initialUrl });

    expect(await screen.findByRole('checkbox', { name: 'I understand' })).toBeOnTheScreen();
  },
);
