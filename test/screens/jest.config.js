// The screens and the phone's adapters, under React Native's own preset.

const UNCOMPILED = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs',
  'gifted-charts-core',
  'immer',
  'lucide-react-native',
  'react-redux',
];
const babel = [
  'babel-jest',
  { configFile: './packages/mobile/babel.config.js' },
];

export default {
  rootDir: '../..',
  roots: ['test/screens', 'packages/mobile/src'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 120_000,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.js'],
  transform: { '^.+\\.(js|ts|tsx)$': babel, '\\.mjs$': babel },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
};
