// One item being edited. Its form holds the inputs, and its draft is stored from them as they change.
import { cloneDeep, difference, isEqual, keyBy, mapValues, omit, omitBy, union } from 'es-toolkit';

import {
  draftKey,
  emptyDraft,
  fieldsWithDraft,
  hasChanges,
  holdsValue,
  isUntouched,
  readDraft,
  reconciled,
  withoutField,
  withoutUnchosenOptions,
  type Draft,
} from '@/catalog/editor/drafts';
import { inputFor } from '@/catalog/fields';
import { withOptionChosen } from '@/catalog/fields/choices';
import { filesOf } from '@/catalog/item/items';
import { freeName } from '@/catalog/template/naming';
import { fittingCarried, type CarriedInputs } from '@/catalog/editor/carriedInputs';
import { fieldWithRole, withRolesSettled } from '@/catalog/template/roles';
import { checkFieldCount, type FieldSpec } from '@/catalog/template/templates';
import { typedOption } from '@/catalog/template/typedOption';
import type { FieldDef, Input, Media, MediaById, Template, Values } from '@/catalog/types';
import { withSql } from '@/db/connection';
import { readStoredDraft } from '@/db/drafts';
import { readItem } from '@/db/items';
import { readMediaOfItems } from '@/db/media';
import { readTemplate } from '@/db/templates';
import { newId } from '@/device/privacy/crypto';
import { deviceLocale } from '@/device/system/locale';
import { Refusal } from '@/utils/errors';
import { observable, type Observable } from '@/utils/observable';
import { nowIso } from '@/utils/time';

import { ITEM_IS_GONE } from '../items';
import { deleteFiles } from '../media/mediaFiles';
import { keepDraft } from '../writing';
import { Attachments, type AttachmentHost } from './attachments';
import { ItemForm } from './itemForm';
import { discardDraft, saveDraft } from './saveDraft';

export interface Stored {
  template: Template;
  values: Values;
  media: Media[];
}

/** What a new item starts with. None of it counts as a change. */
export interface HeadStart {
  carried?: CarriedInputs;
  title?: string;
  /** The item saved just before, which fills a field that is pinned while empty. */
  last?: Values;
}

export class EditorSession implements AttachmentHost {
  readonly draft: Observable<Draft>;
  /** With the draft's additions. It keeps its identity while only values change. */
  readonly template: Observable<Template>;
  readonly media: Observable<MediaById>;
  readonly carried: Observable<CarriedInputs>;
  /** Leaving would lose something that the collector entered. */
  readonly isChanged = observable(false);
  /** Why the draft could not be stored, while that lasts. */
  readonly storageFailure = observable<unknown>(null);
  /** When the draft that this session took up was last changed. */
  readonly restoredFrom: string | null;
  readonly attachments = new Attachments(this);
  readonly form = new ItemForm({
    fields: () => this.fields,
    errorOf: (field, input) =>
      this.read([field], this.withInput(this.draft.get(), field, input)).errors[field.id],
    onInput: () => this.takeInputs(),
  });

  private readonly givenTitle: Draft['inputs'];
  private readonly last: Values;
  private pendingWrite: Promise<void> | null = null;
  /** The stored draft may still name these, so they stay until it is replaced or gone. */
  private unusedFiles: string[] = [];
  private saving: Promise<Values> | null = null;
  private hasEnded = false;

  private constructor(
    public stored: Stored,
    kept: Draft,
    { carried = {}, title, last = {} }: HeadStart,
  ) {
    this.last = last;
    this.template = observable(stored.template);
    this.media = observable(this.mediaWith(kept));
    this.draft = observable(kept);
    this.carried = observable(
      fittingCarried(carried, fieldsWithDraft(stored.template.fields, kept)),
    );
    const titleField = fieldWithRole('title', stored.template.fields);
    this.givenTitle = titleField && title ? { [titleField.id]: title } : {};
    this.restoredFrom = hasChanges(kept) ? kept.updatedAt : null;
    if (!this.restoredFrom) this.draft.set({ ...kept, inputs: this.givenInputs });
    this.reshape();
    this.draft.set({ ...kept, inputs: this.changedInputs });
    this.isChanged.set(Boolean(this.restoredFrom));
  }

