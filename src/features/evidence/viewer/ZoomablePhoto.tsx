import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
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
const UNMEASURED_SIZE = { width: 1, height: 1 };

export function ZoomablePhoto({ style, ...imageProps }: MediaViewProps) {
  const { t } = useI18n();
  const { ImageView } = useServices();
  const [viewport, setViewport] = useState<ImageSize>(UNMEASURED_SIZE);
  const [imageSize, setImageSize] = useState<ImageSize>();
  const layout = getZoomLayout(viewport, imageSize ?? viewport);
  const { gesture, animatedStyle, zoomAtCenter, scrollByPages } = useZoomTransform(layout);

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
        <View
          collapsable={false}
          style={styles.viewport}
          onLayout={({
            nativeEvent: {
              layout: { width, height },
            },
          }) => {
            // A hidden screen measures zero.
            if (width > 0 && height > 0) setViewport({ width, height });
          }}
        >
          <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
            <ImageView
              {...imageProps}
              contentFit="contain"
              isFullResolution
              onLoad={setImageSize}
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
  viewport: { flex: 1, overflow: 'hidden' },
  buttons: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
