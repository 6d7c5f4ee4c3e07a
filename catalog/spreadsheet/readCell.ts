// Reads a cell into a field. Spellings peculiar to spreadsheets come first, then the type's rules.
import { memoize } from 'es-toolkit';

import { LIMITS } from '@/constants/limits';

import { rulesOf } from '../fields';
import { EXPORT_LOCALE, type Parsed } from '../fields/rules';
import { holdsFiles } from '../fields/traits';
import { fold } from '../finding/folding';
import { canMean } from '../values/currencies';
import { ROLE_RULES } from '../template/roles';
import { decimalsOf } from '../values/numbers';
import type { FieldSpec } from '../template/templates';
import type { FieldDef, FieldType, Value } from '../types';
import {
  currencyMeantBy,
  currencyNamedBy,
  currencyOf,
  isInexact,
  readAmount,
  rounded,
} from './amounts';
import { cellText, isPlaceholder, type Cell } from './cells';
import { readDuration, readTime } from './clock';
import { readDate } from './dates';
import { splitList } from './lists';
import { splitLoosely } from './options';
import { fileNamesIn } from './pictures';
import type { Context } from './readColumn';
import type { Style } from './styles';

/** Null where the field cannot hold the cell, and undefined where the cell stands for nothing. */
export type Reading = Value | null | undefined;

type Read = (cell: Cell) => Reading;
type Reader = (field: FieldDef, style: Style, context: Context) => Read;

const TICKED = /^(?:yes|y|true|x|1|[✓✔☑✅]\ufe0f?|ja|wahr|oui|vrai|s[iíì]|sim)$/i;
const UNTICKED = /^(?:no|n|false|0|[✗✘☐❌]|nein|falsch|non|faux|não|nee)$/i;

export function readTick(cell: Cell): boolean | null {
  if (TICKED.test(String(cell))) return true;
  return UNTICKED.test(String(cell)) ? false : null;
}

const readingOf = (parsed: Parsed<Value> | undefined): Reading =>
  parsed && parsed.error === undefined ? parsed.value : null;

function accepted(value: Value, field: FieldDef): Reading {
  const rules = rulesOf(field);
  return readingOf(rules.parse(rules.toInput(value, field, EXPORT_LOCALE), field, EXPORT_LOCALE));
}

function readExported(text: string, field: FieldDef): Reading {
  return readingOf(rulesOf(field).readExported?.(text, field));
}

/** Nothing is converted, so an amount in another currency is not one of the field's amounts. */
export function foreignTest(
  field: FieldSpec,
  style: Style,
  context: Context,
): (cell: Cell) => boolean {
  const own = field.currency ?? (style.currency && currencyMeantBy(style.currency, context));
  const isOwn = memoize(
    (mark: string) =>
      !mark ||
      mark === currencyNamedBy(field.name) ||
      (own ? canMean(mark, own, context.locale) : !style.currency || mark === style.currency),
  );
  return (cell) => !isOwn(currencyOf(cell) || style.currency) && readAmount(cell, '.') !== null;
}

const number: Reader = (field, style, context) => {
  const isForeign = foreignTest(field, style, context);
  const least = field.role && ROLE_RULES[field.role].isNeverNegative ? 0 : -Infinity;
  return (cell) => {
    const read = readAmount(cell, style.decimalMark);
    if (read === null || !rulesOf(field).isValue(read) || read < least || isForeign(cell))
      return null;
    const isRounded = isInexact(cell) && (field.isMoney || field.decimals === LIMITS.decimals);
    const amount = isRounded ? rounded(read, field.decimals) : read;
    return decimalsOf(amount) > field.decimals ? null : amount;
  };
};

const choices: Reader = (field) => {
  const optionFor = memoize((text: string) =>
    field.options.includes(text)
      ? text
      : field.options.find((option) => fold(option) === fold(text)),
  );
  return (cell) => {
    const text = cellText(cell);
    const options = [splitList(text), splitLoosely(text)]
      .map((parts) => parts.map(optionFor))
      .find((found): found is string[] => found.length > 0 && found.every(Boolean));
    return options ? accepted(options, field) : readExported(text, field);
  };
};

const rating: Reader = (field) => (cell) => {
  const text = cellText(cell).replace(/\ufe0f| ?\/ ?5$/g, '');
  return readExported(String(/^(?=.)([★⭐]*)☆*$/.exec(text)?.[1]?.length ?? text), field);
};

const READERS: Partial<Record<FieldType, Reader>> = {
  number,
  choices,
  rating,
  text: (field) => (cell) => readExported(cellText(cell).replace(/\n+/g, ' '), field),
  checkbox: () => readTick,
  date: (_field, style) => (cell) => readDate(String(cell), style.dateOrder),
  time: () => (cell) => readTime(String(cell)),
  slider: (field, style) => (cell) => {
    const amount = readAmount(cell, style.decimalMark);
    // The editor snaps to a step, in plain sight. Here that would change a value unseen.
    return amount !== null && accepted(amount, field) === amount ? amount : null;
  },
  stopwatch: (field) => (cell) => {
    const elapsedMs = readDuration(String(cell));
    return elapsedMs === null
      ? readExported(String(cell), field)
      : accepted({ elapsedMs, runningSince: null }, field);
  },
  list: (field) => (cell) => accepted(splitList(cellText(cell)), field),
  photos: (field) => (cell) => accepted(fileNamesIn(cellText(cell)), field),
};

/** Videos, voice notes and sketches cannot come from a spreadsheet. */
export const canBeImported = (type: FieldType): boolean =>
  type in READERS || Boolean(rulesOf({ type }).readExported);

/** For a photos field, the value is the names of the files. */
export function cellReader(spec: FieldSpec, style: Style, context: Context): Read {
  const field = { id: '', collectionId: '', order: 0, ...spec };
  const read =
    READERS[field.type]?.(field, style, context) ??
    ((cell: Cell) => readExported(cellText(cell), field));
  const takesFileNames = holdsFiles(field);
  return (cell) => {
    const reading = read(cell);
    return (reading === null || takesFileNames) && isPlaceholder(cell) ? undefined : reading;
  };
}
