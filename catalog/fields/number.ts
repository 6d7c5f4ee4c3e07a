import { LIMITS } from '@/constants/limits';
import { counted } from '@/utils/words';

import { ROLE_RULES } from '../template/roles';
import type { FieldDef } from '../types';
import { canMean, currencyNameOf } from '../values/currencies';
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

/** Elsewhere, the FR of FR12 is more likely part of a code than francs. */
const takesMark = ({ isMoney, decimals, role }: FieldDef, mark: string) =>
  isMoney || decimals > 0 || (!role && /\p{Sc}/u.test(mark));

export const number: RulesOf<'number'> = {
  label: 'Number',
  icon: 'calculator',
  settings: 'decimals',
  filter: 'numberRange',
  singleLine: true,
  blank: '',
  toInput: (value, field, locale) => editableNumber(value, field.decimals, locale),
  parse(input, field, locale) {
    const { name, decimals, isMoney, currency, role } = field;
    if (!input.trim()) return EMPTY;
    const typed = readNumber(input, locale);
    if (
      !typed ||
      (typed.decimals && !decimals) ||
      !typed.marks.every((mark) => takesMark(field, mark))
    ) {
      const example = decimals ? `number, like 19${locale.decimalMark}5` : 'whole number, like 57';
      return { error: `Enter a ${example}.` };
    }
    const foreign =
      isMoney && currency && typed.marks.find((mark) => !canMean(mark, currency, locale));
    if (foreign) {
      const clash = `This is in ${currencyNameOf(foreign)}, but ${name} is in ${currency}.`;
      return { error: `${clash} Enter the amount in ${currency}.` };
    }
    if (typed.value < 0 && role && ROLE_RULES[role].isNeverNegative) {
      return { error: `${name} cannot be negative.` };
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
