import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../tests/support/interactions';
import { createServicesWithCase, renderApp } from '../../../tests/support/renderApp';

test('Try again returns to the case after an unexpected error', async () => {
  // React reports an error that a boundary caught through the console.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = await createServicesWithCase();
  const subscribeSpy = jest.spyOn(services.appState, 'subscribe').mockImplementation(() => {
    throw new Error('subscribe failed');
  });
  await renderApp({ services });
  await screen.findByRole('heading', { name: 'Something went wrong' });
  subscribeSpy.mockRestore();
  consoleSpy.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Your case' })).toBeOnTheScreen();
});
