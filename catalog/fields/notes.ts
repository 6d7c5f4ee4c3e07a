import { LIMITS } from '@/constants/limits';

import type { RulesOf } from './rules';
import { typedText } from './typedText';

export const notes: RulesOf<'notes'> = {
  ...typedText(undefined, LIMITS.notesLength),
  label: 'Notes',
  icon: 'document-text',
  singleLine: false,
};
