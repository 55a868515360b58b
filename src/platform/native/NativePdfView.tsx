import { Platform, View } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import type { MediaViewProps } from '../views';
import { decodeUriOnAndroid } from './decodeUriOnAndroid';

/** Mount one at a time: on iOS, all instances share their event observers. */
export function NativePdfView({ uri, accessibilityLabel, style, onError }: MediaViewProps) {
  return (
    // VoiceOver reads the text of each page. Android draws bitmaps, so only the label is read.
    <View accessible={Platform.OS === 'android'} aria-label={accessibilityLabel} style={style}>
      <PdfRendererView source={decodeUriOnAndroid(uri)} onError={() => onError?.()} />
    </View>
  );
}
