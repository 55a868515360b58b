import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { PlatformServices } from '@/platform/PlatformServices';
import type { PermissionStatus } from '@/platform/reminderServices';

import { createLabelledViews, type MediaViews } from './createLabelledViews';
import { FakeCalendar } from './FakeCalendar';
import { FakeCipher } from './FakeCipher';
import { FakeClock } from './FakeClock';
import { FakeDatabase } from './FakeDatabase';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeDialogs } from './FakeDialogs';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeImageProcessor, type ImageCodec } from './FakeImageProcessor';
import { FakeKeyStore } from './FakeKeyStore';
import { type ChooseFiles, FakeMediaPicker } from './FakeMediaPicker';
import { FakeNotifications } from './FakeNotifications';
import type { FakePlatform } from './FakePlatform';
import { FakeSharing, type ShareListener } from './FakeSharing';
import {
  FakeAccessibility,
  FakeAppState,
  FakeAuthenticator,
  FakeHaptics,
  FakeLinking,
  FakeLocale,
  FakeScreenCapture,
  FakeSplashScreen,
} from './fakeSystemServices';

export interface FakeServicesOptions {
  /** Defaults to `ios`. */
  platform?: FakePlatform;
  /** Defaults to the global. Tests pass `webcrypto` from `node:crypto`. */
  crypto?: Crypto;
  imageCodec?: ImageCodec;
  /** Both permissions default to `undetermined`, with a prompt that grants them. */
  notificationPermission?: PermissionStatus;
  calendarPermission?: PermissionStatus;
  languageCodes?: string[];
  /** Stops the clock at this time. Without it, the clock follows real time. */
  nowMs?: number;
  /** Supplies the picked files while the media picker's queue is empty. */
  chooseFiles?: ChooseFiles;
  onShare?: ShareListener;
  /** Defaults to views that have a label and draw nothing. */
  createViews?: (fileSystem: FakeFileSystem) => MediaViews;
}

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;

/** Creates an in-memory phone. Its state outlives the app, so a test can launch the app again. */
export async function createFakeServices(options: FakeServicesOptions = {}) {
  const {
    platform = 'ios',
    crypto = globalThis.crypto,
    createViews = createLabelledViews,
  } = options;
  const fileSystem = new FakeFileSystem(platform, crypto);
  return {
    database: new FakeDatabase(await initSqlJs()),
    fileSystem,
    cipher: new FakeCipher(crypto),
    keyStore: new FakeKeyStore(),
    notifications: new FakeNotifications(options.notificationPermission ?? 'undetermined'),
    calendar: new FakeCalendar(options.calendarPermission ?? 'undetermined'),
    mediaPicker: new FakeMediaPicker(platform, fileSystem, options.chooseFiles),
    imageProcessor: new FakeImageProcessor(fileSystem, options.imageCodec),
    sharing: new FakeSharing(platform, fileSystem, options.onShare),
    authenticator: new FakeAuthenticator(),
    linking: new FakeLinking(),
    dialogs: new FakeDialogs(),
    accessibility: new FakeAccessibility(),
    appState: new FakeAppState(),
    screenCapture: new FakeScreenCapture(),
    clock: new FakeClock(options.nowMs),
    locale: new FakeLocale(options.languageCodes ?? ['en']),
    haptics: new FakeHaptics(),
    splashScreen: new FakeSplashScreen(),
    DateTimePicker: FakeDateTimePicker,
    ...createViews(fileSystem),
  } satisfies PlatformServices;
}
