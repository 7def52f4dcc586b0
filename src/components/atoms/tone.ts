import type { AccentName, ColorName } from '@tercet/tokens/colors';

export type Tone = AccentName | 'neutral';

export function getToneColors(tone: Tone): { foreground: ColorName; background: ColorName } {
  return tone === 'neutral'
    ? { foreground: 'secondaryText', background: 'muted' }
    : { foreground: tone, background: `${tone}Tint` };
}
