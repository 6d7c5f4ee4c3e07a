// The shape of each record in a backup. The editor's rules are left out on purpose: one that is
// tightened later must not strand an older backup. A schema library takes seconds over 100,000 records.
import { isNotNil, isPlainObject, mapValues, pickBy } from 'es-toolkit';

import { LIMITS } from '@/constants/limits';
import { TINT_NAMES } from '@/constants/tints';
import { cleanText } from '@/utils/words';

import { isInstant } from '../values/calendar';
import type { Draft } from '../editor/drafts';
import type { SketchInProgress } from '../media/strokes';
import { KINDS, kindProposedFor } from '../collection/kinds';
import { FIELD_TYPES, rulesOf } from '../fields';
import { isNumber, isString } from '../fields/rules';
import { isCurrencyCode } from '../values/numbers';
import { ROLES } from '../template/roles';
import type {
  Collection,
  CollectionKind,
  FieldDef,
  Item,
  MarkStroke,
  Marks,
  Media,
} from '../types';
import { upgradeView, type FirstChoices, type FirstField } from './upgrade';
import type { Counts } from './format';
import { isFilter, type Filters } from '../finding/filters';
import type { Arrangement, SavedView, SortChoice, View } from '../order/views';

/** Gives undefined for a value of the wrong shape. */
type Reader<T> = (raw: unknown) => T | undefined;
type Shape<T> = { [K in keyof T]-?: Reader<T[K]> };

const when =
  <T>(test: (raw: unknown) => raw is T): Reader<T> =>
  (raw) =>
    test(raw) ? raw : undefined;
const oneOf = <const T>(choices: readonly T[]) =>
  when((raw): raw is T => choices.includes(raw as T));
/** May be left out, but not be wrong. */
const optional =
  <T, const F>(read: Reader<T>, fallback: F): Reader<T | F> =>
  (raw) =>
    raw === undefined || raw === null ? fallback : read(raw);
/** Not worth losing its record for. */
const minor =
  <T, const F>(read: Reader<T>, fallback: F) =>
  (raw: unknown): T | F =>
    read(raw) ?? fallback;

function listOf<T>(read: Reader<T>): Reader<T[]> {
  return (raw) => {
    const list = Array.isArray(raw) ? raw.map(read) : [undefined];
    return list.includes(undefined) ? undefined : (list as T[]);
  };
}

/** Those of the shape's properties that are there and readable. */
function someOf<T>(shape: Shape<T>, raw: unknown): Partial<T> {
  const found: Partial<T> = {};
  for (const key in shape) {
    const value = shape[key]((raw as Partial<T> | null | undefined)?.[key]);
    if (value !== undefined) found[key] = value;
  }
  return found;
}

function recordOf<T>(shape: Shape<T>): Reader<T> {
  const size = Object.keys(shape).length;
  return (raw) => {
    const found = someOf(shape, raw);
    return Object.keys(found).length === size ? (found as T) : undefined;
  };
}

const text = when(isString);
const texts = listOf(text);
const number = when(isNumber);
const yesOrNo = oneOf([true, false]);
const name = (raw: unknown) => (isString(raw) && cleanText(raw)) || undefined;
/** The database orders timestamps as text, so all must be spelled alike. */
const instant = (raw: unknown) => (isInstant(raw) ? new Date(raw).toISOString() : undefined);
/** Its entries are checked against the template. */
const byFieldId = <T>(raw: unknown) =>
  isPlainObject(raw) ? (raw as Record<string, T>) : undefined;
const isColor = rulesOf({ type: 'color' }).isValue as (raw: unknown) => raw is string;
const direction = oneOf(['asc', 'desc']);
const viewMode = oneOf(['list', 'grid', 'table']);
const sort = listOf(recordOf<SortChoice>({ id: text, direction }));

const collection = recordOf<Omit<Collection, 'kind'> & { kind: CollectionKind | null }>({
  id: text,
  name,
  kind: minor(oneOf(KINDS), null),
  coverMediaId: minor(text, null),
  createdAt: instant,
  updatedAt: instant,
});

const choices = recordOf<FirstChoices>({
  titleFieldId: minor(text, null),
  sortFieldId: minor(text, null),
  sortDir: minor(direction, 'desc'),
  thenFieldId: minor(text, null),
  thenDir: minor(direction, 'asc'),
  viewMode: minor(viewMode, 'list'),
  tableFieldIds: minor(texts, []),
});

const ARRANGEMENT: Shape<Arrangement> = {
  sort,
  isGrouped: yesOrNo,
  ignoresArticles: yesOrNo,
  viewMode,
  gridSize: oneOf(['large', 'small']),
  tableFieldIds: texts,
};

