// One item being edited. Its form holds the inputs, and its draft is stored from them as they change.
import { isEqual, keyBy, omit } from 'es-toolkit';

import { fittingCarried, type CarriedInputs } from '@/catalog/editor/carriedInputs';
import {
  fieldsWithDraft,
  hasChanges,
  isUntouched,
  readDraft,
  reconciled,
  withoutField,
  withoutGiven,
  withoutUnchosenOptions,
  type Draft,
} from '@/catalog/editor/drafts';
import { withFigure, withoutVariantOrNumber, type GivenFigure } from '@/catalog/editor/givenFigure';
import { foldedIds, isLongTemplate } from '@/catalog/editor/layout';
import { inputFor } from '@/catalog/fields';
import { withOptionChosen } from '@/catalog/fields/choices';
import { filesOf } from '@/catalog/item/items';
import { freeName } from '@/catalog/template/naming';
import { withRolesSettled } from '@/catalog/template/roles';
import { checkFieldCount, type FieldSpec } from '@/catalog/template/templates';
import { typedOption } from '@/catalog/template/typedOption';
import type { FieldDef, Input, MediaById, Template, Values } from '@/catalog/types';
import type { Sql } from '@/db/connection';
import { newId } from '@/device/privacy/crypto';
import { deviceLocale } from '@/device/system/locale';
import { observable, type Observable } from '@/utils/observable';
import { nowIso } from '@/utils/time';

import { Attachments, type AttachmentHost } from './attachments';
import { Carrying } from './carrying';
import { DraftKeeper } from './draftKeeper';
import { ItemForm } from './itemForm';
import { readOpening, readStored, type Given, type Opening, type Stored } from './opening';
import { discardDraft, saveDraft } from './saveDraft';

/** What a new item starts with. None of it counts as a change. */
export interface HeadStart extends Given {
  carried?: CarriedInputs;
  /** The item saved just before. */
  last?: Values;
}

const NO_CHANGES = { inputs: {}, addedFields: [], addedOptions: {} };

export class EditorSession implements AttachmentHost {
  readonly collectionId: string;
  readonly itemId: string;
  readonly isNew: boolean;
  stored: Stored;
  readonly draft: Observable<Draft>;
  /** With the draft's additions. It keeps its identity while only values change. */
  readonly template: Observable<Template>;
  readonly media: Observable<MediaById>;
  readonly carrying: Carrying;
  /** Leaving would lose something that the collector entered. */
  readonly isChanged = observable(false);
  /** When the draft that this session took up was last changed. */
  readonly restoredFrom: string | null;
  /** The fields that start as a small control. */
  readonly foldedIds: ReadonlySet<string>;
  readonly isLong: boolean;
  /** A new item was filled from a stored one, such as a checklist's. */
  readonly isFromEntry: boolean;
  /** A new item's title can be picked from a checklist. */
  readonly hasChecklists: boolean;
  readonly keeper: DraftKeeper;
  readonly attachments: Attachments;
  readonly form = new ItemForm({
    fields: () => this.fields,
    errorOf: (field, input) =>
      this.read([field], this.withInput(this.draft.get(), field, input)).errors[field.id],
    onInput: (field) => this.takeInputs([field]),
  });

  /** The draft that the given figures alone would make. */
  private readonly given: Draft;
  private saving: Promise<Values> | null = null;

  private constructor(opening: Opening, { carried = {}, last = {}, entryId }: HeadStart) {
    const { stored, draft: kept } = opening;
    const { fields } = stored.template;
    ({ collectionId: this.collectionId, itemId: this.itemId, isNew: this.isNew } = kept);
    this.stored = stored;
    this.restoredFrom = hasChanges(kept) ? kept.updatedAt : null;
    const fitting = fittingCarried(carried, fieldsWithDraft(fields, kept));
    this.carrying = new Carrying(this, fitting, last);
    this.given = (this.restoredFrom ? [] : opening.figures).reduce(
      (draft, figure) => this.withFigure(draft, figure),
      { ...kept, ...NO_CHANGES } as Draft,
    );
    const draft = this.restoredFrom ? kept : this.headStart;
    this.draft = observable(draft);
    this.template = observable(stored.template);
    this.media = observable(this.mediaWith(draft));
    this.isChanged.set(Boolean(this.restoredFrom));
    this.reshape();
    this.isLong = isLongTemplate(fields);
    this.isFromEntry = Boolean(entryId);
    this.hasChecklists = this.isNew && opening.hasChecklists;
    this.foldedIds = foldedIds(
      fields,
      ({ id }) =>
        opening.isCommon(id) ||
        [stored.values, draft.inputs, draft.unfinished ?? {}, last, fitting].some(
          (some) => id in some,
        ),
    );
    this.keeper = new DraftKeeper(kept, opening.isDraftStored, {
      draftToKeep: () => this.draftToKeep(),
      filesInUse: () => [
        ...filesOf([...this.stored.media, ...this.draft.get().media]),
        ...this.attachments.heldFiles,
      ],
      reread: (sql) => this.reread(sql),
      settled: () => this.attachments.settled(),
    });
    this.attachments = new Attachments(this);
    this.keeper.holdFiles();
  }

  /** A draft has one editor at a time: any other that has it open ends. */
  static async open(
    collectionId: string,
    itemId?: string,
    headStart: HeadStart = {},
  ): Promise<EditorSession> {
    const start = itemId ? {} : headStart;
    return new EditorSession(await readOpening(collectionId, itemId, start), start);
  }

  get fields(): FieldDef[] {
    return this.template.get().fields;
  }

  get isClosed(): boolean {
    return !this.keeper.isOpen;
  }

