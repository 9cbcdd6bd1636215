const PACKAGES_TO_TRANSFORM =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|immer|@reduxjs|react-redux|react-error-boundary|color|d3-|internmap';

const sharedConfig = {
  modulePaths: ['<rootDir>'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/silenceLogger.ts'],
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${PACKAGES_TO_TRANSFORM})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const createPlatformProject = (platform, testMatch) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {'\\.mjs$': 'babel-jest'},
  // Metro bundles the sources of these packages, so the tests must run them too.
  moduleNameMapper: {'^(@gorhom/bottom-sheet|react-native-draggable-flatlist)$': '<rootDir>/node_modules/$1/src'},
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [...sharedConfig.setupFilesAfterEnv, '<rootDir>/tests/support/setupComponentTests.ts'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {...sharedConfig, displayName: 'unit', testMatch: ['<rootDir>/**/*.test.ts'], transform: {'\\.(m?js|tsx?)$': 'babel-jest'}},
    createPlatformProject('ios', ['<rootDir>/**/*.test.tsx']),
    createPlatformProject('android', ['<rootDir>/tests/{acceptance,release}/**/*.test.tsx']),
  ],
};
