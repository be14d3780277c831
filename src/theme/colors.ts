export const colors = {
  background: '#EFEADF',
  card: '#FFFFFF',
  field: '#F5F2EA',
  track: '#E4DFD2',
  border: '#E7E1D4',
  borderStrong: '#D3CCBB',
  /** Separates a tint from the background, which is about as light. */
  tintBorder: 'rgba(21, 33, 28, 0.07)',
  scrim: 'rgba(12, 26, 22, 0.55)',
  transparent: 'transparent',

  text: '#15211C',
  textSecondary: '#5D6A62',
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#E3F6EE',
  /** Translucent fill for controls on a green surface. */
  onPrimaryFill: 'rgba(255, 255, 255, 0.12)',

  primary: '#0C6A57',
  primaryDark: '#084C3F',
  primaryLight: '#2FA483',
  primaryTint: '#DCEBE4',
  premium: '#7A5D12',
  premiumTint: '#F3E7CC',
  /** For stars and chart fills. Text uses `premium`, which has enough contrast. */
  star: '#C29A3A',
  club: '#5B4FC9',
  clubTint: '#E7E3FA',
  danger: '#B0412A',
  dangerTint: '#FBE7DF',
  /** Only on green or dark surfaces. */
  highlight: '#C6F24A',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  hero: ['#0D705C', colors.primaryDark],
  button: [colors.primary, colors.primaryDark],
  progress: [colors.primary, colors.primaryLight],
} as const;

/** Foreground and background pairs for tags, tiles, avatars and notices. */
export const tones = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  premium: { foreground: 'premium', background: 'premiumTint' },
  club: { foreground: 'club', background: 'clubTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'text', background: 'field' },
  solid: { foreground: 'onPrimary', background: 'primary' },
  onPrimary: { foreground: 'onPrimary', background: 'onPrimaryFill' },
  highlight: { foreground: 'text', background: 'highlight' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
