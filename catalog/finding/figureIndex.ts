// The two indexes behind "the same figure". One key holds all that the rule compares, and starts
// with the title or with the barcode, so that namesakes are neighbours.
import type { IndexSource } from '../index/entries';
import {
  derivedFromList,
  rowsIn,
  spanStarting,
  startsOf,
  type KeyList,
  type KeySpan,
} from '../index/keyList';
import { fieldWithRole } from '../template/roles';
import type { FieldDef } from '../types';
import { LIKENESS_ROLES, keysOf, likenessReader, type FigureKeys } from './likeness';
import { Namesakes } from './namesakes';

export const LEADS = ['title', 'barcode'] as const;
export type Lead = (typeof LEADS)[number];

export const figureIndex = (lead: Lead): string => `figures by ${lead}`;

/** One key of an index, and its place there. */
export interface IndexedFigure {
  keys: FigureKeys;
  at: number;
}

// It sorts before every letter, so that Batman comes before Batman Beyond.
const GAP = '\t';

function sourceOf(lead: Lead, read: ReturnType<typeof likenessReader>): IndexSource {
  return {
    name: figureIndex(lead),
    valueIn({ values }) {
      const likeness = read(values);
      const { title, series, number, barcode, variant } = likeness;
      return likeness[lead] ? [title, series, number, barcode, variant].join('\0') : undefined;
    },
    entriesOf(entered: string) {
      const [title = '', series = '', number = '', barcode, variant] = entered.split('\0');
      const keys = keysOf({
        title: lead === 'title' ? title : '',
        series,
        number,
        barcode,
        variant,
      });
      const key = [keys[lead], keys.series, keys.number, keys.barcode, keys.variant].join(GAP);
      return { keys: keys[lead] ? [key] : [], phrase: null };
    },
  };
}

const sourcesByFields = new WeakMap<FieldDef[], IndexSource[]>();

/** The same objects for the same list, which tells the index writer that nothing is read anew. */
export function figureSources(fields: FieldDef[]): IndexSource[] {
  if (!sourcesByFields.has(fields)) {
    const read = likenessReader(fields);
    const leads = LEADS.filter((lead) => fieldWithRole(lead, fields));
    sourcesByFields.set(
      fields,
      leads.map((lead) => sourceOf(lead, read)),
    );
  }
  return sourcesByFields.get(fields)!;
}

function partPlayedBy({ role, name }: FieldDef): string {
  if (!role || !LIKENESS_ROLES.includes(role)) return '';
  return role === 'variant' ? `${role} ${name}` : role;
}

/** Whether a template's change alters the keys of items that it leaves as they are. */
export function changesFigureKeys(before: FieldDef[], after: FieldDef[]): boolean {
  return (
    before !== after &&
    after.some((field) =>
      before.some((old) => old.id === field.id && partPlayedBy(old) !== partPlayedBy(field)),
    )
  );
}

/** Its `title` is the lead, so keys that start with one barcode match as namesakes do. */
export function figureAt({ keys }: KeyList, at: number): IndexedFigure {
  const parts = (keys[at] as string).split(GAP);
  return {
    at,
    keys: {
      title: parts[0]!,
      series: parts[1]!,
      number: parts[2]!,
      barcode: parts[3]!,
      variant: parts[4]!,
    },
  };
}

export const rowsOf = (list: KeyList, { at }: IndexedFigure): number[] =>
  rowsIn(list, [at, at + 1]);

function figuresIn(list: KeyList, from: number, below: number): IndexedFigure[] {
  const figures: IndexedFigure[] = [];
  for (let at = from; at < below; at++) figures.push(figureAt(list, at));
  return figures;
}

/** What the keys with exactly this title or barcode start with. */
export const leadStart = (leadKey: string): string => leadKey + GAP;

export function figuresLedBy(list: KeyList, leadKey: string): IndexedFigure[] {
  return leadKey ? figuresIn(list, ...spanStarting(list, leadStart(leadKey))) : [];
}

