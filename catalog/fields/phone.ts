import type { RulesOf, SortKey } from './rules';
import { typedText } from './typedText';

const digitsOf = (value: string) => value.replace(/\D/g, '');
const firstDigit = (key: SortKey) => String(key).charAt(0);

/** The (0) after a country code is dialled only from within that country. */
export function dialled(value: string): string {
  return value.replace(/^(\(?(?:\+|00)[\d )-]+)\(0\)/, '$1').replace(/[^\d+]/g, '');
}

/** No area code has six digits, so a slash after that many starts another number. */
function isSeveral(text: string): boolean {
  const beforeSlashes = text
    .replace(/^\(?(?:(?:\+|00)\d\d|0)/, '')
    .split('/')
    .slice(0, -1);
  const shape = text.replace(/\d/g, '0');
  return (
    beforeSlashes.some((part) => digitsOf(part).length >= 6) ||
    /\d.*\+/.test(text) ||
    /^((?:\D*0){7,}) +\1$/.test(shape)
  );
}

export const phone: RulesOf<'phone'> = {
  ...typedText((typed) => {
    // Numbers copied from Contacts carry direction marks and non-breaking dashes.
    const text = typed
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .replace(/\p{Pd}/gu, '-')
      .replace(/^tel:/i, '');
    const value = text.replace(/\s*[./]\s*/g, ' ').trim();
    const { length } = digitsOf(value);
    if (!/^[\d+() -]+$/.test(value) || length < 6 || length > 20) {
      return { error: 'Enter 6 to 20 digits. Spaces and + ( ) - are allowed.' };
    }
    return isSeveral(text) ? { error: 'Enter one phone number.' } : { value };
  }),
  label: 'Phone',
  icon: 'call',
  sortKey: digitsOf,
  grouping: () => ({ bandOf: firstDigit, label: firstDigit }),
  directions: () => ['0 to 9', '9 to 0'],
  searchText: (value) => `${value} ${digitsOf(value)}`,
};
