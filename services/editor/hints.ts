// What the editor can tell from the items already stored.
import { rulesOf } from '@/catalog/fields';
import { fold } from '@/catalog/folding';
import { fieldWithRole } from '@/catalog/roles';
import type { FieldDef, Template } from '@/catalog/types';
import { withSql, type Sql } from '@/db/connection';
import { readItem, readRows } from '@/db/items';
import { readCommonValueRows, readHolders } from '@/db/matches';
import { readAllTemplates } from '@/db/templates';
import { cleanText } from '@/utils/words';

const MOST_SUGGESTIONS = 6;

/** The field's most used values that contain what has been typed. */
export function suggestValues(field: FieldDef, typed: string): Promise<string[]> {
  return withSql(async (sql) => {
    const rows = await readRows(
      sql,
      await readCommonValueRows(sql, field, typed, MOST_SUGGESTIONS),
    );
    const values = rows
      .map((row) => row?.values[field.id])
      .filter((value) => typeof value === 'string');
    const startsRight = (value: string) => Number(fold(value).startsWith(fold(typed)));
    return values
      .filter((value) => value !== cleanText(typed))
      .sort((one, other) => startsRight(other) - startsRight(one));
  });
}

export interface Likeness {
  itemId: string;
  title: string;
  number: number | undefined;
}

export interface Owned {
  collectionName: string;
  count: number;
}

async function rowsLike(
  sql: Sql,
  { fields }: Template,
  { title, number }: Likeness,
): Promise<number[]> {
  const titleField = fieldWithRole('title', fields);
  if (!titleField) return [];
  const namesakes = await readHolders(
    sql,
    titleField,
    rulesOf(titleField).sortKey(title, titleField),
  );
  const numberField = fieldWithRole('boxNumber', fields);
  if (!namesakes.length || !numberField || number === undefined) return namesakes;
  const numbered = new Set(await readHolders(sql, numberField));
  const alike = new Set(await readHolders(sql, numberField, number));
  return namesakes.filter((seq) => alike.has(seq) || !numbered.has(seq));
}

/** Where other items have this title, and this Number where both have one. */
export function findAlreadyOwned(likeness: Likeness): Promise<Owned[]> {
  return withSql(async (sql) => {
    const own = await readItem(sql, likeness.itemId);
    const owned: Owned[] = [];
    for (const template of await readAllTemplates(sql)) {
      const count = (await rowsLike(sql, template, likeness)).filter(
        (seq) => seq !== own?.seq,
      ).length;
      if (count) owned.push({ collectionName: template.collection.name, count });
    }
    return owned;
  });
}
