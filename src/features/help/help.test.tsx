import { screen } from '@testing-library/react-native';

import { getStateContent } from '@/content/loadContent';

import { pressButton, pressControl, typeText } from '../../../tests/support/interactions';
import {
  createServicesWithCase,
  createTestServices,
  relaunchApp,
  renderApp,
} from '../../../tests/support/renderApp';

const court = getStateContent('MI', 'en').helpEntries.find(({ name }) =>
  name.startsWith('36th District'),
);

async function renderCourts() {
  const services = await createServicesWithCase({ county: 'Wayne' });
  await renderApp({ services, initialUrl: '/help?section=court' });
  return services;
}

test("a typed county moves that county's entries to the top", async () => {
  const localEntry = getStateContent('MI', 'en').helpEntries.find(
    ({ type, counties }) => type === 'legal_aid' && counties.includes('Kent'),
  );
  const services = await createServicesWithCase();
  await renderApp({ services, initialUrl: '/help' });
  await pressButton(/^Your county/);
  await typeText('Type your county', 'kent');

  await pressControl('radio', 'Kent');

  await screen.findByRole('button', { name: 'Your county: Kent County' });
  // A recycling list has its rows in display order only when it is first rendered.
  await relaunchApp({ services, initialUrl: '/help' });
  expect(screen.getAllByRole('heading')[2]).toHaveTextContent(localEntry.name);
});

test('Website opens the browser', async () => {
  const services = await renderCourts();

  await pressButton(`Website of ${court.name}`);

  expect(services.linking.openedWebsites).toEqual([court.url]);
});

test('Map opens the address', async () => {
  const services = await renderCourts();

  await pressButton(`Map to ${court.name}`);

  expect(services.linking.openedAddresses).toEqual([court.address]);
});

test('a phone without a dialer is told to dial the number shown', async () => {
  const services = await renderCourts();
  services.linking.hasHandler = false;

  await pressButton(`Call ${court.name}, ${court.phone}`);

  expect(await screen.findByText(/Dial the number on the button/)).toBeOnTheScreen();
});

test("Welcome leads to the state's lockout rules before any setup", async () => {
  await renderApp({ services: await createTestServices() });
  await pressButton('Locked out right now?');

  await pressButton('Texas');

  expect(screen.getByText(getStateContent('TX', 'en').lockout.exceptions)).toBeOnTheScreen();
});

test('announces that no county matches', async () => {
  const services = await createServicesWithCase();
  await renderApp({ services, initialUrl: '/county' });

  await typeText('Type your county', 'Detroit');

  expect(services.accessibility.announcements).toEqual([expect.stringMatching(/^No county/)]);
});
