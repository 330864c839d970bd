import fc from 'fast-check';

import { convertHexToHsv, convertHsvToHex } from './hsv';

test.each([
  [{ hue: 0, saturation: 1, value: 1 }, '#ff0000'],
  [{ hue: 1 / 6, saturation: 1, value: 1 }, '#ffff00'],
  [{ hue: 2 / 3, saturation: 0.5, value: 0.8 }, '#6666cc'],
  [{ hue: 1, saturation: 1, value: 1 }, '#ff0000'],
  [{ hue: 0.4, saturation: 0, value: 1 }, '#ffffff'],
])('converts %j to %s', (hsv, expectedColor) => {
  expect(convertHsvToHex(hsv)).toBe(expectedColor);
});

test('every color survives a round trip', () => {
  const colors = fc.integer({ min: 0, max: 0xffffff }).map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);

  fc.assert(
    fc.property(colors, (color) => expect(convertHsvToHex(convertHexToHsv(color))).toBe(color)),
    { seed: 1, numRuns: 500 },
  );
});
