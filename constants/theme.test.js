import { ACCENTS, paletteOf } from './theme';

const GROUNDS = ['canvas', 'header', 'card', 'input'];
const FILLS = ['neutral', 'action', 'confirm', 'danger', 'current'];
const SURFACES_BY_INK = {
  text: [...GROUNDS, ...FILLS, ...FILLS.map((fill) => `${fill}Pressed`)],
  quiet: [...GROUNDS, 'neutral', 'confirm', 'current'],
  link: GROUNDS,
  error: [...GROUNDS, 'danger'],
};

// As WCAG 2 defines them.
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

describe.each(['light', 'dark'])('in the %s scheme', (scheme) => {
  test.each([undefined, ...ACCENTS])('text reaches a contrast of 4.5 with accent %s', (accent) => {
    const palette = paletteOf(scheme, accent);
    const tooFaint = Object.entries(SURFACES_BY_INK).flatMap(([ink, surfaces]) =>
      surfaces
        .filter((surface) => !(contrast(palette[ink], palette[surface]) >= 4.5))
        .map((surface) => `${ink} on ${surface}`),
    );
    expect(tooFaint).toEqual([]);
  });
});
