import { TEST_LOGIN_EMAIL } from '../../dev/backend/seedDatabase';
import { findBundleProblems } from './findBundleProblems';
import { SECRET_MARKER } from './releaseEnvironment';

describe('findBundleProblems', () => {
  it('accepts production files, and packages with a dev directory of their own', () => {
    const sourcePaths = ['/index.ts', 'functions/src/index.ts', '/node_modules/library/dev/a.js'];

    expect(findBundleProblems({ sourcePaths, contents: Buffer.from('code') })).toEqual([]);
  });

  it.each(['/dev/index.ts', 'test/FakeAdvisorClient.ts', '/src/store/draft.test.ts'])(
    'reports the source file %s',
    (sourcePath) => {
      const bundle = { sourcePaths: [sourcePath], contents: Buffer.from('') };

      expect(findBundleProblems(bundle)).toEqual([`bundle contains ${sourcePath}`]);
    },
  );

  it.each([
    ['the test login', TEST_LOGIN_EMAIL],
    ['a secret from the build environment', SECRET_MARKER],
    ['an OpenAI or Anthropic API key', `sk-proj-${'a'.repeat(48)}`],
    ['a Google API key', `AIzaSy${'a'.repeat(33)}`],
    ['a private key', `-----BEGIN PRIVATE KEY-----\\n${'A'.repeat(64)}`],
  ])('reports %s', (name, text) => {
    const bundle = { sourcePaths: [], contents: Buffer.from(`\0${text}\0`) };

    expect(findBundleProblems(bundle)).toEqual([`bundle contains ${name}`]);
  });
});
