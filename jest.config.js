const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Screens format instants in the device's zone.
process.env.TZ = 'America/Chicago';

const SOURCE_PATTERN = '\\.[jt]sx?$';

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = transform[SOURCE_PATTERN];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
    // Compiles for Hermes as Metro does, which also needs fewer Babel plugins.
    transform: { [SOURCE_PATTERN]: [transformer, { caller: { ...caller, engine: 'hermes' } }] },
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
