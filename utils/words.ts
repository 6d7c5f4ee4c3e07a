import { memoize } from 'es-toolkit';

/** Groups a number's digits as this locale does, and keeps them Latin. */
export const groupedFormat = memoize((tag: string) => new Intl.NumberFormat(`${tag}-u-nu-latn`));

let countLocale = 'en-US';

/** Set at launch: counts are worded in layers that cannot ask the device. */
export function groupCountsAs(tag: string): void {
  countLocale = tag;
}

export function thousands(count: number): string {
  // Formatting crosses into the platform on phones, and most counts have nothing to group.
  return count < 1000 ? String(count) : groupedFormat(countLocale).format(count);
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
