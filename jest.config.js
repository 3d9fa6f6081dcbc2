const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Screens format instants in the device's zone.
process.env.TZ = 'America/Chicago';

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
    transformIgnorePatterns,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  // With an empty cache, the first test of a file also transforms the screens that it opens.
  testTimeout: 240_000,
};
