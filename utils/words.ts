import { memoize } from 'es-toolkit';

interface Grouping {
  tag: string;
  /** On an iPhone it is the region's, which may not be the language's. */
  groupMark?: string;
}

/** Where a locale parts so many digits, as in #,###. Formatting is slow on phones. */
const groupPattern = memoize((tagAndLength: string) => {
  const [tag, length] = tagAndLength.split(' ');
  const sample = new Intl.NumberFormat(`${tag}-u-nu-latn`).format(10 ** (Number(length) - 1));
  // iPhones write the locale's own digits, whatever they are asked for.
  return sample.replace(/\p{Cf}/gu, '').replace(/\p{Nd}/gu, '#');
});

export function groupDigits(digits: string, { tag, groupMark }: Grouping): string {
  if (digits.length < 4) return digits;
  let [grouped, at] = ['', 0];
  for (const sign of groupPattern(`${tag} ${digits.length}`))
    grouped += sign === '#' ? digits[at++] : (groupMark ?? sign);
  return grouped;
}

let countGrouping: Grouping = { tag: 'en-US' };

/** Set at launch: counts are worded in layers that cannot ask the device. */
export function groupCountsAs(locale: Grouping): void {
  countGrouping = locale;
}

export function thousands(count: number): string {
  return count < 1000 ? String(count) : groupDigits(String(Math.round(count)), countGrouping);
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${thousands(count)} ${count === 1 ? one : many}`;
}

/** Leaves out the parts that are empty. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** Trims, and drops what SQLite cannot store: NUL and halves of a broken emoji. */
export function cleanText(text: string): string {
  return text.replace(/\0|\p{Surrogate}/gu, '').trim();
}

/** One line shows no more than this. */
const VISIBLE_CHARACTERS = 200;

export function oneLine(text: string): string {
  return text.slice(0, VISIBLE_CHARACTERS).replace(/\s+/g, ' ');
}

export function characterCount(text: string): number {
  return Array.from(text).length;
}