  static open(
    collectionId: string,
    itemId?: string,
    headStart: HeadStart = {},
  ): Promise<EditorSession> {
    return withSql(async (sql) => {
      const template = await readTemplate(sql, collectionId);
      const item = itemId ? await readItem(sql, itemId) : null;
      if (itemId && item?.collectionId !== collectionId) throw new Refusal(ITEM_IS_GONE);
      const media = item ? await readMediaOfItems(sql, [item.id]) : [];
      const kept = await readStoredDraft(sql, draftKey(collectionId, itemId));
      const draft = kept
        ? reconciled(kept, template.fields)
        : emptyDraft(collectionId, itemId ?? newId(), !item, nowIso());
      const stored = { template, values: item?.values ?? {}, media };
      return new EditorSession(stored, draft, item ? {} : headStart);
    });
  }

  get fields(): FieldDef[] {
    return this.template.get().fields;
  }

  get isClosed(): boolean {
    return this.hasEnded;
  }

  inputOf(field: FieldDef): Input {
    return this.inputIn(this.draft.get(), field);
  }

  setInput(field: FieldDef, input: Input): void {
    this.form.set(field, input);
  }

  /** The values and errors that Save would arrive at now. */
  read(fields = this.fields, draft = this.draft.get()): ReturnType<typeof readDraft> {
    return readDraft(draft, fields, this.stored.values, deviceLocale());
  }

  withInput(draft: Draft, field: FieldDef, input: Input): Draft {
    return {
      ...draft,
      inputs: this.isAsStored(field, input)
        ? omit(draft.inputs, [field.id])
        : { ...draft.inputs, [field.id]: input },
    };
  }

  isAdded(field: FieldDef): boolean {
    return this.draft.get().addedFields.some(({ id }) => id === field.id);
  }

  addField(spec: FieldSpec): FieldDef {
    checkFieldCount(this.fields.length + 1);
    const name = freeName(
      spec.name,
      this.fields.map((field) => field.name),
    );
    const { collectionId } = this.draft.get();
    const field = { ...spec, name, id: newId(), collectionId, order: this.fields.length };
    this.change((draft) => ({ ...draft, addedFields: [...draft.addedFields, field] }));
    return field;
  }

  removeAddedField(field: FieldDef): void {
    this.change((draft) => withoutField(draft, field));
  }

  /** Selects the option, adding it first unless the field already has one of that name. */
  addOption(field: FieldDef, typed: string): void {
    const option = typedOption(typed, field.options);
    const existing = field.options.includes(option);
    const selected = withOptionChosen(this.inputOf(field) as string[], option, field);
    this.change((draft) => {
      const added = existing
        ? {}
        : { [field.id]: [...(draft.addedOptions[field.id] ?? []), option] };
      return this.withInput(
        { ...draft, addedOptions: { ...draft.addedOptions, ...added } },
        field,
        selected,
      );
    });
  }

  toggleCarried(field: FieldDef): void {
    const carried = this.carried.get();
    if (!carried[field.id] && !holdsValue(this.draft.get(), field))
      this.setInput(field, inputFor(field, this.last[field.id], deviceLocale()));
    this.carried.set(
      carried[field.id] ? omit(carried, [field.id]) : { ...carried, ...this.carriedOf([field]) },
    );
    this.takeInputs();
  }

  /** After a change to the stored template that left this item's values as they were. */
  async rereadTemplate(): Promise<void> {
    const template = await withSql((sql) => readTemplate(sql, this.draft.get().collectionId));
    this.stored = { ...this.stored, template };
    this.reshape();
  }

  /** For changes that reach beyond one input. The inputs that they alter go to the form. */
  change(update: (draft: Draft) => Draft): void {
    if (this.hasEnded) return;
    const before = this.draft.get();
    const draft = update(before);
    this.publish(draft);
    for (const field of this.fields) {
      if (draft.inputs[field.id] !== before.inputs[field.id])
        this.form.set(field, this.inputIn(draft, field));
    }
  }

  /** Stores the draft. Changes made while the write waits its turn go with it. */
  flush(): Promise<void> {
    return (this.pendingWrite ??= withSql(async (sql) => {
      this.pendingWrite = null;
      if (this.hasEnded) return [];
      const unused = difference(this.unusedFiles, this.attachments.heldFiles);
      const draft = this.draft.get();
      // Behind the camera the app may be killed, and the picture must come back with its carried.
      const isWorthKeeping = this.isChanged.get() || draft.pickingFor;
      await keepDraft(sql, isWorthKeeping ? draft : { ...draft, inputs: {} });
      this.unusedFiles = difference(this.unusedFiles, unused);
      return unused;
    }).then(
      (unused) => {
        if (this.storageFailure.get()) this.storageFailure.set(null);
        return deleteFiles(unused);
      },
      (error: unknown) => {
        this.pendingWrite = null;
        this.storageFailure.set(error);
      },
    ));
  }

