import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MediaViewProps {
  /** A file URI. `ImageView` also takes a data URI. */
  uri: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  onError?: () => void;
}

export interface ImageViewProps extends MediaViewProps {
  contentFit: 'cover' | 'contain';
  onLoad?: (size: { width: number; height: number }) => void;
}

/** The picker is open while it is mounted: a dialog on Android, inline on iOS. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
  value: string;
  /** A BCP 47 tag, such as `es-US`. */
  locale: string;
  accessibilityLabel: string;
  onChange: (value: string) => void;
  /** Called when a dialog closes, after `onChange` if a value was chosen. */
  onClose: () => void;
  /** Rendered below an inline picker, which has no buttons of its own. */
  inlineFooter: ReactNode;
}
