/** The mark: three arcs around a dot, in a 48 × 48 view box. The arc is rotated about the center. */
export const brandMark = {
  viewBoxSize: 48,
  center: 24,
  arcPath: 'M29.24 5.74 A19 19 0 0 1 42.44 28.6',
  arcRotations: { gpt: 0, claude: 120, gemini: 240 },
  strokeWidth: 6,
  dotRadius: 6,
} as const;
