// Where a line across a picture passes between light and dark.

/**
 * The places of the line's peaks and troughs in turn, starting with a peak. Wiggles smaller than
 * the contrast are passed over.
 */
export function turnsOf(line: ArrayLike<number>, contrast: number): number[] {
  const turns: number[] = [];
  const { length } = line;
  let [at, place, level] = [0, 0, line[0]!];
  // Two plain loops, since this visits every pixel and phones have no JIT.
  while (at < length) {
    for (let value; at < length && (value = line[at]!) >= level - contrast; at++) {
      if (value > level) {
        place = at;
        level = value;
      }
    }
    turns.push(place);
    if (at === length) break;
    level = Infinity;
    for (let value; at < length && (value = line[at]!) <= level + contrast; at++) {
      if (value < level) {
        place = at;
        level = value;
      }
    }
    turns.push(place);
    level = -Infinity;
  }
  return turns;
}

/** Those of the turns that also stand out at a higher contrast. */
export function strongTurns(line: Int16Array, turns: number[], contrast: number): number[] {
  const levels = turns.map((place) => line[place]!);
  return turnsOf(levels, contrast).map((index) => turns[index]!);
}

/**
 * The edge after each turn, to a fraction of a pixel. Each lies halfway between its own peak and
 * trough, so uneven light does not shift it.
 */
export function edgesBetween(line: Int16Array, turns: number[]): number[] {
  const edges: number[] = [];
  for (let turn = 1; turn < turns.length; turn++) {
    let at = turns[turn - 1]!;
    const middle = (line[at]! + line[turns[turn]!]!) / 2;
    if (turn % 2) while (line[at]! > middle) at++;
    else while (line[at]! < middle) at++;
    edges.push(at - (line[at]! - middle) / (line[at]! - line[at - 1]!));
  }
  return edges;
}

/** Brings back thin bars that a soft focus has melted into their neighbours. */
export function sharpened(line: Int16Array, reach: number): Int16Array {
  const sharp = line.slice();
  for (let at = reach, end = line.length - reach; at < end; at++)
    sharp[at] = 3 * line[at]! - line[at - reach]! - line[at + reach]!;
  return sharp;
}