/** One that has lost a filter would show other items under its name, so it goes whole. */
const savedView = recordOf<SavedView>({
  ...ARRANGEMENT,
  name,
  filters: (raw) =>
    isPlainObject(raw) && Object.values(raw).every(isFilter) ? (raw as Filters) : undefined,
});

const VIEW: Shape<View> = {
  ...ARRANGEMENT,
  recentSorts: listOf(sort),
  savedViews: (raw) =>
    Array.isArray(raw) ? raw.flatMap((one) => savedView(one) ?? []) : undefined,
};

export interface CollectionRecord extends Collection {
  titleFieldId: string | null;
  view: View;
  counts: Counts | null;
}

const counts = recordOf<Counts>({ items: number, drafts: number });

export const readCollection: Reader<CollectionRecord> = (raw) => {
  const [own, chosen] = [collection(raw), choices(raw)];
  if (!own || !chosen) return undefined;
  const view = { ...upgradeView(chosen), ...someOf(VIEW, (raw as { view?: unknown }).view) };
  return {
    ...own,
    kind: own.kind ?? kindProposedFor(own.name),
    titleFieldId: chosen.titleFieldId,
    view,
    counts: counts((raw as { counts?: unknown }).counts) ?? null,
  };
};

const firstField = recordOf<FirstField>({
  id: text,
  collectionId: text,
  name,
  type: oneOf(FIELD_TYPES),
  order: number,
  required: minor(yesOrNo, false),
  showInList: minor(yesOrNo, false),
  searchable: minor(yesOrNo, false),
  options: optional(texts, []),
  min: optional(number, 0),
  max: optional(number, 10),
  step: optional(number, 1),
  decimals: optional(oneOf([...Array(LIMITS.numberDigits + 1).keys()]), 0),
});

const FIELD_ADDITIONS: Shape<Omit<FieldDef, keyof FirstField>> = {
  role: oneOf([...ROLES, null]),
  isMoney: yesOrNo,
  currency: when((raw): raw is string => isString(raw) && isCurrencyCode(raw)),
  optionColors: listOf(minor(oneOf(TINT_NAMES), null)),
  chooseOne: yesOrNo,
  sortsAlphabetically: yesOrNo,
};

/** What format 1 lacks is there only where the backup gives it. */
export type FieldRecord = FirstField & Partial<FieldDef>;

export const readField: Reader<FieldRecord> = (raw) => {
  const field = firstField(raw);
  if (!field) return undefined;
  const hasNoSteps = field.step <= 0 || field.max <= field.min;
  if (rulesOf(field).settings === 'range' && hasNoSteps) return undefined;
  return { ...field, ...someOf(FIELD_ADDITIONS, raw) };
};

export const readItem = recordOf<Item>({
  id: text,
  collectionId: text,
  values: byFieldId,
  createdAt: instant,
  updatedAt: instant,
});

const strokes = listOf(
  recordOf<MarkStroke>({ points: listOf(number), width: number, color: when(isColor) }),
);

const marks = recordOf<Marks>({ strokes, isHidden: minor(yesOrNo, false) });

export const readMedia = recordOf<Media>({
  id: text,
  itemId: text,
  kind: oneOf(['photo', 'video', 'sketch', 'audio']),
  localUri: text,
  thumbUri: minor(text, null),
  mime: text,
  bytes: number,
  width: minor(number, null),
  height: minor(number, null),
  durationMs: minor(number, null),
  caption: minor(text, null),
  marks: minor(marks, null),
  createdAt: instant,
});

export type DraftRecord = Omit<Draft, 'addedFields'> & {
  addedFields: FieldRecord[];
};

const sketch = recordOf<SketchInProgress>({ width: number, height: number, strokes });

/** Those of an object's entries that are readable. */
function entriesOf<T>(read: Reader<T>): Reader<Record<string, T>> {
  return (raw) =>
    isPlainObject(raw) ? (pickBy(mapValues(raw, read), isNotNil) as Record<string, T>) : undefined;
}

const unfinished = entriesOf((raw) => someOf({ sketch, turns: entriesOf(oneOf([1, 2, 3])) }, raw));

const draft = recordOf<Omit<DraftRecord, 'unfinished'>>({
  collectionId: text,
  itemId: text,
  isNew: yesOrNo,
  inputs: byFieldId,
  addedFields: optional(listOf(readField), []),
  addedOptions: optional((raw) => {
    const lists = byFieldId<string[]>(raw);
    return lists && Object.values(lists).every(texts) ? lists : undefined;
  }, {}),
  media: optional(listOf(readMedia), []),
  // No camera is open for a restored draft.
  pickingFor: () => null,
  updatedAt: instant,
});

export const readDraft: Reader<DraftRecord> = (raw) => {
  const own = draft(raw);
  return own && { ...own, ...someOf({ unfinished }, raw) };
};
