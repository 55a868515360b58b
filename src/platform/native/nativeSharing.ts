import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Sharing } from '../mediaServices';
import { listCacheDirectory } from './nativeFileSystem';

let isSheetOpen = false;

export const nativeSharing: Sharing = {
  needsGracePeriod: Platform.OS === 'android',

  async shareFile(uri, mimeType) {
    // Android rejects a concurrent call, but iOS would present a second sheet.
    if (isSheetOpen) throw new Error('shareFile was called while a share sheet is open');
    isSheetOpen = true;
    try {
      await shareAsync(uri, { mimeType });
    } finally {
      isSheetOpen = false;
    }
  },

  listTemporaryFiles: () => listCacheDirectory('expo-sharing-tmp'),
};
