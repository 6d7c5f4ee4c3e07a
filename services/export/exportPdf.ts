// The PDF export. It tells nothing of an unticked field: no total, no heading, and no filter's value.
import { chunk } from 'es-toolkit';

import { describeConditions } from '@/catalog/finding/describeQuery';
import { exportFileName } from '@/catalog/export/fileNames';
import { marksSvg } from '@/catalog/media/marks';
import {
  LAYOUTS,
  namesOwner,
  pictureIdsOf,
  type Entry,
  type LayoutName,
  type Picture,
} from '@/catalog/pdf/layouts';
import { pdfGroupHeading, pdfSummary } from '@/catalog/pdf/summary';
import { sortLevels } from '@/catalog/order/sorting';
import { totalOf, type Figures } from '@/catalog/totals/totals';
import type { FieldDef, ItemRecord } from '@/catalog/types';
import { LIMITS } from '@/constants/limits';
import { withSql } from '@/db/connection';
import { readRecords } from '@/db/items';
import type { ItemQuery, QueryResult } from '@/db/query';
import { readFigures, readMoney } from '@/db/totals';
import { files } from '@/device/files/files';
import { deviceLocale } from '@/device/system/locale';
import { printPdf } from '@/device/printing/printing';
import { Refusal } from '@/utils/errors';
import { advance, giveWay, type Job } from '@/utils/job';
import { today } from '@/utils/time';
import { cleanText, thousands } from '@/utils/words';

import { listToExport, type Share } from './exportedRows';

export interface PdfChoices {
  layout: LayoutName;
  /** Only blocks have room for more than the first. */
  hasAllPhotos: boolean;
  owner: string;
}

/** A run of rows under one heading, which may be empty. */
interface Run {
  heading: string;
  seqs: Int32Array;
}

const USUAL_CHOICES: PdfChoices = { layout: 'blocks', hasAllPhotos: false, owner: '' };
const PIECES_PER_READ = 25;

async function readOutline(
  { template, order }: ItemQuery,
  fields: FieldDef[],
  listed: QueryResult,
): Promise<{ figures: Figures; runs: Run[] }> {
  const { seqs, groups, lastSeq } = listed;
  const { kind } = template.collection;
  const money = await withSql((sql) => readMoney(sql, template.fields, fields, lastSeq));
  // Sums are per copy, so they bring the count of copies with them.
  const counted = money.length ? template.fields : fields;
  const figures = await withSql((sql) => readFigures(sql, counted, money, listed, kind));
  const [level] = sortLevels(template.fields, order.sort);
  const sortedBy = level.standIn?.from ?? (level.field ? [level.field] : []);
  const isSortShown = sortedBy.every(({ id }) => fields.some((field) => field.id === id));
  if (!order.isGrouped || !isSortShown || groups.length < 2) {
    return { figures, runs: [{ heading: '', seqs }] };
  }
  const summed = money.filter((amounts) =>
    figures.money.some(({ field }) => field.id === amounts.money?.field.id),
  );
  const runs = groups.map((group) => {
    const rows = seqs.subarray(group.start, group.start + group.count);
    const subtotals = summed.map((amounts) => totalOf(amounts, rows));
    return { heading: pdfGroupHeading(group, level, subtotals, kind, deviceLocale()), seqs: rows };
  });
  return { figures, runs };
}

async function entryOf(
  { values, media }: ItemRecord,
  fields: FieldDef[],
  most: number,
): Promise<Entry> {
  const pictures: Picture[] = [];
  for (const id of pictureIdsOf(values, fields)) {
    if (pictures.length === most) break;
    const record = media.find((held) => held.id === id);
    if (!record?.thumbUri) continue;
    // One lost picture must not cost the whole document.
    const uri = await files.printableUriOf(record.thumbUri).catch(() => null);
    if (uri) pictures.push({ uri, caption: record.caption, marks: marksSvg(record) });
  }
  return { values, pictures };
}

export async function exportPdf(
  query: ItemQuery,
  fields: FieldDef[],
  job: Job = {},
  choices = USUAL_CHOICES,
): Promise<Share> {
  const listed = await listToExport(query, fields);
  const count = listed.seqs.length;
  if (count > LIMITS.pdfItems) {
    throw new Refusal(
      `A PDF holds up to ${thousands(LIMITS.pdfItems)} items, and this would have ${thousands(count)}. Filter the collection, or export CSV.`,
    );
  }
  const locale = deviceLocale();
  const layout = LAYOUTS[choices.layout](fields, locale);
  const mostPictures = choices.hasAllPhotos && choices.layout === 'blocks' ? Infinity : 1;
  const { figures, runs } = await readOutline(query, fields, listed);

  async function* pieces() {
    let done = 0;
    for (const run of runs) {
      let { heading } = run;
      for (const seqs of chunk([...run.seqs], layout.across * PIECES_PER_READ)) {
        for (const row of chunk(await withSql((sql) => readRecords(sql, seqs)), layout.across)) {
          advance(job, done, count);
          await giveWay(job);
          const entries = row.map((record) => entryOf(record, fields, mostPictures));
          yield layout.piece(await Promise.all(entries), heading);
          heading = '';
          done += row.length;
        }
      }
    }
  }

  const { name, kind } = query.template.collection;
  const conditions = query.among ? ['Selected items'] : describeConditions(query, locale, fields);
  const owner = namesOwner(choices.layout) ? cleanText(choices.owner) : '';
  const summary = pdfSummary(
    { name, kind, date: today(), owner, figures, total: listed.total, conditions },
    locale,
  );
  const toBody = (run: string[], isStart: boolean) =>
    (isStart ? summary : '') + layout.around(run.join(''));
  return printPdf(
    exportFileName(name, today(), 'pdf'),
    { title: name, pieces: pieces(), toBody },
    job,
  );
}
