// A stored number as its format shows it: a date, an amount of money, a padded code.
import { LIMITS } from '@/constants/limits';
import type { Job } from '@/utils/job';

import { CURRENCY_MARK } from '../../values/currencies';
import { plainNumber } from '../../values/numbers';
import { rounded } from '../amounts';
import { Amount, type Cell } from '../cells';
import { DAY_MS, LONGEST_DURATION_MS, durationText } from '../clock';
import { unescaped, walk, type Attributes, type Part } from './xml';

export interface CellStyle {
  show(stored: number, isCalculated: boolean): Cell;
  /** Bold or coloured, as a heading is. */
  standsOut: boolean;
  /** Coloured or struck through, which may mean something to its owner. */
  isMarked: boolean;
}

/** The formats that a file names by number only. Those left out are dates. */
const BUILT_IN: [ids: number[], code: string][] = [
  [[1, 3, 5, 6, 37, 38, 41, 42], '0'],
  [[2, 4, 7, 8, 39, 40, 43, 44], '0.00'],
  [[9], '0%'],
  [[10], '0.00%'],
  [[17], 'mmm-yy'],
  [[0, 11, 12, 13, 48, 49], 'General'],
];
const LAST_BUILT_IN = 81;

/** Where a shared sign comes with a language's number, as in [$$-1009]. */
const CURRENCY_BY_LANGUAGE: Record<string, string> = {
  $1009: 'CAD',
  $C0C: 'CAD',
  $C09: 'AUD',
  $1409: 'NZD',
  $80A: 'MXN',
  '¥411': 'JPY',
  '¥804': 'CNY',
  KR41D: 'SEK',
  KR414: 'NOK',
  KR406: 'DKK',
};

const TOKEN = /"[^"]*"|\\.|[_*].|\[[^\]]*\]|General|./gi;
const IS_MARK = new RegExp(`^(?:${CURRENCY_MARK})$`, 'iu');
const DAY_ZERO = { 1900: Date.UTC(1899, 11, 30), 1904: Date.UTC(1904, 0, 1) };
export type DateSystem = keyof typeof DAY_ZERO;

