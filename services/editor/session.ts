// One item being edited. Every change goes into its draft, which is stored as it changes.
import { difference, isEqual, keyBy, omit, union } from 'es-toolkit';

import {
  draftKey,
  emptyDraft,
  fieldsWithDraft,
  hasChanges,
  isUntouched,
  readDraft,
  reconciled,
  withoutField,
  type Draft,
} from '@/catalog/drafts';
import { inputFor } from '@/catalog/fields';
import { filesOf } from '@/catalog/items';
import { freeName, optionError, sameName } from '@/catalog/naming';
import { withFields, type FieldSpec } from '@/catalog/templates';
import type { FieldDef, Input, Media, MediaById, Template, Values } from '@/catalog/types';
import { withSql } from '@/db/connection';
import { readStoredDraft, storeDraft } from '@/db/drafts';
import { readItem } from '@/db/items';
import { readMediaOfItems } from '@/db/media';
import { readTemplate } from '@/db/templates';
import { newId } from '@/device/crypto';
import { deviceLocale } from '@/device/locale';
import { Refusal } from '@/utils/errors';
import { observable, type Observable } from '@/utils/observable';
import { nowIso } from '@/utils/time';
import { cleanText } from '@/utils/words';

import { deleteFiles } from '../mediaFiles';
import { Attachments, type AttachmentHost } from './attachments';
import { ITEM_IS_GONE, discardDraft, saveDraft } from './saveDraft';

export interface Stored {
  template: Template;
  values: Values;
  media: Media[];
}

export class EditorSession implements AttachmentHost {
  readonly draft: Observable<Draft>;
  /** With the draft's additions. It keeps its identity while only values change. */
  readonly template: Observable<Template>;
  readonly media: Observable<MediaById>;
  /** Why the draft could not be stored, while that lasts. */
  readonly storageFailure = observable<unknown>(null);
  readonly attachments = new Attachments(this);

  private pendingWrite: Promise<void> | null = null;
  /** The stored draft may still name these, so they stay until it is replaced or gone. */
  private unusedFiles: string[] = [];
  private saving: Promise<Values> | null = null;
  private hasEnded = false;

  private constructor(
    private readonly stored: Stored,
    draft: Draft,
    /** When the draft that this session took up was last changed. */
    readonly restoredFrom: string | null,
  ) {
    this.draft = observable(draft);
    this.template = observable(this.templateWith(draft));
    this.media = observable(this.mediaWith(draft));
  }

  static open(collectionId: string, itemId?: string): Promise<EditorSession> {
    return withSql(async (sql) => {
      const template = await readTemplate(sql, collectionId);
      const item = itemId ? await readItem(sql, itemId) : null;
      if (itemId && item?.collectionId !== collectionId) throw new Refusal(ITEM_IS_GONE);
      const media = item ? await readMediaOfItems(sql, [item.id]) : [];
      const kept = await readStoredDraft(sql, draftKey(collectionId, itemId));
      const draft = kept
        ? reconciled(kept, template.fields)
        : emptyDraft(collectionId, itemId ?? newId(), !item, nowIso());
      return new EditorSession(
        { template, values: item?.values ?? {}, media },
        draft,
        hasChanges(draft) ? draft.updatedAt : null,
      );
    });
  }

  get fields(): FieldDef[] {
    return this.template.get().fields;
  }

  get isClosed(): boolean {
    return this.hasEnded;
  }

  inputOf(field: FieldDef): Input {
    const changed = this.draft.get().inputs[field.id];
    return changed === undefined
      ? inputFor(field, this.stored.values[field.id], deviceLocale())
      : changed;
  }

  /** The values and errors that Save would arrive at now. */
  read(fields = this.fields): ReturnType<typeof readDraft> {
    return readDraft(this.draft.get(), fields, this.stored.values, deviceLocale());
  }

  setInput(field: FieldDef, input: Input): void {
    this.change((draft) => this.withInput(draft, field, input));
  }

  withInput(draft: Draft, field: FieldDef, input: Input): Draft {
    const untouched = isUntouched(field, input, this.stored.values[field.id], deviceLocale());
    return {
      ...draft,
      inputs: untouched ? omit(draft.inputs, [field.id]) : { ...draft.inputs, [field.id]: input },
    };
  }

  addField(spec: FieldSpec): FieldDef {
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
    const existing = field.options.find((option) => sameName(option, typed));
    const error = existing ? undefined : optionError(typed, field.options);
    if (error) throw new Refusal(error);
    const option = existing ?? cleanText(typed);
    const selected = (this.inputOf(field) as string[]).filter((other) => other !== option);
    this.change((draft) => {
      const added = existing
        ? {}
        : { [field.id]: [...(draft.addedOptions[field.id] ?? []), option] };
      return this.withInput(
        { ...draft, addedOptions: { ...draft.addedOptions, ...added } },
        field,
        [...selected, option],
      );
    });
  }

  change(update: (draft: Draft) => Draft): void {
    if (this.hasEnded) return;
    const before = this.draft.get();
    const draft = { ...update(before), updatedAt: nowIso() };
    const isReshaped =
      draft.addedFields !== before.addedFields || draft.addedOptions !== before.addedOptions;
    // First, since a full template refuses.
    const template = isReshaped && this.templateWith(draft, this.fields);
    if (draft.media !== before.media) {
      // A captioned record names the stored item's files, which only Save may remove.
      const inUse = filesOf([...this.stored.media, ...draft.media]);
      this.unusedFiles = difference(union(this.unusedFiles, filesOf(before.media)), inUse);
      this.media.set(this.mediaWith(draft));
    }
    this.draft.set(draft);
    if (template) this.template.set(template);
    void this.flush();
  }

  /** Stores the draft. Changes made while the write waits its turn go with it. */
  flush(): Promise<void> {
    return (this.pendingWrite ??= withSql(async (sql) => {
      this.pendingWrite = null;
      if (this.hasEnded) return [];
      const unused = difference(this.unusedFiles, this.attachments.heldFiles);
      await storeDraft(sql, this.draft.get());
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
    return (this.saving ??= this.attachments.settled().then(() => this.endWith(saveDraft)));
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
      void this.flush();
      throw error;
    }
  }

  private templateWith(draft: Draft, previous: FieldDef[] = []): Template {
    const { collection, fields } = this.stored.template;
    const template = withFields(collection, fieldsWithDraft(fields, draft));
    // An unchanged field keeps its identity, so that its row is not drawn again.
    const stable = template.fields.map(
      (field) => previous.find((old) => old.id === field.id && isEqual(old, field)) ?? field,
    );
    return { ...template, fields: stable };
  }

  private mediaWith(draft: Draft): MediaById {
    return keyBy([...this.stored.media, ...draft.media], (media) => media.id);
  }
}
