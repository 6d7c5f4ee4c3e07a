// An index is stored as consecutive pages, so that a write rewrites little and a read joins few.
import { firstPast } from '@/utils/lists';

import type { SortKey } from '../fields/rules';
import { startsOf, type KeyList, type KeySpan } from './keyList';

export const ROWS_PER_PAGE = 256;

/** The key and row that a page begins with. */
export type PageStart = [key: SortKey, row: number];

export const startOfPage = ({ keys, rows }: KeyList): PageStart => [keys[0]!, rows[0]!];

export function comparePageStarts([key, row]: PageStart, [otherKey, otherRow]: PageStart): number {
  if (key === otherKey) return row - otherRow;
  return key < otherKey ? -1 : 1;
}

/** The entries from one position in `rows` up to another. A cut may fall inside a key. */
function cut(list: KeyList, from: number, below: number): KeyList {
  const starts = startsOf(list);
  const keyAt = (position: number) =>
    firstPast(0, starts.length, (at) => starts[at]! > position) - 1;
  const [first, last] = [keyAt(from), keyAt(below - 1)];
  const sizes = list.sizes.slice(first, last + 1);
  sizes[0]! -= from - starts[first]!;
  sizes[last - first]! -= starts[last + 1]! - below;
  return { keys: list.keys.slice(first, last + 1), sizes, rows: list.rows.slice(from, below) };
}

export function intoPages(list: KeyList): KeyList[] {
  const { length } = list.rows;
  const count = Math.ceil(length / ROWS_PER_PAGE);
  const edge = (page: number) => Math.round((page * length) / count);
  return count === 1
    ? [list]
    : Array.from({ length: count }, (_, page) => cut(list, edge(page), edge(page + 1)));
}

/** A page as it is stored. Each part joins onto the next page's as it stands. */
export interface PageText {
  /** Numbers, or else text that ends each key with a line break: splitting is quicker than parsing. */
  keys: string;
  sizes: string;
  rows: string;
}

export function textOfPage({ keys, sizes, rows }: KeyList): PageText {
  const isText = typeof keys[0] === 'string';
  return {
    keys: isText ? `${keys.join('\n')}\n` : `,${keys.join()}`,
    sizes: `,${sizes.join()}`,
    rows: `,${rows.join()}`,
  };
}

export const numbersIn = (text: string): number[] => JSON.parse(`[${text.slice(1)}]`) as number[];

/** Takes consecutive pages run together, and how many keys each has. */
export function listOfPages(text: PageText, keyCounts: number[] = []): KeyList {
  const isText = text.keys.endsWith('\n');
  const keys: SortKey[] = isText ? text.keys.slice(0, -1).split('\n') : numbersIn(text.keys);
  const sizes = numbersIn(text.sizes);
  // A key that fills several pages is listed in each, and gathers in the last of them.
  const kept: KeySpan[] = [];
  let [from, edge] = [0, 0];
  for (const count of keyCounts) {
    edge += count;
    if (keys[edge - 1] !== keys[edge]) continue;
    sizes[edge]! += sizes[edge - 1]!;
    kept.push([from, edge - 1]);
    from = edge;
  }
  const once = <T>(all: T[]) =>
    kept.length
      ? ([] as T[]).concat(...kept.map((span) => all.slice(...span)), all.slice(from))
      : all;
  return { keys: once(keys), sizes: once(sizes), rows: numbersIn(text.rows) };
}

/** Shares changes out among the pages that begin at `starts`. The first page takes what precedes it. */
export function shareOut(changes: KeyList, starts: PageStart[]): [page: number, share: KeyList][] {
  const { keys, rows } = changes;
  const offsets = startsOf(changes);
  const entryAt = (position: number): PageStart => [
    keys[firstPast(0, offsets.length, (at) => offsets[at]! > position) - 1]!,
    Math.abs(rows[position]!),
  ];
  const shares: [number, KeyList][] = [];
  for (let from = 0; from < rows.length;) {
    const entry = entryAt(from);
    const next = firstPast(1, starts.length, (page) => comparePageStarts(starts[page]!, entry) > 0);
    const limit = starts[next];
    const below = limit
      ? firstPast(from, rows.length, (at) => comparePageStarts(entryAt(at), limit) >= 0)
      : rows.length;
    shares.push([next - 1, cut(changes, from, below)]);
    from = below;
  }
  return shares;
}
