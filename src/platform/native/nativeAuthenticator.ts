import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Authenticator } from '../systemServices';

/** `isEnrolledAsync` would ignore a phone that has a PIN and no biometrics. */
async function hasPasscode(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export const nativeAuthenticator: Authenticator = {
  hasPasscode,

  async authenticate(promptMessage) {
    if (!(await hasPasscode())) return 'no_passcode';
    const { success } = await authenticateAsync({ promptMessage });
    return success ? 'success' : 'failure';
  },
};
