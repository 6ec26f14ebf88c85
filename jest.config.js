const createProject = (platform, roots) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots,
  testMatch: ['**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupTests.js'],
  // Node's build of axios, so that tests make real HTTP requests.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
});

module.exports = {
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/globalTeardown.js',
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['<rootDir>/src', '<rootDir>/test']),
    // The other directories hold no platform-specific code.
    createProject('android', ['<rootDir>/src/screens', '<rootDir>/src/components', '<rootDir>/src/services']),
  ],
};
