// Proposes a type for a column. It fits every cell, or else it is Text.
import { uniq } from 'es-toolkit';

import { fold } from '../finding/folding';
import type { FieldType } from '../types';
import { currencyOf, isCode, readAmount } from './amounts';
import { cellText, isPlaceholder } from './cells';
import { readDuration, readTime } from './clock';
import { isDateEitherWay, isDayNumber } from './dates';
import { everyInTurns } from './inTurns';
import { splitList } from './lists';
import { meaningOf, namesCodes, namesDates, namesPhones, namesRatings } from './meanings';
import { newFieldFor } from './newField';
import { valuesByCell } from './options';
import { fileNamesIn, isPictureName, isWebAddress } from './pictures';
import { readTick } from './readCell';
import { onceFor, readColumn, styleOf, type Context } from './readColumn';
import type { Column } from './table';

const FEW_OPTIONS = 12;
/** How often each value comes up, on average, in a column of choices. */
const REPEATS = 3;
const SHORT = 60;
const LONG = 200;
/** As a number, 1.10 would be 1.1. */
const POSITION = /^\d+\.\d*[1-9]0+$/;
const SAMPLES = 20;

interface Candidate {
  type: FieldType;
  /** A field may accept more than suggests it: a link field takes "Dr.Who". */
  suits(text: string): boolean;
  when?(column: Column): boolean;
}

const always = () => true;
const isAmount = (text: string) => readAmount(text, '.') !== null;
const isBareNumber = (text: string) => !isCode(text) && !POSITION.test(text) && !currencyOf(text);
const isShortList = (text: string) =>
  !text.includes('\n') && splitList(text).every(({ length }) => length <= SHORT);
const someCell = (pattern: RegExp) => (column: Column) =>
  column.distinct.some((cell) => pattern.test(String(cell)));

function hasFewValues(column: Column): boolean {
  if (column.distinct.length > FEW_OPTIONS ** 2) return false;
  const { size } = new Set(valuesByCell(column).flat().map(fold));
  return size > 1 && size <= FEW_OPTIONS && column.filled >= size * REPEATS;
}

/** A column of nothing but ones is as likely a count. */
function isYesOrNo({ distinct, heading }: Column): boolean {
  return distinct.length > 1 || !isAmount(String(distinct[0])) || heading.endsWith('?');
}

const TICKS: Candidate = {
  type: 'checkbox',
  suits: (text) => readTick(text) !== null,
  when: isYesOrNo,
};

/** In order of preference. */
const CANDIDATES: Candidate[] = [
  { type: 'photos', suits: (text) => fileNamesIn(text).every(isPictureName) },
  { type: 'rating', suits: always, when: ({ heading }) => namesRatings(heading) },
  TICKS,
  { type: 'date', suits: isDateEitherWay, when: ({ heading }) => namesDates(heading) },
  { type: 'phone', suits: always, when: ({ heading }) => namesPhones(heading) },
  { type: 'phone', suits: (text) => text[0] === '+' },
  { type: 'color', suits: (text) => /^#[\da-f]{6}$/i.test(text) },
  {
    type: 'number',
    suits: (text) => isAmount(text) && !isCode(text),
    when: ({ heading }) => !namesCodes(heading),
  },
  {
    type: 'date',
    suits: (text) => !isDayNumber(text) && !/^\d+$/.test(text) && isDateEitherWay(text),
  },
  { type: 'time', suits: (text) => readTime(text) !== null },
  { type: 'stopwatch', suits: (text) => readDuration(text) !== null },
  { type: 'url', suits: isWebAddress },
  { type: 'email', suits: (text) => text.includes('@') },
  {
    type: 'location',
    suits: (text) => /^-?\d[\d.]*, ?-?\d[\d.]*$/.test(text),
    when: someCell(/\.\d\d.*\.\d\d/),
  },
  { type: 'choices', suits: (text) => isShortList(text) && !isCode(text), when: hasFewValues },
  { type: 'list', suits: isShortList, when: someCell(/; /) },
];

/** What a column with a usual name is tried as first. */
function candidatesByName({ heading, distinct }: Column): Candidate[] {
  const usual = meaningOf(heading)?.usual;
  if (!usual || usual.type === 'photos') return [];
  if (usual.type === 'choices' && distinct.length > FEW_OPTIONS * 2) return [];
  const isCount = usual.type === 'number' && !usual.isMoney;
  const named = {
    type: usual.type,
    suits: isCount ? isBareNumber : always,
  };
  if (usual.role === 'variant') return [TICKS, named];
  // A box number that is not a number is still the box number.
  return isCount ? [named, { type: 'text', suits: always }] : [named];
}

export async function fitsEveryCell(
  column: Column,
  type: FieldType,
  context: Context,
): Promise<boolean> {
  const { style } = await styleOf(column, type, undefined, context);
  const spec = await newFieldFor(column, { type, role: null }, style, context);
  return !(await readColumn(column, spec, style, context)).misfits;
}

/** A column that has lost its usual meaning to another goes by its cells alone. */
export function proposeType(column: Column, context: Context, byName = true): Promise<FieldType> {
  return onceFor(column, ['type', byName], async () => {
    const first = column.distinct.find((cell) => !isPlaceholder(cell));
    const byCells = first === undefined ? [] : CANDIDATES;
    for (const { type, suits, when = always } of [
      ...(byName ? candidatesByName(column) : []),
      ...byCells,
    ]) {
      const isSuited =
        suits(cellText(first ?? '')) &&
        when(column) &&
        (await everyInTurns(
          column.distinct,
          context.job,
          (cell) => suits(cellText(cell)) || isPlaceholder(cell),
        ));
      if (isSuited && (await fitsEveryCell(column, type, context))) return type;
    }
    const isBrief = (text: string) => text.length <= LONG && !text.includes('\n');
    const isOneLine = await everyInTurns(column.distinct, context.job, (cell) =>
      isBrief(String(cell)),
    );
    return isOneLine ? 'text' : 'notes';
  });
}

/** For the collector to choose from: the types that some of the column's first cells suggest. */
export function likelyTypes(column: Column): FieldType[] {
  const texts = column.distinct.slice(0, SAMPLES).map(cellText);
  const suggested = CANDIDATES.filter(
    ({ suits, when = always }) => when(column) && texts.some(suits),
  );
  const usual = meaningOf(column.heading)?.usual.type ?? 'text';
  return uniq<FieldType>([usual, ...suggested.map(({ type }) => type), 'text', 'choices', 'notes']);
}
