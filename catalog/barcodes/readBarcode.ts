// Reads a UPC-A or EAN-13 code in a picture. ZXing is slow to give up on a line, so it is shown
// only the stretches that have a code's shape, redrawn clean.
import BitArray from '@zxing/library/cjs/core/common/BitArray';
import EAN13Reader from '@zxing/library/cjs/core/oned/EAN13Reader';
import { attempt, range } from 'es-toolkit';

import type { Pixels } from '../media/pixels';
import { RUNS, UNITS, codeShapesAmong } from './bars';
import { edgesBetween, sharpened, strongTurns, turnsOf } from './edges';

/** How many lines are tried each way across the picture. */
const LINES = 28;
/** How many of the lines with most edges are tried again, sharpened. */
const SHARPENED_LINES = 12;
/** Steps between bar and space, out of 510. Low ones find faint bars, and high ones ignore grain. */
const CONTRASTS = [24, 48, 96];
const SHARPENINGS = [
  { reach: 1, contrasts: [40, 80] },
  { reach: 3, contrasts: [100] },
];
/** One in ten misreadings passes the check digit, so this many lines must agree. */
const AGREEING = 3;
/** Where to look for them, in the distance between two lines. */
const BESIDE = [-0.15, 0.15, -0.3, 0.3, -0.45, 0.45];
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

function codeAmong(edges: number[]): string | null {
  for (const runs of codeShapesAmong(edges)) {
    const code = digitsOf(runs) ?? digitsOf(runs.reverse());
    if (code) return code;
  }
  return null;
}

interface Reading {
  code: string | null;
  edgeCount: number;
}

function readPlain(line: Int16Array, contrasts = CONTRASTS): Reading {
  let turns = turnsOf(line, contrasts[0]!);
  const edgeCount = turns.length - 1;
  for (const [index, contrast] of contrasts.entries()) {
    if (turns.length <= RUNS) break;
    if (index) turns = strongTurns(line, turns, contrast);
    const code = turns.length > RUNS && codeAmong(edgesBetween(line, turns));
    if (code) return { code, edgeCount };
  }
  return { code: null, edgeCount };
}

function readSharpened(line: Int16Array): Reading {
  for (const { reach, contrasts } of SHARPENINGS) {
    const reading = readPlain(sharpened(line, reach), contrasts);
    if (reading.code) return reading;
  }
  return { code: null, edgeCount: 0 };
}

/**
 * Upright, sideways or upside down. A UPC-A code comes as the twelve digits printed under it.
 * With two codes in the picture there is no telling which is meant, and neither is given.
 */
export function readBarcode(picture: Pixels): string | null {
  const votes = new Map<string, number>();
  const agreed = () => [...votes].filter(([, count]) => count >= AGREEING).map(([code]) => code);

  function vote(isRow: boolean, step: number, read: (line: Int16Array) => Reading): Reading {
    const last = (isRow ? picture.height : picture.width) - 2;
    const reading = read(lineOf(picture, isRow, Math.round(((step + 0.5) / LINES) * last)));
    if (reading.code) votes.set(reading.code, (votes.get(reading.code) ?? 0) + 1);
    return reading;
  }

  function tryLine(isRow: boolean, step: number, read: (line: Int16Array) => Reading) {
    const { code, edgeCount } = vote(isRow, step, read);
    for (const aside of BESIDE) {
      if (code && votes.get(code)! < AGREEING) vote(isRow, step + aside, read);
    }
    return { isRow, step, edgeCount };
  }

  const lines = [true, false].flatMap((isRow) =>
    range(LINES).map((step) => tryLine(isRow, step, readPlain)),
  );
  lines.sort((one, other) => other.edgeCount - one.edgeCount);
  for (const { isRow, step } of lines.slice(0, SHARPENED_LINES)) {
    if (!agreed().length) tryLine(isRow, step, readSharpened);
  }
  const [code, rival] = agreed();
  return code && !rival ? code.replace(/^0/, '') : null;
}
