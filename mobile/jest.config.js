function createProject(platform, testPatterns) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testPatterns.map((pattern) => `<rootDir>/test/${pattern}`),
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

module.exports = {
  // Logic that renders nothing and calls no device service is the same on both platforms, and runs once.
  projects: [
    createProject('android', ['**/*.test.{ts,tsx}']),
    createProject('ios', ['**/*.test.tsx', 'device/*.test.ts']),
  ],
  testTimeout: 120_000,
};
