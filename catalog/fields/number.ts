import { LIMITS } from '@/constants/limits';
import { counted } from '@/utils/words';

import {
  editableNumber,
  fromUnits,
  plainNumber,
  readNumber,
  showAmount,
  toUnits,
} from '../values/numbers';
import { inRoundBands } from './groupings';
import { EXPORT_LOCALE, EMPTY, byAmount, isNumber, same, type RulesOf } from './rules';

export const number: RulesOf<'number'> = {
  label: 'Number',
  icon: 'calculator',
  settings: 'decimals',
  filter: 'numberRange',
  singleLine: true,
  blank: '',
  toInput: (value, field, locale) => editableNumber(value, field.decimals, locale),
  parse(input, { decimals }, locale) {
    if (!input.trim()) return EMPTY;
    const typed = readNumber(input, locale);
    if (!typed || (typed.decimals && !decimals)) {
      const example = decimals ? `number, like 19${locale.decimalMark}5` : 'whole number, like 57';
      return { error: `Enter a ${example}.` };
    }
    if (typed.decimals > decimals) {
      return { error: `Use at most ${counted(decimals, 'decimal place')}.` };
    }
    if (typed.digits > LIMITS.numberDigits) {
      return { error: `Use at most ${LIMITS.numberDigits} digits.` };
    }
    return { value: typed.value };
  },
  isValue: isNumber,
  conform: (value, { decimals }) => Number(fromUnits(toUnits(value, decimals), decimals)),
  sortKey: same,
  grouping: inRoundBands,
  directions: byAmount,
  searchText: (value, field) => plainNumber(value, field.decimals),
  display: (value, field, locale) => showAmount(plainNumber(value, field.decimals), field, locale),
  exportText: (value, field) => plainNumber(value, field.decimals),
  readExported: (text, field) => number.parse(text, field, EXPORT_LOCALE),
};
