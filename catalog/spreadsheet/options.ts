// The options that a column of choices holds.
import { sortBy, uniqBy } from 'es-toolkit';

import { LIMITS } from '@/constants/limits';
import { cleanText } from '@/utils/words';

import { EXPORT_LOCALE } from '../fields/rules';
import { fold } from '../finding/folding';
import { orderKey } from '../order/textKeys';
import { optionError } from '../template/naming';
import type { FieldSpec } from '../template/templates';
import { cellText, isPlaceholder } from './cells';
import { byGrade, tintOfGrade } from './grades';
import { splitList } from './lists';
import { meaningOf } from './meanings';
import type { Column } from './table';

/** Past this many different cells, a column has more options than a field holds. */
const CELLS_READ = LIMITS.options * 5;

/** A slash between digits is a score or a scale. */
export const splitLoosely = (text: string): string[] =>
  text
    .split(/[;,|]|\/(?!\d)/)
    .map(cleanText)
    .filter(Boolean);

/**
 * The values in each different cell. A comma divides "Glow, Flocked" but not "Salem, Oregon": it
 * takes a part that also stands alone, or that stands first in one cell and later in another.
 */
export function valuesByCell({ distinct, heading }: Column, known: string[] = []): string[][] {
  const texts = distinct
    .slice(0, CELLS_READ)
    .filter((cell) => !isPlaceholder(cell))
    .map(cellText);
  const split = texts.map(splitLoosely);
  const leading = new Set(split.map(([first = '']) => fold(first)));
  const alone = new Set([...texts, ...known].map(fold));
  const isVariant = meaningOf(heading)?.usual.role === 'variant';
  const isDivided = split.some(
    ([first = '', ...later]) =>
      later.length &&
      (isVariant || alone.has(fold(first)) || later.some((part) => leading.has(fold(part)))),
  );
  return texts.map((text, at) =>
    known.includes(text) ? [text] : isDivided ? split[at]! : splitList(text),
  );
}

const optionsAmong = (values: string[]) =>
  uniqBy(values, fold).filter((option) => !optionError(option, []));

export function withNewOptions(column: Column, { options, chooseOne }: FieldSpec): string[] {
  const held = valuesByCell(column, options).filter(({ length }) => !chooseOne || length < 2);
  const known = new Set(options.map(fold));
  const added = optionsAmong(held.flat()).filter((option) => !known.has(fold(option)));
  return [...options, ...added].slice(0, Math.max(options.length, LIMITS.options));
}

export function optionSettings(column: Column, { role }: FieldSpec): Partial<FieldSpec> {
  const cells = valuesByCell(column);
  const found = optionsAmong(cells.flat());
  const alphabetical = sortBy(
    found
      .slice(0, LIMITS.options)
      .map((option) => ({ option, key: orderKey(option, EXPORT_LOCALE) })),
    ['key'],
  ).map(({ option }) => option);
  const isGraded = role === 'condition' || /\bcondition\b/i.test(column.heading);
  const options = isGraded ? byGrade(alphabetical) : alphabetical;
  return {
    options,
    optionColors: isGraded ? options.map(tintOfGrade) : [],
    chooseOne: cells.every(({ length }) => length < 2),
    sortsAlphabetically: !isGraded,
  };
}
