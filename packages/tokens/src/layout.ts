export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  notice: 10,
  control: 14,
  card: 16,
  composer: 22,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = { touchTarget: 44, button: 52, contentMaxWidth: 720 } as const;
