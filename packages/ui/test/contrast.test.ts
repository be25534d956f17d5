import {describe, expect, test} from 'vitest';
import {
  darkPalette,
  lightPalette,
  mainActionColor,
  ON_MAIN_ACTION,
  type Tone,
} from '../src/theme/palette';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string) {
  const [a, b] = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(a / b, b / a);
}

test('the measure agrees with known WCAG ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_, palette) => {
  const grounds = [
    palette.screen,
    palette.surface,
    palette.sunken,
    palette.tones.primary.tint,
  ];

  test.each(Object.entries(palette.tones))(
    'keeps %s text readable',
    (name, tone) => {
      const pairs = [
        [tone.onFill, tone.fill],
        [ON_MAIN_ACTION, mainActionColor(name as Tone)],
        ...[tone.text, palette.text, palette.muted].flatMap(text =>
          [...grounds, tone.tint].map(ground => [text, ground]),
        ),
      ];
      expect(
        pairs.filter(([text, ground]) => contrast(text, ground) < 4.5),
      ).toEqual([]);
    },
  );

  test("shows an input's edge", () => {
    expect(contrast(palette.outline, palette.surface)).toBeGreaterThanOrEqual(
      3,
    );
  });
});
