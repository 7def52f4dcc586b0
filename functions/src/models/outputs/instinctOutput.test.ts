import { parseInstinctOutput } from './instinctOutput';

const RESPONSE = { stakes: 'Your savings.', kind: 'facts', leaning: null } as const;

it('truncates the stakes to 200 code points', () => {
  const { stakes } = parseInstinctOutput({ ...RESPONSE, stakes: '🙂'.repeat(201) }, []);

  expect(stakes).toBe(`${'🙂'.repeat(199)}…`);
});

it('throws empty_output for blank stakes', () => {
  expect(() => parseInstinctOutput({ ...RESPONSE, stakes: ' ' }, [])).toThrow(
    expect.objectContaining({ code: 'empty_output' }),
  );
});

it.each([
  { leaning: 'buy ', options: ['Rent', 'Buy'], expected: 'Buy' },
  { leaning: 'Wait', options: ['Rent', 'Buy'], expected: null },
  { leaning: null, options: ['Rent', 'Buy'], expected: null },
  { leaning: 'Wait', options: [], expected: 'Wait' },
  { leaning: '', options: [], expected: null },
])(
  'maps the leaning $leaning with options $options to $expected',
  ({ leaning, options, expected }) => {
    expect(parseInstinctOutput({ ...RESPONSE, leaning }, options).leaning).toBe(expected);
  },
);
