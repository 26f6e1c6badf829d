const NEEDS_BABEL = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@reduxjs',
  '@gorhom',
  '@shopify',
  '@sentry',
  '@rnmapbox',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  globalSetup: '<rootDir>/testing/build-server.js',
  testTimeout: 180_000,
  forceExit: true,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    setupFiles: ['<rootDir>/testing/native-mocks.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^axios$': require.resolve('axios') },
    transformIgnorePatterns: [`node_modules/(?!${NEEDS_BABEL.join('|')})`],
  })),
};
