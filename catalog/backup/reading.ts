// Puts a backup's records together. Whatever has the wrong shape is named and left out.
// Items are only listed here, and read again as they are stored, so that a backup of any size fits.
import { attempt, groupBy, omit, sortBy } from 'es-toolkit';

import { giveWay, type Job } from '@/utils/job';
import { nowIso } from '@/utils/time';

import { fieldsWithDraft, keyOfDraft, type Draft } from '../editor/drafts';
import { rulesOf } from '../fields';
import { EXPORT_LOCALE, isString, isStrings } from '../fields/rules';
import { titleOf } from '../item/items';
import { DEFAULT_VIEW } from '../order/views';
import { withFields } from '../template/templates';
import type { FieldDef, Input, Item, ItemRecord, Media, Template, Value, Values } from '../types';
import type { BackedUpCollection } from './format';
import { NAMING_ROLES } from './matching';
import { RecoveredFields, recoveredCollection } from './recovered';
import * as shapes from './shapes';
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

const isAbsent = (raw: unknown) => raw === undefined || raw === null || raw === '';

/** A listed item with the rest of its values, from the second reading of its record. */
export function wholeItem(listed: ItemRecord, raw: Values, fields: FieldDef[]): ItemRecord {
  const values: Values = {};
  for (const field of fields) {
    const rules = rulesOf(field);
    const value = (rules.mediaKind ? listed.values : raw)[field.id];
    if (!isAbsent(value) && rules.isValue(value) && !rules.isEmpty?.(value))
      values[field.id] = value;
  }
  return { ...listed, values };
}

export class BackupReading {
  /** What is left out, in the collector's words. */
  readonly losses: string[] = [];
  /** Of the items with a record of the wrong shape. */
  unreadableItems = 0;

  private readonly collections = new Map<string, shapes.CollectionRecord>();
  private readonly fieldRecords = new Map<string, shapes.FieldRecord>();
  private readonly media = new Map<string, Media>();
  private readonly drafts = new Map<string, shapes.DraftRecord>();
  private readonly itemIds = new Set<string>();
  private readonly shelves = new Map<string, BackedUpCollection>();
  private readonly fields = new Map<string, FieldDef>();
  private readonly recovered = new Map<string, RecoveredFields>();
  /** Items that tick the same options share one list of them. */
  private readonly choices = new Map<string, Value>();

  /** Collections and fields come first, then `settleTemplates`, then the rest in any order. */
  add(list: string, raw: unknown): void {
    const keep = <T>(records: Map<string, T>, record: T | undefined, key: string | undefined) => {
      if (record && key !== undefined && !records.has(key)) return void records.set(key, record);
      const { name } = raw as { name?: unknown };
      const noun = list.slice(0, -1);
      this.losses.push(isString(name) ? `The ${noun} “${name}”` : `One ${noun}`);
    };
    const keepById = <T extends { id: string }>(records: Map<string, T>, record: T | undefined) =>
      keep(records, record, record?.id);

    if (list === 'collections') keepById(this.collections, shapes.readCollection(raw));
    else if (list === 'fields') keepById(this.fieldRecords, shapes.readField(raw));
    else if (list === 'items') this.listItem(shapes.readItem(raw));
    else if (list === 'drafts') {
      const draft = shapes.readDraft(raw);
      keep(this.drafts, draft, draft && keyOfDraft(draft as Draft));
    } else if (list === 'media') {
      // One that is unreadable is named with the item that lists it.
      const media = shapes.readMedia(raw);
      if (media) this.media.set(media.id, media);
    }
  }

  settleTemplates(): void {
    for (const id of this.collections.keys()) this.addShelf(id);
  }

  async finish(job: Job): Promise<BackedUpCollection[]> {
    const mediaOf = groupBy([...this.media.values()], ({ itemId }) => `#${itemId}`);
    for (const shelf of this.shelves.values()) {
      this.addRecoveredFields(shelf, (item) => mediaOf[`#${item.id}`] ?? []);
      const mediaFields = shelf.fields.filter((field) => rulesOf(field).mediaKind);
      for (const item of shelf.items) {
        await giveWay(job);
        for (const field of mediaFields) this.claimMedia(item, field, shelf);
      }
    }
    for (const draft of this.drafts.values()) {
      const shelf = this.shelves.get(draft.collectionId);
      shelf?.drafts.push(...this.checkedDraft(draft, shelf));
    }
    return [...this.shelves.values()];
  }

