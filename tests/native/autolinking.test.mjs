import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';

import { listLinkedPackages, REPOSITORY_ROOT } from './support.mjs';

const NATIVE_PACKAGE_PATTERN = /^(expo-|react-native-|@react-native-community\/)/;
/** It has native code on Android only. */
const STATUS_BAR_PACKAGE = 'expo-status-bar';

const { dependencies } = JSON.parse(readFileSync(join(REPOSITORY_ROOT, 'package.json'), 'utf8'));
const nativePackages = Object.keys(dependencies).filter(
  (name) => NATIVE_PACKAGE_PATTERN.test(name) && name !== STATUS_BAR_PACKAGE,
);

for (const platform of ['ios', 'android']) {
  describe(`autolinking for ${platform}`, () => {
    const linkedPackages = listLinkedPackages(platform);

    test('links every native dependency', () => {
      assert.deepEqual(
        nativePackages.filter((name) => !linkedPackages.includes(name)),
        [],
      );
    });

    test('links no over-the-air update client', () => {
      assert.equal(linkedPackages.includes('expo-updates'), false);
    });
  });
}
