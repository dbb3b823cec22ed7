import { darkPalette, lightPalette } from './palettes';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const [lower, higher] = colors.map(getLuminance).sort((first, second) => first - second);
  return (higher + 0.05) / (lower + 0.05);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_name, { colors, tones }) => {
  const surfaces = [colors.background, colors.surface, colors.surfaceMuted];

  test.each(Object.entries(tones))('text has a contrast of 4.5 with the %s tone', (_toneName, tone) => {
    for (const foreground of [tone.text, colors.text, colors.textMuted]) {
      for (const background of [...surfaces, tone.surface]) {
        expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
      }
    }
  });

  test.each(['primary', 'accent', 'danger'])('a %s button label has a contrast of 4.5', (toneName) => {
    expect(getContrastRatio(colors.onSolid, tones[toneName].solid)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(surfaces)('an input outline has a contrast of 3 on %s', (surface) => {
    expect(getContrastRatio(colors.borderStrong, surface)).toBeGreaterThanOrEqual(3);
  });
});
