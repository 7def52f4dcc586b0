export type FontWeight = 400 | 500 | 600 | 700;

export interface TextStyleToken {
  fontSize: number;
  lineHeight: number;
  fontWeight: FontWeight;
  letterSpacing?: number;
  textTransform?: 'uppercase';
}

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: 700, letterSpacing: -0.6 },
  title: { fontSize: 26, lineHeight: 31, fontWeight: 700, letterSpacing: -0.5 },
  header: { fontSize: 20, lineHeight: 26, fontWeight: 700, letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: 600, letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 23, fontWeight: 400 },
  paragraph: { fontSize: 15, lineHeight: 22, fontWeight: 400 },
  small: { fontSize: 14, lineHeight: 20, fontWeight: 400 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: 400 },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: 600,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyleToken>;

export type TextVariant = keyof typeof typography;
