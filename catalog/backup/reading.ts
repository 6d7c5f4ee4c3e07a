// Puts a backup's records together. Whatever has the wrong shape is named and left out.
import { attempt, groupBy, omit, sortBy } from 'es-toolkit';

import { giveWay, type Job } from '@/utils/job';

import type { BackedUpCollection } from './format';
import * as shapes from './shapes';
import { fieldsWithDraft, keyOfDraft, type Draft } from '../editor/drafts';
import { rulesOf } from '../fields';
import { EXPORT_LOCALE, isString } from '../fields/rules';
import { titleOf } from '../item/items';
import { withFields } from '../template/templates';
import type { FieldDef, Input, Item, ItemRecord, Media, Template, Value, Values } from '../types';
import { upgradeFields, withLaterRoles } from './upgrade';

export function itemPlace(values: Values, template: Template): string {
  return `“${titleOf(values, template)}” in ${template.collection.name}`;
}

export function draftPlace({ collection }: Template): string {
  return `A draft in ${collection.name}`;
}

/** Fields from an earlier release get the roles that its database gets at the upgrade. */
function completed(records: shapes.FieldRecord[], titleFieldId: string | null): FieldDef[] {
  const statesRoles = records.some(({ role }) => role !== undefined);
  const isCurrent = records.some(({ sortsAlphabetically }) => sortsAlphabetically !== undefined);
  const fields = upgradeFields(records, titleFieldId).map((usual, at) => ({
    ...usual,
    ...(statesRoles && { role: null }),
    ...records[at],
  }));
  return isCurrent ? fields : withLaterRoles(fields);
}

/** What was typed may be refused by Save later. It need only be something that Save can read. */
function isInput(input: Input, field: FieldDef): boolean {
  const rules = rulesOf(field);
  const [, parsed] = attempt(() => rules.parse(input, field, EXPORT_LOCALE));
  if (!parsed || Array.isArray(input) !== Array.isArray(rules.blank)) return false;
  return parsed.error !== undefined || parsed.value === undefined || rules.isValue(parsed.value);
}

export class BackupReading {
  /** What is left out, in the collector's words. */
  readonly losses: string[] = [];

  private readonly collections = new Map<string, shapes.CollectionRecord>();
  private readonly fields = new Map<string, shapes.FieldRecord>();
  private readonly items = new Map<string, Item>();
  private readonly media = new Map<string, Media>();
  private readonly drafts = new Map<string, shapes.DraftRecord>();

  /** Takes the records in any order. */
  add(list: string, raw: unknown): void {
    const keep = <T>(records: Map<string, T>, record: T | undefined, key: string | undefined) => {
      if (record && key !== undefined && !records.has(key)) return void records.set(key, record);
      const { name } = (raw ?? {}) as { name?: unknown };
      const noun = list.slice(0, -1);
      this.losses.push(isString(name) ? `The ${noun} “${name}”` : `One ${noun}`);
    };
    const keepById = <T extends { id: string }>(records: Map<string, T>, record: T | undefined) =>
      keep(records, record, record?.id);

    if (list === 'collections') keepById(this.collections, shapes.readCollection(raw));
    else if (list === 'fields') keepById(this.fields, shapes.readField(raw));
    else if (list === 'items') keepById(this.items, shapes.readItem(raw));
    else if (list === 'drafts') {
      const draft = shapes.readDraft(raw);
      keep(this.drafts, draft, draft && keyOfDraft(draft as Draft));
    } else if (list === 'media') {
      // One that is unreadable is named with the item that lists it.
      const media = shapes.readMedia(raw);
      if (media) this.media.set(media.id, media);
    }
  }

  async finish(job: Job): Promise<BackedUpCollection[]> {
    const fieldsOf = groupBy([...this.fields.values()], ({ collectionId }) => `#${collectionId}`);
    const shelves = new Map<string, BackedUpCollection>();
    for (const [id, record] of this.collections) {
      const fields = completed(sortBy(fieldsOf[`#${id}`] ?? [], ['order']), record.titleFieldId);
      const template = withFields(omit(record, ['titleFieldId', 'view']), fields);
      shelves.set(id, { ...template, view: record.view, items: [], drafts: [] });
    }
    const fieldsById = new Map(
      [...shelves.values()].flatMap(({ fields }) => fields.map((field) => [field.id, field])),
    );
    for (const [id, item] of this.items) {
      await giveWay(job);
      const shelf = shelves.get(item.collectionId);
      if (shelf) shelf.items.push(this.checkedItem(item, shelf, fieldsById));
      else this.losses.push('The items of a collection that is missing');
      this.items.delete(id);
    }
    for (const draft of this.drafts.values()) {
      const shelf = shelves.get(draft.collectionId);
      shelf?.drafts.push(...this.checkedDraft(draft, shelf));
    }
    return [...shelves.values()];
  }

  private checkedItem(item: Item, shelf: Template, fields: Map<string, FieldDef>): ItemRecord {
    const checked: ItemRecord = { ...item, values: {}, media: [] };
    for (const [fieldId, raw] of Object.entries<unknown>(item.values)) {
      if (raw === null || raw === '') continue;
      const field = fields.get(fieldId);
      if (field?.collectionId !== item.collectionId) {
        this.losses.push(`The values of a field that is missing from ${shelf.collection.name}`);
        continue;
      }
      const lose = (what: string) => this.losses.push(`${itemPlace(item.values, shelf)}: ${what}`);
      const rules = rulesOf(field);
      if (!rules.isValue(raw)) {
        lose(field.name);
        continue;
      }
      let value: Value = raw;
      if (rules.mediaKind) {
        const ids = raw as string[];
        value = ids.filter((id) => this.claimMedia(id, checked, field));
        if (value.length < ids.length) lose(`a file in ${field.name}`);
      } else if (rules.settings === 'options') {
        const unlisted = (raw as string[]).filter((option) => !field.options.includes(option));
        if (unlisted.length) field.options = [...field.options, ...unlisted];
      }
      if (!rules.isEmpty?.(value)) checked.values[fieldId] = value;
    }
    return checked;
  }

  /** Moves the record to its item, so that no second item or field can list it. */
  private claimMedia(id: string, item: ItemRecord, field: FieldDef): boolean {
    const record = this.media.get(id);
    if (record?.itemId !== item.id || record.kind !== rulesOf(field).mediaKind) return false;
    item.media.push(record);
    return this.media.delete(id);
  }

  private checkedDraft(record: shapes.DraftRecord, shelf: BackedUpCollection): Draft[] {
    if (record.isNew === shelf.items.some(({ id }) => id === record.itemId)) {
      this.losses.push(draftPlace(shelf));
      return [];
    }
    const addedFields = completed([...shelf.fields, ...record.addedFields], null);
    const draft: Draft = {
      ...record,
      inputs: {},
      addedFields: addedFields.slice(shelf.fields.length),
    };
    for (const field of fieldsWithDraft(shelf.fields, draft)) {
      const input = record.inputs[field.id];
      if (input === undefined) continue;
      if (isInput(input, field)) draft.inputs[field.id] = input;
      else this.losses.push(`${draftPlace(shelf)}: ${field.name}`);
    }
    return [draft];
  }
}
