const { readdirSync } = require('node:fs');

const STAND_INS = '__tests__/support/native';
const COMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'victory',
  'lucide-react-native',
  'nativewind',
  '@noble',
  '@exodus',
  'uuid',
  'saxen',
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${COMPILED_PACKAGES.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
};

// Tests in __tests__/phone run twice, with each phone's own files and mocks. All others run in plain Node.
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  globalSetup: '<rootDir>/__tests__/support/compile-styles.js',
  testMatch: ['<rootDir>/__tests__/phone/**/*.test.{ts,tsx}'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    ...readdirSync(STAND_INS).map((file) => `<rootDir>/${STAND_INS}/${file}`),
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/fail-on-act-warning.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/__tests__/support/phone-styles.ts',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    // Phones build it from source, where its gesture callbacks become worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    ...shared.moduleNameMapper,
  },
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/phone/'],
      transform: {
        '\\.m?[jt]sx?$': [
          'babel-jest',
          {
            configFile: false,
            presets: [['babel-preset-expo', { enableBabelRuntime: false }]],
            plugins: ['./__tests__/support/import-as-require'],
            caller: { name: 'metro', isServer: true, platform: 'web' },
          },
        ],
      },
    },
    phone('ios'),
    phone('android'),
  ],
};
