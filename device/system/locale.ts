import { getLocales } from 'expo-localization';

import type { Locale } from '@/catalog/types';

/** The marks that stand between Latin digits, which are the ones that the app shows. */
const LATIN_GROUP_MARK = /^[.,'’\s]$/;

let known: Locale | undefined;

/** Call it at each launch: Android keeps the running code across a change of language. */
export function readDeviceLocale(): Locale {
  const [{ languageTag, decimalSeparator, digitGroupingSeparator }] = getLocales();
  const [decimalMark, otherMark] = decimalSeparator === ',' ? [',', '.'] : ['.', ','];
  const own = digitGroupingSeparator ?? '';
  known = {
    tag: languageTag.replace(/-[ux]-.*/, ''),
    decimalMark,
    groupMark: LATIN_GROUP_MARK.test(own) && own !== decimalMark ? own : otherMark,
  };
  return known;
}

export const deviceLocale = (): Locale => known ?? readDeviceLocale();

export function deviceCurrency(): string | null {
  return getLocales()[0].currencyCode;
}
