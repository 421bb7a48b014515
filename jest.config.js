const reactNativePreset = require('@react-native/jest-preset');

// Packages that publish only ES modules. Jest runs CommonJS, so Babel transforms them.
const ESM_PACKAGES = [
  '@borewit',
  '@exodus',
  '@formatjs',
  '@noble',
  '@tokenizer',
  'encoding-sniffer',
  'file-type',
  'jose',
  'p-limit',
  'strtok3',
  'token-types',
  'uint8array-extras',
  'yocto-queue',
];

// Packages whose "react-native" entry point is untranspiled.
const REACT_NATIVE_PACKAGES = [
  '@?react-native[^/]*',
  '@?firebase',
  '@dr.pogodin',
  '@gorhom',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  '@tanstack',
  'immer',
  'react-redux',
];

/** Matches the files of every installed package, at any nesting depth, except `packages`. */
function matchOtherPackages(packages) {
  return `^(?!.*/node_modules/(${packages.join('|')})/).*/node_modules/`;
}

const commonOptions = {
  cacheDirectory: '<rootDir>/.cache/jest',
  modulePathIgnorePatterns: ['<rootDir>/(.cache|.dev-data|dist|android|ios)/'],
};

const nodeOptions = {
  ...commonOptions,
  testEnvironment: 'node',
  resolver: '<rootDir>/test/support/jest/resolver.js',
  transform: {
    '\\.(m?js|ts)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: [matchOtherPackages(ESM_PACKAGES)],
};

module.exports = {
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/{app,dev,domain,functions,scripts,test/support}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/app/native/'],
    },
    {
      ...commonOptions,
      displayName: 'component',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/app/**/*.test.tsx', '<rootDir>/app/native/**/*.test.ts'],
      resolver: 'react-native-reanimated/jest/resolver.js',
      // The entry point that Metro uses.
      moduleNameMapper: {
        '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
      },
      setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
      transform: { ...reactNativePreset.transform, '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [matchOtherPackages([...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES])],
    },
    {
      ...nodeOptions,
      displayName: 'contracts',
      testMatch: ['<rootDir>/test/contracts/**/*.test.ts'],
    },
    ...['rules', 'functions'].map(name => ({
      ...nodeOptions,
      displayName: name,
      testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
      setupFilesAfterEnv: ['<rootDir>/test/support/jest/retryInCi.ts'],
    })),
  ],
};
