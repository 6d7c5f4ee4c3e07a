// Dates as spreadsheets spell them. Each needs its own day, month and year.
import { isDate } from '../values/calendar';
import { fold } from '../finding/folding';
import { DAY_MS } from './clock';

export type DateOrder = 'dayFirst' | 'monthFirst';

const LONGEST_DATE = 60;
const TIME_OF_DAY =
  /[T ,]+(\d\d?:\d\d(?::\d\d)?)(?:\.\d+)?\s*([ap]m)?\s*(?:Z|UTC|[+-]\d\d:?\d\d)?$/i;
const YEAR_FIRST = /^(\d{4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?)[.日]?$/;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?) ?[-/.] ?(\d\d?) ?[-/.] ?(\d{4}|\d\d)$/;
const WEEKDAY = String.raw`(?:[a-z]+\.?, )?`;
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th|er)?`;
const YEAR = String.raw`[-/., ]+(?:de )?(\d{4}|\d\d)$`;
const DAY_THEN_NAME = new RegExp(`^${WEEKDAY}${DAY}[-/. ]+(?:de |of )?([a-z]{3,})${YEAR}`);
const NAME_THEN_DAY = new RegExp(`^${WEEKDAY}([a-z]{3,})[-/. ]+${DAY}${YEAR}`);

/** In English, German, French, Spanish, Italian, Portuguese and Dutch, folded. */
const MONTH_NAMES = [
  'january januar janvier enero gennaio janeiro januari',
  'february februar fevrier febrero febbraio fevereiro februari',
  'march marz mrz mars marzo marco maart mrt',
  'april avril abril aprile',
  'may mai mayo maggio maio mei',
  'june juni juin junio giugno junho',
  'july juli juillet julio luglio julho',
  'august aout agosto augustus',
  'september septembre septiembre settembre setembro',
  'october oktober octobre octubre ottobre outubro',
  'november novembre noviembre novembro',
  'december dezember decembre diciembre dicembre dezembro',
].map((names) => ` ${names}`);

/** The day numbers of 1954 to 2064. Others are more likely a year or a code. */
const SERIAL = /^[2-5]\d{4}(?:\.\d+)?$/;
const SERIAL_ZERO = Date.UTC(1899, 11, 30);
/** Written with two digits, 49 is 2049 and 50 is 1950. */
const FIRST_YEAR_OF_LAST_CENTURY = 50;

function monthNamed(name: string): string {
  const months = MONTH_NAMES.flatMap((names, at) => (names.includes(` ${name}`) ? [at + 1] : []));
  return months.length === 1 ? String(months[0]) : '';
}

function dateOf(year = '', month = '', day = ''): string | null {
  const century = Number(year) < FIRST_YEAR_OF_LAST_CENTURY ? '20' : '19';
  const date = `${year.padStart(4, century)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDate(date) ? date : null;
}

function readSpelledOut(text: string): string | null {
  const dayFirst = DAY_THEN_NAME.exec(text);
  if (dayFirst) return dateOf(dayFirst[3], monthNamed(dayFirst[2]!), dayFirst[1]);
  const nameFirst = NAME_THEN_DAY.exec(text);
  return nameFirst && dateOf(nameFirst[3], monthNamed(nameFirst[1]!), nameFirst[2]);
}

function withoutTime(text: string): string {
  // Looking for a time in a long text would take far longer than the text.
  if (text.length > LONGEST_DATE) return '';
  return text.includes(':') ? text.replace(TIME_OF_DAY, '') : text;
}

export const isDayNumber = (text: string): boolean => SERIAL.test(text);

export const dependsOnOrder = (text: string): boolean => YEAR_LAST.test(withoutTime(text));

export function hasTimeOfDay(text: string): boolean {
  return text.includes(':') && /[1-9]/.test(TIME_OF_DAY.exec(text)?.[1] ?? '');
}

/** The day as written: no time zone shifts it. */
export function readDate(written: string, order: DateOrder): string | null {
  const text = withoutTime(written);
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return dateOf(yearFirst[1], yearFirst[2], yearFirst[3]);
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (year) return order === 'dayFirst' ? dateOf(year, second, first) : dateOf(year, first, second);
  if (!isDayNumber(text)) return readSpelledOut(fold(text));
  return new Date(SERIAL_ZERO + Math.floor(Number(text)) * DAY_MS).toISOString().slice(0, 10);
}

export const isDateEitherWay = (text: string): boolean =>
  Boolean(readDate(text, 'dayFirst') ?? readDate(text, 'monthFirst'));
