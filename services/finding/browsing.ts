// Answers a query with its row numbers and a bounded window of the rows themselves.
import { uniq } from 'es-toolkit';

import { withExactFirst } from '@/catalog/order/exactFirst';
import { withSql, type Sql } from '@/db/connection';
import type { ItemRow } from '@/db/items';
import { findUnkeptRows, isWorthKeeping, keepSomeRows, recallRows } from '@/db/keptRows';
import { readSortedIndexes } from '@/db/order';
import { runQuery, type ItemQuery, type QueryResult } from '@/db/query';
import { giveWay, stopIfCancelled, type Job } from '@/utils/job';
import { observable } from '@/utils/observable';

export type { ItemQuery, ItemRow };

/** A phone's screenful of rows, and a few beyond. */
export const PAGE_SIZE = 16;
export const KEPT_PAGES = 16;

type Pages = ReadonlyMap<number, (ItemRow | null)[]>;

const pageOf = (index: number) => Math.floor(index / PAGE_SIZE);

export class RowWindow {
  readonly pages = observable<Pages>(new Map());
  /** The row most recently asked for, which is where the collector is looking. */
  private focus = 0;
  private readonly loading = new Map<number, Promise<void>>();

  private readonly holds = new Set<{ index: number }>();

  constructor(
    private readonly collectionId: string,
    private readonly seqs: Int32Array,
  ) {}

  rowAt(index: number): ItemRow | undefined {
    return this.pages.get().get(pageOf(index))?.[index % PAGE_SIZE] ?? undefined;
  }

  /** Loads the row's page, and the next one when the row is near an edge. */
  async reach(index: number): Promise<void> {
    this.focus = index;
    const margin = PAGE_SIZE / 2 - 1;
    const wanted = [index, index - margin, index + margin].filter(
      (near) => near >= 0 && near < this.seqs.length,
    );
    await this.load(wanted);
  }

  /**
   * Keeps a mounted cell's page until the returned function is called. The list parks spare cells
   * at rows far away, so the row asked for last does not always say what is on screen.
   */
  hold(index: number): () => void {
    const hold = { index };
    this.holds.add(hold);
    return () => void this.holds.delete(hold);
  }

  get heldRows(): number[] {
    return [...this.holds].map(({ index }) => index);
  }

  /** Loads the pages of rows that are about to be shown, leaving out any parked far from the rest. */
  async preload(indexes: number[], inTurn = withSql): Promise<void> {
    if (!this.seqs.length) return;
    const wanted = (indexes.length ? indexes : [0])
      .map((index) => Math.min(index, this.seqs.length - 1))
      .sort((one, other) => one - other);
    this.focus = wanted[Math.floor(wanted.length / 2)]!;
    await this.load(wanted, inTurn);
  }

  private isHeld(page: number): boolean {
    return this.heldRows.some((index) => pageOf(index) === page);
  }

  private distanceTo(page: number): number {
    return Math.abs(page - pageOf(this.focus));
  }

  private async read(sql: Sql, asked: number[]): Promise<void> {
    // A fling leaves requests behind for pages that are long gone.
    const pages = asked.filter(
      (page) => this.distanceTo(page) < KEPT_PAGES / 2 || this.isHeld(page),
    );
    if (!pages.length) return;
    const seqs = pages.map((page) => this.seqs.subarray(page * PAGE_SIZE, (page + 1) * PAGE_SIZE));
    const rows = await recallRows(
      sql,
      this.collectionId,
      seqs.flatMap((some) => [...some]),
    );
    const fresh = pages.map((page, at) => [page, rows.splice(0, seqs[at]!.length)] as const);
    const nearestFirst = [...this.pages.get(), ...fresh].sort(
      ([one], [other]) => this.distanceTo(one) - this.distanceTo(other),
    );
    this.pages.set(
      new Map(nearestFirst.filter(([page], place) => place < KEPT_PAGES || this.isHeld(page))),
    );
  }

  /** The pages that nobody has asked for yet are read in one trip. */
  private async load(indexes: number[], inTurn = withSql): Promise<void> {
    const missing = uniq(indexes.map(pageOf)).filter((page) => !this.pages.get().has(page));
    const unasked = missing.filter((page) => !this.loading.has(page));
    if (unasked.length) {
      const loading = inTurn((sql) => this.read(sql, unasked)).finally(() =>
        unasked.forEach((page) => this.loading.delete(page)),
      );
      for (const page of unasked) this.loading.set(page, loading);
    }
    await Promise.all(missing.flatMap((page) => this.loading.get(page) ?? []));
  }
}

export interface Listing extends QueryResult {
  /** What this listing answers. */
  query: ItemQuery;
  rows: RowWindow;
}

export function listingOf(query: ItemQuery, result: QueryResult): Listing {
  const { seqs, groups } = withExactFirst(result);
  const rows = new RowWindow(query.template.collection.id, seqs);
  return { ...result, seqs, groups, query, rows };
}

/** Resolves with the `shown` rows loaded, so that the list never flashes empty. Null while it is hidden. */
export function browse(
  query: ItemQuery,
  shown: number[] | null = [],
  signal?: AbortSignal,
): Promise<Listing> {
  return withSql(async (sql) => {
    // A later keystroke has made this one moot.
    stopIfCancelled({ signal });
    const listing = listingOf(query, await runQuery(sql, query));
    stopIfCancelled({ signal });
    // In the same turn, so that no write, such as that of the sort itself, comes before the rows.
    if (shown) await listing.rows.preload(shown, (read) => read(sql));
    return listing;
  });
}

/** Reads what the collection's next listings will need, a little at a time between other work. */
export async function readListAhead({ template, order }: ItemQuery, job: Job = {}): Promise<void> {
  const { id } = template.collection;
  let left = await withSql(async (sql) => {
    if (!(await isWorthKeeping(sql, id))) return [];
    await readSortedIndexes(sql, template, order);
    return findUnkeptRows(sql, id);
  });
  while (left.length) {
    await giveWay(job);
    left = await withSql((sql) => keepSomeRows(sql, id, left));
  }
}