  private addShelf(id: string): BackedUpCollection {
    const record = this.collections.get(id);
    const own = [...this.fieldRecords.values()].filter((field) => field.collectionId === id);
    const collection = record
      ? omit(record, ['titleFieldId', 'view', 'counts'])
      : recoveredCollection(id, this.shelves.size - this.collections.size, nowIso());
    if (!record) this.losses.push(`The name of a collection, which becomes “${collection.name}”`);
    const template = withFields(
      collection,
      completed(sortBy(own, ['order']), record?.titleFieldId ?? null),
    );
    const { view = DEFAULT_VIEW, counts = null } = record ?? {};
    const shelf = { ...template, view, counts, items: [], drafts: [] };
    for (const field of template.fields) this.fields.set(field.id, field);
    this.shelves.set(id, shelf);
    return shelf;
  }

  /** Where an item's own word for its collection is damaged, its fields still tell. */
  private shelfOf({ collectionId, values }: Item): BackedUpCollection {
    const named = this.shelves.get(collectionId);
    if (named) return named;
    const field = Object.keys(values)
      .map((id) => this.fieldRecords.get(id))
      .find(Boolean);
    const id = field?.collectionId ?? collectionId;
    return this.shelves.get(id) ?? this.addShelf(id);
  }

  private listItem(item: Item | undefined): void {
    if (!item || this.itemIds.has(item.id)) return void (this.unreadableItems += 1);
    this.itemIds.add(item.id);
    const shelf = this.shelfOf(item);
    const collectionId = shelf.collection.id;
    const values: Values = {};
    for (const fieldId in item.values) {
      const raw = item.values[fieldId]!;
      if (isAbsent(raw)) continue;
      const field = this.fields.get(fieldId);
      if (field?.collectionId !== collectionId) {
        if (isStrings(raw)) values[fieldId] = raw;
        else this.recoveredIn(collectionId).note(fieldId, raw, []);
      } else if (!rulesOf(field).isValue(raw)) {
        this.losses.push(`${itemPlace(item.values, shelf)}: ${field.name}`);
      } else if (rulesOf(field).settings === 'options') {
        values[fieldId] = this.sharedChoice(field, raw as string[]);
      } else if (rulesOf(field).mediaKind || NAMING_ROLES.includes(field.role)) {
        values[fieldId] = raw;
      }
    }
    shelf.items.push({ ...item, collectionId, values, media: [] });
  }

  /** An option that the field lacks is added. */
  private sharedChoice(field: FieldDef, ticked: string[]): Value {
    const key = field.id + JSON.stringify(ticked);
    if (!this.choices.has(key)) {
      this.choices.set(key, ticked);
      const unlisted = ticked.filter((option) => !field.options.includes(option));
      if (unlisted.length) field.options = [...field.options, ...unlisted];
    }
    return this.choices.get(key)!;
  }

  private recoveredIn(collectionId: string): RecoveredFields {
    if (!this.recovered.has(collectionId)) this.recovered.set(collectionId, new RecoveredFields());
    return this.recovered.get(collectionId)!;
  }

  /** Whether a list of texts names files is known only once the media have been read. */
  private addRecoveredFields(shelf: BackedUpCollection, mediaOf: (item: Item) => Media[]): void {
    const { id, name } = shelf.collection;
    const recovered = this.recoveredIn(id);
    for (const item of shelf.items) {
      for (const fieldId in item.values) {
        if (this.fields.get(fieldId)?.collectionId !== id)
          recovered.note(fieldId, item.values[fieldId], mediaOf(item));
      }
    }
    const added = recovered.fieldsFor(shelf);
    shelf.fields = [...shelf.fields, ...added];
    for (const field of added)
      this.losses.push(
        `The name and settings of a field of ${name}, which becomes “${field.name}”`,
      );
    if (recovered.count > added.length)
      this.losses.push(`The values of a field that is missing from ${name}`);
  }

  /** Moves each record to its item, so that no second item or field can list it. */
  private claimMedia(item: ItemRecord, field: FieldDef, shelf: Template): void {
    const listed = (item.values[field.id] ?? []) as string[];
    const claimed = listed.filter((id) => {
      const record = this.media.get(id);
      if (record?.itemId !== item.id || record.kind !== rulesOf(field).mediaKind) return false;
      item.media.push(record);
      return this.media.delete(id);
    });
    if (claimed.length === listed.length) return;
    item.values[field.id] = claimed;
    this.losses.push(`${itemPlace(item.values, shelf)}: a file in ${field.name}`);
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
