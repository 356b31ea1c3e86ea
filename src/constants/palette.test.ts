import { PALETTES } from './palette';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(c => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(...colours) {
  const [dark, light] = colours.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const states = Object.entries(PALETTES).flatMap(([scheme, tones]) =>
  Object.entries(tones).map(([tone, palette]) => [tone, scheme, palette]),
);

test('contrast is measured as WCAG defines it', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test.each(states)(
  'a %s card can be read in the %s theme',
  (_tone, _scheme, palette) => {
    expect(contrast(palette.text, palette.card)).toBeGreaterThanOrEqual(7);
    expect(contrast(palette.onAccent, palette.accent)).toBeGreaterThanOrEqual(
      4.5,
    );
    for (const ground of [palette.page, palette.card]) {
      for (const ink of [palette.text, palette.softText, palette.danger]) {
        expect(contrast(ink, ground)).toBeGreaterThanOrEqual(4.5);
      }
    }
  },
);
