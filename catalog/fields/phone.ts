import type { RulesOf, SortKey } from './rules';
import { typedText } from './typedText';

const digitsOf = (value: string) => value.replace(/\D/g, '');
const firstDigit = (key: SortKey) => String(key).charAt(0);

/** The (0) after a country code is dialled only from within that country. */
export function dialled(value: string): string {
  return value.replace(/^(\(?(?:\+|00)[\d )-]+)\(0\)/, '$1').replace(/[^\d+]/g, '');
}

export const phone: RulesOf<'phone'> = {
  ...typedText((typed) => {
    // Numbers copied from Contacts carry direction marks and non-breaking dashes.
    const value = typed
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .replace(/\p{Pd}/gu, '-')
      .replace(/^tel:/i, '')
      .replace(/\s*[./]\s*/g, ' ')
      .trim();
    const { length } = digitsOf(value);
    return /^[\d+() -]+$/.test(value) && length >= 6 && length <= 20
      ? { value }
      : { error: 'Enter 6 to 20 digits. Spaces and + ( ) - are allowed.' };
  }),
  label: 'Phone',
  icon: 'call',
  sortKey: digitsOf,
  grouping: () => ({ bandOf: firstDigit, label: firstDigit }),
  directions: () => ['0 to 9', '9 to 0'],
  searchText: (value) => `${value} ${digitsOf(value)}`,
};
