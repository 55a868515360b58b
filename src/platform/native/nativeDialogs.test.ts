import { Alert } from 'react-native';

import { nativeDialogs } from './nativeDialogs';

const OPTIONS = { title: 'Delete?', message: '', confirmLabel: 'Delete', cancelLabel: 'Keep' };
const alert = jest.spyOn(Alert, 'alert').mockImplementation();

function getButton(label) {
  return alert.mock.lastCall[2].find(({ text }) => text === label);
}

test.each([
  ['Delete', true],
  ['Keep', false],
])('resolves the button %p to %p', async (label, expectedResult) => {
  const result = nativeDialogs.confirm(OPTIONS);

  getButton(label).onPress();

  expect(await result).toBe(expectedResult);
});

test('resolves to false when dismissed without a button', async () => {
  const result = nativeDialogs.confirm(OPTIONS);

  alert.mock.lastCall[3].onDismiss();

  expect(await result).toBe(false);
});

test('styles a destructive confirmation', () => {
  nativeDialogs.confirm({ ...OPTIONS, isDestructive: true });

  expect(getButton('Delete').style).toBe('destructive');
});
