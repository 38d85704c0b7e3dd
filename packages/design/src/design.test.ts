import { describe, expect, test } from 'vitest';
import { avatarColors, layOutRoundTable, palettes, tablecloths, tones } from '.';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const grounds = ['paper', 'surface', 'sunken'];
const texts = ['ink', ...Object.values(tones).map((tone) => tone.strong)];
const textPairs = [
  ...texts.flatMap((text) => grounds.map((ground) => [text, ground])),
  ...texts.map((ground) => ['onStrong', ground]),
  ...Object.values(tones).flatMap(({ strong, soft }) =>
    [strong, 'ink', 'muted'].map((text) => [text, soft]),
  ),
];

describe.each(Object.entries(palettes))('the %s palette meets WCAG AA', (_, palette) => {
  const below = (least, pairs) =>
    pairs.filter(([a, b]) => contrast(palette[a], palette[b]) < least);

  test('for text', () => {
    expect(below(4.5, textPairs)).toEqual([]);
  });

  test('for the edges of controls', () => {
    const edges = grounds.map((ground) => ['outline', ground]);
    expect(below(3, edges)).toEqual([]);
  });
});

test('initials meet WCAG AA on every avatar ground', () => {
  const { ink, grounds } = avatarColors;
  expect(grounds.filter((ground) => contrast(ink, ground) < 4.5)).toEqual([]);
});

test('the writing on every tablecloth meets WCAG AA', () => {
  expect(Object.values(tablecloths).filter(({ cloth, ink }) => contrast(cloth, ink) < 4.5)).toEqual(
    [],
  );
});

test.each([2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])(
  '%i chairs stay in the square and touch neither each other nor the table',
  (seats) => {
    const { places, chairRadius, tableRadius } = layOutRoundTable(seats, 100);
    const [first, second] = places.map((place) => place.chair);
    const fromCentre = Math.hypot(second.x - 50, second.y - 50);

    expect(places).toHaveLength(seats);
    expect(Math.hypot(first.x - second.x, first.y - second.y)).toBeGreaterThan(2 * chairRadius);
    expect(fromCentre - chairRadius).toBeGreaterThan(tableRadius);
    expect(fromCentre + chairRadius).toBeCloseTo(50);
  },
);
