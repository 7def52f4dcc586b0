import { darkColors, lightColors, type AccentName, type Colors } from '@tercet/tokens/colors';
import { typography } from '@tercet/tokens/typography';
import type { SiteConfig } from '../../siteConfig';
import { getSitePath } from '../siteLinks';
import { FONT_PATH } from '../staticFiles';
import { CONTROL_STYLES } from './controlStyles';
import { LAYOUT_STYLES } from './layoutStyles';
import { formatTextStyle } from './tokenStyles';

const ACCENT_NAMES: AccentName[] = ['primary', 'gpt', 'claude', 'gemini', 'warning', 'danger'];

// Only the app has sheets, shadows and header pills.
function formatColorVariables({ scrim, shadow, gradientPill, ...colors }: Colors): string {
  const declarations = Object.entries(colors).map(([name, value]) => `--${name}:${value}`);
  return `:root{${declarations.join(';')}}`;
}

const TOKEN_STYLES = [
  formatColorVariables(lightColors),
  `@media (prefers-color-scheme:dark){${formatColorVariables(darkColors)}}`,
  ...Object.entries(typography).map(
    ([variant, token]) => `.text-${variant}{${formatTextStyle(token, 'rem')}}`,
  ),
  ...ACCENT_NAMES.map(
    (name) => `.${name}{--accent:var(--${name});--tint:var(--${name}Tint);color:var(--accent)}`,
  ),
].join('');

export function buildStylesheet(siteConfig: SiteConfig, pageStyles: string): string {
  const fontUrl = getSitePath(siteConfig, FONT_PATH);
  const fontFace = `@font-face{font-family:Inter;font-weight:100 900;font-display:swap;src:url("${fontUrl}")}`;
  return [fontFace, TOKEN_STYLES, LAYOUT_STYLES, CONTROL_STYLES, pageStyles]
    .join('')
    .replaceAll('\n', '');
}
