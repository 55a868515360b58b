import type * as PdfLib from '@cantoo/pdf-lib';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import type { PlatformServices } from '@/platform/PlatformServices';
import type { MediaViewProps } from '@/platform/views';

import type { FakeFileSystem } from './FakeFileSystem';

export type MediaViews = Pick<PlatformServices, 'ImageView' | 'VideoView' | 'PdfView'>;

const PDF_TRAILER_BYTES = 1024;

/** Rejects for a PDF that is truncated, malformed or protected by a user password. */
export async function validatePdf(bytes: Uint8Array): Promise<void> {
  const trailer = String.fromCharCode(...bytes.subarray(-PDF_TRAILER_BYTES));
  if (!trailer.includes('%%EOF')) throw new Error('The PDF has no end-of-file marker');
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- pdf-lib loads slowly, and Jest does not support import().
  const { PDFDocument } = require('@cantoo/pdf-lib') as typeof PdfLib;
  await PDFDocument.load(bytes, { password: '' });
}

/**
 * Creates views for Jest, which draw nothing. Each is an element with the role `img`, the given
 * label and the `testID` of its kind. Each calls `onError` when its file is missing.
 */
export function createLabelledViews(fileSystem: FakeFileSystem): MediaViews {
  function createView(testID: string, validate?: (bytes: Uint8Array) => Promise<void>) {
    async function loadFile(uri: string) {
      if (uri.startsWith('data:')) return;
      const bytes = fileSystem.readFile(uri);
      await validate?.(bytes);
    }

    return function LabelledView({ uri, accessibilityLabel, style, onError }: MediaViewProps) {
      const reportError = useEffectEvent(() => onError?.());
      useEffect(() => {
        let isCurrent = true;
        loadFile(uri).catch(() => {
          if (isCurrent) reportError();
        });
        return () => {
          isCurrent = false;
        };
      }, [uri]);
      return (
        <View accessible role="img" aria-label={accessibilityLabel} testID={testID} style={style} />
      );
    };
  }

  return {
    ImageView: createView('image-view'),
    VideoView: createView('video-view'),
    PdfView: createView('pdf-view', validatePdf),
  };
}
