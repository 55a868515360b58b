import { Image } from 'expo-image';
import type { ImageStyle, StyleProp } from 'react-native';

import type { ImageViewProps } from '../views';

export function NativeImageView(props: ImageViewProps) {
  const { uri, accessibilityLabel, style, contentFit, onLoad, onError } = props;
  return (
    <Image
      source={{ uri }}
      // The default policy would write decrypted evidence to disk.
      cachePolicy="none"
      // A recycled list row must not show the previous row's image while this one loads.
      recyclingKey={uri}
      contentFit={contentFit}
      accessible={accessibilityLabel !== ''}
      role="img"
      accessibilityLabel={accessibilityLabel}
      style={style as StyleProp<ImageStyle>}
      onLoad={({ source }) => onLoad?.({ width: source.width, height: source.height })}
      onError={() => onError?.()}
    />
  );
}
