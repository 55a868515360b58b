import { render } from '@testing-library/react-native';
import { useVideoPlayer, VideoView } from 'expo-video';

import { NativeVideoView } from './NativeVideoView';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: jest.fn() }));

const player = { addListener: jest.fn(() => ({ remove: jest.fn() })) };
useVideoPlayer.mockReturnValue(player);

test('never caches', async () => {
  await render(<NativeVideoView uri="file:///a.mp4" />);

  expect(useVideoPlayer).toHaveBeenLastCalledWith({ uri: 'file:///a.mp4', useCaching: false });
});

test('offers no full-screen player', async () => {
  await render(<NativeVideoView uri="file:///a.mp4" />);

  expect(VideoView.mock.lastCall[0].fullscreenOptions).toEqual({ enable: false });
});

test('reports only the error status as an error', async () => {
  const onError = jest.fn();
  await render(<NativeVideoView uri="file:///a.mp4" onError={onError} />);

  for (const status of ['loading', 'error']) player.addListener.mock.lastCall[1]({ status });

  expect(onError).toHaveBeenCalledTimes(1);
});
