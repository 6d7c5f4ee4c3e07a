// The two indexes behind "the same figure". One key holds all that the rule compares, and starts
// with the title or with the barcode, so that namesakes are neighbours.
import type { IndexSource } from '../index/entries';
import { rowsIn, spanStarting, type KeyList } from '../index/keyList';
import { fieldWithRole } from '../template/roles';
import type { FieldDef } from '../types';
import { LIKENESS_ROLES, keysOf, likenessReader, type FigureKeys } from './likeness';

export const LEADS = ['title', 'barcode'] as const;
export type Lead = (typeof LEADS)[number];

export const figureIndex = (lead: Lead): string => `figures by ${lead}`;

/** One key of an index, and its place there. */
export interface IndexedFigure {
  keys: FigureKeys;
  at: number;
}

// It sorts before every letter, so that Batman comes before Batman Beyond.
export const GAP = '\t';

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

export function figuresIn(list: KeyList, from: number, below: number): IndexedFigure[] {
  const figures: IndexedFigure[] = [];
  for (let at = from; at < below; at++) figures.push(figureAt(list, at));
  return figures;
}

/** What the keys with exactly this title or barcode start with. */
export const leadStart = (leadKey: string): string => leadKey + GAP;

export function figuresLedBy(list: KeyList, leadKey: string): IndexedFigure[] {
  return leadKey ? figuresIn(list, ...spanStarting(list, leadStart(leadKey))) : [];
}
