import { palettes, tones, type ColorName } from './theme';

function luminance(hex: string) {
  const [r = 0, g = 0, b = 0] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

type Pair = [ink: ColorName, ground: ColorName];
const pairs = (inks: ColorName[], grounds: ColorName[]) =>
  inks.flatMap((ink) => grounds.map((ground): Pair => [ink, ground]));

const text = [
  ...pairs(
    ['text', 'muted', 'accent', 'danger', 'success', 'warning'],
    ['background', 'surface', 'sunken'],
  ),
  ...pairs(['onSign', 'onSignMuted', 'ticket'], ['sign', 'signRaised', 'night']),
  ...pairs(['text', 'muted'], ['accentSoft', 'dangerSoft', 'successSoft', 'warningSoft']),
  ...pairs(['onAccent'], ['accent']),
  ...Object.values(tones).map(({ ink, ground }): Pair => [ink, ground]),
];

test.each(Object.entries(palettes))('the %s colours keep their contrast', (_name, colors) => {
  const below = (minimum: number) => (pair: Pair) => {
    const values = pair.map((name) => luminance(colors[name]) + 0.05);
    return Math.max(...values) / Math.min(...values) < minimum;
  };
  expect(text.filter(below(4.5))).toEqual([]);
  expect(pairs(['outline'], ['background', 'surface']).filter(below(3))).toEqual([]);
});
