import { darkPalette, lightPalette } from '../../src/theme/tokens';

/** WCAG 2's relative luminance and contrast ratio. */
function contrast(...pair: [string, string]) {
  const [dark, light] = pair
    .map((hex) =>
      [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
        const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
        return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
      }, 0),
    )
    .sort((a, b) => a - b);
  return (light! + 0.05) / (dark! + 0.05);
}

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('every %s text colour has a contrast of 4.5 on its grounds', (_name, palette) => {
  const shades = (['neutral', 'info', 'success', 'warning', 'danger', 'accent'] as const).map(
    (tone) => palette[tone],
  );
  const grounds = [palette.ground, palette.card, palette.sunken];
  const pairs: [string, string][] = [
    [palette.onPrimary, palette.primary],
    [palette.onHeadlineMuted, palette.headline],
    [palette.headlineAccent, palette.headline],
    ...shades.flatMap(({ text, tint }) =>
      [tint, ...grounds].flatMap((ground) =>
        [text, palette.ink, palette.muted].map((ink): [string, string] => [ink, ground]),
      ),
    ),
  ];
  expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
});