  /** Saving would make an item that holds nothing but carried inputs. */
  get isBlank(): boolean {
    const [draft, carried] = [this.draft.get(), this.carrying.inputs];
    const isOwn = (id: string) => !isEqual(draft.inputs[id], carried[id]);
    return this.isNew && !Object.keys(this.read().values).some(isOwn);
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
      inputs: isUntouched(field, input, this.stored.values[field.id], deviceLocale())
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
    const { collectionId } = this;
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

  /** Enters the figure's values. A whole entry also takes away another's variant and number. */
  fillFrom(figure: GivenFigure, { isWhole = false } = {}): void {
    this.change((draft) =>
      this.withFigure(isWhole ? withoutVariantOrNumber(draft, this.fields) : draft, figure),
    );
  }

  /** For changes that reach beyond one input. The inputs that they alter go to the form. */
  change(update: (draft: Draft) => Draft): void {
    if (this.isClosed) return;
    const before = this.draft.get();
    const draft = update(before);
    this.publish(draft);
    for (const field of this.fields) {
      if (draft.inputs[field.id] !== before.inputs[field.id])
        this.form.set(field, this.inputIn(draft, field));
    }
  }

  /** Resolves once the draft is stored, or has failed to be. */
  flush(): Promise<void> {
    return this.keeper.flush();
  }

  /**
   * Waits for imports. A second call while the first is under way shares its result.
   * Given a field, it saves that alone, and the rest stays a draft.
   */
  save(only?: FieldDef): Promise<Values> {
    return (this.saving ??= this.attachments.settled().then(async () => {
      const values = await this.endWith((draft) => saveDraft(draft, only));
      this.carrying.takeEntered();
      return values;
    }));
  }

  /** Resolves once the draft is safely stored, with every import in it. */
  async setAside(): Promise<void> {
    await this.attachments.settled();
    await this.flush();
    if (this.keeper.failure.get()) throw this.keeper.failure.get();
  }

  /** A save that is under way goes first: if it succeeds, the draft's files are the item's. */
  async discard(): Promise<void> {
    if (this.saving) await this.saving.catch(() => undefined);
    if (!this.isClosed) await this.endWith(discardDraft);
  }

  /** For an editor that leaves the screen. Whatever is stored of the draft stays. */
  async close(): Promise<void> {
    await this.saving?.catch(() => undefined);
    await this.keeper.close();
  }

  async endWith<T>(write: (draft: Draft) => Promise<T>): Promise<T> {
    try {
      return await this.keeper.endWith(() => write(this.draft.get()));
    } catch (error) {
      this.saving = null;
      this.takeInputs(this.fields);
      throw error;
    }
  }

  private get headStart(): Draft {
    return { ...this.given, inputs: { ...this.carrying.inputs, ...this.given.inputs } };
  }

  /** Behind the camera the app may be killed, and the picture must come back with its head start. */
  private draftToKeep(): Draft {
    const draft = this.draft.get();
    return this.isChanged.get() || draft.pickingFor ? draft : { ...draft, ...NO_CHANGES };
  }

  /** The item or its template may have been changed from a page that was opened over the editor. */
  private async reread(sql: Sql): Promise<void> {
    const stored = await readStored(sql, this.collectionId, this.isNew ? undefined : this.itemId);
    const { template, ...item } = this.stored;
    if (isEqual(stored, { ...item, template: { ...stored.template, fields: template.fields } }))
      return;
    this.stored = stored;
    const draft = reconciled(this.draft.get(), stored.template.fields);
    this.draft.set(draft);
    this.media.set(this.mediaWith(draft));
    this.reshape();
    for (const field of this.fields) {
      const input = this.inputIn(draft, field);
      if (isEqual(input, this.form.get(field))) this.form.recheck(field);
      else this.form.set(field, input);
    }
  }

  private withFigure(draft: Draft, figure: GivenFigure): Draft {
    return withFigure(draft, this.stored.template.fields, figure, {
      locale: deviceLocale(),
      newId,
    });
  }

  private inputIn(draft: Draft, field: FieldDef): Input {
    const changed = draft.inputs[field.id];
    return changed === undefined
      ? inputFor(field, this.stored.values[field.id], deviceLocale())
      : changed;
  }

  private takeInputs(fields: FieldDef[]): void {
    if (this.isClosed) return;
    const taken = fields.reduce(
      (draft, field) => this.withInput(draft, field, this.form.get(field)),
      this.draft.get(),
    );
    this.publish(withoutUnchosenOptions(taken));
  }

  private publish(draft: Draft): void {
    const before = this.draft.get();
    if (draft.media !== before.media) this.media.set(this.mediaWith(draft));
    this.draft.set({ ...draft, updatedAt: nowIso() });
    if (draft.addedFields !== before.addedFields || draft.addedOptions !== before.addedOptions)
      this.reshape();
    this.isChanged.set(hasChanges(withoutGiven(draft, this.headStart)));
    void this.flush();
  }

  /** The limit on fields is left to Save, so that a draft opens even if the template has filled up. */
  private reshape(): void {
    const { collection, fields } = this.stored.template;
    // An unchanged field keeps its identity, so that its row is not drawn again.
    const known = new Map(this.fields.map((field) => [field.id, field]));
    const stable = withRolesSettled(fieldsWithDraft(fields, this.draft.get())).map((field) => {
      const old = known.get(field.id);
      return old && isEqual(old, field) ? old : field;
    });
    for (const field of stable) this.form.hold(field, this.inputOf(field));
    this.template.set({ collection, fields: stable });
  }

  private mediaWith(draft: Draft): MediaById {
    return keyBy([...this.stored.media, ...draft.media], (media) => media.id);
  }
}
