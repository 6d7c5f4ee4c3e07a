// Records cross to and from SQLite as one JSON cell: in the browser every row costs a message.
import type { Sql } from './connection';

export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** Columns are named as the record's properties. Those under `json` hold JSON text. */
export function recordTable<T extends { id: string }>(
  table: string,
  plain: (keyof T & string)[],
  json: (keyof T & string)[] = [],
) {
  const columns = [...plain, ...json];
  const isJson = (column: keyof T & string) => json.includes(column);
  const propertiesWithout = (left?: keyof T) =>
    columns
      .filter((column) => column !== left)
      .map((column) => `'${column}', ${isJson(column) ? 'json' : ''}(${table}."${column}")`)
      .join(', ');
  const properties = propertiesWithout();
  const upsert = `
    INSERT INTO ${table} (${columns.map((column) => `"${column}"`).join(', ')})
    SELECT ${columns.map((column) => `value ${isJson(column) ? '->' : '->>'} '${column}'`).join(', ')}
    FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${columns
      .filter((column) => column !== 'id')
      .map((column) => `"${column}" = excluded."${column}"`)
      .join(', ')}`;

  return {
    /** The arguments of a json_object that makes one record. */
    properties,
    propertiesWithout,
    async put(sql: Sql, records: T[]): Promise<void> {
      if (records.length) await sql.run(upsert, [JSON.stringify(records)]);
    },
  };
}
