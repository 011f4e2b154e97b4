module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/e2e'],
  testEnvironment: 'node',
  testTimeout: 120_000,
  maxWorkers: 1,
  globalSetup: '<rootDir>/test/e2e/globalSetup.mjs',
  globalTeardown: '<rootDir>/test/e2e/globalTeardown.mjs',
  // Functions passed to `page.evaluate` must not depend on Babel's helpers, so only types and imports are compiled.
  transform: require('../emulator/jest.config').transform,
};
