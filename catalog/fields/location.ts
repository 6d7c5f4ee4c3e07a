import { LIMITS } from '@/constants/limits';
import { cleanText } from '@/utils/words';

import { naturalKey } from '../folding';
import { plainNumber } from '../numbers';
import type { Place } from '../types';
import { byValueOrLetter } from './groupings';
import { EMPTY, isNumber, isString, type RulesOf, type SortKey } from './rules';
import { lengthError } from './typedText';

export type Coordinates = Pick<Place, 'lat' | 'lng'>;

const DEGREES = String.raw`([+-]?\d+(?:[.,]\d+)?)\s*°?\s*`;
const PAIR = new RegExp(
  String.raw`^\(?${DEGREES}([NS])?(?:\s*[,;]\s*|\s+)${DEGREES}([EW])?\)?$`,
  'i',
);

const isOnEarth = ({ lat, lng }: Coordinates) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180;

/** Reads "48.85, 2.35", "48,85 2,35" and "48.85° N, 2.35° E". */
export function readCoordinates(typed: string): Coordinates | null {
  const text = typed.trim().replace(/\s+/g, ' ').replace(/[−–]/g, '-');
  // "48,85" is as likely half a position as a whole one.
  if (/^[+-]?\d+,\d+$/.test(text)) return null;
  const [, lat, northSouth, lng, eastWest] = PAIR.exec(text) ?? [];
  if (!lat || !lng) return null;
  const degrees = (amount: string, side = '') => {
    const value = Number(amount.replace(',', '.'));
    return (/[SW]/i.test(side) ? -Math.abs(value) : value) || 0;
  };
  const coordinates = { lat: degrees(lat, northSouth), lng: degrees(lng, eastWest) };
  return isOnEarth(coordinates) ? coordinates : null;
}

export function showCoordinates({ lat, lng }: Coordinates, separator = ', '): string {
  return `${plainNumber(lat)}${separator}${plainNumber(lng)}`;
}

const isUnlabelled = (key: SortKey) => String(key).startsWith('b');

export const location: RulesOf<'location'> = {
  label: 'Location',
  icon: 'location',
  filter: 'text',
  blank: { coordinates: '', label: '' },
  toInput: (place) => ({ coordinates: showCoordinates(place), label: place.label }),
  parse(input) {
    const label = cleanText(input.label);
    if (!input.coordinates.trim() && !label) return EMPTY;
    const coordinates = readCoordinates(input.coordinates);
    if (!coordinates) {
      return { error: 'Enter latitude (-90 to 90) and longitude (-180 to 180), like 51.5, -0.12.' };
    }
    const error = lengthError(label, LIMITS.textLength);
    return error ? { error } : { value: { ...coordinates, label } };
  },
  isValue(value): value is Place {
    const { lat, lng, label } = (value ?? {}) as Partial<Place>;
    return isNumber(lat) && isNumber(lng) && isString(label) && isOnEarth({ lat, lng });
  },
  sortKey: ({ lat, label }) =>
    label ? `a${naturalKey(label)}` : `b${(90 - lat).toFixed(12).padStart(16, '0')}`,
  grouping(spread, field) {
    const byLabel = byValueOrLetter(spread, field);
    const labelOf = (key: SortKey) => String(key).slice(1);
    return {
      bandOf: (key) => (isUnlabelled(key) ? '' : `=${byLabel.bandOf?.(labelOf(key)) ?? key}`),
      label: (key) => (isUnlabelled(key) ? 'Without a label' : byLabel.label?.(labelOf(key))),
    };
  },
  directions: () => ['Label A to Z', 'Label Z to A'],
  searchText: (place) => place.label,
  display: (place) => place.label || showCoordinates(place),
  exportText: (place) => showCoordinates(place, ','),
};
