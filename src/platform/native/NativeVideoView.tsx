import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';

import type { MediaViewProps } from '../views';

export function NativeVideoView({ uri, accessibilityLabel, style, onError }: MediaViewProps) {
  const player = useVideoPlayer({ uri, useCaching: false });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError?.();
  });
  return (
    <VideoView
      player={player}
      nativeControls
      contentFit="contain"
      // The full-screen player is a separate window, which the app lock cannot cover.
      fullscreenOptions={{ enable: false }}
      // A surface view draws outside the view hierarchy, so it ignores screen transitions.
      surfaceType="textureView"
      accessibilityLabel={accessibilityLabel}
      style={style}
    />
  );
}
