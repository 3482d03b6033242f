// Every test runs in a zone with clock changes, whatever the machine's own is.
process.env.TZ = 'Europe/Athens';

const SHIPPED_AS_ESM =
  '@exodus|react-native|@react-native|expo|@expo|standard-navigation|@shopify|@gorhom|victory-native|d3-|internmap|lucide-react-native';

const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
};

const screensOn = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/*.test.*'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: {
    // The screens as Metro builds them, React Compiler included.
    '^(?!.*node_modules).*/components/.*\\.tsx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
    ],
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${SHIPPED_AS_ESM}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  testEnvironment: '<rootDir>/test/native/environment.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/test/native/mocks.js',
  ],
});

const logic = {
  ...common,
  displayName: 'logic',
  transformIgnorePatterns: ['/node_modules/(?!@exodus)'],
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/test/native/'],
  setupFiles: ['<rootDir>/test/support/seed.ts'],
};

module.exports = {
  // A cold Babel cache is paid for inside the first test.
  testTimeout: 300_000,
  projects: [logic, screensOn('ios'), screensOn('android')],
};