  /** Waits for imports. A second call while the first is under way shares its result. */
  save(): Promise<Values> {
    if (this.hasEnded && !this.saving) {
      return Promise.reject(new Refusal('This draft was discarded.'));
    }
    return (this.saving ??= this.attachments.settled().then(async () => {
      const values = await this.endWith(saveDraft);
      const carried = this.carriedOf(this.fields.filter(({ id }) => this.carried.get()[id]));
      if (!isEqual(carried, this.carried.get())) this.carried.set(carried);
      return values;
    }));
  }

  /** Resolves once the draft is safely stored, with every import in it. */
  async setAside(): Promise<void> {
    await this.attachments.settled();
    await this.flush();
    if (this.storageFailure.get()) throw this.storageFailure.get();
  }

  /** A save that is under way goes first: if it succeeds, the draft's files are the item's. */
  async discard(): Promise<void> {
    if (this.saving) await this.saving.catch(() => undefined);
    if (!this.hasEnded) await this.endWith(discardDraft);
  }

  private async endWith<T>(end: (draft: Draft) => Promise<T>): Promise<T> {
    // From here no late write may bring the draft back.
    this.hasEnded = true;
    try {
      const result = await end(this.draft.get());
      await deleteFiles(this.unusedFiles.splice(0));
      return result;
    } catch (error) {
      this.hasEnded = false;
      this.saving = null;
      this.takeInputs();
      throw error;
    }
  }

  private inputIn(draft: Draft, field: FieldDef): Input {
    const changed = draft.inputs[field.id];
    return changed === undefined
      ? inputFor(field, this.stored.values[field.id], deviceLocale())
      : changed;
  }

  private isAsStored(field: FieldDef, input: Input): boolean {
    return isUntouched(field, input, this.stored.values[field.id], deviceLocale());
  }

  private get givenInputs(): Draft['inputs'] {
    return { ...mapValues(this.carried.get(), ({ input }) => input), ...this.givenTitle };
  }

  private get changedInputs(): Draft['inputs'] {
    const inputs = this.fields.map((field) => [field, this.form.get(field)] as const);
    const changed = inputs.filter(([field, input]) => !this.isAsStored(field, input));
    return Object.fromEntries(changed.map(([{ id }, input]) => [id, input]));
  }

  private carriedOf(fields: FieldDef[]): CarriedInputs {
    return Object.fromEntries(
      fields.map((field) => [
        field.id,
        { type: field.type, input: cloneDeep(this.inputOf(field)) },
      ]),
    );
  }

  private takeInputs(): void {
    if (this.hasEnded) return;
    this.publish(withoutUnchosenOptions({ ...this.draft.get(), inputs: this.changedInputs }));
  }

  private publish(draft: Draft): void {
    const before = this.draft.get();
    if (draft.media !== before.media) {
      // A captioned record names the stored item's files, which only Save may remove.
      const inUse = filesOf([...this.stored.media, ...draft.media]);
      this.unusedFiles = difference(union(this.unusedFiles, filesOf(before.media)), inUse);
      this.media.set(this.mediaWith(draft));
    }
    this.draft.set({ ...draft, updatedAt: nowIso() });
    if (draft.addedFields !== before.addedFields || draft.addedOptions !== before.addedOptions)
      this.reshape();
    const given = this.givenInputs;
    const inputs = omitBy(draft.inputs, (input, id) => isEqual(input, given[id]));
    this.isChanged.set(hasChanges({ ...draft, inputs } as Draft));
    void this.flush();
  }

  /** The limit on fields is left to Save, so that a draft opens even if the template has filled up. */
  private reshape(): void {
    const { collection, fields } = this.stored.template;
    // An unchanged field keeps its identity, so that its row is not drawn again.
    const stable = withRolesSettled(fieldsWithDraft(fields, this.draft.get())).map(
      (field) => this.fields.find((old) => old.id === field.id && isEqual(old, field)) ?? field,
    );
    for (const field of stable) this.form.hold(field, this.inputOf(field));
    this.template.set({ collection, fields: stable });
  }

  private mediaWith(draft: Draft): MediaById {
    return keyBy([...this.stored.media, ...draft.media], (media) => media.id);
  }
}
