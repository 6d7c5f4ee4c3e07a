// What can be read of an index: the SQL that gives each part as text, and how that text is read.
import { chunk } from 'es-toolkit';

import { MEMBER_INDEX } from '@/catalog/index/entries';
import type { KeyList } from '@/catalog/index/keyList';
import { listOfPages, numbersIn } from '@/catalog/index/pages';
import { Prose } from '@/catalog/index/prose';

import { PAGE_ORDER } from './tables';

const fromPages = (columns: string) =>
  `FROM (SELECT ${columns} FROM indexPages WHERE indexId = asked.indexId ORDER BY ${PAGE_ORDER})`;
const joined = (column: string) => `coalesce(group_concat("${column}", ''), '')`;

function readList(text: string): KeyList {
  // The keys come last, since they may hold the bar themselves.
  const [counts = '', rows = '', sizes = ''] = text.split('|', 3);
  const keys = text.slice(counts.length + rows.length + sizes.length + 3);
  return listOfPages({ keys, sizes, rows }, JSON.parse(counts) as number[]);
}

const SELECT_LIST = `SELECT json_group_array(keyCount) || '|' || ${joined('rows')} || '|' ||
  ${joined('sizes')} || '|' || ${joined('keys')} ${fromPages('keyCount, "rows", sizes, keys')}`;

/** Up to this many pages, one trip for the whole index is quicker than several for its parts. */
export const MOST_PAGES_READ_WHOLE = 400;

/** Nor is anything gained where notes are this short on average. */
const SHORT_NOTE_WORDS = 25;
const ITEM_COUNT = `SELECT sum(rowCount) FROM indexPages
  WHERE indexId = (SELECT id FROM indexes WHERE collectionId = ?1 AND name = '${MEMBER_INDEX}')`;

// As a list, but with each page's id and number of rows in the place of its rows.
const SELECT_WORDS = `SELECT json_group_array(keyCount) || '|' || group_concat(',' || id || ',' || rowCount, '')
  || '|' || ${joined('sizes')} || '|' || ${joined('keys')} ${fromPages('id, keyCount, rowCount, sizes, keys')}`;

/** L marks a whole list, and W its words alone. */
function readProse(text: string): KeyList | Prose {
  const { rows, ...words } = readList(text.slice(1));
  if (text.startsWith('L')) return { ...words, rows };
  const pages = chunk(rows, 2).map(([id, rowCount]) => ({ id: id!, rowCount: rowCount! }));
  return new Prose(words, pages);
}

export const PARTS = {
  list: { select: SELECT_LIST, read: readList },
  prose: {
    select: `SELECT iif(count(*) > ${MOST_PAGES_READ_WHOLE} AND sum(rowCount) > ${SHORT_NOTE_WORDS} * (${ITEM_COUNT}),
       'W' || (${SELECT_WORDS}), 'L' || (${SELECT_LIST}))
      FROM indexPages WHERE indexId = asked.indexId`,
    read: readProse,
  },
  rows: { select: `SELECT ${joined('rows')} ${fromPages('"rows"')}`, read: numbersIn },
  // A page's rows ascend, so it has no gap if it ends where its length says.
  runs: {
    select: `SELECT coalesce(group_concat(iif(substr("rows", -length(ending)) = ending, ',-' || first || ',' || rowCount, "rows"), ''), '')
      ${fromPages(`"rows", rowCount, start ->> 1 AS first, ',' || ((start ->> 1) + rowCount - 1) AS ending`)}`,
    read: numbersIn,
  },
  extent: {
    select: `SELECT ',' || coalesce(sum(rowCount), 0) || ',' ||
        coalesce((SELECT seq FROM sqlite_sequence WHERE name = 'items'), 0)
      FROM indexPages WHERE indexId = asked.indexId`,
    read: numbersIn,
  },
};

const CASES = Object.entries(PARTS).map(([part, { select }]) => `WHEN '${part}' THEN (${select})`);

/** Gives each part after its place in the list asked for, between carriage returns: no key holds one. */
export const READ_PARTS = `
  WITH asked AS MATERIALIZED (
    SELECT key, value ->> 'part' AS part,
      (SELECT id FROM indexes WHERE collectionId = ?1 AND name = value ->> 'index') AS indexId
    FROM json_each(?2))
  SELECT group_concat(key || char(13) || CASE part ${CASES.join(' ')} END, char(13)) FROM asked`;
