// Gives a backup's records new ids, so that a restored collection can stand beside its original.
import { mapKeys, memoize } from 'es-toolkit';

import type { BackedUpCollection } from './format';
import { fieldsWithDraft, type Draft } from '../editor/drafts';
import { rulesOf } from '../fields';
import type { FieldDef, ItemRecord, Media, Template } from '../types';
import { withFieldIds, type View } from '../order/views';

export interface Renewed {
  template: Template;
  view: View;
  drafts: Draft[];
  /** Items are renewed as they are stored, so that there are never two copies of them all. */
  renewItem(item: ItemRecord): ItemRecord;
}

export function renewed(shelf: BackedUpCollection, newId: () => string): Renewed {
  const { collection, fields, view, items, drafts } = shelf;
  const collectionId = newId();
  /** Only the ids that a second record refers to are remembered. */
  const lastingIds = new Map<string, string>();
  const lasting = (kind: string) => (id: string) => {
    const key = `${kind} ${id}`;
    if (!lastingIds.has(key)) lastingIds.set(key, newId());
    return lastingIds.get(key)!;
  };
  const passing = (kind: string) => (id: string) => lastingIds.get(`${kind} ${id}`) ?? newId();
  const fieldId = memoize((_: string) => newId());
  const renewField = (field: FieldDef) => ({ ...field, id: fieldId(field.id), collectionId });

  /** The id of a file that has no record is dropped. */
  function renewValues<V>(
    values: Record<string, V>,
    own: FieldDef[],
    mediaIds: Map<string, string>,
    keepsEmpty: boolean,
  ): Record<string, V> {
    const renewedValues: Record<string, V> = {};
    for (const field of own) {
      const value = values[field.id];
      if (value === undefined) continue;
      const ids =
        rulesOf(field).mediaKind && (value as string[]).flatMap((id) => mediaIds.get(id) ?? []);
      if (!ids || ids.length || keepsEmpty) renewedValues[fieldId(field.id)] = (ids ?? value) as V;
    }
    return renewedValues;
  }

  const idsFor = (media: Media[], renew: (id: string) => string) =>
    new Map(media.map(({ id }) => [id, renew(id)]));
  const renewMedia = (media: Media[], itemId: string, ids: Map<string, string>) =>
    media.map((record) => ({ ...record, id: ids.get(record.id)!, itemId }));

  function renewDraft(draft: Draft): Draft {
    const stored = items.find(({ id }) => id === draft.itemId)?.media ?? [];
    const mediaIds = idsFor([...stored, ...draft.media], lasting('media'));
    const itemId = lasting('item')(draft.itemId);
    return {
      ...draft,
      collectionId,
      itemId,
      inputs: renewValues(draft.inputs, fieldsWithDraft(fields, draft), mediaIds, true),
      addedFields: draft.addedFields.map(renewField),
      addedOptions: mapKeys(draft.addedOptions, (_, id) => fieldId(id)),
      media: renewMedia(draft.media, itemId, mediaIds),
    };
  }

  const coverMediaId = collection.coverMediaId && lasting('media')(collection.coverMediaId);
  const isField = (id: string) => fields.some((field) => field.id === id);
  return {
    template: {
      collection: { ...collection, id: collectionId, coverMediaId },
      fields: fields.map(renewField),
    },
    view: withFieldIds(view, (id) => (isField(id) ? fieldId(id) : id)),
    drafts: drafts.map(renewDraft),
    renewItem(item) {
      const [id, mediaIds] = [passing('item')(item.id), idsFor(item.media, passing('media'))];
      const values = renewValues(item.values, fields, mediaIds, false);
      return { ...item, id, collectionId, values, media: renewMedia(item.media, id, mediaIds) };
    },
  };
}
