// The test doubles that the native libraries ship for Jest.

import { jest } from '@jest/globals';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest')
);
require('@shopify/flash-list/jestSetup');

const reanimated = require('react-native-reanimated');
reanimated.setUpTests();
reanimated.configureReanimatedLogger({
  level: reanimated.ReanimatedLogLevel.error,
});
