import { brandGradient, darkColors, lightColors, type ColorName } from './colors';

const MIN_CONTRAST = 4.5;
const ACCENTS = ['primary', 'gpt', 'claude', 'gemini', 'warning', 'danger'] as const;
const GROUNDS = ['background', 'surface', 'muted'] as const;

const TEXT_PAIRS: [text: ColorName, background: ColorName][] = [
  ...GROUNDS.flatMap((ground) =>
    ['text', 'secondaryText', ...ACCENTS].map((text) => [text, ground]),
  ),
  ...ACCENTS.flatMap((accent) =>
    [accent, 'text', 'secondaryText'].map((text) => [text, `${accent}Tint`]),
  ),
  ...ACCENTS.map((accent) => ['onPrimary', accent]),
];

function parseHex(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

function applyOverlay(channels: number[], overlay: string): number[] {
  const [red, green, blue, alpha] = overlay.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + channels[index] * (1 - alpha),
  );
}

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function computeLuminance(channels: number[]): number {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: number[], second: number[]): number {
  const luminances = [first, second].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (text, background) => {
    expect(
      computeContrast(parseHex(colors[text]), parseHex(colors[background])),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it.each(brandGradient.colors)(
    'gives header text a contrast of at least 4.5 on %s under a circle',
    (stop) => {
      const background = applyOverlay(parseHex(stop), colors.gradientCircle);
      expect(computeContrast(parseHex(colors.onGradient), background)).toBeGreaterThanOrEqual(
        MIN_CONTRAST,
      );
    },
  );
});
