import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';

import { createTemporaryDirectory, REPOSITORY_ROOT, runTool } from './support.mjs';

const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const ADAPTER_DIRECTORY = 'src/platform/native';

const outputDirectory = createTemporaryDirectory();
runTool('expo', [
  'export',
  '-p',
  'ios',
  '-p',
  'android',
  '--source-maps',
  '--output-dir',
  outputDirectory,
]);
const { fileMetadata } = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} bundle`, () => {
    const bundlePath = join(outputDirectory, fileMetadata[platform].bundle);
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

    test('is Hermes bytecode', () => {
      assert.equal(readFileSync(bundlePath).subarray(0, 8).toString('hex'), HERMES_MAGIC_HEX);
    });

    test('holds every native adapter', () => {
      const expectedSources = readdirSync(join(REPOSITORY_ROOT, ADAPTER_DIRECTORY))
        .filter((name) => !name.includes('.test.'))
        .map((name) => `/${ADAPTER_DIRECTORY}/${name}`);

      const adapterSources = sources.filter((source) =>
        source.startsWith(`/${ADAPTER_DIRECTORY}/`),
      );

      assert.deepEqual(adapterSources.sort(), expectedSources.sort());
    });

    test('holds the routes', () => {
      assert.ok(sources.includes('/src/app/_layout.tsx'));
    });

    test('holds no fake and no test', () => {
      const developmentSources = sources.filter((source) =>
        /^\/(dev|tests)\/|^\/src\/.*\.test\./.test(source),
      );

      assert.deepEqual(developmentSources, []);
    });

    test('holds no package that only the preview uses', () => {
      const previewSources = sources.filter((source) =>
        /node_modules\/(sql\.js|pdfjs-dist|react-native-web)\//.test(source),
      );

      assert.deepEqual(previewSources, []);
    });
  });
}
