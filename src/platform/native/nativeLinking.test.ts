import { Linking, Platform } from 'react-native';

import { nativeLinking } from './nativeLinking';

const openUrl = jest.spyOn(Linking, 'openURL');

test.each([
  ['212-577-3300', undefined, 'tel:2125773300'],
  ['212-577-3300', '204', 'tel:2125773300,204'],
  ['211', undefined, 'tel:211'],
  ['311', undefined, 'tel:311'],
])('dials %p with the extension %p as %p', async (phone, extension, expectedUrl) => {
  await nativeLinking.openDialer(phone, extension);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('encodes the address in the map URL of the platform', async () => {
  await nativeLinking.openMap('1 A&B St #2');

  expect(openUrl).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?q=1%20A%26B%20St%20%232',
      android: 'geo:0,0?q=1%20A%26B%20St%20%232',
    }),
  );
});

test('rejects when no app handles the URL', async () => {
  openUrl.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(nativeLinking.openWebsite('https://example.org')).rejects.toThrow('No Activity');
});
