import { Linking as SystemLinking, Platform } from 'react-native';

import type { Linking } from '../systemServices';

const MAP_URL_PREFIX = Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=';

function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export const nativeLinking: Linking = {
  async openDialer(phone, extension) {
    // No country code is added, because 211 and 311 take none. A comma is a dialing pause.
    const extensionSuffix = extension ? `,${getDigits(extension)}` : '';
    await SystemLinking.openURL(`tel:${getDigits(phone)}${extensionSuffix}`);
  },

  async openWebsite(url) {
    await SystemLinking.openURL(url);
  },

  async openMap(address) {
    await SystemLinking.openURL(MAP_URL_PREFIX + encodeURIComponent(address));
  },

  openAppSettings: () => SystemLinking.openSettings(),
};
