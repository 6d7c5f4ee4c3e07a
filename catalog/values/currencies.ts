// The signs and codes that people write beside an amount, and which currencies each can mean.
import { memoize } from 'es-toolkit';

import type { Locale } from '../types';

const DOLLARS = 'USD CAD AUD NZD HKD SGD TWD MXN BRL ARS CLP COP';

const MEANINGS: Record<string, string> = {
  $: DOLLARS,
  R$: 'BRL',
  NT$: 'TWD',
  '€': 'EUR',
  '£': 'GBP EGP',
  '¥': 'JPY CNY',
  円: 'JPY',
  元: 'CNY TWD',
  RMB: 'CNY',
  KR: 'SEK NOK DKK ISK',
  FR: 'CHF',
  RS: 'INR PKR LKR NPR',
  RM: 'MYR',
  ZŁ: 'PLN',
  KČ: 'CZK',
  FT: 'HUF',
  '₹': 'INR',
  '₩': 'KRW',
  '₽': 'RUB',
  '₴': 'UAH',
  '₺': 'TRY',
  '₪': 'ILS',
  '฿': 'THB',
  '₱': 'PHP',
  '₫': 'VND',
};

const CODES = new Set(
  `${Object.values(MEANINGS).join(' ')} RON BGN AED SAR ZAR IDR PEN`.split(' '),
);

/** A pattern. The cent sign is left out: 99¢ is not 99. */
export const CURRENCY_MARK = String.raw`(?:[A-Z]{1,3} ?)?(?!¢)\p{Sc}(?:US|CA)?|${[...CODES].join('|')}|RMB|kr\.?|Fr\.?|Rs\.?|RM|zł|Kč|Ft|円|元`;

const bare = (mark: string) =>
  mark
    .normalize('NFKC')
    .replace(/[^\p{L}\p{Sc}]/gu, '')
    .toUpperCase();

/** Letters beside a shared sign start its code, as in C$, JP¥ and $US. */
export function currenciesMeantBy(mark: string): string[] {
  const key = bare(mark);
  if (CODES.has(key)) return [key];
  const letters = MEANINGS[key] ? '' : key.replace(/\p{Sc}/u, '');
  const codes = (MEANINGS[key] ?? MEANINGS[key.replace(letters, '')])?.split(' ') ?? [];
  return codes.filter((code) => code.startsWith(letters.slice(0, 2)));
}

/** How a locale writes a positive and a negative amount of a currency, with # for the digits. */
export const currencyPatterns = memoize((tagAndCurrency: string) => {
  const [tag, currency] = tagAndCurrency.split(' ');
  const format = new Intl.NumberFormat(`${tag}-u-nu-latn`, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  // iPhones write the locale's own digits, whatever they are asked for.
  const patternOf = (amount: number) => format.format(amount).replace(/\p{Nd}/u, '#');
  return { positive: patternOf(1), negative: patternOf(-1) };
});

export function canMean(mark: string, currency: string, locale: Locale): boolean {
  const shown = currencyPatterns(`${locale.tag} ${currency}`).positive;
  return bare(mark) === bare(shown) || currenciesMeantBy(mark).includes(currency);
}

/** Its code where it is written as one or can mean only one currency. */
export function currencyNameOf(mark: string): string {
  const [only, other] = currenciesMeantBy(mark);
  return only && !other && !mark.includes('$') ? only : mark;
}
