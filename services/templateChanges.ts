// Changes to a template. Each one rewrites items, indexes and drafts in a single transaction.
import { isEqual, omit, pick, sortBy } from 'es-toolkit';

import { holdsValue, withRenamedOptions, withoutField, type Draft } from '@/catalog/drafts';
import type { FieldEdit } from '@/catalog/fieldForm';
import { rulesOf } from '@/catalog/fields';
import { fieldEntries, orderIndex, textIndex } from '@/catalog/indexing';
import { filesOf, mediaIdsIn } from '@/catalog/items';
import { fieldNameError } from '@/catalog/naming';
import { TYPE_IS_LOCKED, withFields, type FieldSpec } from '@/catalog/templates';
import { withRoleMovedTo } from '@/catalog/roles';
import type { FieldDef, Template, Value } from '@/catalog/types';
import { transact, withSql, type Sql } from '@/db/connection';
import { readDrafts, storeDraft } from '@/db/drafts';
import { addEntries, dropIndexes, writeSearchText } from '@/db/indexes';
import { countItems, forEachBatch, overwriteValues, readFieldValues } from '@/db/items';
import { readHolders } from '@/db/matches';
import { removeMedia } from '@/db/media';
import { readTemplate, writeTemplate } from '@/db/templates';
import { newId } from '@/device/crypto';
import { Refusal } from '@/utils/errors';
import { advance, type Job } from '@/utils/job';
import { nowIso } from '@/utils/time';

import { deleteFiles } from './mediaFiles';

export interface Affected {
  items: number;
  drafts: number;
}

function saveFields(sql: Sql, { collection }: Template, fields: FieldDef[]): Promise<void> {
  return writeTemplate(sql, withFields({ ...collection, updatedAt: nowIso() }, fields));
}

function checkName(name: string, others: FieldDef[]): void {
  const error = fieldNameError(
    name,
    others.map((field) => field.name),
  );
  if (error) throw new Refusal(error);
}

async function locate(sql: Sql, { collectionId, id }: FieldDef) {
  const template = await readTemplate(sql, collectionId);
  const field = template.fields.find((candidate) => candidate.id === id);
  if (!field) throw new Refusal('This field no longer exists.');
  return { template, field, others: template.fields.filter((other) => other !== field) };
}

async function usageOf(sql: Sql, field: FieldDef): Promise<Affected> {
  const drafts = (await readDrafts(sql, field.collectionId)).filter((draft) =>
    holdsValue(draft, field),
  );
  return { items: (await readHolders(sql, field)).length, drafts: drafts.length };
}

/** Returns the files that the drafts have let go of. */
async function rewriteDrafts(
  sql: Sql,
  collectionId: string,
  rewrite: (draft: Draft) => Draft,
): Promise<string[]> {
  const unused: string[] = [];
  for (const draft of await readDrafts(sql, collectionId)) {
    const rewritten = rewrite(draft);
    await storeDraft(sql, rewritten);
    unused.push(...filesOf(draft.media.filter((media) => !rewritten.media.includes(media))));
  }
  return unused;
}

interface ItemRewrite {
  field: FieldDef;
  fieldsAfter: FieldDef[];
  /** Absent when the values stay as they are. */
  convert?: (value: Value) => Value | undefined;
  affectsSearch: boolean;
}

async function rewriteItems(
  sql: Sql,
  { field, fieldsAfter, convert, affectsSearch }: ItemRewrite,
  job: Job,
): Promise<void> {
  const { collectionId, id } = field;
  const total = await countItems(sql, collectionId);
  if (convert) await dropIndexes(sql, collectionId, [orderIndex(id), textIndex(id)]);
  await forEachBatch(sql, collectionId, async (batch, done) => {
    let holders = batch.filter(({ values }) => values[id] !== undefined);
    if (convert) {
      const before = holders;
      holders = holders.map((item) => {
        const value = convert(item.values[id]!);
        if (isEqual(value, item.values[id])) return item;
        return {
          ...item,
          values: value === undefined ? omit(item.values, [id]) : { ...item.values, [id]: value },
        };
      });
      await overwriteValues(
        sql,
        holders.filter((item, index) => item !== before[index]),
      );
      await addEntries(
        sql,
        collectionId,
        holders.map(({ seq, values }) => [seq, fieldEntries(values, [field])]),
      );
    }
    if (affectsSearch) await writeSearchText(sql, collectionId, holders, fieldsAfter);
    advance(job, done, total);
  });
}

