import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import type { ImageViewProps, MediaViewProps } from '@/platform/views';

import type { MediaViews } from '../createLabelledViews';
import type { FakeFileSystem } from '../FakeFileSystem';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;
const PDF_STYLE = {
  ...FILL_STYLE,
  display: 'grid',
  alignContent: 'start',
  gap: 16,
  overflowY: 'auto',
  background: 'gray',
} as const;

/** Creates views that draw the files of `fileSystem` with DOM elements. */
export function createBrowserViews(fileSystem: FakeFileSystem): MediaViews {
  /** Returns a ref that points its element at `uri`. A missing file raises the `error` event. */
  function useSourceRef<Element extends HTMLImageElement | HTMLVideoElement>(uri: string) {
    const elementRef = useRef<Element>(null);
    useEffect(() => {
      const element = elementRef.current;
      if (!element) return;
      if (uri.startsWith('data:')) {
        element.src = uri;
        return;
      }
      const blob = new Blob(fileSystem.exists(uri) ? [fileSystem.readFile(uri)] : []);
      const objectUrl = URL.createObjectURL(blob);
      element.src = objectUrl;
      return () => URL.revokeObjectURL(objectUrl);
    }, [uri]);
    return elementRef;
  }

  function ImageView(props: ImageViewProps) {
    const { uri, accessibilityLabel, style, contentFit, onLoad, onError } = props;
    const imageRef = useSourceRef<HTMLImageElement>(uri);
    return (
      <View style={[{ overflow: 'hidden' }, style]}>
        <img
          ref={imageRef}
          alt={accessibilityLabel}
          draggable={false}
          style={{ ...FILL_STYLE, objectFit: contentFit }}
          onLoad={({ currentTarget }) =>
            onLoad?.({ width: currentTarget.naturalWidth, height: currentTarget.naturalHeight })
          }
          onError={() => onError?.()}
        />
      </View>
    );
  }

  function VideoView({ uri, accessibilityLabel, style, onError }: MediaViewProps) {
    const videoRef = useSourceRef<HTMLVideoElement>(uri);
    return (
      <View style={style}>
        <video
          ref={videoRef}
          controls
          aria-label={accessibilityLabel}
          style={FILL_STYLE}
          onError={() => onError?.()}
        />
      </View>
    );
  }

  /** Appends a canvas for each page to `container`, until `signal` aborts. */
  async function appendPdfPages(uri: string, container: HTMLElement, signal: AbortSignal) {
    const { renderPdfPages } = await import('./renderPdfPages');
    for await (const canvas of renderPdfPages(fileSystem.readFile(uri))) {
      if (signal.aborted) return;
      canvas.style.width = '100%';
      container.append(canvas);
    }
  }

  // Headless Chromium has no PDF plugin.
  function PdfView({ uri, accessibilityLabel, style, onError }: MediaViewProps) {
    const containerRef = useRef<HTMLDivElement>(null);
    const reportError = useEffectEvent(() => onError?.());
    useEffect(() => {
      const container = containerRef.current;
      if (!container) return;
      const controller = new AbortController();
      appendPdfPages(uri, container, controller.signal).catch(() => {
        if (!controller.signal.aborted) reportError();
      });
      return () => {
        controller.abort();
        container.replaceChildren();
      };
    }, [uri]);
    return (
      <View style={style}>
        <div
          ref={containerRef}
          role="img"
          aria-label={accessibilityLabel}
          tabIndex={0}
          style={PDF_STYLE}
        />
      </View>
    );
  }

  return { ImageView, VideoView, PdfView };
}
