const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dist', '<rootDir>/server'];

const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  '@lobehub',
];

/** Runs the `.test.tsx` files, which render screens, on one platform's preset. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${untranspiledPackages.join('|')}))`],
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

module.exports = {
  // The first screen test transforms React Native, which takes a minute on a cold cache.
  testTimeout: 180_000,
  // A worker's heap grows with each screen test file, so it is restarted above this size.
  workerIdleMemoryLimit: '500MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
