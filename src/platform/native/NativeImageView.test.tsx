import { render } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { NativeImageView } from './NativeImageView';

jest.mock('expo-image', () => ({ Image: jest.fn() }));

async function renderImage(props) {
  await render(<NativeImageView uri="file:///a.jpg" accessibilityLabel="Leak" {...props} />);
  return Image.mock.lastCall[0];
}

test('never caches', async () => {
  expect((await renderImage()).cachePolicy).toBe('none');
});

test('hides an image without a label from screen readers', async () => {
  expect((await renderImage({ accessibilityLabel: '' })).accessible).toBe(false);
});

test('reports the size of the loaded image', async () => {
  const onLoad = jest.fn();
  const imageProps = await renderImage({ onLoad });

  imageProps.onLoad({ source: { url: 'file:///a.jpg', width: 4, height: 3 } });

  expect(onLoad).toHaveBeenCalledWith({ width: 4, height: 3 });
});
