// Finds the bars of a UPC-A or EAN-13 code along one line of a picture, without reading its digits.

/** Guards, twelve digits of four bars and spaces each, and the guard between the halves. */
export const RUNS = 59;
/** The width of a code in units of its thinnest bar. */
export const UNITS = 95;
/** Each part of a code as the number of its runs. It reads the same backwards. */
const PARTS = [3, 4, 4, 4, 4, 4, 4, 5, 4, 4, 4, 4, 4, 4, 3];
/** A guard's runs are one unit each. */
const DIGIT = { runs: 4, units: 7 };
/** Of its neighbours' width, by which a part may differ on a box that is tilted or curved. */
const WIDTH_TOLERANCE = 0.3;
/** In units. The standard asks for seven, which real labels often lack. */
const CLEAR_MARGIN = 2.5;

/** The runs from this edge in units, each part scaled to its true width, if they have a code's shape. */
function runsFrom(edges: number[], first: number, meanUnit: number): number[] | null {
  const runs: number[] = [];
  let unit = meanUnit;
  for (let part = 0; part < PARTS.length; part++) {
    const start = first + runs.length;
    const end = start + PARTS[part]!;
    const isDigit = end - start === DIGIT.runs;
    const ownUnit = (edges[end]! - edges[start]!) / (isDigit ? DIGIT.units : end - start);
    if (Math.abs(ownUnit / unit - 1) > WIDTH_TOLERANCE * (isDigit ? 1 : 2)) return null;
    if (isDigit) unit = (unit + ownUnit) / 2;
    for (let at = start; at < end; at++) runs.push((edges[at + 1]! - edges[at]!) / ownUnit);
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
  for (let first = 0, last = RUNS; last < edges.length; first += 2, last += 2) {
    const unit = (edges[last]! - edges[first]!) / UNITS;
    if (first > 0 && edges[first]! - edges[first - 1]! < CLEAR_MARGIN * unit) continue;
    if (last + 1 < edges.length && edges[last + 1]! - edges[last]! < CLEAR_MARGIN * unit) continue;
    const runs = runsFrom(edges, first, unit);
    if (runs) shapes.push(withoutSpread(runs));
  }
  return shapes;
}
