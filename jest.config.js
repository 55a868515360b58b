// A zone behind UTC with daylight saving time exposes date arithmetic that assumes UTC.
process.env.TZ = 'America/Detroit';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  'standard-navigation',
  '@shopify/flash-list',
  '@noble/.*',
  'fast-check',
  'pure-rand',
  'text-readability',
  'syllable',
  'normalize-strings',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The preset does not transform the .mjs files that the package exports to React Native.
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  };
}

const PLATFORM_TESTS = [
  '<rootDir>/src/platform/native/**/*.test.ts?(x)',
  '<rootDir>/tests/acceptance/**/*.test.ts?(x)',
];

module.exports = {
  // The first test that renders routes also waits for Babel to fill its cache.
  testTimeout: 180_000,
  // By default Jest leaves one core idle, which doubles the time on two cores.
  maxWorkers: '100%',
  projects: [
    createProject('ios', ['<rootDir>/{src,dev,tests}/**/*.test.ts?(x)']),
    createProject('android', PLATFORM_TESTS),
  ],
};
