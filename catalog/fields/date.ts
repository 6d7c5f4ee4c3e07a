import { isDate, showDate } from '../values/calendar';
import { byPeriod } from './groupings';
import type { RulesOf } from './rules';
import { typedText } from './typedText';

export const date: RulesOf<'date'> = {
  ...typedText((value) =>
    isDate(value) ? { value } : { error: 'Enter the day, the month and a four-digit year.' },
  ),
  label: 'Date',
  icon: 'calendar',
  filter: 'dateRange',
  singleLine: false,
  isValue: isDate,
  sortKey: (value) => value,
  grouping: (spread) => byPeriod(spread, String),
  directions: () => ['Oldest first', 'Newest first'],
  display: (value, _field, locale) => showDate(value, locale),
};
