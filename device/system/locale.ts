import { once } from 'es-toolkit';
import { getLocales } from 'expo-localization';

export const deviceLocale = once((): { tag: string; decimalMark: string } => {
  const [{ languageTag, decimalSeparator }] = getLocales();
  return {
    tag: languageTag.replace(/-[ux]-.*/, ''),
    decimalMark: decimalSeparator === ',' ? ',' : '.',
  };
});

export function deviceCurrency(): string | null {
  return getLocales()[0].currencyCode;
}
