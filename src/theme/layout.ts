export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 16,
} as const;

export const radii = { xs: 6, sm: 10, md: 14, lg: 20, xl: 28, pill: 999 } as const;

export const borderWidths = { thin: 1, thick: 2 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  field: 48,
  chip: 38,
  tag: 24,
  badge: 20,
  dot: 10,
  bar: 6,
  tile: 52,
  row: 64,
  map: 280,
  icon: { xs: 12, sm: 16, md: 20, lg: 24, xl: 40 },
  avatar: { sm: 40, md: 48, lg: 64 },
  ring: { sm: 46, md: 54, lg: 80 },
} as const;

export const shadows = {
  card: { boxShadow: '0 4px 12px rgba(26, 42, 32, 0.06)' },
  hero: { boxShadow: '0 8px 20px rgba(8, 76, 63, 0.18)' },
  sheet: { boxShadow: '0 -4px 16px rgba(12, 26, 22, 0.08)' },
} as const;

export const opacities = { pressed: 0.85, disabled: 0.5 } as const;
