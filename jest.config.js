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

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch: testMatch.map((glob) => `<rootDir>/${glob}`),
    testEnvironment: 'node',
    setupFilesAfterEnv: ['<rootDir>/test/jest/setUpNode.ts'],
    transform: {
      '\\.(tsx?|m?js)$': [
        '@swc/jest',
        { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${NODE_ESM_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit', [
      '{packages,functions,config,bench,scripts}/**/*.test.{ts,tsx}',
      'test/adapters/**/*.test.ts',
    ]),
    createNodeProject('emulator', ['test/{integration,rules,browser}/**/*.test.ts']),
  ],
};
