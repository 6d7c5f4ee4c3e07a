// The two ways a draft ends: committed to its item, or discarded.
import { isEqual } from 'es-toolkit';

import {
  fieldsWithDraft,
  keyOfDraft,
  onlyField,
  readDraft,
  reconciled,
  withoutField,
  type Draft,
} from '@/catalog/editor/drafts';
import { mediaIdsIn } from '@/catalog/item/items';
import { withFields } from '@/catalog/template/templates';
import type { FieldDef, ItemRecord, Values } from '@/catalog/types';
import type { Sql } from '@/db/connection';
import { readStoredDraft } from '@/db/drafts';
import { readRecord } from '@/db/items';
import { readTemplate } from '@/db/templates';
import { deviceLocale } from '@/device/system/locale';
import { Refusal } from '@/utils/errors';
import { startStretch } from '@/utils/job';
import { nowIso } from '@/utils/time';
import { together } from '@/utils/together';

import { ITEM_IS_GONE } from '../items';
import { write, type Batch } from '../writing';

async function planSave(
  sql: Sql,
  whole: Draft,
  only: FieldDef | undefined,
): Promise<Batch & { values: Values }> {
  const [stored, record] = await together(
    readTemplate(sql, whole.collectionId),
    readRecord(sql, whole.itemId),
  );
  const draft = reconciled(only ? onlyField(whole, only) : whole, stored.fields);
  const template = withFields(stored.collection, fieldsWithDraft(stored.fields, draft));

  const before = record ?? undefined;
  if (before ? before.collectionId !== draft.collectionId : !draft.isNew)
    throw new Refusal(ITEM_IS_GONE);
  const { values, errors } = readDraft(
    draft,
    template.fields,
    before?.values ?? {},
    deviceLocale(),
  );
  // A required field that was left empty before does not stand in the way of another.
  const [, firstError] = Object.entries(errors).find(([id]) => !only || id in draft.inputs) ?? [];
  if (firstError) throw new Refusal(firstError);

  const records = [...draft.media, ...(before?.media ?? [])];
  const now = nowIso();
  const after: ItemRecord = {
    id: draft.itemId,
    collectionId: draft.collectionId,
    values,
    media: mediaIdsIn(values, template.fields).flatMap(
      (id) => records.find((media) => media.id === id) ?? [],
    ),
    createdAt: before?.createdAt ?? now,
    updatedAt: now,
  };
  const isChanged = !isEqual(values, before?.values) || draft.media.length > 0;
  const isReshaped = !isEqual(template, stored);
  return {
    values,
    cause: 'editor',
    templates:
      isChanged || isReshaped ? [{ before: stored, after: isReshaped ? template : stored }] : [],
    items: isChanged ? [{ before, after }] : [],
    drafts: [{ before: whole, after: only && withoutField(whole, only) }],
  };
}

/** Given a field, it saves that alone and keeps the rest as the draft. */
export async function saveDraft(draft: Draft, only?: FieldDef): Promise<Values> {
  let values: Values = {};
  await write(async (sql) => {
    const batch = await planSave(sql, draft, only);
    ({ values } = batch);
    startStretch();
    return batch;
  });
  return values;
}

/** The draft may come from a list that is out of date, so what is stored decides what goes. */
export function discardDraft(draft: Draft): Promise<void> {
  return write(async (sql) => {
    const stored = await readStoredDraft(sql, keyOfDraft(draft));
    if (stored?.itemId !== draft.itemId)
      return { drafts: [{ before: draft, after: stored ?? undefined }] };
    return { drafts: [{ before: stored }] };
  });
}
