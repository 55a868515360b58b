import plistModule from '@expo/plist';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { prebuildProject } from './support.mjs';

const PERMISSION_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
/** A build phase of expo-dev-launcher removes this key from release builds. */
const DEVELOPMENT_PERMISSION_KEY = 'NSLocalNetworkUsageDescription';

const projectDirectory = prebuildProject('ios');

function readProjectFile(path) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function readPlist(name) {
  return plistModule.default.parse(readProjectFile(`CaseOrganizer/${name}`));
}

function readPermissionTexts(language) {
  const strings = readProjectFile(`CaseOrganizer/Supporting/${language}.lproj/InfoPlist.strings`);
  return Object.fromEntries(
    [...strings.matchAll(/^"?(\w+)"? = "(.+)";$/gm)].map((match) => match.slice(1)),
  );
}

const infoPlist = readPlist('Info.plist');
const privacyManifest = readPlist('PrivacyInfo.xcprivacy');

test('the home screen name is Case Organizer', () => {
  assert.equal(infoPlist.CFBundleDisplayName, 'Case Organizer');
});

test('the appearance follows the phone', () => {
  assert.equal(infoPlist.UIUserInterfaceStyle, 'Automatic');
});

test('Info.plist explains exactly the permissions that the app uses', () => {
  const keys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_PERMISSION_KEY,
  );

  assert.deepEqual(keys.sort(), PERMISSION_KEYS);
});

test('no plugin replaces an English permission text with its default', () => {
  const plistTexts = Object.fromEntries(PERMISSION_KEYS.map((key) => [key, infoPlist[key]]));

  assert.deepEqual(plistTexts, readPermissionTexts('en'));
});

test('every permission text has a Spanish translation', () => {
  const spanishTexts = readPermissionTexts('es');

  const translatedKeys = Object.keys(spanishTexts).filter(
    (key) => spanishTexts[key] !== infoPlist[key],
  );

  assert.deepEqual(translatedKeys.sort(), PERMISSION_KEYS);
});

test('the app has no entitlement, so neither push nor iCloud', () => {
  assert.deepEqual(Object.keys(readPlist('CaseOrganizer.entitlements')), []);
});

test('the app has no background mode', () => {
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});

test('the Files app cannot browse the document directory', () => {
  assert.ok(!infoPlist.UIFileSharingEnabled && !infoPlist.LSSupportsOpeningDocumentsInPlace);
});

test('each launch excludes the document directory from backup', () => {
  assert.match(
    readProjectFile('CaseOrganizer/AppDelegate.swift'),
    /didFinishLaunchingWithOptions.*\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues.*return super\.application/s,
  );
});

test('expo-sqlite is built with SQLCipher', () => {
  const properties = JSON.parse(readProjectFile('Podfile.properties.json'));

  assert.equal(properties['expo.sqlite.useSQLCipher'], 'true');
});

test('the fonts are embedded', () => {
  assert.deepEqual(infoPlist.UIAppFonts.sort(), [
    'PublicSans-Bold.ttf',
    'PublicSans-Regular.ttf',
    'PublicSans-SemiBold.ttf',
  ]);
});

test('the privacy manifest declares no tracking', () => {
  assert.equal(privacyManifest.NSPrivacyTracking, false);
});

test('the privacy manifest declares no collected data', () => {
  assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
});

test('the privacy manifest lists each required-reason API', () => {
  const types = privacyManifest.NSPrivacyAccessedAPITypes.map(
    (entry) => entry.NSPrivacyAccessedAPIType,
  );

  assert.deepEqual(types.sort(), [
    'NSPrivacyAccessedAPICategoryDiskSpace',
    'NSPrivacyAccessedAPICategoryFileTimestamp',
    'NSPrivacyAccessedAPICategorySystemBootTime',
    'NSPrivacyAccessedAPICategoryUserDefaults',
  ]);
});
