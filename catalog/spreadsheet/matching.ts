// Decides where each column goes, until the collector says otherwise.
import { sortBy } from 'es-toolkit';

import { LIMITS } from '@/constants/limits';
import { giveWay } from '@/utils/job';

import { sameName } from '../template/naming';
import { fieldWithRole, isSingleRole, rolesFor } from '../template/roles';
import type { FieldDef, FieldType, Role } from '../types';
import { isCode } from './amounts';
import { meaningOf, headingKey, namesTitles, standsFor } from './meanings';
import { fileNamesIn, isStoredName } from './pictures';
import { fitsEveryCell, proposeType } from './proposal';
import { canBeImported } from './readCell';
import { readColumn, styleOf, type Context } from './readColumn';
import type { Column } from './table';

export type Destination =
  | { kind: 'field'; fieldId: string }
  | { kind: 'new'; type: FieldType; role: Role | null }
  /** The label of the location in the column before it. */
  | { kind: 'label' }
  /** It says which collection each row goes to. */
  | { kind: 'status' }
  | { kind: 'skip' };

export type Destinations = Map<Column, Destination>;

/** A new collection also gets a photos field and a notes field, and any other may need notes. */
const ROOM_KEPT = 2;

export const labelHeading = (locationName: string): string => `${locationName} label`;

function labelsAfter(columns: Column[]): [place: Column, label: Column][] {
  return columns.slice(1).flatMap((label, at) => {
    const place = columns[at]!;
    const follows = label.index === place.index + 1;
    return follows && sameName(label.heading, labelHeading(place.heading)) ? [[place, label]] : [];
  });
}

const byRemoteness = (columns: Column[]) =>
  sortBy(columns, [({ heading }) => meaningOf(heading)?.remoteness ?? Infinity]);

async function suits(column: Column, field: FieldDef, isByName: boolean, context: Context) {
  // Web addresses stay links, whatever their column is called.
  if (field.type === 'photos') return (await proposeType(column, context)) !== 'url';
  if (isByName) return true;
  const { style } = await styleOf(column, field.type, undefined, context);
  const { misfits, foreign } = await readColumn(column, field, style, context);
  return misfits + foreign <= column.distinct.length / 2 || field.role === 'boxNumber';
}

/** From the surest. */
const MATCHES: ((column: Column, field: FieldDef) => boolean)[] = [
  (column, field) => sameName(column.name, field.name),
  (column, field) => headingKey(column.heading) === headingKey(field.name),
  (column, field) => {
    const meaning = meaningOf(column.heading);
    return (
      meaning !== undefined && meaning.usual.role !== 'variant' && standsFor(meaning.usual, field)
    );
  },
];

async function matchFields(columns: Column[], fields: FieldDef[], context: Context) {
  const matched = new Map<Column, FieldDef>();
  for (const matches of MATCHES) {
    for (const column of byRemoteness(columns).filter((each) => !matched.has(each))) {
      await giveWay(context.job);
      const taken = new Set(matched.values());
      const field = fields.find((each) => !taken.has(each) && matches(column, each));
      if (field && (await suits(column, field, matches !== MATCHES.at(-1), context))) {
        matched.set(column, field);
      }
    }
  }
  return matched;
}

const namesStoredFiles = ({ distinct }: Column) =>
  distinct.slice(0, 20).every((cell) => fileNamesIn(String(cell)).every(isStoredName));

async function proposeFields(columns: Column[], fields: FieldDef[], context: Context) {
  const proposed: Destinations = new Map();
  const takenRoles = new Set(fields.map(({ role }) => role));
  for (const column of byRemoteness(columns)) {
    const wanted = meaningOf(column.heading)?.usual.role ?? null;
    const isTaken = isSingleRole(wanted) && takenRoles.has(wanted);
    const type = await proposeType(column, context, !isTaken);
    const role = wanted && !isTaken && rolesFor(type).includes(wanted) ? wanted : null;
    takenRoles.add(role);
    const isOfOtherMedia = type !== 'photos' && namesStoredFiles(column);
    proposed.set(column, isOfOtherMedia ? { kind: 'skip' } : { kind: 'new', type, role });
  }
  return proposed;
}

/** Where no column has a title's usual name, the likeliest one of plain words is the title. */
function settleTitle(destinations: Destinations, fields: FieldDef[]): void {
  const field = fieldWithRole('title', fields);
  const isTitle = (to: Destination) =>
    to.kind === 'field' ? to.fieldId === field?.id : to.kind === 'new' && to.role === 'title';
  if ([...destinations.values()].some(isTitle)) return;
  const worded = [...destinations].flatMap(([column, to]) => {
    const first = column.distinct[0] ?? '';
    const isWords = /\p{L}/u.test(String(first)) && !isCode(first) && !meaningOf(column.heading);
    return to.kind === 'new' && to.type === 'text' && isWords ? [column] : [];
  });
  const column =
    worded.find(({ heading }) => namesTitles(heading)) ??
    worded.find(({ distinct, filled }) => distinct.length > filled / 2) ??
    worded[0];
  if (!column) return;
  const to: Destination = field
    ? { kind: 'field', fieldId: field.id }
    : { kind: 'new', type: 'text', role: 'title' };
  destinations.set(column, to);
}

export async function proposeDestinations(
  columns: Column[],
  fields: FieldDef[],
  context: Context,
): Promise<Destinations> {
  const labels = new Map<Column, Column>();
  for (const [place, label] of labelsAfter(columns)) {
    const isField = fields.some(({ name }) => sameName(name, label.name));
    if (!isField && (await fitsEveryCell(place, 'location', context))) labels.set(label, place);
  }
  const others = columns.filter((column) => !labels.has(column) && !column.isCounter);
  const matched = await matchFields(others, fields, context);
  const unmatched = others.filter((column) => !matched.has(column));
  const proposed = await proposeFields(unmatched, fields, context);
  for (const place of labels.values()) {
    if (!matched.has(place)) proposed.set(place, { kind: 'new', type: 'location', role: null });
  }

  const destinationOf = (column: Column): Destination => {
    if (column.isCounter) return { kind: 'skip' };
    const field = matched.get(column);
    if (!field) return proposed.get(column) ?? { kind: 'label' };
    return canBeImported(field.type) ? { kind: 'field', fieldId: field.id } : { kind: 'skip' };
  };
  const destinations = new Map(columns.map((column) => [column, destinationOf(column)]));
  settleTitle(destinations, fields);
  return destinations;
}

/** The columns to skip at first where there are too many. Those with a usual name are kept. */
export function surplusColumns(destinations: Destinations, fields: FieldDef[]): Column[] {
  const added = [...destinations].flatMap(([column, { kind }]) => (kind === 'new' ? [column] : []));
  const room = LIMITS.fields - fields.length;
  if (added.length <= room) return [];
  const usualFirst = sortBy(added, [({ heading }) => (meaningOf(heading) ? 0 : 1)]);
  return usualFirst.slice(Math.max(0, room - ROOM_KEPT));
}
