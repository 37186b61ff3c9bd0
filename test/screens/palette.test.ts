import { darkPalette, lightPalette } from '../../context/PaletteContext';

/** WCAG relative luminance of a #RRGGBB colour. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, palette) => {
  test.each([
    ['text', 'secondaryFeatureCard'],
    ['secondaryText', 'background'],
    ['secondaryText', 'surface'],
    ['errorText', 'background'],
    ['errorText', 'surface'],
    ['onPrimary', 'primary'],
    ['onError', 'error'],
  ])('gives %s on %s a contrast of at least 4.5', (textRole, backgroundRole) => {
    const luminances = [textRole, backgroundRole].map(
      (role) => calculateLuminance(palette[role]) + 0.05,
    );
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
