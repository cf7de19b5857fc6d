const path = require('node:path');

/** Packages that ship ES modules or Flow, and so go through Babel. */
const UNTRANSPILED = [
  '.*react-native.*',
  '@?expo.*',
  'clipper2-ts',
  'earcut',
  'home-assistant-js-websocket',
  'polylabel',
  'standard-navigation',
  'suncalc',
  'tinyqueue',
  'uuid',
];

const base = (platform) => ({
  rootDir: path.join(__dirname, '../..'),
  roots: ['<rootDir>/apps/mobile/src', '<rootDir>/tests'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        // Jest runs CommonJS, where `import()` is not available.
        plugins: ['dynamic-import-node'],
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED.join('|')})/)`,
    '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
  ],
});

/** Tests that run in plain Node. */
const nodeProject = (displayName, testMatch) => ({
  ...base('ios'),
  displayName,
  testEnvironment: 'node',
  testMatch,
});

/** Tests that render, with one platform's files and mocked native modules. */
const screenProject = (platform) => ({
  ...base(platform),
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/jest/nativeMocks.ts'],
});

module.exports = { nodeProject, screenProject };
