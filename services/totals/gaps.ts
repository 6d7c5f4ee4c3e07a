import { sortBy } from 'es-toolkit';

import { templatesOfKind } from '@/catalog/collection/kinds';
import { displayValue } from '@/catalog/fields';
import type { KeyList } from '@/catalog/index/keyList';
import { orderKey } from '@/catalog/order/textKeys';
import { fieldWithRole } from '@/catalog/template/roles';
import { listedOf } from '@/catalog/totals/charts';
import { gapsOf } from '@/catalog/totals/gaps';
import { withSql } from '@/db/connection';
import { readFigureList, readFiguresInStock } from '@/db/index/figures';
import { readValues } from '@/db/items';
import { runQuery, type ItemQuery } from '@/db/query';
import { readAllTemplates } from '@/db/templates';
import { deviceLocale } from '@/device/system/locale';

export interface SeriesGaps {
  series: string;
  missing: number[];
}

/** For the series that the query lists, in an owned collection. A filter makes no gap. */
export async function findGaps(query: ItemQuery): Promise<SeriesGaps[]> {
  const { collection, fields } = query.template;
  const field = fieldWithRole('series', fields);
  if (collection.kind !== 'owned' || !field || !fieldWithRole('boxNumber', fields)) return [];
  return withSql(async (sql) => {
    const templates = await readAllTemplates(sql);
    const [owned, checklists]: [KeyList[], KeyList[]] = [[], []];
    for (const shelf of templatesOfKind('owned', templates))
      owned.push(await readFiguresInStock(sql, shelf, 'title'));
    for (const checklist of templatesOfKind('checklist', templates))
      checklists.push(await readFigureList(sql, checklist.collection.id, 'title'));
    const { marks } = listedOf(await runQuery(sql, query));
    const gaps = gapsOf(
      await readFigureList(sql, collection.id, 'title'),
      { owned, checklists },
      (row) => !marks || marks[row] === 1,
    );
    const rows = gaps.map(({ row }) => row);
    const named = (await readValues(sql, field, rows)).map((value, at) => ({
      series: displayValue(field, value, deviceLocale()),
      missing: gaps[at]!.missing,
    }));
    return sortBy(named, [({ series }) => orderKey(series, deviceLocale())]);
  });
}
