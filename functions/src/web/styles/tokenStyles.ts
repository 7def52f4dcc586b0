import { brandGradient } from '@tercet/tokens/colors';
import type { TextStyleToken } from '@tercet/tokens/typography';

const ROOT_FONT_SIZE = 16;

export const FONT_FAMILY = "Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

const gradientStops = brandGradient.locations.map(
  (location, index) => `${brandGradient.colors[index]} ${Math.round(location * 100)}%`,
);

export const BRAND_GRADIENT = `linear-gradient(${brandGradient.angleDegrees}deg,${gradientStops.join(',')})`;

/** CSS declarations for a text style. Pages use `rem` to follow the browser's text size; mail needs `px`. */
export function formatTextStyle(token: TextStyleToken, unit: 'px' | 'rem' = 'px'): string {
  const divisor = unit === 'rem' ? ROOT_FONT_SIZE : 1;
  return [
    `font-size:${token.fontSize / divisor}${unit};`,
    `line-height:${token.lineHeight / divisor}${unit};`,
    `font-weight:${token.fontWeight};`,
    token.letterSpacing && `letter-spacing:${token.letterSpacing}px;`,
    token.textTransform && `text-transform:${token.textTransform};`,
  ]
    .filter(Boolean)
    .join('');
}