/** The format of positive numbers: its pattern, and the text on either side. */
function partsOf(code: string) {
  const parts = { before: '', pattern: '', after: '', language: '' };
  for (const token of code.match(TOKEN) ?? []) {
    if (token === ';') break;
    const [, sign, language] = /^\[\$([^-\]]*)-?(\w*)/.exec(token) ?? [];
    if (/^(?:[0#?.,%/@a-z]|General|\[[hms]+\])$/i.test(token)) parts.pattern += token;
    else if (sign !== undefined || !/^[_*[]/.test(token)) {
      parts[parts.pattern ? 'after' : 'before'] += sign ?? token.replace(/^["\\]|"$/g, '');
    }
    parts.language ||= language ?? '';
  }
  return parts;
}

function dateCell(days: number, pattern: string, system: DateSystem): Cell {
  const ms = Math.round(days * DAY_MS);
  if (ms >= 0 && ms < LONGEST_DURATION_MS) return durationText(ms);
  const date = new Date(DAY_ZERO[system] + ms);
  if (isNaN(date.getTime())) return '#VALUE!';
  const instant = date.toISOString();
  // Typing "Dec 2025" stores the first of the month under a format that hides the day.
  if (date.getUTCDate() === 1 && /^[^d]*y[^d]*$/i.test(pattern)) return instant.slice(0, 7);
  const showsTime = ms % DAY_MS && /h/i.test(pattern);
  return showsTime ? `${instant.slice(0, 10)} ${instant.slice(11, 19)}` : instant.slice(0, 10);
}

/** Arithmetic leaves noise after the digits that a spreadsheet shows. */
const denoised = (value: number) =>
  Number.isInteger(value) ? value : Number(value.toPrecision(LIMITS.numberDigits));

function formatterFor(code: string, system: DateSystem): CellStyle['show'] {
  const { before, pattern, after, language } = partsOf(code);
  if (/[ydhms]/i.test(pattern)) return (stored) => dateCell(stored, pattern, system);

  const [, whole, fraction] = /^([#,0?]*[#0?])(?:\.([0#?]*))?%?$/.exec(pattern) ?? [];
  const decimals = whole ? (fraction?.length ?? 0) : undefined;
  const fixed = fraction?.replace(/[#?]/g, '').length ?? 0;
  const shown = (value: number) =>
    decimals === undefined ? denoised(value) : rounded(denoised(value), decimals);
  if (pattern.endsWith('%')) return (stored) => `${shown(stored * 100)}%`;
  if (/^00+$/.test(pattern)) {
    return (stored) => {
      const digits = String(shown(stored));
      return stored >= 0 && digits.length < pattern.length
        ? digits.padStart(pattern.length, '0')
        : shown(stored);
    };
  }

  const label = (before + after).normalize('NFKC').replace(/[\s()]/g, '');
  const sign = IS_MARK.test(label) ? label : '';
  const mark = CURRENCY_BY_LANGUAGE[(sign + language).replace('.', '').toUpperCase()] ?? sign;
  const amounts = new Map<number, Amount>();
  return (stored, isCalculated) => {
    const value = shown(stored);
    const isInexact = isCalculated && decimals === undefined && !Number.isInteger(value);
    if (!mark && !isInexact && !/\p{L}/u.test(label)) return value;
    const known = amounts.get(value);
    if (known) return known;
    const plain = plainNumber(value, fixed);
    const digits = whole?.includes(',') ? plain.replace(/^-?\d+/, withCommas) : plain;
    const text = `${before}${digits}${after}`.trim();
    // A unit, as in 10 cm, makes text of it.
    if (label && !mark) return text;
    amounts.set(value, new Amount(value, mark, text, isInexact));
    return amounts.get(value)!;
  };
}

const withCommas = (digits: string) => digits.replace(/\B(?=(?:\d{3})+$)/g, ',');

/** By the number that a cell names. There is always a first. */
export async function readStyles(part: Part | undefined, system: DateSystem, job: Job) {
  const codes = new Map(BUILT_IN.flatMap(([ids, code]) => ids.map((id) => [id, code] as const)));
  const fonts: { isBold?: boolean; isStruck?: boolean }[] = [];
  const styles: Attributes[] = [];
  let list = '';
  function open(name: string, attributes: () => Attributes) {
    if (/^(?:numFmts|fonts|cellXfs|cellStyleXfs|dxfs)$/.test(name)) list = name;
    const isOn = () => !/^(?:0|false)$/.test(attributes().val ?? '');
    if (list === 'cellXfs' && name === 'xf') styles.push(attributes());
    else if (list === 'numFmts' && name === 'numFmt') {
      const { numFmtId, formatCode } = attributes();
      codes.set(Number(numFmtId), unescaped(formatCode));
    } else if (list === 'fonts') {
      if (name === 'font') fonts.push({});
      if (name === 'b') Object.assign(fonts.at(-1) ?? {}, { isBold: isOn() });
      if (name === 'strike') Object.assign(fonts.at(-1) ?? {}, { isStruck: isOn() });
    }
  }
  await walk(part, { open }, job);

  const formatters = new Map<number, CellStyle['show']>();
  return (styles.length ? styles : [{}]).map(({ numFmtId = 0, fontId, fillId }): CellStyle => {
    const id = Number(numFmtId);
    const code = codes.get(id) ?? (id <= LAST_BUILT_IN ? 'yyyy-mm-dd hh:mm' : 'General');
    if (!formatters.has(id)) formatters.set(id, formatterFor(code, system));
    const { isBold = false, isStruck = false } = fonts[Number(fontId)] ?? {};
    // The first two fills of every workbook are blank.
    const isColored = Number(fillId) > 1;
    return {
      show: formatters.get(id)!,
      standsOut: isBold || isColored,
      isMarked: isStruck || isColored,
    };
  });
}
