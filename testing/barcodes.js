// Draws UPC-A and EAN-13 codes from the standard's tables, with no help from the reader's library.
const ODD = '0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011';
const PARITIES = 'OOOOOO OOEOEE OOEEOE OOEEEO OEOOEE OEEOOE OEEEOO OEOEOE OEOEEO OEEOEO';

const odd = (digit) => ODD.split(' ')[digit];
const right = (digit) => odd(digit).replace(/./g, (bit) => 1 - bit);
const even = (digit) => [...right(digit)].reverse().join('');

/** Completes eleven digits to a UPC-A code, or twelve to an EAN-13 code. */
function withCheckDigit(digits) {
  const sum = [...digits].reverse().reduce((all, digit, at) => all + digit * (at % 2 ? 1 : 3), 0);
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

/** The code's 95 units, with 1 for dark. */
function barsOf(code) {
  const [first, ...digits] = code.padStart(13, '0');
  const parity = PARITIES.split(' ')[first];
  const left = digits.slice(0, 6).map((digit, at) => (parity[at] === 'O' ? odd : even)(digit));
  return ['101', ...left, '01010', ...digits.slice(6).map(right), '101'].join('');
}

/** Pixels of a label with the code on it, or of a blank one. `unit` is its thinnest bar's width. */
function drawBarcode(code, options = {}) {
  const { width = 480, height = 360, unit = 3, degrees = 0, ink = 30, paper = 225 } = options;
  const { middle = [0.5, 0.5], noise = () => 0 } = options;
  const bars = code ? barsOf(code) : '';
  const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180) / unit);
  const rgba = new Uint8ClampedArray(width * height * 4).fill(255);
  const dark = Uint8Array.from(bars);
  const { abs, floor } = Math;
  const isDark = (along) => dark[floor(along + 47.5)] ?? 0;
  for (let at = 0; at < width * height; at++) {
    const x = (at % width) - width * middle[0];
    const y = floor(at / width) - height * middle[1];
    const along = x * cos + y * sin;
    const share = (isDark(along - 0.3 / unit) + isDark(along) + isDark(along + 0.3 / unit)) / 3;
    const level = paper + (abs(y * cos - x * sin) < 25 ? (ink - paper) * share : 0) + noise();
    rgba[at * 4] = rgba[at * 4 + 1] = rgba[at * 4 + 2] = level;
  }
  return { width, height, rgba };
}

module.exports = { withCheckDigit, barsOf, drawBarcode };
