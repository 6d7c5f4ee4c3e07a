import { LIMITS } from '@/constants/limits';

import { orderKey } from '../order/textKeys';
import { byLetter } from './groupings';
import type { RulesOf } from './rules';
import { typedText } from './typedText';

/** Notes sort by their start: a whole one as a key would store it a second time. */
const SORTED_LENGTH = 100;

export const notes: RulesOf<'notes'> = {
  ...typedText(undefined, LIMITS.notesLength),
  label: 'Notes',
  icon: 'document-text',
  sortKey: (value, _field, locale) => orderKey(value.slice(0, SORTED_LENGTH), locale),
  grouping: byLetter,
  singleLine: false,
  isLong: true,
};
