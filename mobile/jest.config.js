function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|lucide-react-native|@shopify|standard-navigation|msw|@mswjs|until-async|rettime|@open-draft|headers-polyfill))',
      '/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The preset resolves the React Native builds, which have no network under Jest.
      '^axios$': require.resolve('axios'),
      '^msw/node$': require.resolve('msw/node'),
    },
  };
}

module.exports = { projects: ['android', 'ios'].map(createProject), testTimeout: 60_000 };
