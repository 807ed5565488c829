import { palettes } from '@/theme';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

const SURFACES = /^(background|card|alt|sheet|stale|gradient\w+|\w+Tint)$/;
const INKS = ['text', 'secondary', 'muted', 'accent', 'feeding', 'warning', 'sleep', 'vitals', 'alert'];

test.each(Object.entries(palettes))('every %s text colour is readable on every surface', (_, colors) => {
  const surfaces = Object.keys(colors).filter((name) => SURFACES.test(name));
  const pairs = INKS.flatMap((ink) => [...surfaces, 'onAccent'].map((surface) => [ink, surface]));
  expect(pairs.filter(([ink, surface]) => contrast(colors[ink], colors[surface]) < 4.5)).toEqual([]);
});
