// Reads a UPC-A or EAN-13 code in a picture. ZXing is slow to give up on a line, so it is shown
// only the stretches that have a code's shape, redrawn clean.
import BitArray from '@zxing/library/cjs/core/common/BitArray';
import EAN13Reader from '@zxing/library/cjs/core/oned/EAN13Reader';
import { attempt } from 'es-toolkit';

import type { Pixels } from '../media/pixels';
import { UNITS, codeShapesAmong, edgesOf } from './bars';

/** How many are tried each way across the picture. */
const LINES = 28;
/** The least step between a bar and a space, in a line that adds two pixels of up to 255. */
const CONTRAST = 30;
/** A line with fewer edges than this crosses no code, even a blurred one. */
const BUSY = 30;
/** One in ten misreadings passes the check digit, so lines must agree. */
const AGREEING = 3;
const BITS_PER_UNIT = 8;
const MARGIN = 10 * BITS_PER_UNIT;

const reader = new EAN13Reader();

function digitsOf(runs: number[]): string | null {
  const row = new BitArray(UNITS * BITS_PER_UNIT + 2 * MARGIN);
  let start = MARGIN;
  runs.forEach((run, index) => {
    const end = start + Math.max(run, 0.25) * BITS_PER_UNIT;
    if (index % 2 === 0) row.setRange(Math.round(start), Math.round(end));
    start = end;
  });
  const [, result] = attempt(() => reader.decodeRow(0, row));
  return result?.getText() ?? null;
}

/** The green of a row or column, added to the next one's against noise. */
function lineOf({ rgba, width, height }: Pixels, isRow: boolean, place: number): Int16Array {
  const [along, across] = isRow ? [4, 4 * width] : [4 * width, 4];
  const line = new Int16Array(isRow ? width : height);
  for (let at = 0, from = place * across + 1; at < line.length; at++, from += along)
    line[at] = rgba[from]! + rgba[from + across]!;
  return line;
}

/** Brings back thin bars that a soft focus has melted into their neighbours. */
function sharpened(line: Int16Array, reach: number): Int16Array {
  const sharp = line.slice();
  for (let at = reach; at < line.length - reach; at++)
    sharp[at] = 3 * line[at]! - line[at - reach]! - line[at + reach]!;
  return sharp;
}

function codeAmong(edges: number[]): string | null {
  for (const runs of codeShapesAmong(edges)) {
    const code = digitsOf(runs) ?? digitsOf(runs.reverse());
    if (code) return code;
  }
  return null;
}

function codeOn(line: Int16Array): string | null {
  const edges = edgesOf(line, CONTRAST);
  if (edges.length < BUSY) return null;
  return (
    codeAmong(edges) ??
    codeAmong(edgesOf(line, 3 * CONTRAST)) ??
    codeAmong(edgesOf(sharpened(line, 2), 3 * CONTRAST))
  );
}

/** Upright, sideways or upside down. A UPC-A code comes as the twelve digits printed under it. */
export function readBarcode(picture: Pixels): string | null {
  const lines = new Map<string, number>();
  function vote(isRow: boolean, share: number): string | null {
    const last = (isRow ? picture.height : picture.width) - 2;
    const code = codeOn(lineOf(picture, isRow, Math.round(share * last)));
    if (code) lines.set(code, (lines.get(code) ?? 0) + 1);
    return code;
  }
  const isAgreed = (code: string) =>
    [...lines].reduce((lead, [other, count]) => lead + (other === code ? count : -count), 0) >=
    AGREEING;

  // From the middle outwards, where a code that is aimed at lies.
  for (let step = 0; step < LINES; step++) {
    const share = 0.5 + (Math.ceil(step / 2) * (step % 2 ? 1 : -1)) / (LINES + 2);
    for (const isRow of [true, false]) {
      const code = vote(isRow, share);
      if (!code) continue;
      for (const aside of [0, -0.2, 0.2, -0.4, 0.4]) {
        if (aside) vote(isRow, share + aside / LINES);
        if (isAgreed(code)) return code.replace(/^0/, '');
      }
    }
  }
  return null;
}
