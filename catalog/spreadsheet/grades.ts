// The order and colours of conditions, from the best down.
import type { TintName } from '@/constants/tints';

import { fold, wordsIn } from '../finding/folding';

/** Where several fit, as in "near mint" or "mint, box damaged", the worst holds. */
const GRADES: [words: RegExp, tint: TintName][] = [
  [/\b(?:sealed|misb|nrfb|gem|pristine|perfect|ovp)\b/, 'green'],
  [/\b(?:mint|mib|nib|bnib|new|neu|neuf|nuevo)\b|^m$/, 'green'],
  [/\b(?:near|like new|nm|nmib|wie neu|neuwertig|comme neuf)\b/, 'lime'],
  [/\b(?:excellent|great|ex)\b/, 'lime'],
  [/\b(?:very good|vg|sehr gut|tres bon)\b/, 'yellow'],
  [/(?:^|(?:^| )(?!very |sehr |tres )\S+ )(?:good|gut|bon|bueno|fine|g)\b/, 'yellow'],
  [/\b(?:fair|ok|okay|acceptable|used|wear|worn|opened|gebraucht)\b/, 'orange'],
  [/damage|\b(?:creased?|dent|dented|beschadigt)\b/, 'orange'],
  [/\b(?:poor|bad|crushed|torn|schlecht)\b/, 'red'],
  [/\b(?:loose|out of (?:the )?box|oob|no box|unboxed|lose|ohne)\b/, 'red'],
  [/\b(?:broken|defekt)\b/, 'red'],
];

function gradeOf(option: string): number {
  const words = wordsIn(fold(option)).join(' ');
  const at = GRADES.findLastIndex(([pattern]) => pattern.test(words));
  return at < 0 ? GRADES.length : at;
}

const scoreOf = (option: string) => parseFloat(option) || 0;

/** Scores such as 9/10 go from the highest. Words that name no grade come last, as they stood. */
export const byGrade = (options: string[]): string[] =>
  [...options].sort((one, other) => scoreOf(other) - scoreOf(one) || gradeOf(one) - gradeOf(other));

export const tintOfGrade = (option: string): TintName | null =>
  GRADES[gradeOf(option)]?.[1] ?? null;
