// What every kind of file is reduced to.
import { decode } from 'html-entities';

import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/utils/errors';
import type { Job } from '@/utils/job';
import { cleanText, thousands } from '@/utils/words';

import { plainNumber } from '../values/numbers';
import type { OwnTemplate } from './workbook/ownTemplate';

/** A workbook's number that has more to say than its value. Equal ones are one object. */
export class Amount {
  constructor(
    readonly value: number,
    /** The sign or code of its format's currency, or ''. */
    readonly mark: string,
    private readonly shown: string,
    /** A formula's result under no format, with as many decimals as the arithmetic left. */
    readonly isInexact: boolean,
  ) {}

  toString(): string {
    return this.shown;
  }
}

/** Trimmed text, or a number that a workbook stores as one. An empty cell is ''. */
export type Cell = string | number | Amount;

/** Rows and columns count from 0. All but `rows` comes from workbooks only. */
export interface Sheet {
  /** In the places they have in the file, each without its trailing empty cells. */
  rows: Cell[][];
  /** This app wrote it: the first row is the header, and every other an item. */
  isOwn?: boolean;
  /** Rows whose formulas add up other rows. */
  summaries?: Set<number>;
  /** Rows that start bold, coloured or merged across. */
  standingOut?: Set<number>;
  /** Rows with a cell that is coloured or struck through. */
  marked?: Set<number>;
  calculatedColumns?: Set<number>;
  /** The address behind a cell, by column and then by row. */
  links?: Map<number, Map<number, string>>;
  /** What else it holds, in words. */
  unread?: string[];
}

export interface SheetChoice {
  sheetAt: number;
  /** Of a text file. Left out, it is worked out. */
  separator?: string;
}

export interface Spreadsheet {
  /** A text file has one sheet, without a name. */
  sheetNames: string[];
  /** Of a text file, as it was worked out. */
  separator?: string;
  own?: OwnTemplate;
  read(choice: SheetChoice, job: Job): Promise<Sheet>;
}

export const isFilled = (cell: Cell | undefined): cell is Cell => cell !== undefined && cell !== '';

/** Text that a website escaped is the text it stands for. */
export function typedCell(written: string, isExact = false): string {
  const text = written.includes('\r') && !isExact ? written.replace(/\r\n?/g, '\n') : written;
  return cleanText(!isExact && text.includes('&') ? decode(text, { scope: 'strict' }) : text);
}

export function cellText(cell: Cell): string {
  const text = String(cell);
  return typeof cell === 'number' && text.includes('e') ? plainNumber(cell) : text;
}

export const rowText = (row: Cell[]): string => row.filter(isFilled).map(cellText).join(' · ');

const PLACEHOLDER =
  /^(?:#?n\/a|n\.a\.?|na|nan|null|#(?:div\/0|value|ref|num)!|#name\?|[$€£]? *[-–—]+ *€?|0000-00-00(?: 00:00:00)?)$/i;

/** Stands for "nothing" in a column of numbers or dates. */
export const isPlaceholder = (cell: Cell): boolean =>
  typeof cell === 'string' && PLACEHOLDER.test(cell);

/** For a cell that holds something. */
export function checkPlace({ row, col }: { row: number; col: number }): void {
  if (row < LIMITS.sheetRows && col < LIMITS.sheetColumns) return;
  throw new Refusal(
    row < LIMITS.sheetRows
      ? `A spreadsheet can have up to ${LIMITS.sheetColumns} columns, and row ${thousands(row + 1)} has more. Delete the columns you do not need.`
      : `A spreadsheet can have up to ${thousands(LIMITS.sheetRows)} rows, and this one has more. Split it into smaller files.`,
  );
}

const MAKE_IT_SMALLER = 'Delete the columns you do not need, or split it into smaller files.';

export const tooMuchText = (): Refusal =>
  new Refusal(
    `A spreadsheet can hold up to ${LIMITS.sheetBytes / 2 ** 20} MB of text. Split this one into smaller files.`,
  );

export function checkValueCount(count: number): void {
  if (count <= LIMITS.sheetValues) return;
  throw new Refusal(
    `A spreadsheet can have up to ${thousands(LIMITS.sheetValues)} different values, and this one has more. ${MAKE_IT_SMALLER}`,
  );
}

/** Refuses a sheet as soon as it outgrows what a phone can hold. */
export class SheetRoom {
  private cells = 0;
  private characters = 0;

  take(cells: number, characters: number): void {
    if ((this.characters += characters) > LIMITS.sheetBytes) throw tooMuchText();
    if ((this.cells += cells) <= LIMITS.sheetCells) return;
    throw new Refusal(
      `A spreadsheet can have up to ${thousands(LIMITS.sheetCells)} cells, and this one has more. ${MAKE_IT_SMALLER}`,
    );
  }
}
