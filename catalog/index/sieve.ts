// Narrows a collection's rows by one condition after another, without building a set for any.
import { startsOf, type KeyList, type KeySpan } from './keyList';

const RULED_OUT = 255;
const SINGLED_OUT = 254;

export class Sieve {
  /** By row: how many conditions it has met. */
  private readonly marks: Uint8Array;
  private conditions = 0;
  private admitted = 0;

  /** `remaining` counts the rows that have met every finished condition. */
  constructor(
    lastRow: number,
    public remaining: number,
  ) {
    this.marks = new Uint8Array(lastRow + 1);
  }

  /** No further row can meet the condition under way. */
  get isFull(): boolean {
    return this.admitted === this.remaining;
  }

  /** It has met the finished conditions, and not yet the one under way. */
  awaits(row: number): boolean {
    return this.marks[row] === this.conditions;
  }

  /** The rows that await. With `among`, which must all await, only those that are in both. */
  awaiting(rows: number[], among?: number[]): number[] {
    const { marks, conditions } = this;
    const found: number[] = [];
    const wanted = among ? SINGLED_OUT : conditions;
    if (among) for (let at = 0; at < among.length; at++) marks[among[at]!] = SINGLED_OUT;
    for (let at = 0; at < rows.length; at++) if (marks[rows[at]!] === wanted) found.push(rows[at]!);
    if (among) for (let at = 0; at < among.length; at++) marks[among[at]!] = conditions;
    return found;
  }

  admitRows(rows: ArrayLike<number>, from = 0, below = rows.length): void {
    const { marks, conditions } = this;
    let { admitted } = this;
    for (let at = from; at < below; at++) {
      const row = rows[at]!;
      if (marks[row] !== conditions) continue;
      marks[row] = conditions + 1;
      admitted++;
    }
    this.admitted = admitted;
  }

  admit(list: KeyList, [from, below]: KeySpan): void {
    const starts = startsOf(list);
    this.admitRows(list.rows, starts[from], starts[below]);
  }

  /** Ends the condition: only the rows admitted since the last one remain. */
  finish(): void {
    this.conditions++;
    this.remaining = this.admitted;
    this.admitted = 0;
  }

  /** A whole condition, which only the listed rows meet. */
  keep(rows: ArrayLike<number>): void {
    this.admitRows(rows);
    this.finish();
  }

  /** A whole condition, which the listed rows fail. */
  exclude(rows: ArrayLike<number>): void {
    for (let at = 0; at < rows.length; at++) {
      const row = rows[at]!;
      if (!this.awaits(row)) continue;
      this.marks[row] = RULED_OUT;
      this.remaining--;
    }
  }

  /** The remaining rows in their own order, and where each of the ascending `edges` now falls. */
  sift(rows: Int32Array, edges: number[]): { rows: Int32Array; edges: number[] } {
    if (this.remaining === rows.length) return { rows, edges };
    const { marks, conditions, remaining } = this;
    const kept = new Int32Array(remaining);
    const moved: number[] = [];
    for (let edge = 0, at = 0, count = 0; edge <= edges.length; edge++) {
      const below = count < remaining ? (edges[edge] ?? rows.length) : 0;
      for (; at < below; at++) if (marks[rows[at]!] === conditions) kept[count++] = rows[at]!;
      if (edge < edges.length) moved.push(count);
    }
    return { rows: kept, edges: moved };
  }
}
