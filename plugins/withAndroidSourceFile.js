const { withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const { dirname, join } = require('node:path');

/** Writes `contents` to `path`, which is relative to `android/app/src`. */
const withAndroidSourceFile = (config, { path, contents }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const filePath = join(modConfig.modRequest.platformProjectRoot, 'app/src', path);
      await mkdir(dirname(filePath), { recursive: true });
      await writeFile(filePath, contents);
      return modConfig;
    },
  ]);

module.exports = { withAndroidSourceFile };
