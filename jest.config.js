const GESTURE_HANDLER = 'react-native-gesture-handler';

const createNodeProject = (displayName, directories) => ({
  displayName,
  testEnvironment: 'node',
  testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
});

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // The Babel plugin finds the gesture worklets only in the package's source, which Metro uses too.
  moduleNameMapper: {
    [`^${GESTURE_HANDLER}$`]: `${GESTURE_HANDLER}/src`,
    [`^${GESTURE_HANDLER}/jest-utils$`]: `${GESTURE_HANDLER}/src/jestUtils`,
    [`^${GESTURE_HANDLER}/(ReanimatedSwipeable)$`]: `${GESTURE_HANDLER}/src/components/$1`,
  },
  testMatch: ['<rootDir>/test/{acceptance,adapters,screens}/**/*.test.{ts,tsx}'],
});

module.exports = {
  // With an empty cache, the first render of a test file transpiles most of React Native.
  testTimeout: 180_000,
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
