import { Platform } from 'react-native';

/** For Android modules that get a path by removing `file://` from a URI, without decoding it. */
export function decodeUriOnAndroid(uri: string): string {
  return Platform.OS === 'android' ? decodeURIComponent(uri) : uri;
}
