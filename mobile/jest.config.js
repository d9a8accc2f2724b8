// Without it Expo replaces fetch with its native one, which is an empty stub here and hides calls from msw.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.EXPO_PUBLIC_API_URL = 'https://scanner.example';
process.env.TZ = 'Europe/Paris';

/** Packages published as ES modules or as uncompiled source, by the start of their name. */
const TO_COMPILE = [
  '@expo',
  '@gluestack-ui',
  '@noble',
  '@open-draft',
  '@panva',
  '@react-native',
  '@react-navigation',
  '@scure',
  '@sentry',
  '@shopify/flash-list',
  'expo',
  'hpke',
  'react-native',
  'rettime',
  'standard-navigation',
  'until-async',
  'uuid',
];

function project(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    resolver: '<rootDir>/test/resolver.js',
    // Metro reads this package's source too; in its compiled form the worklets are not recognised.
    moduleNameMapper: {
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: {
      '\\.wav$': '<rootDir>/test/soundTransformer.js',
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(.*/node_modules/)?(${TO_COMPILE.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // A worker keeps some of the memory of every file that it ran.
  workerIdleMemoryLimit: '1GB',
  projects: [
    project('ios', ['**/*.test.{ts,tsx}']),
    // Screens, and the services that call the system. The rest is the same code on both.
    project('android', ['**/*.test.tsx', '**/services/{device,files,push,storage}/*.test.ts']),
    {
      displayName: 'config',
      testMatch: ['<rootDir>/*.test.ts'],
      modulePathIgnorePatterns: ['<rootDir>/dist'],
    },
  ],
};
