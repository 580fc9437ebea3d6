import { palettes, type ColorName } from './tokens';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_COLORS_BY_SURFACE: [ColorName, ColorName[]][] = [
  ['background', ['text', 'secondaryText', 'accent', 'success', 'danger']],
  ['card', ['text', 'secondaryText', 'placeholder', 'accent', 'success', 'danger']],
  ['fill', ['text', 'secondaryText', 'accent', 'danger']],
  ['controlFill', ['text', 'placeholder']],
  ['accent', ['onAccent']],
  ['success', ['onAccent']],
  ['danger', ['onAccent']],
  ['mediaBackground', ['onMedia']],
];

/** WCAG 2 relative luminance of a `#rrggbb` colour. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('%s palette', (_colorScheme, { colors, tones }) => {
  const surfacePairs = TEXT_COLORS_BY_SURFACE.flatMap(([surface, textColors]) =>
    textColors.map((textColor) => [
      `${textColor} on ${surface}`,
      colors[textColor],
      colors[surface],
    ]),
  );
  const tonePairs = Object.entries(tones).flatMap(([tone, { foreground, background }]) => [
    [`${tone} on its tint`, foreground, background],
    [`${tone} on card`, foreground, colors.card],
    [`${tone} on background`, foreground, colors.background],
    [`text on the ${tone} tint`, colors.text, background],
    [`onAccent on ${tone}`, colors.onAccent, foreground],
  ]);

  test.each([...surfacePairs, ...tonePairs])(
    '%s has a contrast of at least 4.5:1',
    (_pairName, foreground, background) => {
      expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
