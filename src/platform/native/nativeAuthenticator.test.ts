import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { nativeAuthenticator } from './nativeAuthenticator';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1 },
}));

beforeEach(() => getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET));

test('counts a PIN without biometrics as a passcode', async () => {
  expect(await nativeAuthenticator.hasPasscode()).toBe(true);
});

test('reports a removed passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await nativeAuthenticator.authenticate('Unlock')).toBe('no_passcode');
});

test.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'failure'],
  [{ success: false, error: 'not_enrolled' }, 'failure'],
])('maps %p to %p on a phone with a passcode', async (response, expectedResult) => {
  authenticateAsync.mockResolvedValue(response);

  expect(await nativeAuthenticator.authenticate('Unlock')).toBe(expectedResult);
});
