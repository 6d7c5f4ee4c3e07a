// Finds the rows that match a search, a filter or a value, from the derived tables alone.
import { optionMark } from '@/catalog/fields/choices';
import type { SortKey } from '@/catalog/fields/rules';
import type { FieldFilter } from '@/catalog/filters';
import { MEMBERS_INDEX, SEARCH_INDEX, orderIndex, textIndex } from '@/catalog/indexing';
import { phraseTerm, type Term } from '@/catalog/search';
import type { FieldDef } from '@/catalog/types';

import type { Sql } from './connection';
import { INDEX_ID } from './indexes';

interface Condition {
  where: string;
  params: string[];
}

// instr, unlike LIKE, has no wildcards to escape.
function containsAny(column: string, needles: string[]): Condition {
  return {
    where: `(${needles.map(() => `instr(${column}, ?)`).join(' OR ') || 'false'})`,
    params: needles,
  };
}

function allOf(conditions: Condition[]): Condition {
  return {
    where: conditions.map(({ where }) => where).join(' AND ') || 'true',
    params: conditions.flatMap(({ params }) => params),
  };
}

// Through JSON, as keys are written, so that both round the same way.
function keyIs(operator: '=' | '>=' | '<=', bound: SortKey | undefined): Condition[] {
  return bound === undefined
    ? []
    : [{ where: `key ${operator} (? ->> '$')`, params: [JSON.stringify(bound)] }];
}

function readSeqsWhere(
  sql: Sql,
  { collectionId }: Pick<FieldDef, 'collectionId'>,
  index: string,
  { where, params }: Condition,
): Promise<number[]> {
  return sql.json(
    `SELECT '[' || coalesce(substr(group_concat(seqs, ''), 2), '') || ']'
     FROM sortKeys WHERE indexId = ${INDEX_ID} AND ${where}`,
    [collectionId, index, ...params],
  );
}

/** Oldest first. */
export function readMembers(sql: Sql, collectionId: string): Promise<number[]> {
  return readSeqsWhere(sql, { collectionId }, MEMBERS_INDEX, allOf([]));
}

export function readSearchMatches(
  sql: Sql,
  collectionId: string,
  terms: Term[],
): Promise<number[]> {
  const { where, params } = allOf(terms.map((term) => containsAny('text', term)));
  // group_concat takes a third less time than json_group_array.
  return sql.json(
    `SELECT '[' || coalesce(group_concat(seq), '') || ']'
     FROM searchText WHERE indexId = ${INDEX_ID} AND ${where}`,
    [collectionId, SEARCH_INDEX, ...params],
  );
}

/** For a checkbox these are the ticked rows, whichever the filter asks for. */
export function readFilterMatches(sql: Sql, { field, filter }: FieldFilter): Promise<number[]> {
  if (filter.kind === 'text') {
    return readSeqsWhere(
      sql,
      field,
      textIndex(field.id),
      containsAny('key', phraseTerm(filter.text)),
    );
  }
  let conditions: Condition[] = [];
  if (filter.kind === 'choices') {
    conditions = [
      containsAny(
        'key',
        filter.options.map((option) => optionMark(option, field)),
      ),
    ];
  } else if (filter.kind !== 'checkbox') {
    conditions = [...keyIs('>=', filter.from), ...keyIs('<=', filter.to)];
  }
  return readSeqsWhere(sql, field, orderIndex(field.id), allOf(conditions));
}

/** The rows that hold this sort key in the field, or any value when no key is given. */
export function readHolders(sql: Sql, field: FieldDef, key?: SortKey): Promise<number[]> {
  return readSeqsWhere(sql, field, orderIndex(field.id), allOf(keyIs('=', key)));
}

/** Each distinct sort key of the field, followed by the rows that hold it. */
export function readKeys(sql: Sql, field: FieldDef): Promise<[SortKey, ...number[]][]> {
  return sql.json(
    `SELECT '[' || coalesce(group_concat('[' || json_quote(key) || seqs || ']'), '') || ']'
     FROM sortKeys WHERE indexId = ${INDEX_ID}`,
    [field.collectionId, orderIndex(field.id)],
  );
}

/** One row for each of the most used values of a text field that contain the typed text. */
export function readCommonValueRows(
  sql: Sql,
  field: FieldDef,
  typed: string,
  most: number,
): Promise<number[]> {
  const { where, params } = containsAny('key', phraseTerm(typed));
  return sql.json(
    `SELECT json_group_array(CAST(substr(seqs, 2, 12) AS INTEGER)) FROM (
       SELECT seqs FROM sortKeys WHERE indexId = ${INDEX_ID} AND ${where}
       ORDER BY length(seqs) DESC LIMIT ${most})`,
    [field.collectionId, textIndex(field.id), ...params],
  );
}
