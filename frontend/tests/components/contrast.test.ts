import { TONES } from '../../src/components/tones';
import { darkTheme, lightTheme, type ColorName } from '../../src/shared/theme/tokens';

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['text', 'surface'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['textMuted', 'dangerSoft'],
  ['primary', 'background'],
  ['danger', 'surface'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onHeroMuted', 'heroAccent'],
  ...Object.values(TONES).map((tone): [ColorName, ColorName] => [tone.foreground, tone.background]),
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('%s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    const values = [foreground, background].map((name) => getLuminance(colors[name]) + 0.05);
    expect(Math.max(...values) / Math.min(...values)).toBeGreaterThanOrEqual(4.5);
  });
});
