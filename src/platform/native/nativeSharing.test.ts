import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeSharing } from './nativeSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ Paths: { document: {}, cache: {} } }));

test('needs a grace period on Android only', () => {
  expect(nativeSharing.needsGracePeriod).toBe(Platform.OS === 'android');
});

test('shares the file with its MIME type', async () => {
  await nativeSharing.shareFile('file:///a.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///a.pdf', { mimeType: 'application/pdf' });
});

test('rejects while another sheet is open', async () => {
  nativeSharing.shareFile('file:///a.pdf', 'application/pdf');

  await expect(nativeSharing.shareFile('file:///b.pdf', 'application/pdf')).rejects.toThrow(
    'sheet is open',
  );
});

test('shares again after a failure', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No activity'));
  await expect(nativeSharing.shareFile('file:///a.pdf', 'application/pdf')).rejects.toThrow(
    'No activity',
  );

  await expect(
    nativeSharing.shareFile('file:///a.pdf', 'application/pdf'),
  ).resolves.toBeUndefined();
});
