import { counted } from '@/utils/words';

import { byNumber } from './groupings';
import { EMPTY, byAmount, isNumber, same, type RulesOf } from './rules';

export const MAX_STARS = 5;

export const rating: RulesOf<'rating'> = {
  label: 'Rating',
  icon: 'star',
  filter: 'numberRange',
  blank: null,
  toInput: same,
  parse: (input) => ({ value: input ?? undefined }),
  isValue: (value): value is number =>
    isNumber(value) && Number.isInteger(value) && value >= 0 && value <= MAX_STARS,
  sortKey: same,
  startsHighest: true,
  grouping: () => byNumber((stars) => counted(stars, 'star')),
  directions: byAmount,
  display: (value) => counted(value, 'star'),
  exportText: (value) => String(value),
  readExported(text) {
    if (!text.trim()) return EMPTY;
    const stars = Number(/^(\d)(?:[.,]0+)?(?: stars?)?$/i.exec(text.trim())?.[1]);
    return rating.isValue(stars)
      ? { value: stars }
      : { error: `Enter a whole number of stars from 0 to ${MAX_STARS}.` };
  },
};
