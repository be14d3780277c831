import { colors, gradients, tones, type ColorName } from '@/theme';

const MIN_TEXT_CONTRAST = 4.5;

function calculateLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio of two opaque colours. */
function calculateContrast(foreground: string, background: string) {
  const luminances = [calculateLuminance(foreground), calculateLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const DARK_TEXT_COLORS = ['text', 'textSecondary', 'primary', 'premium', 'club', 'danger'] as const;
const LIGHT_SURFACES = ['background', 'card', 'field', 'primaryTint'] as const;
const LIGHT_TEXT_COLORS = ['onPrimary', 'onPrimarySecondary'] as const;

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...DARK_TEXT_COLORS.flatMap((text) => LIGHT_SURFACES.map((surface): [ColorName, ColorName] => [text, surface])),
  ['onPrimary', 'danger'],
  ['onPrimarySecondary', 'text'],
  ['highlight', 'text'],
  ['highlight', 'primary'],
];

const OPAQUE_TONES = Object.entries(tones).filter(([, { background }]) => colors[background].startsWith('#'));

it('measures 21 for black on white', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

it.each(TEXT_PAIRS)('keeps %s text readable on %s', (text, surface) => {
  expect(calculateContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it.each(OPAQUE_TONES)('keeps the %s tone readable', (_name, { foreground, background }) => {
  expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it.each([...LIGHT_TEXT_COLORS, 'highlight'] as const)(
  'keeps %s text readable at the lightest point of the hero',
  (text) => {
    expect(calculateContrast(colors[text], gradients.hero[0])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
