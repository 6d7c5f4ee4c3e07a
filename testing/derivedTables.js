import { withSql } from '@/db/connection';
import { readIndex } from '@/db/index/read';

/** Each index as the app has it in hand, however it is cut into pages, and each phrase. */
export function readDerivedTables() {
  return withSql(async (sql) => {
    const indexes = await sql.json(
      `SELECT json_group_array(json_array(collectionId, name)) FROM indexes
       WHERE id IN (SELECT indexId FROM indexPages)`,
    );
    const lists = {};
    for (const index of indexes) lists[index.join(' ')] = await readIndex(sql, ...index);
    const phrases = await sql.json(
      `SELECT json_group_array(json_array(collectionId, name, phrases.id & 4294967295, text))
       FROM phrases LEFT JOIN indexes ON indexes.id = phrases.id >> 32`,
    );
    return { lists, phrases: phrases.map((row) => JSON.stringify(row)).sort() };
  });
}
