// Rules for the names of collections, fields and options.
import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/utils/errors';
import { characterCount, cleanText } from '@/utils/words';

export const OPTIONS_ARE_FULL = `A field holds up to ${LIMITS.options} options.`;

/** Equal for names that count as the same. */
export const nameKey = (name: string): string => cleanText(name).normalize('NFC').toLowerCase();

export function sameName(one: string, other: string): boolean {
  return nameKey(one) === nameKey(other);
}

// Joiners, direction marks, variation selectors, and the blanks of Hangul and Braille.
const UNSEEN = /[\p{Cf}\p{Cc}\u115f\u1160\u2800\u3164\uffa0]|\u034f|[\ufe00-\ufe0f]/gu;

const asSeen = (name: string) =>
  cleanText(name.replace(/\s/g, ' ').replace(UNSEEN, '').replace(/ +/g, ' '));

export function nameError(typed: string, limit: number = LIMITS.nameLength): string | undefined {
  if (!asSeen(typed)) return 'Enter a name.';
  const length = characterCount(cleanText(typed));
  return length > limit ? `Use at most ${limit} characters. This has ${length}.` : undefined;
}

export function fieldNameError(typed: string, taken: string[]): string | undefined {
  const isTaken = taken.some((name) => sameName(name, typed));
  return isTaken ? `There is already a field called “${cleanText(typed)}”.` : nameError(typed);
}

export function collectionNameError(typed: string, taken: string[]): string | undefined {
  const twin = taken.find((name) => sameName(asSeen(name), asSeen(typed)));
  return nameError(typed) ?? (twin && `There is already a collection called “${twin}”.`);
}

/** A collection's name as it is stored. */
export function checkedName(typed: string, taken: string[] = []): string {
  const error = collectionNameError(typed, taken);
  if (error) throw new Refusal(error);
  return cleanText(typed);
}

export function checkFieldName(typed: string, others: { name: string }[]): void {
  const error = fieldNameError(
    typed,
    others.map(({ name }) => name),
  );
  if (error) throw new Refusal(error);
}

export function optionError(typed: string, others: string[]): string | undefined {
  return optionErrorAmong(typed, new Set(others.map(nameKey)));
}

/** For checking a whole list: `takenKeys` holds the `nameKey` of each option so far. */
export function optionErrorAmong(typed: string, takenKeys: Set<string>): string | undefined {
  if (takenKeys.size >= LIMITS.options) return OPTIONS_ARE_FULL;
  return takenKeys.has(nameKey(typed))
    ? `“${cleanText(typed)}” is already an option.`
    : nameError(typed, LIMITS.optionLength);
}

/** Cuts between whole characters. */
export function clippedName(name: string, length: number = LIMITS.nameLength): string {
  return Array.from(name).slice(0, length).join('');
}

/** The name itself when it is free, otherwise "Name 2", "Name 3" and so on. */
export function freeName(name: string, taken: string[]): string {
  let candidate = name;
  for (let copy = 2; taken.some((other) => sameName(other, candidate)); copy++) {
    const suffix = ` ${copy}`;
    candidate = clippedName(name, LIMITS.nameLength - suffix.length) + suffix;
  }
  return candidate;
}
