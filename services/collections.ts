import { hasChanges, type Draft } from '@/catalog/editor/drafts';
import { titleOf } from '@/catalog/item/items';
import { checkedName } from '@/catalog/template/naming';
import { blankCollection, withFields, type FieldSpec } from '@/catalog/template/templates';
import type { Collection, CollectionKind, Template, Values } from '@/catalog/types';
import { withSql, type Sql } from '@/db/connection';
import { readDrafts } from '@/db/drafts';
import { readItem, readSeqs } from '@/db/items';
import {
  readAllTemplates,
  readOverviews,
  readTemplate,
  type CollectionOverview,
} from '@/db/templates';
import { newId } from '@/device/privacy/crypto';
import type { Job } from '@/utils/job';
import { nowIso } from '@/utils/time';

import { deletingInSteps } from './bulk/deleting';
import { despiteFullDisk } from './space';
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
export function newTemplate(name: string, specs: FieldSpec[], kind?: CollectionKind): Template {
  const blank = blankCollection(newId(), checkedName(name), nowIso());
  const collection = { ...blank, kind: kind ?? blank.kind };
  const collectionId = collection.id;
  return withFields(
    collection,
    specs.map((spec, order) => ({ ...spec, id: newId(), collectionId, order })),
  );
}

/** The name as it will be stored, unless another collection has it. */
export async function unusedName(sql: Sql, name: string, ownId?: string): Promise<string> {
  const others = (await readAllTemplates(sql)).filter(({ collection }) => collection.id !== ownId);
  return checkedName(
    name,
    others.map(({ collection }) => collection.name),
  );
}

/** Without a kind, the name proposes one. */
export async function startCollection(
  name: string,
  specs: FieldSpec[],
  kind?: CollectionKind,
): Promise<Template> {
  const after = newTemplate(name, specs, kind);
  await write(async (sql) => {
    await unusedName(sql, name);
    return { templates: [{ after }], keepsEditDates: true };
  });
  return after;
}

/** A new, empty collection with the same fields. */
export async function duplicateTemplate(
  collectionId: string,
  name: string,
  kind?: CollectionKind,
): Promise<Template> {
  return startCollection(name, (await loadTemplate(collectionId)).fields, kind);
}

function patchCollection(
  collectionId: string,
  patch: (sql: Sql) => Promise<Partial<Collection>> | Partial<Collection>,
): Promise<void> {
  return write(async (sql) => {
    const before = await readTemplate(sql, collectionId);
    const after = { ...before, collection: { ...before.collection, ...(await patch(sql)) } };
    return { templates: [{ before, after }], keepsEditDates: true };
  });
}

export async function renameCollection(collectionId: string, name: string): Promise<void> {
  await patchCollection(collectionId, async (sql) => ({
    name: await unusedName(sql, name, collectionId),
    updatedAt: nowIso(),
  }));
}

export function changeKind(collectionId: string, kind: CollectionKind): Promise<void> {
  return patchCollection(collectionId, () => ({ kind, updatedAt: nowIso() }));
}

export function chooseCover(collectionId: string, coverMediaId: string): Promise<void> {
  return patchCollection(collectionId, () => ({ coverMediaId }));
}

export function eraseCollection(collectionId: string, job: Job = {}): Promise<void> {
  return despiteFullDisk(
    () =>
      write(
        async (sql) => ({ templates: [{ before: await readTemplate(sql, collectionId) }] }),
        job,
      ),
    deletingInSteps((sql) => readSeqs(sql, collectionId)),
  );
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
