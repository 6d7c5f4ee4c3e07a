// Copies every row that can still be read from a damaged database into an empty one.
import { attempt } from 'es-toolkit';

import { ifDamaged } from '@/utils/errors';
import { giveWay } from '@/utils/job';

import type { Sql } from '../connection';
import { DERIVED_TABLES } from '../index/tables';

/** How many rows each table lost. Null where some were lost and no index could count them. */
export type LostRows = Record<string, number | null>;

type Row = [rowid: number, ...cells: unknown[]];

/** With the derived tables of release 1.0.0. */
const NOT_COPIED = [...DERIVED_TABLES, 'sortKeys', 'searchText'];
const JSON_COLUMNS = ['values', 'value', 'body', 'options', 'optionColors', 'marks'];
const ROWS_AT_ONCE = 256;
const HIGHEST_ROWID = 2 ** 40;

/** SQLite does not notice damage inside a long text. */
function isSound(cell: unknown, column: string): boolean {
  if (typeof cell !== 'string') return true;
  return JSON_COLUMNS.includes(column) ? !attempt(() => JSON.parse(cell))[0] : !cell.includes('\0');
}

/** The first row number after a bad one that can be read from, found in growing steps and then by halving. */
async function pastDamage(bad: number, canRead: (rowid: number) => Promise<boolean>) {
  let [low, high] = [bad, bad + 1];
  while (!(await canRead(high))) {
    if (high > HIGHEST_ROWID) return null;
    [low, high] = [high, high + Math.ceil((high - bad) / 8)];
  }
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (await canRead(middle)) high = middle;
    else low = middle;
  }
  return high;
}

/** Resolves with false if it passed over anything. */
async function copyTable(from: Sql, to: Sql, table: string): Promise<boolean> {
  const columns = await to.json<string[]>(
    'SELECT json_group_array(name) FROM pragma_table_info(?)',
    [table],
  );
  const quoted = columns.map((column) => `"${column}"`).join(', ');
  const read = (rowid: number, count: number) =>
    from
      .json<Row[]>(
        `SELECT json_group_array(json_array(place, ${quoted})) FROM (
           SELECT rowid AS place, * FROM ${table} WHERE rowid >= ? ORDER BY rowid LIMIT ?)`,
        [rowid, count],
      )
      .catch(ifDamaged(null));
  const insert = `INSERT OR IGNORE INTO ${table} (${quoted})
    SELECT ${columns.map((_, at) => `value ->> ${at + 1}`).join(', ')} FROM json_each(?)`;

  let isWhole = true;
  for (let next: number | null = 0, count = ROWS_AT_ONCE; next !== null;) {
    await giveWay();
    const rows: Row[] | null = await read(next, count);
    if (rows?.length === 0) break;
    if (rows) {
      const sound = rows.filter((row) => columns.every((name, at) => isSound(row[at + 1], name)));
      await to.run(insert, [JSON.stringify(sound)]);
      isWhole &&= sound.length === rows.length;
      next = Math.max(next, rows.at(-1)![0]) + 1;
      count = Math.min(2 * count, ROWS_AT_ONCE);
    } else if (count > 1) {
      count /= 2;
    } else {
      isWhole = false;
      next = await pastDamage(next, async (rowid) => (await read(rowid, 1)) !== null);
    }
  }
  return isWhole;
}

/** An index still lists the rows that its table has lost. */
async function countByIndex(sql: Sql, table: string): Promise<number | null> {
  const indexes = await sql.json<string[]>(
    'SELECT json_group_array(name) FROM pragma_index_list(?)',
    [table],
  );
  for (const index of indexes) {
    const count = await sql
      .json<number>(`SELECT count(rowid) FROM ${table} INDEXED BY ${index}`)
      .catch(ifDamaged(null));
    if (count !== null) return count;
  }
  return null;
}

/** `to` gets the same schema, and must not enforce foreign keys. Throws if the schema cannot be read. */
export async function copyReadableRows(from: Sql, to: Sql): Promise<LostRows> {
  const schema = await from.json<{ type: string; name: string; sql: string }[]>(
    `SELECT json_group_array(json_object('type', type, 'name', name, 'sql', sql))
     FROM sqlite_schema WHERE name NOT LIKE 'sqlite%'`,
  );
  const tables = schema.filter(({ type }) => type === 'table');
  for (const { sql } of tables) await to.exec(sql);
  const lost: LostRows = {};
  await copyTable(from, to, 'sqlite_sequence');
  for (const { name } of tables.filter((table) => !NOT_COPIED.includes(table.name))) {
    const isWhole = await copyTable(from, to, name);
    const [before, after] = [
      await countByIndex(from, name),
      await to.json<number>(`SELECT count(*) FROM ${name}`),
    ];
    if (before === null ? !isWhole : before > after) lost[name] = before && before - after;
  }
  for (const { type, sql } of schema) if (type !== 'table') await to.exec(sql);
  return lost;
}

/** By collection id. Null if the index is damaged. */
export function countItemsByIndex(sql: Sql): Promise<Record<string, number> | null> {
  return sql
    .json<Record<string, number>>(
      `SELECT json_group_object(collectionId, count) FROM (
         SELECT collectionId, count(*) AS count FROM items INDEXED BY itemsByCollection GROUP BY 1)`,
    )
    .catch(ifDamaged(null));
}
