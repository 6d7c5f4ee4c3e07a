import { counted } from '@/utils/words';

import { byValue } from './groupings';
import { byAmount, isNumber, same, type RulesOf } from './rules';

export const MAX_STARS = 5;

export const rating: RulesOf<'rating'> = {
  label: 'Rating',
  icon: 'star',
  filter: 'numberRange',
  blank: null,
  toInput: same,
  parse: (input) => ({ value: input ?? undefined }),
  isValue: (value): value is number => isNumber(value) && value >= 0 && value <= MAX_STARS,
  sortKey: same,
  startsHighest: true,
  grouping: byValue,
  directions: byAmount,
  display: (value) => counted(value, 'star'),
  exportText: (value) => String(value),
};
