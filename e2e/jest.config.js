module.exports = {
  testMatch: ['<rootDir>/specs/*.e2e.js'],
  // Every test reinstalls the app and completes the start flow.
  testTimeout: 300_000,
  maxWorkers: 1,
  transform: {},
  globalSetup: 'detox/runners/jest/globalSetup',
  globalTeardown: 'detox/runners/jest/globalTeardown',
  reporters: ['detox/runners/jest/reporter'],
  testEnvironment: 'detox/runners/jest/testEnvironment',
  verbose: true,
};
