const { withAndroidSourceFile } = require('./withAndroidSourceFile');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
</manifest>
`;

/**
 * Removes from Android release builds the permissions that only Metro and the developer menu need.
 * `android.blockedPermissions` would remove them from debug builds too.
 */
const withOfflineRelease = (config) =>
  withAndroidSourceFile(config, {
    path: 'release/AndroidManifest.xml',
    contents: RELEASE_MANIFEST,
  });

module.exports = withOfflineRelease;
