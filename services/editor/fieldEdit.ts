// One field of a stored item, changed without the editor. It goes through the item's draft, so a
// kill loses nothing, and leaves the rest of that draft alone.
import { isEqual, union } from 'es-toolkit';

import type { Draft } from '@/catalog/editor/drafts';
import { holdsFiles } from '@/catalog/fields/traits';
import { sameName } from '@/catalog/template/naming';
import type { FieldSpec } from '@/catalog/template/templates';
import type { FieldDef, Input } from '@/catalog/types';
import { withSql } from '@/db/connection';
import { readRows } from '@/db/items';

import { EditorSession } from './session';

export class FieldEdit {
  readonly fieldId: string;
  private readonly opening: { draft: Draft; field: FieldDef; input: Input };

  private constructor(
    readonly session: EditorSession,
    spec: FieldSpec,
  ) {
    const draft = session.draft.get();
    const field =
      session.fields.find(({ name, type }) => type === spec.type && sameName(name, spec.name)) ??
      session.addField(spec);
    this.fieldId = field.id;
    this.opening = { draft, field, input: session.inputOf(field) };
  }

  /** A field that the collection lacks is added with the first value saved in it. */
  static async open(collectionId: string, itemId: string, spec: FieldSpec): Promise<FieldEdit> {
    return new FieldEdit(await EditorSession.open(collectionId, itemId), spec);
  }

  /** Null for a row that has left the collection. */
  static async openRow(collectionId: string, seq: number, spec: FieldSpec) {
    const [row] = await withSql((sql) => readRows(sql, [seq]));
    return row?.collectionId === collectionId ? FieldEdit.open(collectionId, row.id, spec) : null;
  }

  /** With any option added since. A field that was added and then abandoned is as it was opened. */
  get field(): FieldDef {
    return this.session.fields.find(({ id }) => id === this.fieldId) ?? this.opening.field;
  }

  get isTouched(): boolean {
    const { session, field } = this;
    const isArriving = session.attachments.arrivalsIn(field).length > 0;
    return isArriving || !isEqual(session.inputOf(field), this.opening.input);
  }

  /** It stays open if the input is refused, with the error beside it, or a file could not be kept. */
  async save(): Promise<'saved' | 'unchanged' | 'refused'> {
    const { session, field } = this;
    if (!(await session.attachments.settledCleanly())) return 'refused';
    const isShownDraft = !holdsFiles(field) && field.id in session.draft.get().inputs;
    if (!this.isTouched && !isShownDraft) {
      await this.abandon();
      return 'unchanged';
    }
    if (holdsFiles(field)) {
      // An older draft may have taken pictures away, and that is not for this save to carry out.
      const stored = (session.stored.values[field.id] ?? []) as string[];
      session.setInput(field, union(stored, session.inputOf(field) as string[]));
    }
    if ((await session.form.validate([field])).length) return 'refused';
    await session.save(field);
    return 'saved';
  }

  /** Puts the draft back as it was found. */
  async abandon(): Promise<void> {
    const { session, opening } = this;
    await session.attachments.settled();
    if (session.draft.get() !== opening.draft) session.change(() => opening.draft);
    await session.close();
  }
}
