// A set of row numbers as one byte each, so that a changed copy of 100,000 costs next to nothing.

export interface RowMarks {
  readonly marks: Uint8Array;
  readonly count: number;
}

export const NO_ROWS: RowMarks = { marks: new Uint8Array(0), count: 0 };

export const isMarked = ({ marks }: RowMarks, seq: number): boolean => marks[seq] === 1;

export function withRowsMarked(rows: RowMarks, seqs: ArrayLike<number>, isOn: boolean): RowMarks {
  let length = rows.marks.length;
  for (let at = 0; at < seqs.length; at++) if (seqs[at]! >= length) length = seqs[at]! + 1;
  const marks = new Uint8Array(length);
  marks.set(rows.marks);
  const mark = Number(isOn);
  let { count } = rows;
  for (let at = 0; at < seqs.length; at++) {
    const seq = seqs[at]!;
    count += mark - marks[seq]!;
    marks[seq] = mark;
  }
  return { marks, count };
}

/** False for no rows. */
export function areAllMarked({ marks, count }: RowMarks, seqs: ArrayLike<number>): boolean {
  if (!seqs.length || seqs.length > count) return false;
  for (let at = 0; at < seqs.length; at++) if (!marks[seqs[at]!]) return false;
  return true;
}

export function countMarked({ marks }: RowMarks, seqs: ArrayLike<number>): number {
  let count = 0;
  for (let at = 0; at < seqs.length; at++) count += marks[seqs[at]!] ?? 0;
  return count;
}

/** Ascending. */
export function markedRows({ marks }: RowMarks): number[] {
  const seqs: number[] = [];
  for (let seq = marks.indexOf(1); seq >= 0; seq = marks.indexOf(1, seq + 1)) seqs.push(seq);
  return seqs;
}
