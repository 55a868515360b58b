import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'org.caseorganizer.app';
const BRAND_COLOR = '#12305A';
const DARK_BACKGROUND_COLOR = '#0D141D';

const ENGLISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription: 'Take photos of your papers and your home. They stay on this phone.',
  NSPhotoLibraryUsageDescription: 'Add the photos and videos you choose. They stay on this phone.',
  NSCalendarsUsageDescription: 'Add your dates to your calendar, and keep them up to date.',
  NSCalendarsFullAccessUsageDescription:
    'Add your dates to your calendar, and keep them up to date.',
  NSFaceIDUsageDescription: 'Use Face ID to unlock this app.',
};

const SPANISH_PERMISSION_TEXTS: typeof ENGLISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription:
    'Tome fotos de sus papeles y de su vivienda. Se quedan en este teléfono.',
  NSPhotoLibraryUsageDescription:
    'Agregue las fotos y los videos que elija. Se quedan en este teléfono.',
  NSCalendarsUsageDescription: 'Agregue sus fechas a su calendario y manténgalas al día.',
  NSCalendarsFullAccessUsageDescription: 'Agregue sus fechas a su calendario y manténgalas al día.',
  NSFaceIDUsageDescription: 'Use Face ID para desbloquear esta app.',
};

/** The required-reason APIs that React Native, the Expo modules and SQLite call. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const BLOCKED_PERMISSIONS = [
  // The system camera needs no permission, and a declared but ungranted one makes capture fail.
  'android.permission.CAMERA',
  'android.permission.RECORD_AUDIO',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  // From the Maven dependencies of expo-notifications: push, install referrer and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Android names a font after its file and iOS after its PostScript name, so the two are equal. */
const FONT_NAMES = ['PublicSans-Regular', 'PublicSans-SemiBold', 'PublicSans-Bold'];

const config: ExpoConfig = {
  name: 'Case Organizer',
  slug: 'case-organizer',
  scheme: 'caseorganizer',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/app.png',
  locales: { en: { ios: ENGLISH_PERMISSION_TEXTS }, es: { ios: SPANISH_PERMISSION_TEXTS } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: ENGLISH_PERMISSION_TEXTS,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-calendar', { remindersPermission: false }],
    ['expo-font', { fonts: FONT_NAMES.map((name) => `./assets/fonts/${name}.ttf`) }],
    ['expo-localization', { supportedLocales: ['en', 'es'], supportsRTL: false }],
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification.png',
        color: BRAND_COLOR,
        enableRemoteNotifications: false,
      },
    ],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 200,
        backgroundColor: BRAND_COLOR,
        dark: { image: './assets/icons/splash.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    ['expo-sqlite', { useSQLCipher: true }],
    './plugins/withBackupExclusion',
    './plugins/withOfflineRelease',
  ],
};

export default config;