export function addField(collectionId: string, spec: FieldSpec): Promise<void> {
  return transact(async (sql) => {
    const template = await readTemplate(sql, collectionId);
    checkName(spec.name, template.fields);
    const field = { ...spec, id: newId(), collectionId, order: 0 };
    await saveFields(sql, template, withRoleMovedTo(field, [...template.fields, field]));
  });
}

export function reorderFields(collectionId: string, fieldIds: string[]): Promise<void> {
  return transact(async (sql) => {
    const template = await readTemplate(sql, collectionId);
    await saveFields(sql, template, sortBy(template.fields, [({ id }) => fieldIds.indexOf(id)]));
  });
}

/** How many items and drafts hold a value in the field. */
export function countUsage(field: FieldDef): Promise<Affected> {
  return withSql((sql) => usageOf(sql, field));
}

const settingsOf = (field: FieldSpec) => pick(field, ['options', 'min', 'max', 'step', 'decimals']);

function changesValues(before: FieldDef, { spec, renames }: FieldEdit): boolean {
  // A restored field may carry settings that its type does not use.
  if (before.type !== spec.type || !rulesOf(before).conform) return false;
  const isRenamed = [...renames].some(([from, to]) => from !== to);
  return isRenamed || !isEqual(settingsOf(before), settingsOf(spec));
}

/** How many items and drafts would lose an option, or have a number moved, by this edit. */
export function countLosses(field: FieldDef, edit: FieldEdit): Promise<Affected> {
  const after = { ...field, ...edit.spec };
  const isLoss = (before: unknown, conformed: unknown) =>
    Array.isArray(before)
      ? ((conformed as unknown[] | undefined)?.length ?? 0) < before.length
      : conformed !== before;
  return withSql(async (sql) => {
    if (!changesValues(field, edit)) return { items: 0, drafts: 0 };
    const [values, drafts] = [
      await readFieldValues(sql, field),
      await readDrafts(sql, field.collectionId),
    ];
    return {
      items: values.filter((value) =>
        isLoss(value, rulesOf(field).conform?.(value, after, edit.renames)),
      ).length,
      drafts: drafts.filter((draft) =>
        isLoss(
          draft.inputs[field.id],
          withRenamedOptions(draft, after, edit.renames).inputs[field.id],
        ),
      ).length,
    };
  });
}

export function editField(edited: FieldDef, edit: FieldEdit, job: Job = {}): Promise<void> {
  return transact(async (sql) => {
    const { template, field: before, others } = await locate(sql, edited);
    const field = { ...before, ...edit.spec };
    checkName(field.name, others);
    const fieldsAfter = withRoleMovedTo(
      field,
      template.fields.map((other) => (other === before ? field : other)),
    );
    await saveFields(sql, template, fieldsAfter);

    if (field.type !== before.type) {
      const { items, drafts } = await usageOf(sql, before);
      if (items || drafts) throw new Refusal(TYPE_IS_LOCKED);
      await rewriteDrafts(sql, field.collectionId, (draft) => withoutField(draft, before));
      return;
    }
    const convert = changesValues(before, edit)
      ? (value: Value) => rulesOf(field).conform?.(value, field, edit.renames)
      : undefined;
    const affectsSearch =
      field.searchable !== before.searchable || (field.searchable && Boolean(convert));
    if (convert || affectsSearch)
      await rewriteItems(sql, { field, fieldsAfter, convert, affectsSearch }, job);
    if (convert)
      await rewriteDrafts(sql, field.collectionId, (draft) =>
        withRenamedOptions(draft, field, edit.renames),
      );
  });
}

export async function deleteField(deleted: FieldDef, job: Job = {}): Promise<void> {
  const unusedFiles = await transact(async (sql) => {
    const { template, field, others } = await locate(sql, deleted);
    const mediaIds: string[] = [];
    const convert = (value: Value) =>
      void mediaIds.push(...mediaIdsIn({ [field.id]: value }, [field]));
    await saveFields(sql, template, others);
    await rewriteItems(
      sql,
      { field, fieldsAfter: others, convert, affectsSearch: field.searchable },
      job,
    );
    const drafted = await rewriteDrafts(sql, field.collectionId, (draft) => {
      // A rotated photo belongs to the draft although the draft never changed the field's list.
      const { media, ...rest } = withoutField(draft, field);
      return { ...rest, media: media.filter(({ id }) => !mediaIds.includes(id)) };
    });
    return [...(await removeMedia(sql, mediaIds)), ...drafted];
  });
  await deleteFiles(unusedFiles, job);
}
