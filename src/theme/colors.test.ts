import { DARK_PALETTE, GRADIENTS, LIGHT_PALETTE, ON_GRADIENT_COLOR } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

// WCAG 2.2, "relative luminance" and "contrast ratio".
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(textColor, backgroundColors) {
  const contrasts = backgroundColors.map((backgroundColor) => {
    const luminances = [getLuminance(textColor), getLuminance(backgroundColor)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  });
  return Math.min(...contrasts);
}

describe.each([
  ['dark', DARK_PALETTE],
  ['light', LIGHT_PALETTE],
])('the %s palette', (_name, palette) => {
  const { background, surface, surfaceInput, surfaceSelected, tabBar } = palette;
  const backgrounds = [...background, surface, surfaceInput, surfaceSelected, tabBar];

  it.each(['text', 'textSecondary', 'textMuted', 'accentText'])(
    'keeps %s readable on every background',
    (name) => {
      expect(getLowestContrast(palette[name], backgrounds)).toBeGreaterThan(MIN_TEXT_CONTRAST);
    },
  );

  it.each(Object.entries(palette.status))('keeps the %s status readable', (_tone, colors) => {
    const contrast = getLowestContrast(colors.text, [colors.fill, surface, ...background]);
    expect(contrast).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});

it.each(Object.entries(GRADIENTS))(
  'keeps white text readable on the %s gradient',
  (_name, stops) => {
    expect(getLowestContrast(ON_GRADIENT_COLOR, stops)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  },
);
