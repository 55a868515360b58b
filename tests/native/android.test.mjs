import configPlugins from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { listLinkedPackages, prebuildProject, REPOSITORY_ROOT } from './support.mjs';

const INTERNET_PERMISSION = 'android.permission.INTERNET';
const ALLOWED_RELEASE_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  // expo-screen-capture throws at launch on Android 14 and later without it.
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_CALENDAR',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.WRITE_CALENDAR',
];

const projectDirectory = prebuildProject('android');
const sourceDirectory = join(projectDirectory, 'app/src');
const resourceDirectory = join(sourceDirectory, 'main/res');

function readXml(...pathSegments) {
  return configPlugins.XML.parseXMLAsync(readFileSync(join(...pathSegments), 'utf8'));
}

/** Applies the manifest merger's removal rule to the app and its linked npm packages. */
async function listPermissions(buildType) {
  const sourceDirectories = [
    sourceDirectory,
    ...listLinkedPackages('android').map((name) =>
      join(REPOSITORY_ROOT, 'node_modules', name, 'android/src'),
    ),
  ];
  const manifestPaths = sourceDirectories
    .flatMap((directory) =>
      ['main', buildType].map((name) => join(directory, name, 'AndroidManifest.xml')),
    )
    .filter(existsSync);
  const documents = await Promise.all(manifestPaths.map((path) => readXml(path)));
  const declarations = documents.flatMap(({ manifest }) => manifest?.['uses-permission'] ?? []);
  const permissions = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  return [...permissions].sort();
}

const { manifest } = await readXml(sourceDirectory, 'main/AndroidManifest.xml');
const [application] = manifest.application;

test('a release build has exactly the allowed permissions, without INTERNET', async () => {
  assert.deepEqual(await listPermissions('release'), ALLOWED_RELEASE_PERMISSIONS);
});

test('a debug build keeps INTERNET for Metro', async () => {
  assert.ok((await listPermissions('debug')).includes(INTERNET_PERMISSION));
});

test('Android backup is off', () => {
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('the manifest refers to the data extraction rules', () => {
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
});

for (const channel of ['cloud-backup', 'device-transfer']) {
  test(`${channel} excludes every storage domain`, async () => {
    const document = await readXml(resourceDirectory, 'xml/data_extraction_rules.xml');

    const [{ exclude }] = document['data-extraction-rules'][channel];

    assert.deepEqual(exclude.map(({ $ }) => $.domain).sort(), [
      'database',
      'device_database',
      'device_file',
      'device_root',
      'device_sharedpref',
      'external',
      'file',
      'root',
      'sharedpref',
    ]);
  });
}

test('expo-sqlite is built with SQLCipher', () => {
  const properties = readFileSync(join(projectDirectory, 'gradle.properties'), 'utf8');

  assert.match(properties, /^expo\.sqlite\.useSQLCipher=true$/m);
});

test('the home screen name is Case Organizer', async () => {
  const { resources } = await readXml(resourceDirectory, 'values/strings.xml');

  assert.equal(resources.string.find(({ $ }) => $.name === 'app_name')._, 'Case Organizer');
});

test('the fonts are embedded under their PostScript names', () => {
  assert.deepEqual(readdirSync(join(sourceDirectory, 'main/assets/fonts')).sort(), [
    'PublicSans-Bold.ttf',
    'PublicSans-Regular.ttf',
    'PublicSans-SemiBold.ttf',
  ]);
});

test('the adaptive icon has a monochrome layer', async () => {
  const document = await readXml(resourceDirectory, 'mipmap-anydpi-v26/ic_launcher.xml');

  assert.ok(document['adaptive-icon'].monochrome);
});

test('notifications have their own icon', () => {
  assert.ok(existsSync(join(resourceDirectory, 'drawable-xxhdpi/notification_icon.png')));
});

test('the splash screen has a dark background color', async () => {
  const { resources } = await readXml(resourceDirectory, 'values-night/colors.xml');

  assert.ok(resources.color.some(({ $ }) => $.name === 'splashscreen_background'));
});

test('no Firebase project is configured', () => {
  assert.equal(existsSync(join(projectDirectory, 'app/google-services.json')), false);
});
