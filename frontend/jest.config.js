process.env.TZ = 'UTC';

module.exports = {
  // Only a deadlock reaches this. A file's first test includes compiling what it renders.
  testTimeout: 300_000,
  // Jest kills a worker that takes 500 ms to exit, which freeing a gigabyte of heap can take.
  workerIdleMemoryLimit: '400MB',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/hermesIntl.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/setup.ts'],
  })),
};
