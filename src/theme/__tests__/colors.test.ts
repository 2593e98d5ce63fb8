import { colors } from '../colors';

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [colors[foreground], colors[background]].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const colorNames = Object.keys(colors);
const darkBackgrounds = colorNames.filter(
  (name) => /Background$/.test(name) && name !== 'inverseBackground',
);
// WCAG exempts the text of disabled controls.
const lightForegrounds = colorNames.filter(
  (name) => /(Foreground|Indicator|Tint)$/.test(name) && !/^(inverse|disabled)/.test(name),
);

test.each(lightForegrounds)('%s meets WCAG AA on every dark background', (foreground) => {
  const failures = darkBackgrounds.filter(
    (background) => getContrastRatio(foreground, background) < 4.5,
  );

  expect(failures).toEqual([]);
});

test.each(['inverseBackground', 'projectionIndicator'])(
  'dark text meets WCAG AA on %s',
  (background) => {
    expect(getContrastRatio('inverseForeground', background)).toBeGreaterThanOrEqual(4.5);
  },
);

test('the outline of a text field meets the non-text contrast minimum', () => {
  expect(getContrastRatio('inputOutline', 'panelBackground')).toBeGreaterThanOrEqual(3);
});
