// Changes to a template, each with what it does to the items and drafts that use it.
import { isEqual, pick, sortBy } from 'es-toolkit';

import { holdsValue, withRenamedOptions, withoutField, type Draft } from '@/catalog/editor/drafts';
import type { FieldEdit } from '@/catalog/template/fieldForm';
import { rulesOf } from '@/catalog/fields';
import { indexesAlike } from '@/catalog/index/entries';
import { mediaIdsIn, withValue } from '@/catalog/item/items';
import { withCurrencyOf } from '@/catalog/template/money';
import { checkFieldName } from '@/catalog/template/naming';
import { withRoleMovedTo } from '@/catalog/template/roles';
import { TYPE_IS_LOCKED, withFields, type FieldSpec } from '@/catalog/template/templates';
import type { FieldDef, Template, Value, Values } from '@/catalog/types';
import { withSql, type Sql } from '@/db/connection';
import { readDrafts } from '@/db/drafts';
import { readRecord, readValues } from '@/db/items';
import { readHolders } from '@/db/matches';
import { readTemplate } from '@/db/templates';
import { newId } from '@/device/privacy/crypto';
import { Refusal } from '@/utils/errors';
import type { Job } from '@/utils/job';
import { nowIso } from '@/utils/time';

import { despiteFullDisk } from './space';
import {
  changing,
  write,
  writeStep,
  type Batch,
  type Change,
  type Feed,
  type Plan,
} from './writing';

export interface Affected {
  items: number;
  drafts: number;
}

const UNEDITED = { keepsEditDates: true, skipsBackupReminder: true };

/** The collection is dated, and its items are not: nobody edited them. */
function reshaping(before: Template, fields: FieldDef[]): Batch {
  const after = withFields({ ...before.collection, updatedAt: nowIso() }, fields);
  return { templates: [{ before, after }], ...UNEDITED };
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

async function changingDrafts(
  sql: Sql,
  { collectionId }: FieldDef,
  change: (draft: Draft) => Promise<Draft> | Draft,
): Promise<Change<Draft>[]> {
  const changes: Change<Draft>[] = [];
  for (const before of await readDrafts(sql, collectionId))
    changes.push({ before, after: await change(before) });
  return changes;
}

export function addField(collectionId: string, spec: FieldSpec): Promise<void> {
  return write(async (sql) => {
    const template = await readTemplate(sql, collectionId);
    checkFieldName(spec.name, template.fields);
    const field = { ...spec, id: newId(), collectionId, order: 0 };
    return reshaping(template, withRoleMovedTo(field, [...template.fields, field]));
  });
}

export function reorderFields(collectionId: string, fieldIds: string[]): Promise<void> {
  return write(async (sql) => {
    const template = await readTemplate(sql, collectionId);
    return reshaping(template, sortBy(template.fields, [({ id }) => fieldIds.indexOf(id)]));
  });
}

/** How many items and drafts hold a value in the field. */
export function countUsage(field: FieldDef): Promise<Affected> {
  return withSql((sql) => usageOf(sql, field));
}

const settingsOf = (field: FieldSpec) => pick(field, ['min', 'max', 'step', 'decimals']);

function changesValues(before: FieldDef, { spec, renames }: FieldEdit): boolean {
  // A restored field may carry settings that its type does not use.
  if (before.type !== spec.type || !rulesOf(before).conform) return false;
  const isRenamed = [...renames].some(([from, to]) => from !== to);
  const keepsOptions = before.options.every((option, at) => spec.options[at] === option);
  return isRenamed || !keepsOptions || !isEqual(settingsOf(before), settingsOf(spec));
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
    const values = await readValues(sql, field, await readHolders(sql, field));
    const drafts = await readDrafts(sql, field.collectionId);
    return {
      items: values.filter((value) =>
        isLoss(value, rulesOf(field).conform?.(value!, after, edit.renames)),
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
  return write(async (sql) => {
    const { template, field: old, others } = await locate(sql, edited);
    const field = { ...old, ...edit.spec };
    checkFieldName(field.name, others);
    const fields = template.fields.map((other) => (other === old ? field : other));
    const batch = reshaping(template, withCurrencyOf(old, field, withRoleMovedTo(field, fields)));

    if (field.type !== old.type) {
      const { items, drafts } = await usageOf(sql, old);
      if (items || drafts) throw new Refusal(TYPE_IS_LOCKED);
      return {
        ...batch,
        drafts: await changingDrafts(sql, field, (draft) => withoutField(draft, old)),
      };
    }
    const isConformed = changesValues(old, edit);
    if (!isConformed && indexesAlike(old, field)) return batch;
    const conform = (value: Value) =>
      isConformed ? rulesOf(field).conform?.(value, field, edit.renames) : value;
    return {
      ...batch,
      conforming: isConformed ? { before: old, after: field, renames: edit.renames } : undefined,
      items: changing(sql, await readHolders(sql, old), job, (before) => ({
        before,
        after: {
          ...before,
          values: withValue(before.values, field, conform(before.values[field.id]!)),
        },
      })),
      drafts: await changingDrafts(sql, field, (draft) =>
        withRenamedOptions(draft, field, edit.renames),
      ),
    };
  }, job);
}

const outside = <M extends { id: string }>(field: FieldDef, media: M[], values: Values = {}) =>
  media.filter(({ id }) => !mediaIdsIn(values, [field]).includes(id));

function emptying(sql: Sql, field: FieldDef, seqs: number[], job: Job): Feed {
  return changing(sql, seqs, job, (before) => ({
    before,
    after: {
      ...before,
      values: withValue(before.values, field, undefined),
      media: outside(field, before.media, before.values),
    },
  }));
}

/** `successorId` names the field that takes over its role. */
export function deleteField(deleted: FieldDef, job: Job = {}, successorId?: string): Promise<void> {
  const readSeqs = async (sql: Sql) => Array.from(await readHolders(sql, deleted));
  const plan: Plan = async (sql) => {
    const { template, field, others } = await locate(sql, deleted);
    const fields = others.map((other) =>
      other.id === successorId ? { ...other, role: field.role } : other,
    );
    return {
      ...reshaping(template, fields),
      items: emptying(sql, field, await readSeqs(sql), job),
      drafts: await changingDrafts(sql, field, async (draft) => {
        // An altered photo belongs to the draft although the draft never changed the field's list.
        const { media, ...rest } = withoutField(draft, field);
        const stored = await readRecord(sql, draft.itemId);
        return { ...rest, media: outside(field, media, stored?.values) };
      }),
    };
  };
  return despiteFullDisk(() => write(plan, job), {
    readSeqs,
    take: (seqs) => writeStep((sql) => ({ ...UNEDITED, items: emptying(sql, deleted, seqs, {}) })),
  });
}
