// An Excel file with real numbers, dates and times. Everything else is text, and stays text.
import { writeXlsxStream, type CellValue, type ColumnDef } from 'hucre/xlsx';

import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/utils/errors';
import { cleanText, thousands } from '@/utils/words';

import { showCoordinates } from '../../values/coordinates';
import { exportedText, type ExportedItem } from '../../export/exportedText';
import { elapsedAt } from '../../fields/stopwatch';
import { titleOf } from '../../item/items';
import type { FieldDef, FieldType, Template, Value, ValueByType } from '../../types';
import { DAY_MS, LONGEST_DURATION_MS, durationText, readDuration } from '../clock';
import { labelHeading } from '../matching';

interface ExcelColumn<V> {
  heading?: string;
  format: string;
  cell(value: V): CellValue;
  whenEmpty?: CellValue;
}

const TEXT = '@';
const SHEET_NAME_LENGTH = 31;
/** Excel has no earlier dates, or takes them for durations. */
const FIRST_DATE = '1905';

const amount = (format: string): ExcelColumn<number>[] => [{ format, cell: (value) => value }];

const COLUMNS: { [T in FieldType]?: (field: FieldDef) => ExcelColumn<ValueByType[T]>[] } = {
  number({ decimals, isMoney, currency }) {
    const digits = decimals ? `#,##0.${'0'.repeat(decimals)}` : '0';
    return amount(isMoney && currency ? `${digits} [$${currency}]` : digits);
  },
  rating: () => amount('0'),
  slider: () => amount('General'),
  checkbox: () => [{ format: 'General', cell: (isTicked) => isTicked, whenEmpty: false }],
  date: () => [
    {
      format: 'yyyy-mm-dd',
      cell: (date) => (date < FIRST_DATE ? date : new Date(`${date}T00:00:00Z`)),
    },
  ],
  time: () => [{ format: 'hh:mm', cell: (time) => (readDuration(`${time}:00`) ?? 0) / DAY_MS }],
  stopwatch: () => [
    {
      format: '[h]:mm:ss',
      cell(stopwatch) {
        const ms = Math.round(elapsedAt(stopwatch, Date.now()));
        return ms < LONGEST_DURATION_MS ? ms / DAY_MS : durationText(ms);
      },
    },
  ],
  location: ({ name }) => [
    { format: TEXT, cell: (place) => showCoordinates(place) },
    { heading: labelHeading(name), format: TEXT, cell: ({ label }) => label || null },
  ],
};

/** The library leaves text that looks like one of the format's own escapes, such as _x0041_. */
function escaped(text: string): string {
  return text.replace(
    /_(?=x[\da-f]{4})|[\ufffe\uffff]/gi,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

function sheetName(collectionName: string): string {
  const allowed = collectionName.replace(/[[\]:*?/\\'\p{Cc}]/gu, ' ').trim();
  const name = cleanText(allowed.slice(0, SHEET_NAME_LENGTH));
  // Excel keeps the name History for itself.
  return !name || /^history$/i.test(name) ? 'Collection' : name;
}

export function writeWorkbook(
  template: Template,
  fields: FieldDef[],
  chunks: AsyncIterable<ExportedItem[]>,
): ReadableStream<Uint8Array> {
  const columns = fields.flatMap((field) => {
    const own = COLUMNS[field.type]?.(field) as ExcelColumn<Value>[] | undefined;
    return (own ?? [undefined]).map((column) => ({ field, ...column }));
  });

  function cellOf({ field, cell, whenEmpty }: (typeof columns)[number], item: ExportedItem) {
    const value = item.values[field.id];
    if (value === undefined) return whenEmpty ?? null;
    const written = cell ? cell(value) : exportedText(value, field, item.files);
    if (typeof written !== 'string') return written;
    if (written.length > LIMITS.excelCellLength) {
      throw new Refusal(
        `An Excel cell holds up to ${thousands(LIMITS.excelCellLength)} characters, and ${field.name} of “${titleOf(item.values, template)}” has more. Leave that field out, or export CSV.`,
      );
    }
    return escaped(written);
  }

  async function* rows() {
    for await (const items of chunks) {
      yield* items.map((item) => columns.map((column) => cellOf(column, item)));
    }
  }

  const definitions = columns.map(({ field, heading = field.name, format = TEXT }): ColumnDef => ({
    header: escaped(heading),
    numFmt: format,
    width: Math.max(heading.length + 2, format === TEXT ? 24 : 12),
  }));
  return writeXlsxStream(rows(), {
    name: sheetName(template.collection.name),
    columns: definitions,
    freezePane: { rows: 1 },
    inlineStrings: false,
  });
}
