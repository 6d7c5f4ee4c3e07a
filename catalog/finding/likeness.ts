// Whether two entries are the same figure, going by title, series and box number.
import { rulesOf } from '../fields';
import { naturalKey, withoutArticle } from './folding';
import { fieldWithRole } from '../template/roles';
import { searchWords } from './search';
import type { FieldDef, Role, Values } from '../types';

/** Each part is text as it was entered, and empty where the entry has none. */
export interface Likeness {
  title: string;
  series: string;
  number: string;
}

export function likenessOf(values: Values, fields: FieldDef[]): Likeness {
  const textOf = (role: Role) => {
    const field = fieldWithRole(role, fields);
    const value = field && values[field.id];
    if (!field || value === undefined) return '';
    return typeof value === 'number' ? String(value) : rulesOf(field).searchText!(value, field);
  };
  return {
    title: textOf('title'),
    series: textOf('series'),
    number: textOf('boxNumber') || textOf('boxCode'),
  };
}

/** Takes natural keys, one to a line, and drops what people space, join or leave out as they like. */
export const squashKeys = (keys: string): string => keys.replace(/ and(?= )| /g, '');

export const squashed = (text: string): string => squashKeys(naturalKey(withoutArticle(text)));

function hasWordsOf(title: string, other: string): boolean {
  const [words, wanted] = [searchWords(title), searchWords(other)];
  return wanted.length > 0 && wanted.every((word) => words.includes(word));
}

/** A series or number that differs tells two apart. Where both agree, one title may add words. */
export function isSameFigure(one: Likeness, other: Likeness): boolean {
  const agrees = (part: keyof Likeness) =>
    one[part] && other[part] ? squashed(one[part]) === squashed(other[part]) : undefined;
  const [series, number] = [agrees('series'), agrees('number')];
  if (series === false || number === false) return false;
  const overlaps = () => hasWordsOf(one.title, other.title) || hasWordsOf(other.title, one.title);
  return Boolean(agrees('title') || (series && number && overlaps()));
}
