import { LIMITS } from '@/constants/limits';
import { cleanText } from '@/utils/words';

import { isOnEarth, readCoordinates, showCoordinates } from '../values/coordinates';
import { textKey } from '../order/textKeys';
import type { Locale, Place } from '../types';
import { byValueOrLetter } from './groupings';
import { EXPORT_LOCALE, EMPTY, isNumber, isString, type RulesOf, type SortKey } from './rules';
import { lengthError } from './typedText';

const UNLABELLED = 'Without a label';

const keyOfLabel = (label: string, locale: Locale) => `a${textKey(label, locale)}`;
const isLabelled = (key: SortKey) => String(key).startsWith('a');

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
  sortKey: ({ lat, label }, _field, locale) =>
    label ? keyOfLabel(label, locale) : `b${(90 - lat).toFixed(12).padStart(16, '0')}`,
  keyOfText: keyOfLabel,
  grouping(spread, field) {
    const { bandOf, label, filter, renamed } = byValueOrLetter(spread, field);
    const inner = (key: SortKey) => String(key).slice(1);
    return {
      bandOf: (key) => (isLabelled(key) ? (bandOf?.(inner(key)) ?? key) : UNLABELLED),
      renamed: (name) => (name === UNLABELLED ? name : renamed!(name)),
      label: (key) => (isLabelled(key) ? label?.(inner(key)) : UNLABELLED),
      filter: (key, shown) => (isLabelled(key) ? filter?.(inner(key), shown) : undefined),
    };
  },
  directions: () => ['Label A to Z', 'Label Z to A'],
  searchText: (place) => place.label,
  display: (place) => place.label || showCoordinates(place),
  exportText: (place) => showCoordinates(place, ','),
  // With a space, "51,0" cannot be taken for one number.
  readExported: (text, field) =>
    location.parse(
      { coordinates: text.replace(/^(\s*-?\d+),(\d+\s*)$/, '$1, $2'), label: '' },
      field,
      EXPORT_LOCALE,
    ),
};
