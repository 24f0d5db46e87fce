import { getTheme, type Tone } from './theme';

const MIN_CONTRAST = 4.5;

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(foreground: string, backgrounds: string[]): number {
  const contrasts = backgrounds.map((background) => {
    const luminances = [getLuminance(foreground), getLuminance(background)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  });
  return Math.min(...contrasts);
}

describe.each([
  ['light', false],
  ['dark', true],
])('the %s theme', (_name, isDark) => {
  const { palette, tones } = getTheme(isDark, 'blue');
  const surfaces = [palette.background, palette.card, palette.inset];
  const toneNames = Object.keys(tones) as Tone[];

  it('has readable secondary text on every surface', () => {
    expect(getLowestContrast(palette.textSecondary, surfaces)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it('has readable muted text on every tint', () => {
    const tints = toneNames.map((tone) => tones[tone].tint);

    expect(getLowestContrast(palette.textMuted, tints)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it.each(toneNames)('has readable text on the %s band', (tone) => {
    expect(getLowestContrast(palette.onBand, [tones[tone].band])).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });

  it.each(toneNames)('has a readable %s accent on surfaces, tint and badge', (tone) => {
    const { accent, tint, soft } = tones[tone];

    expect(getLowestContrast(accent, [...surfaces, tint, soft])).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });
});
