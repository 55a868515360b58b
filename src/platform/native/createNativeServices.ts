import type { PlatformServices } from '../PlatformServices';
import { createNativeSplashScreen } from './createNativeSplashScreen';
import { nativeAccessibility } from './nativeAccessibility';
import { nativeAppState } from './nativeAppState';
import { nativeAuthenticator } from './nativeAuthenticator';
import { nativeCalendar } from './nativeCalendar';
import { nativeCipher } from './nativeCipher';
import { nativeClock } from './nativeClock';
import { nativeDatabase } from './nativeDatabase';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeDialogs } from './nativeDialogs';
import { nativeFileSystem } from './nativeFileSystem';
import { nativeHaptics } from './nativeHaptics';
import { nativeImageProcessor } from './nativeImageProcessor';
import { NativeImageView } from './NativeImageView';
import { nativeKeyStore } from './nativeKeyStore';
import { nativeLinking } from './nativeLinking';
import { nativeLocale } from './nativeLocale';
import { nativeMediaPicker } from './nativeMediaPicker';
import { nativeNotifications } from './nativeNotifications';
import { NativePdfView } from './NativePdfView';
import { nativeScreenCapture } from './nativeScreenCapture';
import { nativeSharing } from './nativeSharing';
import { NativeVideoView } from './NativeVideoView';

export function createNativeServices(): PlatformServices {
  return {
    database: nativeDatabase,
    fileSystem: nativeFileSystem,
    cipher: nativeCipher,
    keyStore: nativeKeyStore,
    notifications: nativeNotifications,
    calendar: nativeCalendar,
    mediaPicker: nativeMediaPicker,
    imageProcessor: nativeImageProcessor,
    sharing: nativeSharing,
    authenticator: nativeAuthenticator,
    linking: nativeLinking,
    dialogs: nativeDialogs,
    accessibility: nativeAccessibility,
    appState: nativeAppState,
    screenCapture: nativeScreenCapture,
    clock: nativeClock,
    locale: nativeLocale,
    haptics: nativeHaptics,
    splashScreen: createNativeSplashScreen(),
    ImageView: NativeImageView,
    VideoView: NativeVideoView,
    PdfView: NativePdfView,
    DateTimePicker: NativeDateTimePicker,
  };
}
