// An index is stored as consecutive pages, so that a write rewrites little and a read joins few.
import { firstPast } from '@/utils/lists';

import type { SortKey } from '../fields/rules';
import { emptyList, startsOf, type KeyList } from './keyList';

export const ROWS_PER_PAGE = 512;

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

/** Takes the pages in any order, and uses them up. */
export function joinPages(pages: KeyList[]): KeyList {
  pages.sort((one, other) => comparePageStarts(startOfPage(one), startOfPage(other)));
  // From the end, so that a key which fills several pages gathers in the first of them.
  for (let at = pages.length - 1; at > 0; at--) {
    const [{ keys, sizes }, next] = [pages[at - 1]!, pages[at]!];
    if (keys[keys.length - 1] !== next.keys[0]) continue;
    next.keys.shift();
    sizes[sizes.length - 1]! += next.sizes.shift()!;
  }
  const { keys, sizes, rows } = emptyList();
  return {
    keys: keys.concat(...pages.map((page) => page.keys)),
    sizes: sizes.concat(...pages.map((page) => page.sizes)),
    rows: rows.concat(...pages.map((page) => page.rows)),
  };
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
