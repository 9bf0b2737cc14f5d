const { transformIgnorePatterns } = require('jest-expo/android/jest-preset');

const UNCOMPILED_PACKAGES = 'uuid|phosphor-react-native|@shopify/flash-list';

// The app's tests. Code that runs on Node is tested by vitest.config.mts.
module.exports = {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Metro takes this source too; the compiled copy lacks its worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
    pattern.replace('(?!(', `(?!(${UNCOMPILED_PACKAGES}|`),
  ),
  setupFilesAfterEnv: ['<rootDir>/src/testing/setUpJest.ts'],
  testTimeout: 60_000,
};
