// Packages that ship only as ES modules, which Jest has to transform.
const NODE_ESM_PACKAGES = [
  'ai',
  '@ai-sdk',
  '@workflow',
  'eventsource-parser',
  'nodemailer',
  'zod',
  '@iconify-icons',
];

// Prefixes of the packages that React Native loads as untranspiled source or ES modules.
const NATIVE_SOURCE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-error-boundary',
  '@shopify/flash-list',
  'marked',
  'github-slugger',
  '@jsamr',
];

const EMULATOR_RETRY = '<rootDir>/test/jest/retryEmulatorTests.js';

function createNodeProject(displayName, testMatch, extraSetupFiles = []) {
  return {
    displayName,
    testMatch: testMatch.map((glob) => `<rootDir>/${glob}`),
    testEnvironment: 'node',
    setupFilesAfterEnv: ['<rootDir>/test/jest/setUpNode.ts', ...extraSetupFiles],
    transform: {
      '\\.(tsx?|m?js)$': [
        '@swc/jest',
        { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${NODE_ESM_PACKAGES.join('|')})/)`],
  };
}

function createNativeProject(platform, testMatch) {
  const { transform, setupFiles, haste, moduleFileExtensions, moduleNameMapper } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    displayName: platform,
    testMatch: testMatch.map((glob) => `<rootDir>/${glob}`),
    transform,
    setupFiles,
    haste,
    moduleFileExtensions,
    moduleNameMapper,
    testEnvironment: '<rootDir>/test/jest/nativeEnvironment.js',
    resolver: '<rootDir>/test/jest/nativeResolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/jest/setUpNative.js', EMULATOR_RETRY],
    transformIgnorePatterns: [`/node_modules/(?!${NATIVE_SOURCE_PREFIXES.join('|')})`],
  };
}

const ACCEPTANCE_TESTS = 'test/acceptance/**/*.test.tsx';

module.exports = {
  testTimeout: 120_000,
  // Most suites wait for the emulators, so three workers also pay off on two cores.
  maxWorkers: 3,
  projects: [
    createNodeProject('unit', [
      '{packages,functions,config,bench,scripts}/**/*.test.{ts,tsx}',
      'test/adapters/**/*.test.ts',
    ]),
    createNodeProject(
      'emulator',
      ['test/{integration,rules,browser}/**/*.test.ts'],
      [EMULATOR_RETRY],
    ),
    createNativeProject('ios', ['{src,dev,modules}/**/*.test.{ts,tsx}', ACCEPTANCE_TESTS]),
    createNativeProject('android', [ACCEPTANCE_TESTS]),
  ],
};
