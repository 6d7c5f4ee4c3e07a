// Shared by every type whose value is a typed string.
import { LIMITS } from '@/constants/limits';
import { characterCount, cleanText, thousands } from '@/utils/words';

import { textKey } from '../order/textKeys';
import { byValueOrLetter } from './groupings';
import { EMPTY, alphabetical, isString, same, type FieldRules, type Parsed } from './rules';

export function lengthError(text: string, limit: number): string | undefined {
  if (text.length <= limit) return undefined;
  const excess = characterCount(text) - limit;
  if (excess <= 0) return undefined;
  return `Use at most ${thousands(limit)} characters. This has ${thousands(excess)} too many.`;
}

export function typedText(
  read: (text: string) => Parsed<string> = (value) => ({ value }),
  limit: number = LIMITS.textLength,
): Omit<FieldRules<string, string>, 'label' | 'icon'> {
  function parse(input: string): Parsed<string> {
    const text = cleanText(input);
    if (!text) return EMPTY;
    const tooLong = lengthError(text, limit);
    const parsed: Parsed<string> = tooLong ? { error: tooLong } : read(text);
    // Reading may lengthen it, as https:// does a link.
    if (parsed.error !== undefined) return parsed;
    const error = lengthError(parsed.value ?? '', limit);
    return error ? { error } : parsed;
  }
  return {
    filter: 'text',
    singleLine: true,
    blank: '',
    toInput: same,
    parse,
    isValue: isString,
    isEmpty: (value) => !cleanText(value),
    sortKey: (value, _field, locale) => textKey(value, locale),
    grouping: byValueOrLetter,
    directions: alphabetical,
    searchText: same,
    display: same,
    exportText: same,
    readExported: parse,
  };
}
