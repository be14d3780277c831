const { availableParallelism } = require('node:os');

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/tests', '<rootDir>/src'],
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/mockNativeModules.ts', '<rootDir>/tests/support/resetState.ts'],
    // The browser build of axios probes stream APIs that the preset only partly implements.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // Each worker holds its own copy of React Native in memory.
  maxWorkers: Math.min(availableParallelism(), 4),
  // The first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 120_000,
};
