import { colors, gradient, tones } from './colors';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const contrast = (light, dark) => (luminance(light) + 0.05) / (luminance(dark) + 0.05);

test.each(Object.entries(tones))('%s is readable on its tint', (_name, { color, tint }) => {
  expect(contrast(tint, color)).toBeGreaterThanOrEqual(4.5);
});

test.each(Object.entries(tones))('%s is readable on the page', (_name, { color }) => {
  expect(contrast(colors.page, color)).toBeGreaterThanOrEqual(4.5);
});

test.each(gradient)('white is readable on %s in the gradient', (color) => {
  expect(contrast(colors.white, color)).toBeGreaterThanOrEqual(4.5);
});