const leadOf = (key: string) => key.slice(0, key.indexOf(GAP) + 1);
const leadAndSeriesOf = (key: string) => key.slice(0, key.indexOf(GAP, key.indexOf(GAP) + 1) + 1);

/** Visits each run of neighbouring keys that start alike. */
function forEachRun(
  keys: string[],
  [first, end]: KeySpan,
  startOf: (key: string) => string,
  visit: (start: string, from: number, below: number) => void,
): void {
  for (let from = first, below = first + 1; from < end; from = below++) {
    const start = startOf(keys[from]!);
    while (below < end && keys[below]!.startsWith(start)) below++;
    visit(start, from, below);
  }
}

function rowsAt(list: KeyList, places: Iterable<number>): number[] {
  const [starts, rows] = [startsOf(list), [] as number[]];
  for (const at of places)
    for (let row = starts[at]!; row < starts[at + 1]!; row++) rows.push(list.rows[row]!);
  return rows;
}

/** The rows that are the same figure as another row of the list. */
export const doubledRows = derivedFromList((list) => {
  const [keys, places] = [list.keys as string[], [] as number[]];
  function compareAll(_: string, from: number, below: number): void {
    if (below - from === 1) return void (list.sizes[from]! > 1 && places.push(from));
    const namesakes = new Namesakes(figuresIn(list, from, below));
    for (const figure of namesakes.entries) {
      if (list.sizes[figure.at]! > 1 || namesakes.sameAs(figure.keys).length > 1)
        places.push(figure.at);
    }
  }
  forEachRun(keys, [0, keys.length], leadOf, (lead, from, below) => {
    // A figure without a series sorts first, and may be the same as one of any series.
    if (below - from === 1 || keys[from]![lead.length] === GAP) compareAll(lead, from, below);
    else forEachRun(keys, [from, below], leadAndSeriesOf, compareAll);
  });
  return rowsAt(list, places);
});

/** As `spanStarting`, without its calls: it runs once for each figure of a shelf, with no JIT. */
function spanFrom(keys: string[], start: string, first: number): KeySpan {
  let from = first;
  for (let high = keys.length; from < high;) {
    const middle = (from + high) >>> 1;
    if (keys[middle]! < start) from = middle + 1;
    else high = middle;
  }
  let below = from;
  while (below < keys.length && keys[below]!.startsWith(start)) below++;
  return [from, below];
}

function findRowsAlsoIn(list: KeyList, other: KeyList): number[] {
  const places = new Set<number>();
  const isShorter = list.keys.length < other.keys.length;
  const [short, long] = isShorter ? [list, other] : [other, list];
  const [asked, keys] = [short.keys as string[], long.keys as string[]];
  forEachRun(asked, [0, asked.length], leadAndSeriesOf, (start, from, below) => {
    const lead = leadOf(start);
    const hasSeries = start.length > lead.length + 1;
    const open = spanFrom(keys, hasSeries ? lead + GAP : lead, 0);
    const placed: KeySpan = hasSeries ? spanFrom(keys, start, open[1]) : [0, 0];
    const count = open[1] - open[0] + placed[1] - placed[0];
    if (!count) return;
    if (count === 1 && below - from === 1 && asked[from] === keys[placed[0]] && hasSeries)
      return void places.add(isShorter ? from : placed[0]);
    const namesakes = new Namesakes(
      figuresIn(long, open[0], open[1]).concat(figuresIn(long, placed[0], placed[1])),
    );
    for (let at = from; at < below; at++) {
      const found = namesakes.sameAs(figureAt(short, at).keys);
      if (!isShorter) for (const figure of found) places.add(figure.at);
      else if (found.length) places.add(at);
    }
  });
  return rowsAt(list, places);
}

const rowsAlsoInEach = derivedFromList((list) =>
  derivedFromList((other) => findRowsAlsoIn(list, other)),
);

/** The list's rows that are the same figure as a row of the other. Kept while both lists are. */
export const rowsAlsoIn = (list: KeyList, other: KeyList): number[] => rowsAlsoInEach(list)(other);
