// Fits a backup's records to this device: as a collection of their own, or into the one that is here.
import { mapKeys, mapValues, uniq } from 'es-toolkit';

import { fieldsWithDraft, type Draft } from '../editor/drafts';
import { rulesOf } from '../fields';
import { withFieldIds, type View } from '../order/views';
import { sameName } from '../template/naming';
import type { FieldDef, ItemRecord, Media, Template, Value } from '../types';
import type { BackedUpCollection } from './format';
import { fieldsHere } from './matching';

type RecordKind = 'collection' | 'field' | 'item' | 'media';

/** Gives the id that a record has on this device, and the same one each time. */
export type IdHere = (kind: RecordKind, id: string) => string;

export interface Placing {
  /** Absent for a collection that is added. */
  before?: Template;
  after: Template;
  view?: View;
  drafts: Draft[];
  /** By the id that the backup gives it. */
  fields: Map<string, FieldDef>;
  itemIdOf(id: string): string;
  placeItem(item: ItemRecord): ItemRecord;
}

const UUID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/;

/** Ids go into JSON paths, so only one of the app's own form is kept. */
export function idsHere(isFree: (id: string) => boolean, newId: () => string): IdHere {
  const given = new Map<string, string>();
  return (kind, id) => {
    if (isFree(id) && UUID.test(id)) return id;
    if (!given.has(kind + id)) given.set(kind + id, newId());
    return given.get(kind + id)!;
  };
}

const spelledAsIn = ({ options }: FieldDef, option: string) =>
  options.includes(option) ? option : (options.find((other) => sameName(other, option)) ?? option);

/** The id of a file that has no record is dropped. */
function placedIds(ids: string[], media: Media[], idHere: IdHere): string[] {
  return ids
    .filter((id) => media.some((record) => record.id === id))
    .map((id) => idHere('media', id));
}

const placedMedia = (media: Media[], itemId: string, idHere: IdHere) =>
  media.map((record) => ({ ...record, id: idHere('media', record.id), itemId }));

function itemPlacer(
  shelf: Template,
  collectionId: string,
  fields: Map<string, FieldDef>,
  idHere: IdHere,
): Pick<Placing, 'fields' | 'itemIdOf' | 'placeItem'> {
  const pairs = shelf.fields.flatMap((from) => {
    const to = fields.get(from.id);
    return to && rulesOf(to).mediaKind === rulesOf(from).mediaKind
      ? [{ from, to, rules: rulesOf(to) }]
      : [];
  });
  function placeItem(item: ItemRecord): ItemRecord {
    const placed: ItemRecord = { ...item, id: idHere('item', item.id), collectionId, values: {} };
    const listed: string[] = [];
    for (const { from, to, rules } of pairs) {
      let value: Value | undefined = item.values[from.id];
      if (value === undefined || (from.type !== to.type && !rules.isValue(value))) continue;
      if (rules.mediaKind) {
        listed.push(...(value as string[]));
        value = placedIds(value as string[], item.media, idHere);
      } else if (rules.settings === 'options') {
        value = (value as string[]).map((option) => spelledAsIn(to, option));
      }
      if (!Array.isArray(value) || value.length) placed.values[to.id] = value;
    }
    placed.media = placedMedia(
      item.media.filter(({ id }) => listed.includes(id)),
      placed.id,
      idHere,
    );
    return placed;
  }
  return { fields, itemIdOf: (id) => idHere('item', id), placeItem };
}

export function asNewCollection(shelf: BackedUpCollection, idHere: IdHere): Placing {
  const { collection, fields, view, items, drafts } = shelf;
  const collectionId = idHere('collection', collection.id);
  const fieldId = (id: string) => idHere('field', id);
  const placeField = (field: FieldDef) => ({ ...field, id: fieldId(field.id), collectionId });

  const placeUnfinished = (unfinished: NonNullable<Draft['unfinished']>) =>
    mapValues(
      mapKeys(unfinished, (_, id) => fieldId(id)),
      (work) =>
        work.turns ? { ...work, turns: mapKeys(work.turns, (_, id) => idHere('media', id)) } : work,
    );

  function placeDraft(draft: Draft): Draft {
    const media = [...(items.find(({ id }) => id === draft.itemId)?.media ?? []), ...draft.media];
    const itemId = idHere('item', draft.itemId);
    const inputs: Draft['inputs'] = {};
    for (const field of fieldsWithDraft(fields, draft)) {
      const input = draft.inputs[field.id];
      if (input === undefined) continue;
      inputs[fieldId(field.id)] = rulesOf(field).mediaKind
        ? placedIds(input as string[], media, idHere)
        : input;
    }
    return {
      ...draft,
      collectionId,
      itemId,
      inputs,
      addedFields: draft.addedFields.map(placeField),
      addedOptions: mapKeys(draft.addedOptions, (_, id) => fieldId(id)),
      media: placedMedia(draft.media, itemId, idHere),
      ...(draft.unfinished && { unfinished: placeUnfinished(draft.unfinished) }),
    };
  }

  const placed = new Map(fields.map((field) => [field.id, placeField(field)]));
  const coverMediaId = collection.coverMediaId && idHere('media', collection.coverMediaId);
  return {
    after: {
      collection: { ...collection, id: collectionId, coverMediaId },
      fields: [...placed.values()],
    },
    view: withFieldIds(view, (id) => placed.get(id)?.id ?? id),
    drafts: drafts.map(placeDraft),
    ...itemPlacer(shelf, collectionId, placed, idHere),
  };
}

/** The template gains the options that the items tick, and is otherwise left as it is. */
export function intoCollection(shelf: BackedUpCollection, here: Template, idHere: IdHere): Placing {
  const fields = fieldsHere(shelf, here);
  for (const [id, field] of fields) {
    if (rulesOf(field).settings !== 'options') continue;
    const ticked = uniq(
      shelf.items.flatMap(({ values }) => (Array.isArray(values[id]) ? values[id] : [])),
    );
    const options = uniq([...field.options, ...ticked.map((option) => spelledAsIn(field, option))]);
    if (options.length > field.options.length) fields.set(id, { ...field, options });
  }
  const widened = new Map([...fields.values()].map((field) => [field.id, field]));
  return {
    before: here,
    after: { ...here, fields: here.fields.map((field) => widened.get(field.id) ?? field) },
    drafts: [],
    ...itemPlacer(shelf, here.collection.id, fields, idHere),
  };
}
