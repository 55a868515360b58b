import { format } from 'node:util';

import '@shopify/flash-list/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Hermes lacks these, so code that relies on one must fail here too.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale']) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(globalThis, 'crypto');

const consoleMessages = [];
console.warn = console.error = (...parameters) => consoleMessages.push(format(...parameters));

afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
