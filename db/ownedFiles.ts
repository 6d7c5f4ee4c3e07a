// The files that items and drafts own.
import type { Sql } from './connection';

/** Those of the files that nothing stored names. SQLite compares them, off the thread that draws. */
export function findUnclaimedFiles(sql: Sql, names: string[]): Promise<string[]> {
  return sql.json(
    `SELECT json_group_array(value) FROM (
       SELECT value FROM json_each(?)
       WHERE NOT EXISTS (SELECT 1 FROM media WHERE localUri = value)
         AND NOT EXISTS (SELECT 1 FROM media WHERE thumbUri = value)
       EXCEPT SELECT record.value ->> 'localUri' FROM drafts, json_each(body, '$.media') AS record
       EXCEPT SELECT record.value ->> 'thumbUri' FROM drafts, json_each(body, '$.media') AS record
       EXCEPT SELECT file.value FROM settings, json_each(settings.value) AS file
              WHERE name = 'setAsideFiles')`,
    [JSON.stringify(names)],
  );
}

export function readVideoFiles(sql: Sql): Promise<string[]> {
  return sql.json(
    `SELECT json_group_array(localUri) FROM (
       SELECT localUri FROM media WHERE kind = 'video'
       UNION SELECT value ->> 'localUri' FROM drafts, json_each(body, '$.media')
             WHERE value ->> 'kind' = 'video')`,
  );
}
