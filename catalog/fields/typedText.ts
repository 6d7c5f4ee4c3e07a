// Shared by every type whose value is a typed string.
import { LIMITS } from '@/constants/limits';
import { characterCount, cleanText, thousands } from '@/utils/words';

import { naturalKey } from '../folding';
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
  return {
    filter: 'text',
    singleLine: true,
    blank: '',
    toInput: same,
    parse(input) {
      const text = cleanText(input);
      if (!text) return EMPTY;
      const error = lengthError(text, limit);
      return error ? { error } : read(text);
    },
    isValue: isString,
    isEmpty: (value) => !cleanText(value),
    sortKey: naturalKey,
    grouping: byValueOrLetter,
    directions: alphabetical,
    searchText: same,
    display: same,
    exportText: same,
  };
}
