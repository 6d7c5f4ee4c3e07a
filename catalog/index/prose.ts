// The word index of long notes has millions of rows. Its words are read at once, and its rows a page
// at a time as searches need them.
import { startsOf, type KeyList } from './keyList';

export class Prose {
  /** Only the rows of the pages that are held are filled in. */
  readonly list: KeyList;
  /** Where each page's rows start, and after the last page where they end. */
  private readonly edges = [0];
  private readonly isHeld: Uint8Array;

  constructor(
    words: Omit<KeyList, 'rows'>,
    private readonly pages: { id: number; rowCount: number }[],
  ) {
    for (const { rowCount } of pages) this.edges.push(this.edges.at(-1)! + rowCount);
    // Readers only index and slice it, and its memory is not touched until it is filled.
    this.list = { ...words, rows: new Int32Array(this.edges.at(-1)!) as unknown as number[] };
    this.isHeld = new Uint8Array(pages.length);
  }

  /** The pages that hold the rows of these ascending words, and are not held yet. */
  missingPages(words: number[]): number[] {
    const { edges, isHeld } = this;
    const starts = startsOf(this.list);
    const missing: number[] = [];
    for (let at = 0, page = 0; at < words.length; at++) {
      const start = starts[words[at]!]!;
      const end = starts[words[at]! + 1]!;
      while (edges[page + 1]! <= start) page++;
      for (; edges[page]! < end; page++) if (!isHeld[page]) missing.push(page);
    }
    return missing;
  }

  idOf(page: number): number {
    return this.pages[page]!.id;
  }

  hold(page: number, rows: number[]): void {
    (this.list.rows as unknown as Int32Array).set(rows, this.edges[page]);
    this.isHeld[page] = 1;
  }
}

/** The commonest of the words, enough of them to hold about `wanted` rows between them. */
export function commonestAmong(words: number[], { sizes }: KeyList, wanted: number): number[] {
  const ascending = new Int32Array(words.length);
  for (let at = 0; at < words.length; at++) ascending[at] = sizes[words[at]!]!;
  ascending.sort();
  let [rarest, held] = [ascending.length, 0];
  while (rarest > 0 && held < wanted) held += ascending[--rarest]!;
  const least = ascending[rarest]!;
  return words.filter((word) => sizes[word]! >= least);
}
