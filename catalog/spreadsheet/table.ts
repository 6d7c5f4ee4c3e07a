// Cuts the table out of a sheet, and keeps account of what that leaves out.
import { range } from 'es-toolkit';

import type { Job } from '@/utils/job';

import { clippedName, freeName } from '../template/naming';
import type { FieldDef } from '../types';
import { cellText, checkValueCount, isFilled, type Cell, type Sheet } from './cells';
import { inTurns } from './inTurns';
import { layoutOf } from './layout';
import { loneColumnOf } from './loneRows';
import { meaningOf } from './meanings';
import { isWebAddress } from './pictures';
import { rowKindsOf, type RowKind } from './rowKinds';

export interface Column {
  /** Its place in each row, from 0. */
  index: number;
  /** Fit for a field: not empty, not too long, and unlike the other columns' names. */
  name: string;
  /** As the header has it. */
  heading: string;
  /** The different filled cells, in the order they first appear. */
  distinct: Cell[];
  /** How often each of them does. */
  counts: number[];
  filled: number;
  /** It only numbers the rows. */
  isCounter: boolean;
}

export interface LeftOutRow {
  /** As a spreadsheet numbers it, from 1. */
  row: number;
  reason: Exclude<RowKind, 'figure' | 'header'>;
}

export interface Table {
  headerAt: number | null;
  columns: Column[];
  rows: Cell[][];
  rowNumbers: number[];
  leftOut: LeftOutRow[];
  emptyColumns: string[];
  /** What else the sheet holds, in words. */
  unread: string[];
}

export interface Cut {
  headerAt: number | null;
  /** By row number: whether the collector has put it back or taken it out. */
  isFigure: Record<number, boolean>;
}

/** A column to be, and where a row's cell comes from if not from its own place. */
interface Source {
  index: number;
  heading: string;
  cellAt?(row: Cell[], at: number, section: string): Cell | undefined;
}

const letterOf = (index: number): string =>
  (index < 26 ? '' : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** Addresses get a column of their own, unless the texts over them say nothing: "link", "link". */
function withLinks(own: Source, { rows, links }: Sheet, body: number[], spare: number): Source[] {
  const addresses = links?.get(own.index);
  if (!addresses) return [own];
  const textAt = (at: number) => cellText(rows[at]![own.index] ?? '');
  const isBare = (at: number) =>
    isWebAddress(textAt(at)) && addresses.get(at)?.includes(textAt(at)) !== false;
  const labelled = body.filter(
    (at) => addresses.has(at) && !isBare(at) && `mailto:${textAt(at)}` !== addresses.get(at),
  );
  if (!labelled.length) return [own];
  const labels = new Set(
    body
      .filter((at) => !isBare(at))
      .map(textAt)
      .filter(Boolean),
  );
  const isFiller = labels.size < 2 && body.length > 1 && !meaningOf(own.heading)?.usual.role;
  const link = (row: Cell[], at: number) =>
    addresses.get(at) ?? (isFiller ? row[own.index] : undefined);
  return isFiller
    ? [{ ...own, cellAt: link }]
    : [own, { index: spare + own.index, heading: `${own.heading} link`.trim(), cellAt: link }];
}

async function columnsOf(rows: Cell[][], sources: Source[], counters: Set<number>, job: Job) {
  const [columns, emptyColumns] = [[] as Column[], [] as string[]];
  let values = 0;
  for (const { index, heading } of sources) {
    const counts = new Map<Cell, number>();
    let filled = 0;
    await inTurns(rows, job, ({ [index]: cell }) => {
      if (!isFilled(cell)) return;
      counts.set(cell, (counts.get(cell) ?? 0) + 1);
      filled++;
    });
    checkValueCount((values += counts.size));
    const wanted = clippedName(heading).trim() || `Column ${letterOf(index)}`;
    if (filled) {
      const name = freeName(
        wanted,
        columns.map((column) => column.name),
      );
      const cells = { distinct: [...counts.keys()], counts: [...counts.values()], filled };
      columns.push({ index, name, heading, ...cells, isCounter: counters.has(index) });
    } else emptyColumns.push(wanted);
  }
  return { columns, emptyColumns };
}

/** `fields` are those of the collection that the rows are for. */
export async function tableOf(
  sheet: Sheet,
  { headerAt, isFigure }: Cut,
  fields: FieldDef[],
  job: Job = {},
): Promise<Table> {
  const layout = layoutOf(sheet, headerAt, fields);
  const [body, sections, leftOut] = [[] as number[], [] as string[], [] as LeftOutRow[]];
  const last = sheet.rows.findLastIndex((row) => row.length > 0);
  let [section, width] = ['', 0];
  await inTurns(await rowKindsOf(sheet, headerAt, layout, job), job, (found, at) => {
    const row = sheet.rows[at]!;
    width = Math.max(width, row.length);
    if (found === 'header' || at > last) return;
    const chosen = isFigure[at + 1];
    const kind = chosen ? 'figure' : chosen === false && found === 'figure' ? 'takenOut' : found;
    if (kind === 'heading')
      section = cellText(row[loneColumnOf(row, sheet)!]!).replace(/^[-=–—* ]+|[-=–—*: ]+$/g, '');
    if (kind !== 'figure') return void leftOut.push({ row: at + 1, reason: kind });
    body.push(at);
    sections.push(section);
  });

  const header = sheet.rows[headerAt ?? -1] ?? [];
  const sources = range(width).flatMap((index) => {
    const heading = cellText(header[index] ?? '').replace(/\s+/g, ' ');
    return withLinks({ index, heading }, sheet, body, width + 1);
  });
  if (section) {
    const { series: index = width } = layout;
    const cellAt = (row: Cell[], _: number, heading: string) => row[index] || heading;
    const own = sources.find((source) => source.index === index);
    if (own) own.cellAt = cellAt;
    else
      sources.splice(sources.findIndex((source) => source.index === layout.title) + 1, 0, {
        index,
        heading: 'Series',
        cellAt,
      });
  }

  const derived = sources.filter(({ cellAt }) => cellAt);
  const rows: Cell[][] = [];
  await inTurns(body, job, (at, place) => {
    const row = sheet.rows[at]!;
    const cells = derived.length ? [...row] : row;
    for (const source of derived)
      cells[source.index] = source.cellAt!(row, at, sections[place]!) ?? '';
    rows.push(cells);
  });
  const rowNumbers = body.map((at) => at + 1);
  const isMarked = body.some((at) => sheet.marked?.has(at));
  const unread = [...(sheet.unread ?? []), ...(isMarked ? ['Colours and strike-through'] : [])];
  return {
    headerAt,
    rows,
    rowNumbers,
    leftOut,
    unread,
    ...(await columnsOf(rows, sources, layout.counters, job)),
  };
}
