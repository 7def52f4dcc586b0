export const lightColors = {
  background: '#F6F7F9',
  surface: '#FFFFFF',
  muted: '#EEF0F4',
  border: '#E1E5EB',
  text: '#12161C',
  secondaryText: '#566070',
  primary: '#0B6E6B',
  /** Text on any filled accent: primary, an advisor color or danger. */
  onPrimary: '#FFFFFF',
  primaryTint: '#E2F2F1',
  gpt: '#0A7555',
  gptTint: '#E3F5EE',
  claude: '#A8461F',
  claudeTint: '#FBEDE6',
  gemini: '#2B5BC7',
  geminiTint: '#E8EFFD',
  warning: '#8A5300',
  warningTint: '#FFF4DC',
  danger: '#C0262D',
  dangerTint: '#FDEBEC',
  /** Score bars of options that were not recommended, and the sheet handle. Never text. */
  inactive: '#9AA3AF',
  scrim: 'rgba(9, 12, 16, 0.45)',
  shadow: 'rgba(18, 22, 28, 0.08)',
  onGradient: '#FFFFFF',
  gradientCircle: 'rgba(255, 255, 255, 0.08)',
  gradientPill: 'rgba(0, 0, 0, 0.24)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#000000',
  surface: '#15181D',
  muted: '#22262D',
  border: '#2A2F37',
  text: '#F4F6F8',
  secondaryText: '#A2ABB8',
  primary: '#4FD1C5',
  onPrimary: '#04211F',
  primaryTint: '#0E2B2A',
  gpt: '#4ED6A6',
  gptTint: '#10291F',
  claude: '#F2A07B',
  claudeTint: '#33201A',
  gemini: '#8DB1FF',
  geminiTint: '#17233D',
  warning: '#F5C15C',
  warningTint: '#2E2410',
  danger: '#FF8A8F',
  dangerTint: '#361618',
  inactive: '#646C79',
  scrim: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0)',
};

/** Colors that have a matching `<name>Tint` background. */
export type AccentName = 'primary' | 'gpt' | 'claude' | 'gemini' | 'warning' | 'danger';

/** The same in both themes. */
export const brandGradient = {
  colors: ['#0B6E6B', '#1C5C9E', '#4338A0'],
  locations: [0, 0.58, 1],
  angleDegrees: 120,
} as const;
