import { colours, tones } from './colours';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const inks = ['strong', 'body', 'secondary', 'primary', 'primaryDark', 'danger'];
const grounds = ['surface', 'page', 'mint', 'primaryTint', 'dangerTint'];

test('every text colour passes AA on every ground it can stand on', () => {
  const pairs = [
    ...inks.flatMap((ink) => grounds.map((ground) => [colours[ink], colours[ground]])),
    ...Object.values(tones).map(({ ink, fill }) => [ink, fill]),
    [colours.strong, colours.accent],
  ];
  const contrast = ([ink, ground]) => (luminance(ground) + 0.05) / (luminance(ink) + 0.05);
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
