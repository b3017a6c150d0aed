import { CATEGORY_STYLES } from './labels';
import { applyOpacity, type ColorName, colors } from './theme';

/** WCAG 2.2, success criterion 1.4.3, for text of any size. */
const MIN_CONTRAST_RATIO = 4.5;

/** sRGB channels, 0–1. */
type Rgb = [number, number, number];

function parseColor(colorName: ColorName): Rgb {
  const hex = colors[colorName];
  return [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16) / 255) as Rgb;
}

function blendColor(colorName: ColorName, opacity: number, backdrop: Rgb): Rgb {
  return parseColor(colorName).map(
    (channel, index) => channel * opacity + backdrop[index]! * (1 - opacity),
  ) as Rgb;
}

function calculateLuminance(color: Rgb): number {
  const [red, green, blue] = color.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  ) as Rgb;
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(text: Rgb, surface: Rgb): number {
  const luminances = [text, surface].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

type Surface = [name: string, color: Rgb, textColors: ColorName[]];

const PAGE = parseColor('background');
const CARD = parseColor('card');
const BODY_COLORS: ColorName[] = ['foreground', 'secondary'];
const SCORE_COLORS: ColorName[] = ['good', 'weak', 'missed'];
const CATEGORY_COLORS = Object.values(CATEGORY_STYLES).map(({ color }) => color);
const TAG_COLORS: ColorName[] = ['secondary', ...SCORE_COLORS, ...CATEGORY_COLORS];

const SURFACES: Surface[] = [
  ['the page', PAGE, [...BODY_COLORS, 'primary', ...SCORE_COLORS]],
  ['a card', CARD, [...BODY_COLORS, 'primary', ...SCORE_COLORS]],
  ['an inset control', parseColor('inset'), BODY_COLORS],
  ['a primary button', parseColor('primary'), ['onPrimary']],
  ['a destructive button', parseColor('destructive'), ['foreground']],
  ['a selected segment', parseColor('selected'), ['foreground']],
  ['a selected chip or a toast', parseColor('foreground'), ['background']],
  ['a selected mode card', blendColor('primary', 0.08, CARD), BODY_COLORS],
  ['the start of the hero card', parseColor('heroStart'), ['foreground']],
  ['the end of the hero card', parseColor('heroEnd'), ['foreground']],
  ['the hero button', parseColor('heroButton'), ['heroEnd']],
  ['a banner', blendColor('weak', 0.12, PAGE), ['foreground']],
  ['a user bubble', blendColor('primary', 0.08, PAGE), BODY_COLORS],
  ['an active user bubble', blendColor('primary', 0.2, PAGE), ['foreground']],
  ['an active narrator bubble', parseColor('border'), ['foreground']],
  ['the streak badge', blendColor('streak', 0.14, PAGE), ['streak']],
  ['the streak card', blendColor('streak', 0.14, CARD), BODY_COLORS],
  ['a practised weekday', parseColor('streak'), ['background']],
  ['the summary page', blendColor('primary', 0.12, PAGE), [...BODY_COLORS, 'primary']],
  ...TAG_COLORS.map((color): Surface => [`a ${color} tag`, blendColor(color, 0.14, CARD), [color]]),
  ...CATEGORY_COLORS.map((color): Surface => [
    `a page tinted ${color}`,
    blendColor(color, 0.15, PAGE),
    [...BODY_COLORS, color],
  ]),
];

describe.each(SURFACES)('text on %s', (_name, surfaceColor, textColors) => {
  it.each(textColors)('meets WCAG AA in %s', (textColor) => {
    const contrastRatio = calculateContrastRatio(parseColor(textColor), surfaceColor);

    expect(contrastRatio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

describe('applyOpacity', () => {
  it.each([
    [0, '00'],
    [0.5, '80'],
    [1, 'ff'],
  ])('appends opacity %d as %s', (opacity, alpha) => {
    expect(applyOpacity('primary', opacity)).toBe(colors.primary + alpha);
  });
});
