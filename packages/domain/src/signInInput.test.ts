import fc from 'fast-check';
import { emailSchema, extractDigits, signInCodeSchema } from './signInInput';

describe('emailSchema', () => {
  it('trims and lower-cases an address', () => {
    expect(emailSchema.parse(' Sam@Example.com ')).toBe('sam@example.com');
  });

  it.each(['s.am@example.com', 'sam+work@example.com', "o'neil@mail.example.co.uk"])(
    'keeps %s unchanged',
    (email) => {
      expect(emailSchema.parse(email)).toBe(email);
    },
  );

  it.each([
    '',
    'sam',
    'sam@example',
    'sam @example.com',
    'sam@example.com, kim@example.com',
    'Sam <sam@example.com>',
    'sam@example.com\r\nBcc: kim@example.com',
  ])('rejects %j as invalid_email', (email) => {
    expect(emailSchema.safeParse(email).error?.issues[0]?.message).toBe('invalid_email');
  });

  it('rejects an address longer than 254 characters as invalid_email', () => {
    const email = `${'a'.repeat(243)}@example.com`;

    expect(emailSchema.safeParse(email).error?.issues[0]?.message).toBe('invalid_email');
  });
});

describe('extractDigits', () => {
  it.each([' 042 917', '042-917', 'Your code is 042917.', '０４２９１７'])(
    'reduces %j to 042917',
    (text) => {
      expect(extractDigits(text)).toBe('042917');
    },
  );

  it('returns only ASCII digits for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(extractDigits(text)).toMatch(/^[0-9]*$/);
      }),
    );
  });
});

describe('signInCodeSchema', () => {
  it('keeps leading zeros', () => {
    expect(signInCodeSchema.parse('000 042')).toBe('000042');
  });

  it.each(['', '04291', '0429170', 'abcdef'])('rejects %j as incomplete_code', (code) => {
    expect(signInCodeSchema.safeParse(code).error?.issues[0]?.message).toBe('incomplete_code');
  });
});
