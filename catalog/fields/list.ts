import { LIMITS } from '@/constants/limits';
import { cleanText } from '@/utils/words';

import { orderKey } from '../order/textKeys';
import { byLetter } from './groupings';
import { EXPORT_LOCALE, alphabetical, isStrings, joined, type RulesOf } from './rules';
import { lengthError } from './typedText';

export const LIST_IS_FULL = `A list holds up to ${LIMITS.listRows} rows.`;

export const list: RulesOf<'list'> = {
  label: 'List',
  icon: 'list',
  filter: 'text',
  blank: [],
  toInput: (rows) => rows.map((text, index) => ({ key: String(index), text })),
  parse(input) {
    const rows = input.map((row) => cleanText(row.text)).filter(Boolean);
    if (rows.length > LIMITS.listRows) return { error: LIST_IS_FULL };
    for (const [index, row] of input.entries()) {
      const error = lengthError(row.text.trim(), LIMITS.textLength);
      if (error) return { error: `Row ${index + 1}: ${error}` };
    }
    return { value: rows.length ? rows : undefined };
  },
  isValue: isStrings,
  isEmpty: (rows) => !rows.some(cleanText),
  sortKey: (rows, _field, locale) => orderKey(rows.find(cleanText) ?? '', locale),
  grouping: byLetter,
  directions: alphabetical,
  searchText: (rows) => rows.join(' '),
  display: (rows) => rows.join(', '),
  exportText: joined,
  readExported: (text, field) =>
    list.parse(list.toInput(text.split('; '), field, EXPORT_LOCALE), field, EXPORT_LOCALE),
};
