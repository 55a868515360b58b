import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import { NativePdfView } from './NativePdfView';

jest.mock('react-native-pdf-renderer', () => jest.fn());

test('passes an encoded URI on iOS and a decoded one on Android', async () => {
  await render(<NativePdfView uri="file:///Aviso%20n%C3%BAmero%201.pdf" />);

  expect(PdfRendererView.mock.lastCall[0].source).toBe(
    Platform.select({
      ios: 'file:///Aviso%20n%C3%BAmero%201.pdf',
      android: 'file:///Aviso número 1.pdf',
    }),
  );
});

test('reports a file that does not open', async () => {
  const onError = jest.fn();
  await render(<NativePdfView uri="file:///a.pdf" onError={onError} />);

  PdfRendererView.mock.lastCall[0].onError();

  expect(onError).toHaveBeenCalled();
});
