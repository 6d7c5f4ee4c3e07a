import { hasChanges, type Draft } from '@/catalog/editor/drafts';
import { titleOf } from '@/catalog/item/items';
import { checkedName } from '@/catalog/template/naming';
import { blankCollection, withFields, type FieldSpec } from '@/catalog/template/templates';
import type { Collection, Template, Values } from '@/catalog/types';
import { withSql } from '@/db/connection';
import { readDrafts } from '@/db/drafts';
import { readItem } from '@/db/items';
import { releaseSpace } from '@/db/space';
import {
  readAllTemplates,
  readOverviews,
  readTemplate,
  type CollectionOverview,
} from '@/db/templates';
import { newId } from '@/device/privacy/crypto';
import type { Job } from '@/utils/job';
import { nowIso } from '@/utils/time';

import { write } from './writing';

export type { CollectionOverview };

export function listCollections(): Promise<CollectionOverview[]> {
  return withSql(readOverviews);
}

export function loadTemplate(collectionId: string): Promise<Template> {
  return withSql((sql) => readTemplate(sql, collectionId));
}

export function loadTemplates(): Promise<Template[]> {
  return withSql(readAllTemplates);
}

/** A collection that is not stored yet. */
export function newTemplate(name: string, specs: FieldSpec[]): Template {
  const collection = blankCollection(newId(), checkedName(name), nowIso());
  const collectionId = collection.id;
  return withFields(
    collection,
    specs.map((spec, order) => ({ ...spec, id: newId(), collectionId, order })),
  );
}

export async function startCollection(name: string, specs: FieldSpec[]): Promise<Template> {
  const after = newTemplate(name, specs);
  await write(() => ({ templates: [{ after }], keepsDates: true }));
  return after;
}

/** A new, empty collection with the same fields. */
export async function duplicateTemplate(collectionId: string, name: string): Promise<Template> {
  return startCollection(name, (await loadTemplate(collectionId)).fields);
}

function patchCollection(collectionId: string, patch: Partial<Collection>): Promise<void> {
  return write(async (sql) => {
    const before = await readTemplate(sql, collectionId);
    const after = { ...before, collection: { ...before.collection, ...patch } };
    return { templates: [{ before, after }], keepsDates: true };
  });
}

export async function renameCollection(collectionId: string, name: string): Promise<void> {
  await patchCollection(collectionId, { name: checkedName(name), updatedAt: nowIso() });
}

export function chooseCover(collectionId: string, coverMediaId: string): Promise<void> {
  return patchCollection(collectionId, { coverMediaId });
}

export async function eraseCollection(collectionId: string, job: Job = {}): Promise<void> {
  await write(
    async (sql) => ({ templates: [{ before: await readTemplate(sql, collectionId) }] }),
    job,
  );
  await releaseSpace();
}

export interface DraftSummary {
  draft: Draft;
  title: string;
}

/** Newest first. */
export function listDrafts(collectionId: string): Promise<DraftSummary[]> {
  return withSql(async (sql) => {
    const drafts = (await readDrafts(sql, collectionId)).filter(hasChanges);
    if (!drafts.length) return [];
    const { fields } = await readTemplate(sql, collectionId);
    const summaries: DraftSummary[] = [];
    for (const draft of drafts) {
      const typed = { ...(await readItem(sql, draft.itemId))?.values, ...draft.inputs } as Values;
      summaries.push({
        draft,
        title: titleOf(typed, { fields: [...fields, ...draft.addedFields] }),
      });
    }
    return summaries.sort(
      (one, other) => Date.parse(other.draft.updatedAt) - Date.parse(one.draft.updatedAt),
    );
  });
}
