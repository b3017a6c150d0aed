const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // These packages ship untranspiled code or ES modules only.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|@gorhom|n2words|standard-navigation))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Tests of logic (`*.test.ts`) run once, without React Native. */
const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
};

/** Tests that render (`*.test.tsx`) run on each platform's preset. */
const platformProjects = ['ios', 'android'].map((platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/library-mocks.ts', '<rootDir>/test/app/setup.ts'],
}));

module.exports = {
  projects: [nodeProject, ...platformProjects],
  // With an empty cache, a suite's first test also transpiles React Native's lazy imports.
  testTimeout: 180_000,
};
