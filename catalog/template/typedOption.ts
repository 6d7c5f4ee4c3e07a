import { Refusal } from '@/utils/errors';
import { cleanText } from '@/utils/words';

import { optionError, sameName } from './naming';

/** The option that was meant: one of these if it has that name, or else a new one. */
export function typedOption(typed: string, options: string[]): string {
  const existing = options.find((option) => sameName(option, typed));
  const error = existing ? undefined : optionError(typed, options);
  if (error) throw new Refusal(error);
  return existing ?? cleanText(typed);
}
