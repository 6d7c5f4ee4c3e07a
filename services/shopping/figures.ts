// Finds stored figures across the collections: by likeness, by barcode, and on a checklist by title.
import { groupBy, sortBy, sumBy, uniq } from 'es-toolkit';

import { KINDS, ownedFirst } from '@/catalog/collection/kinds';
import { figureAt, rowsOf } from '@/catalog/finding/figureIndex';
import {
  barcodeKey,
  describeDifferences,
  differencesBetween,
  haveSameKeys,
  keysOf,
  likenessOf,
  shareAPlace,
  type Difference,
  type Likeness,
} from '@/catalog/finding/likeness';
import { spanStarting } from '@/catalog/index/keyList';
import { Sieve } from '@/catalog/index/sieve';
import { isNoneLeft } from '@/catalog/shopping/deals';
import { areMysteryBoxes } from '@/catalog/shopping/scanAnswer';
import { fieldWithRole } from '@/catalog/template/roles';
import type { Template } from '@/catalog/types';
import { withSql, type Sql } from '@/db/connection';
import {
  countOwnedWithoutCode,
  readFigureList,
  readFiguresLedBy,
  type LedFigure,
} from '@/db/index/figures';
import { readExtent } from '@/db/index/read';
import { readRows, type ItemRow } from '@/db/items';
import { applyContains, readHolders, readNumbered } from '@/db/matches';
import { readAllTemplates } from '@/db/templates';

import { searchEverywhere } from '../finding/searching';

/** Of each collection. */
const MOST_COMPARED = 200;
const MOST_SUGGESTED = 6;
const MOST_NAMED = 12;

export interface Figure {
  template: Template;
  item: ItemRow;
}

export interface LikeFigure extends Figure {
  /** Empty for the same figure. */
  differences: Difference[];
  /** The differences in words. */
  whatDiffers: string;
}

async function readFigures(sql: Sql, templates: Template[], seqs: number[]): Promise<Figure[]> {
  return (seqs.length ? await readRows(sql, uniq(seqs)) : []).flatMap((item) => {
    const template = templates.find(({ collection }) => collection.id === item?.collectionId);
    return item && template ? [{ template, item }] : [];
  });
}

const byKind = ({ template }: Figure) => KINDS.indexOf(template.collection.kind);

const firstRowsOf = (figures: LedFigure[]) =>
  Object.values(groupBy(figures, ({ collectionId }) => collectionId)).flatMap((own) =>
    own.flatMap(({ rows }) => rows).slice(0, MOST_COMPARED),
  );

/** The same figures and then the near ones, each with the owned first. Never the item itself. */
export function findFiguresLike(
  templates: Template[],
  likeness: Likeness,
  itemId?: string,
): Promise<LikeFigure[]> {
  const asked = keysOf(likeness);
  return withSql(async (sql) => {
    const [titled, coded] = [
      await readFiguresLedBy(sql, 'title', asked.title),
      await readFiguresLedBy(sql, 'barcode', asked.barcode),
    ];
    const isCodeShared = areMysteryBoxes(await readFigures(sql, templates, firstRowsOf(coded)));
    const compared = isCodeShared && asked.title ? { ...likeness, barcode: '' } : likeness;
    const seqs = [titled, coded].flatMap((led) => {
      const placed = led.filter(({ keys }) => shareAPlace(keys, asked));
      return firstRowsOf(sortBy(placed, [({ keys }) => Number(keys.variant !== asked.variant)]));
    });
    for (const { fields } of asked.title && asked.series && asked.number ? templates : [])
      seqs.push(...(await readNumbered(sql, fields, likeness.number)).slice(0, MOST_COMPARED));
    const alike = (await readFigures(sql, templates, seqs)).flatMap(({ template, item }) => {
      const stored = likenessOf(item.values, template.fields);
      const differences = item.id !== itemId && differencesBetween(compared, stored);
      if (!differences) return [];
      return { template, item, differences, whatDiffers: describeDifferences(differences, stored) };
    });
    return sortBy(alike, [
      ({ differences }) => Math.sign(differences.length),
      ({ template, item }) => Number(isNoneLeft(template, item.values)),
      byKind,
    ]);
  });
}

