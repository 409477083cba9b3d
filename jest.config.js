const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'gifted-charts-core',
  'immer',
  'lucide-react-native',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  // Selects the JavaScript implementation of worklets.
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    // The library's own cleanup lets timers run outside `act` before it unmounts.
    '@testing-library/react-native/dont-cleanup-after-each',
    'react-native-gesture-handler/jestSetup',
    './dev/testing/mockNativeModules.js',
  ],
  setupFilesAfterEnv: [
    './dev/testing/resetBetweenTests.js',
    './dev/testing/failOnConsoleError.js',
  ],
  // Lucide ships .mjs files, which the preset does not transform.
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
  ],
  // The CommonJS build logs an error about callbacks that are not worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  // With a cold transform cache, the first render compiles React Native.
  testTimeout: 120000,
};
