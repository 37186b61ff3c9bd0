const createNodeProject = (displayName, directories) => ({
  displayName,
  testEnvironment: 'node',
  testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
});

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{acceptance,adapters,screens}/**/*.test.{ts,tsx}'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('node', [
      'audio',
      'config',
      'domain',
      'scripts',
      'services',
      'storage',
      'utils',
    ]),
    createPlatformProject('ios'),
    createPlatformProject('android'),
    createNodeProject('browser', ['browser']),
  ],
};
