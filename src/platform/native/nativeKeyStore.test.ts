import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { nativeKeyStore } from './nativeKeyStore';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
}));

test('stores an item for this device only, without requiring authentication', async () => {
  await nativeKeyStore.setItem('name', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('name', 'value', {
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
  });
});

test('rejects on a keystore error instead of reporting a missing item', async () => {
  getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(nativeKeyStore.getItem('name')).rejects.toThrow('not allowed');
});
