const reactNativePreset = require('@react-native/jest-preset');

const ROOTS = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'];

// Packages that publish untranspiled source or only ES modules.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@sayem314',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const common = {
  roots: ROOTS,
  transform: { ...reactNativePreset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};

function createScreenProject(platform) {
  return {
    ...common,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/nativeModules.ts',
      '<rootDir>/test/setup/failOnConsole.ts',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: 'unit',
      testMatch: ['**/*.test.ts', '!**/*.server.test.ts', '!**/phoneBuild/*'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
    {
      ...common,
      displayName: 'server',
      testMatch: ['**/*.server.test.ts'],
      testEnvironment: '<rootDir>/test/setup/ApiServerEnvironment.ts',
    },
    {
      ...common,
      displayName: 'phoneBuild',
      testMatch: ['**/phoneBuild/*.test.ts'],
    },
  ],
};
