// What the first screen says of each collection beyond its count. It is read after the rows show.
import { marksOwned } from '@/catalog/finding/filters';
import { faceOf, type Face } from '@/catalog/item/face';
import { filesWithId, leadingMediaId } from '@/catalog/item/items';
import { totalOf, type MoneyTotal } from '@/catalog/totals/totals';
import type { Template } from '@/catalog/types';
import { readFirstAmounts, readWorth } from '@/db/amounts';
import { withSql, type Sql } from '@/db/connection';
import { readOwnedElsewhere } from '@/db/index/figures';
import { readLastSeq, readRows } from '@/db/items';
import { readShowcaseSeqs } from '@/db/showcase';
import { deviceLocale } from '@/device/system/locale';
import { giveWay, type Job } from '@/utils/job';

import { loadTemplates } from '../collections';

export interface FigureFace extends Face {
  thumb: string | null | undefined;
}

export interface CollectionGlance {
  /** What an owned collection is worth, or what a sold one fetched. Wishes count as neither. */
  amount: MoneyTotal | null;
  /** How many of a wishlist's or a checklist's figures are owned. */
  ownedCount: number;
  faces: FigureFace[];
}

async function readAmount(sql: Sql, { collection, fields }: Template): Promise<MoneyTotal | null> {
  if (marksOwned(collection)) return null;
  const lastSeq = await readLastSeq(sql);
  const amounts = await (collection.kind === 'sold'
    ? readFirstAmounts(sql, fields, ['soldFor'], lastSeq)
    : readWorth(sql, fields, lastSeq));
  return amounts && totalOf(amounts, amounts.money!.list.rows);
}

async function readFaces(sql: Sql, { collection, fields }: Template, count: number) {
  if (!count) return [];
  const rows = await readRows(sql, await readShowcaseSeqs(sql, collection, count));
  return rows
    .filter((row) => row !== null)
    .map(({ values, files }) => {
      const cover = filesWithId(collection.coverMediaId ?? undefined, files).thumbUri;
      const thumb = cover ?? filesWithId(leadingMediaId(values, fields), files).thumbUri;
      return { ...faceOf(values, fields, deviceLocale()), thumb };
    });
}

/** By collection. Each is its own read, so a tap never waits for all. */
export async function listCollectionGlances(
  faceCount = 0,
  job: Job = {},
): Promise<Record<string, CollectionGlance>> {
  const glances: Record<string, CollectionGlance> = {};
  for (const template of await loadTemplates()) {
    await giveWay(job);
    const { collection } = template;
    glances[collection.id] = await withSql(async (sql) => ({
      amount: await readAmount(sql, template),
      ownedCount: marksOwned(collection)
        ? new Set(await readOwnedElsewhere(sql, template)).size
        : 0,
      faces: await readFaces(sql, template, faceCount),
    }));
  }
  return glances;
}