export interface BarcodeFindings {
  /** Those with the code, and those without one that are the same figure as one of them. */
  figures: Figure[];
  /** How many owned items have no barcode, so that the code may be theirs. */
  ownedWithoutCode: number;
  /** Of all the collections. */
  templates: Template[];
}

/** A checklist knows the code of a figure that the shelf holds without one. */
async function readUncodedTwins(sql: Sql, coded: Figure[]): Promise<number[]> {
  const all = coded.map(({ template, item }) => keysOf(likenessOf(item.values, template.fields)));
  const seqs: number[] = [];
  for (const title of uniq(all.map((keys) => keys.title))) {
    const twins = (await readFiguresLedBy(sql, 'title', title)).filter(
      ({ keys }) => !keys.barcode && all.some((one) => haveSameKeys(one, keys)),
    );
    seqs.push(...firstRowsOf(twins));
  }
  return seqs;
}

export function findByBarcode(code: string): Promise<BarcodeFindings> {
  return withSql(async (sql) => {
    const templates = await readAllTemplates(sql);
    const seqs = firstRowsOf(await readFiguresLedBy(sql, 'barcode', barcodeKey(code)));
    const coded = await readFigures(sql, templates, seqs);
    const holding = templates.filter(({ collection }) => collection.kind !== 'checklist');
    const twins = await readFigures(sql, holding, await readUncodedTwins(sql, coded));
    return {
      figures: sortBy([...coded, ...twins], [byKind]),
      ownedWithoutCode: await countOwnedWithoutCode(sql),
      templates,
    };
  });
}

export interface NameFindings {
  /** The first few, owned ones first. */
  figures: Figure[];
  count: number;
  /** The typed words that were left out, because no figure has them all. */
  setAside: string[];
}

export async function findByName(search: string): Promise<NameFindings> {
  const templates = ownedFirst(await withSql(readAllTemplates));
  const listings = await searchEverywhere(templates, search);
  const seqs = listings.flatMap((listing) => Array.from(listing.seqs.slice(0, MOST_NAMED)));
  return {
    figures: await withSql((sql) => readFigures(sql, templates, seqs.slice(0, MOST_NAMED))),
    count: sumBy(listings, (listing) => listing.seqs.length),
    setAside: listings[0]?.setAside ?? [],
  };
}

async function readTitled(sql: Sql, template: Template, likeness: Likeness): Promise<number[]> {
  const asked = keysOf(likeness);
  const list = await readFigureList(sql, template.collection.id, 'title');
  const [from, below] = spanStarting(list, asked.title);
  const rows: number[] = [];
  for (let at = from; at < below && rows.length < MOST_SUGGESTED; at++) {
    const figure = figureAt(list, at);
    if (shareAPlace(figure.keys, asked)) rows.push(rowsOf(list, figure)[0]!);
  }
  const title = fieldWithRole('title', template.fields);
  if (!title || rows.length === MOST_SUGGESTED || asked.series || asked.number) return rows;

  const [total, lastSeq] = await readExtent(sql, template.collection.id);
  const sieve = new Sieve(lastSeq, total);
  await applyContains(sql, title, likeness.title, sieve);
  return sieve.remaining
    ? rows.concat(sieve.awaiting(await readHolders(sql, title)).slice(0, MOST_SUGGESTED))
    : rows;
}

/** The checklists' figures whose titles start with, or else hold, what has been typed so far. */
export function suggestFromChecklists(templates: Template[], typed: Likeness): Promise<Figure[]> {
  const checklists = templates.filter(({ collection }) => collection.kind === 'checklist');
  if (!checklists.length || !keysOf(typed).title) return Promise.resolve([]);
  return withSql(async (sql) => {
    const seqs: number[] = [];
    for (const template of checklists) seqs.push(...(await readTitled(sql, template, typed)));
    return readFigures(sql, checklists, uniq(seqs).slice(0, MOST_SUGGESTED));
  });
}
