import type { ComponentType } from 'react';

import type { ImageProcessor, MediaPicker, Sharing } from './mediaServices';
import type { Calendar, Notifications } from './reminderServices';
import type { Cipher, DatabaseService, FileSystem, KeyStore } from './storageServices';
import type {
  Accessibility,
  AppState,
  Authenticator,
  Clock,
  Dialogs,
  Haptics,
  Linking,
  Locale,
  ScreenCapture,
  SplashScreen,
} from './systemServices';
import type { DateTimePickerProps, ImageViewProps, MediaViewProps } from './views';

/** Everything that the app needs from a device. An entry point supplies the implementation. */
export interface PlatformServices {
  database: DatabaseService;
  fileSystem: FileSystem;
  cipher: Cipher;
  keyStore: KeyStore;
  notifications: Notifications;
  calendar: Calendar;
  mediaPicker: MediaPicker;
  imageProcessor: ImageProcessor;
  sharing: Sharing;
  authenticator: Authenticator;
  linking: Linking;
  dialogs: Dialogs;
  accessibility: Accessibility;
  appState: AppState;
  screenCapture: ScreenCapture;
  clock: Clock;
  locale: Locale;
  haptics: Haptics;
  splashScreen: SplashScreen;
  ImageView: ComponentType<ImageViewProps>;
  VideoView: ComponentType<MediaViewProps>;
  PdfView: ComponentType<MediaViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
