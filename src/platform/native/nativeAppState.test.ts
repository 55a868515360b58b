import { AppState } from 'react-native';

import { nativeAppState } from './nativeAppState';

test('reports only the statuses of the interface', () => {
  const listener = jest.fn();
  nativeAppState.subscribe(listener);

  for (const status of ['inactive', 'unknown', 'background', 'extension', 'active']) {
    AppState.addEventListener.mock.lastCall[1](status);
  }

  expect(listener.mock.calls.flat()).toEqual(['inactive', 'background', 'active']);
});

test('removes the subscription on unsubscribe', () => {
  const subscription = { remove: jest.fn() };
  AppState.addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = nativeAppState.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
