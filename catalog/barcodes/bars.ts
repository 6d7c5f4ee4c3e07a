// Finds the bars of a UPC-A or EAN-13 code along one line of a picture, without reading its digits.

/** Guards, twelve digits of four bars and spaces each, and the guard between the halves. */
export const RUNS = 59;
/** The width of a code in units of its thinnest bar. */
export const UNITS = 95;
/** Each part of a code as the number of its runs and its width in units. It reads the same backwards. */
const HALF = Array.from({ length: 6 }, () => [4, 7] as const);
const PARTS = [[3, 3] as const, ...HALF, [5, 5] as const, ...HALF, [3, 3] as const];
/** Of its neighbours' width, by which a part may differ on a box that is tilted or curved. */
const WIDTH_TOLERANCE = 0.3;
/** In units. The standard asks for seven, which real labels often lack. */
const CLEAR_MARGIN = 2.5;

/** The runs from this edge in units, each part scaled to its true width, if they have a code's shape. */
function runsFrom(edges: number[], first: number): number[] | null {
  let unit = (edges[first + RUNS]! - edges[first]!) / UNITS;
  const before = edges[first]! - (edges[first - 1] ?? -Infinity);
  const after = (edges[first + RUNS + 1] ?? Infinity) - edges[first + RUNS]!;
  if (Math.min(before, after) < CLEAR_MARGIN * unit) return null;
  const runs: number[] = [];
  for (const [count, units] of PARTS) {
    const start = first + runs.length;
    const ownUnit = (edges[start + count]! - edges[start]!) / units;
    const isDigit = count === 4;
    if (Math.abs(ownUnit / unit - 1) > WIDTH_TOLERANCE * (isDigit ? 1 : 2)) return null;
    if (isDigit) unit = (unit + ownUnit) / 2;
    for (let at = start; at < start + count; at++)
      runs.push((edges[at + 1]! - edges[at]!) / ownUnit);
  }
  return runs;
}

/** Ink and blur widen every bar by the same amount, which the guards show: theirs should be equal. */
function withoutSpread(runs: number[]): number[] {
  const mean = (places: number[]) => places.reduce((sum, at) => sum + runs[at]!, 0) / places.length;
  const spread = (mean([0, 2, 28, 30, 56, 58]) - mean([1, 27, 29, 31, 57])) / 2;
  return runs.map((run, at) => (at % 2 ? run + spread : run - spread));
}

/** Every stretch that is shaped like a code, as the widths of its bars and spaces in units. */
export function codeShapesAmong(edges: number[]): number[][] {
  const shapes: number[][] = [];
  for (let first = 0; first + RUNS < edges.length; first += 2) {
    const runs = runsFrom(edges, first);
    if (runs) shapes.push(withoutSpread(runs));
  }
  return shapes;
}
