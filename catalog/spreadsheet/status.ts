// A column that says whether each figure is owned, wanted or sold.
import { sumBy } from 'es-toolkit';

import type { Job } from '@/utils/job';

import { KINDS } from '../collection/kinds';
import { fold, wordsIn } from '../finding/folding';
import { sameName } from '../template/naming';
import type { CollectionKind, Template } from '../types';
import type { Cell } from './cells';
import type { ColumnChoices } from './columns';
import { inTurns } from './inTurns';
import { namesStatus } from './meanings';
import type { Target } from './plan';
import type { Column, Table } from './table';

interface Status {
  kind: CollectionKind;
  /** It says more than its collection will, so it is kept in the notes. */
  saysMore?: boolean;
}

const MOST_STATUSES = 12;
const STATUSES: [RegExp, Status][] = [
  [/^(?:owned|own|have|got|got it|(?:in )?collection|besitz|vorhanden)$/, { kind: 'owned' }],
  [
    /^(?:want(?:ed|s)?|wish(?:ed)?|(?:wish|want) ?list|need(?:ed)?|iso|wunsch(?:liste)?|gesucht)$/,
    { kind: 'wishlist' },
  ],
  [/^(?:sold|verkauft|vendu|vendido)$/, { kind: 'sold' }],
  [/^(?:for (?:sale|trade)|selling|lent)$/, { kind: 'owned', saysMore: true }],
  [/^(?:(?:pre ?)?order(?:ed)?|on order|grail)$/, { kind: 'wishlist', saysMore: true }],
  [/^(?:traded|gifted|given away)$/, { kind: 'sold', saysMore: true }],
];

function statusOf(cell: Cell): Status | undefined {
  const words = wordsIn(fold(String(cell))).join(' ');
  return STATUSES.find(([pattern]) => pattern.test(words))?.[1];
}

/** Its collection says it all. Any other is kept in the notes. */
export function isPlainStatus(cell: Cell): boolean {
  const status = statusOf(cell);
  return Boolean(status && !status.saysMore);
}

/** A column that the collection has a field for stays that field's, and a checklist takes every row. */
export function findStatusColumn(
  columns: Column[],
  { collection, fields }: Template,
): Column | undefined {
  if (collection.kind === 'checklist') return undefined;
  return columns.find(({ distinct, heading, name }) => {
    if (distinct.length > MOST_STATUSES || fields.some((field) => sameName(field.name, name)))
      return false;
    const kinds = distinct.map((cell) => statusOf(cell)?.kind);
    const known = sumBy(kinds, (kind) => Number(Boolean(kind)));
    if (namesStatus(heading)) return known >= distinct.length / 2;
    return known === distinct.length && kinds.includes('owned') && new Set(kinds).size > 1;
  });
}

/** The rows for one collection. Without a kind, it keeps the one that it has or that its name suggests. */
export interface RowsOfKind {
  kind?: CollectionKind;
  table: Table;
  columns: ColumnChoices;
}

/** Divides the rows by their status. The first are for the collection that the import is for. */
export async function divideByStatus(
  table: Table,
  status: Column | undefined,
  { template, isNew }: Target,
  chosen: ColumnChoices,
  job: Job,
): Promise<RowsOfKind[]> {
  const destination = status && (chosen[status.index]?.destination ?? { kind: 'status' as const });
  if (!status || destination?.kind !== 'status') return [{ table, columns: chosen }];

  const ownKind = template.collection.kind;
  const kindOf = new Map(status.distinct.map((cell) => [cell, statusOf(cell)?.kind]));
  const tables = new Map(
    KINDS.map((kind): [CollectionKind, Table] => [kind, { ...table, rows: [], rowNumbers: [] }]),
  );
  await inTurns(table.rows, job, (row, at) => {
    const own = tables.get(kindOf.get(row[status.index] ?? '') ?? ownKind)!;
    own.rows.push(row);
    own.rowNumbers.push(table.rowNumbers[at]!);
  });

  const held = KINDS.filter((kind) => tables.get(kind)!.rows.length);
  const first = isNew ? (held[0] ?? ownKind) : ownKind;
  const columns = { ...chosen, [status.index]: { destination } };
  return [first, ...held.filter((kind) => kind !== first)].map((kind) => ({
    kind,
    table: tables.get(kind)!,
    columns,
  }));
}
