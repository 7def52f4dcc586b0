import { readModelSettings } from '../../../dev/backend/modelSettings';
import { createTemporaryFiles } from '../../support/createTemporaryFiles';

const KEY_LINES = ['OPENAI_API_KEY=one', 'ANTHROPIC_API_KEY="two"', 'GEMINI_API_KEY=three'];
const EXPECTED_SETTINGS = {
  gpt: { apiKey: 'one' },
  claude: { apiKey: 'two' },
  gemini: { apiKey: 'three' },
};

const writeFile = createTemporaryFiles();

it('returns null when no key is set', () => {
  expect(readModelSettings('missing.env', {})).toBeNull();
});

it('returns null when the environment has only some keys', () => {
  expect(readModelSettings('missing.env', { OPENAI_API_KEY: 'one' })).toBeNull();
});

it('reads the keys from the environment', () => {
  const environment = { OPENAI_API_KEY: 'one', ANTHROPIC_API_KEY: 'two', GEMINI_API_KEY: 'three' };

  expect(readModelSettings('missing.env', environment)).toEqual(EXPECTED_SETTINGS);
});

it('reads the keys from a file with a byte order mark and CRLF line ends', () => {
  const path = writeFile(`\uFEFF${KEY_LINES.join('\r\n')}\r\n`);

  expect(readModelSettings(path, {})).toEqual(EXPECTED_SETTINGS);
});

it('prefers the environment to the file', () => {
  const settings = readModelSettings(writeFile(KEY_LINES.join('\n')), { GEMINI_API_KEY: 'four' });

  expect(settings?.gemini.apiKey).toBe('four');
});

it('reads a base URL', () => {
  const path = writeFile([...KEY_LINES, 'OPENAI_BASE_URL=http://127.0.0.1:4010/v1'].join('\n'));

  expect(readModelSettings(path, {})?.gpt.baseUrl).toBe('http://127.0.0.1:4010/v1');
});

it('names the missing keys when the file has only some', () => {
  const path = writeFile('OPENAI_API_KEY=one');

  expect(() => readModelSettings(path, {})).toThrow('missing ANTHROPIC_API_KEY, GEMINI_API_KEY');
});
