import {colors, gradients, scenePalettes} from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** Returns [red, green, blue, alpha] for `#RRGGBB` or `rgba(...)`. */
function parseColor(color) {
  return color.startsWith('#')
    ? [...color.match(/\w\w/g).map(hex => parseInt(hex, 16)), 1]
    : color.match(/[\d.]+/g).map(Number);
}

/** `layers` is ordered from the opaque bottom to the top. */
function getLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce((below, above) =>
      below.map(
        (channel, index) => channel + (above[index] - channel) * above[3],
      ),
    )
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the lowest WCAG contrast ratio of `color` over `backgrounds`, each a list of layers. */
function getMinContrast(color, backgrounds) {
  return Math.min(
    ...backgrounds.map(layers => {
      const luminances = [
        getLuminance([...layers, color]),
        getLuminance(layers),
      ];
      return (
        (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
      );
    }),
  );
}

const {dusk, sunset, night} = scenePalettes;
// No text stands on the lowest stop of the sky, which is the glow behind the hills.
const sceneColors = [dusk, sunset, night].flatMap(({sky, hills, lake}) => [
  ...sky.slice(0, -1),
  hills,
  ...lake,
]);
const screens = [...gradients.screen, ...gradients.sheet, ...sceneColors].map(
  color => [color],
);
const cards = screens.map(layers => [...layers, colors.card]);
const selectedCards = gradients.sheet.map(color => [color, colors.accentTint]);
const chips = screens.map(layers => [...layers, colors.control]);

describe('text contrast', () => {
  it.each([
    ['text', 'screens', screens],
    ['text', 'cards', cards],
    ['text', 'selected cards', selectedCards],
    ['text', 'chips', chips],
    ['text', 'the scrim over the sunset', [[sunset.glow, colors.scrim]]],
    ['text', 'the alert colour', [[colors.alert]]],
    ['textSecondary', 'screens', screens],
    ['textSecondary', 'cards', cards],
    ['textSecondary', 'selected cards', selectedCards],
    [
      'textSecondary',
      'cards over the horizon',
      [[dusk.glow, colors.sceneCard]],
    ],
    ['textError', 'screens', screens],
    ['textError', 'cards', cards],
    ['accent', 'screens', screens],
    ['accent', 'cards', cards],
    ['onPrimary', 'primary buttons', [[colors.primary]]],
    ['onAccent', 'accent buttons', [[colors.accent]]],
  ])('is at least 4.5 for %s on %s', (role, _name, backgrounds) => {
    expect(getMinContrast(colors[role], backgrounds)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

describe('graphic contrast', () => {
  it.each([
    ['outline', 'screens', screens],
    ['slate', 'cards', cards],
    ['onAccent', 'late marks', [[colors.slate]]],
    ['onAccent', 'medals', gradients.medal.map(color => [color])],
  ])('is at least 3 for %s on %s', (role, _name, backgrounds) => {
    expect(getMinContrast(colors[role], backgrounds)).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });
});
