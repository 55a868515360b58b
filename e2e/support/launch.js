const { device } = require('detox');

const android = require('./android');
const { METRO_PORT, URL_SCHEME } = require('./constants');
const { platform } = require('./platform');

const PERMISSIONS = ['notifications', 'calendar', 'camera'];
const IS_DEBUG_BUILD = process.env.DETOX_CONFIGURATION.endsWith('.debug');

/** A debug build opens expo-dev-client's launcher. This link loads the app and hides its menu. */
const DEVELOPMENT_CLIENT_URL = `${URL_SCHEME}://expo-development-client/?${new URLSearchParams({
  url: `http://localhost:${METRO_PORT}`,
  disableOnboarding: '1',
  disableAutoLaunch: '1',
  disableFab: '1',
})}`;

async function launchOnIos(deniedPermissions) {
  await device.launchApp({
    newInstance: true,
    languageAndLocale: { language: 'en-US', locale: 'en-US' },
    permissions: Object.fromEntries(
      PERMISSIONS.map((name) => [name, deniedPermissions.includes(name) ? 'NO' : 'YES']),
    ),
  });
  if (IS_DEBUG_BUILD) await device.openURL({ url: DEVELOPMENT_CLIENT_URL });
}

async function launchOnAndroid(deniedPermissions) {
  for (const permission of deniedPermissions) android.denyPermission(permission);
  await device.launchApp({
    newInstance: true,
    ...(IS_DEBUG_BUILD && { url: DEVELOPMENT_CLIENT_URL }),
  });
}

/** Reinstalls and launches the app. Every permission outside `deniedPermissions` is granted. */
async function launchFreshInstall({ deniedPermissions = [] } = {}) {
  await device.uninstallApp();
  await device.installApp();
  if (platform === 'ios') await launchOnIos(deniedPermissions);
  else await launchOnAndroid(deniedPermissions);
}

module.exports = { launchFreshInstall };
