import { getNextCode } from './getNextCode';

it.each([
  ['adds a typed digit', '04', '042', '042'],
  ['removes a deleted digit', '042917', '04291', '04291'],
  ['keeps the leading zero of a pasted code', '', ' 042 917', '042917'],
  [
    'takes the code from a pasted sentence',
    '',
    'Your code is 042-917. It works for 10 minutes.',
    '042917',
  ],
  ['starts again when a digit follows a full code', '042917', '0429175', '5'],
  ['replaces a partial code with a pasted one', '12', '12042917', '042917'],
])('%s', (_title, currentCode, fieldText, expectedCode) => {
  expect(getNextCode(currentCode, fieldText)).toBe(expectedCode);
});
