/** Runs `test/phone/*.test.tsx` once with each platform's module resolution and native mocks. */
module.exports = {
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/*.test.tsx'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
  })),
  testTimeout: 180_000,
};
