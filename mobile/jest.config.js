const TRANSFORMED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify|@tabler|standard-navigation|adhan';

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/test/support/nativeModules.js'],
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED})`],
    moduleNameMapper: {
      '^@tabler/icons-react-native/(.*)$':
        '<rootDir>/../node_modules/@tabler/icons-react-native/dist/cjs/icons/$1.cjs',
    },
  })),
};
