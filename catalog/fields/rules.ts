// The contract that each of the 20 field types fulfils.
import type Ionicons from '@expo/vector-icons/Ionicons';

import type { Filter } from '../finding/filters';
import type { FieldDef, FieldType, InputByType, Locale, MediaKind, ValueByType } from '../types';

export type IconName = keyof typeof Ionicons.glyphMap;
export type SortKey = string | number;
export type FilterKind = 'text' | 'choices' | 'checkbox' | 'numberRange' | 'dateRange';

/** An undefined value means that the field was left empty. */
export type Parsed<V> = { value: V | undefined; error?: undefined } | { error: string };

/** Old option name to new, for the options that a template change renames. */
export type Renames = ReadonlyMap<string, string>;

/** What a field holds across its collection, from which its type decides how to group. */
export interface Spread {
  /** Distinct, and ascending. */
  keys: SortKey[];
  holders: number;
  locale: Locale;
  /** Asks for the widest groups, such as years for dates. */
  isBroad: boolean;
  /** Asks for text by letter, however few its values are. */
  isByLetter?: boolean;
}

export interface Grouping {
  /** A lasting name for the neighbouring keys that make one group. Absent: each key is a group. */
  bandOf?(key: SortKey): SortKey;
  /** What a band that was named in another language is called in this one. */
  renamed?(name: string): string;
  /** Given a group's lowest key. Without an answer, the heading is that key's value as displayed. */
  label?(key: SortKey): string | undefined;
  /** Each label is one value, although it was told from the key. */
  isByValue?: boolean;
  /** For all that the key's group could ever hold. Without an answer, its band's name serves. */
  filter?(key: SortKey, label: string): Filter | undefined;
}

export interface FieldRules<V, I> {
  label: string;
  icon: IconName;
  /** Which extra controls the field form shows. */
  settings?: 'options' | 'range' | 'decimals';
  filter?: FilterKind;
  mediaKind?: MediaKind;
  /** Edited in one line of text, which the keyboard's Next key can reach. */
  singleLine?: boolean;
  /** Never empty: no value means no. It sorts first, and satisfies "required". */
  isYesOrNo?: boolean;

  blank: I;
  toInput(value: V, field: FieldDef, locale: Locale): I;
  parse(input: I, field: FieldDef, locale: Locale): Parsed<V>;
  /** Checks the shape of a value read from a backup, and no rule that the editor might tighten. */
  isValue(value: unknown): value is V;
  isEmpty?(value: V): boolean;
  /** Fits a stored value to the field's changed settings. */
  conform?(value: V, field: FieldDef, renames: Renames): V | undefined;

  sortKey(value: V, field: FieldDef, locale: Locale): SortKey;
  /** The key of the value that is displayed as this text, where the value is more than its text. */
  keyOfText?(text: string, locale: Locale): SortKey;
  /** Where a setting of the field changes its order: what each stored key then sorts as. */
  resorting?(field: FieldDef, locale: Locale): ((key: string) => string) | undefined;
  /** For values that change with the clock: the keys that start with `prefix`, as of now. */
  movingKeys?: { prefix: string; asOf(key: string, now: number): string };
  /** Its text may start with The, A or An, which a sort can ignore. */
  hasArticles?: boolean;
  /** Choosing it as a sort puts the highest first. */
  startsHighest?: boolean;
  grouping(spread: Spread, field: FieldDef): Grouping;
  /** Ascending and descending, in this type's words. */
  directions(field: FieldDef): [string, string];

  /** Its text may run to pages, so that a search reads only parts of its index. */
  isLong?: boolean;
  /** Absent where the type has nothing to search. */
  searchText?(value: V, field: FieldDef): string;
  display(value: V, field: FieldDef, locale: Locale): string;
  exportText(value: V, field: FieldDef, fileNameOf: (mediaId: string) => string): string;
  /** Reads `exportText` back. Blank text is empty. Absent for media, whose files are not in the text. */
  readExported?(text: string, field: FieldDef): Parsed<V>;
}

export type RulesOf<T extends FieldType> = FieldRules<ValueByType[T], InputByType[T]>;

export const EMPTY = { value: undefined } as const;

/** Exported text has a decimal point, whatever the device's locale. */
export const EXPORT_LOCALE: Locale = { tag: 'en', decimalMark: '.' };

export const same = <T>(value: T): T => value;
export const isString = (value: unknown): value is string => typeof value === 'string';
export const isNumber = (value: unknown): value is number =>
  typeof value === 'number' && Math.abs(value) < 1e15;
export const isStrings = (value: unknown): value is string[] =>
  Array.isArray(value) && value.every(isString);
export const joined = (values: string[]): string => values.join('; ');
export const alphabetical = (): [string, string] => ['A to Z', 'Z to A'];
export const byAmount = (): [string, string] => ['Lowest first', 'Highest first'];
