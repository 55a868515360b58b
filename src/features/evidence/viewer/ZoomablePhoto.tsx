import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useI18n } from '@/i18n/useI18n';
import type { ImageSize } from '@/platform/mediaServices';
import { useServices } from '@/platform/useServices';
import type { MediaViewProps } from '@/platform/views';
import { IconButton } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { spacing } from '@/ui/tokens';

import { useZoomTransform } from './useZoomTransform';
import { getZoomLayout } from './zoomGeometry';

const BUTTON_ZOOM_FACTOR = 1.75;

export function ZoomablePhoto({ style, ...imageProps }: MediaViewProps) {
  const { t } = useI18n();
  const { ImageView } = useServices();
  const [viewport, setViewport] = useState<ImageSize>(useWindowDimensions());
  const [imageSize, setImageSize] = useState<ImageSize>();
  const layout = getZoomLayout(viewport, imageSize ?? viewport);
  const { gesture, imageStyle, zoomAtCenter, scrollByPages } = useZoomTransform(layout);

  function updateViewport({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A hidden screen measures zero.
    if (width > 0 && height > 0) setViewport({ width, height });
  }

  const zoomButtons = [
    { name: 'zoomOut', icon: ZoomOut, onPress: () => zoomAtCenter(1 / BUTTON_ZOOM_FACTOR) },
    { name: 'zoomIn', icon: ZoomIn, onPress: () => zoomAtCenter(BUTTON_ZOOM_FACTOR) },
  ] as const;
  const scrollButtons = [
    { name: 'moveUp', icon: ArrowUp, onPress: () => scrollByPages(-1) },
    { name: 'moveDown', icon: ArrowDown, onPress: () => scrollByPages(1) },
  ] as const;

  return (
    <View style={style}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport} onLayout={updateViewport}>
          <Animated.View style={imageStyle}>
            <ImageView
              {...imageProps}
              contentFit="contain"
              // Android decodes again after each resize, and reports a size that is rounded anew.
              onLoad={(size) => setImageSize((firstSize) => firstSize ?? size)}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row gap="sm" style={styles.buttons}>
        {[...(layout.isTall ? scrollButtons : []), ...zoomButtons].map(({ name, ...button }) => (
          <IconButton
            key={name}
            accessibilityLabel={t(`evidence.viewer.${name}`)}
            hasBackground
            {...button}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  buttons: { alignSelf: 'center', padding: spacing.sm },
});
