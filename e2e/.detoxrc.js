const { METRO_PORT } = require('./support/constants');

function createIosApp(configuration) {
  return {
    type: 'ios.app',
    binaryPath: `../ios/build/Build/Products/${configuration}-iphonesimulator/CaseOrganizer.app`,
    build: [
      'cd ..',
      'npx expo prebuild --platform ios',
      `xcodebuild -workspace ios/CaseOrganizer.xcworkspace -scheme CaseOrganizer -configuration ${configuration} -sdk iphonesimulator -derivedDataPath ios/build`,
    ].join(' && '),
  };
}

function createAndroidApp(variant) {
  const buildType = variant.toLowerCase();
  const outputDirectory = '../android/app/build/outputs/apk';
  return {
    type: 'android.apk',
    binaryPath: `${outputDirectory}/${buildType}/app-${buildType}.apk`,
    testBinaryPath: `${outputDirectory}/androidTest/${buildType}/app-${buildType}-androidTest.apk`,
    build: [
      'cd ..',
      'npx expo prebuild --platform android',
      'cd android',
      `./gradlew --init-script ../e2e/android/detox.init.gradle -DtestBuildType=${buildType} :app:assemble${variant} :app:assemble${variant}AndroidTest`,
    ].join(' && '),
  };
}

module.exports = {
  testRunner: {
    args: { $0: 'jest', config: 'jest.config.js' },
    // Sets DETOX_CONFIGURATION, from which support/launch.js recognizes a debug build.
    forwardEnv: true,
  },
  // The global `expect` stays Jest's. Only support/elements.js imports Detox's.
  behavior: { init: { exposeGlobals: false } },
  apps: {
    'ios.debug': createIosApp('Debug'),
    'ios.release': createIosApp('Release'),
    'android.debug': { ...createAndroidApp('Debug'), reversePorts: [METRO_PORT] },
    'android.release': createAndroidApp('Release'),
  },
  devices: {
    simulator: { type: 'ios.simulator', device: { type: 'iPhone 17' } },
    emulator: { type: 'android.emulator', device: { avdName: 'Pixel_6_API_33' } },
  },
  configurations: {
    'ios.debug': { device: 'simulator', app: 'ios.debug' },
    'ios.release': { device: 'simulator', app: 'ios.release' },
    'android.debug': { device: 'emulator', app: 'android.debug' },
    'android.release': { device: 'emulator', app: 'android.release' },
  },
};
