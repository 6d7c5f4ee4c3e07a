// Moves the cursor and the scroll position between fields without rendering the form again.
import { Keyboard, type TextInputInstance } from 'react-native';

import { holdsValue } from '@/catalog/editor/drafts';
import { editorLayout, type EditorLayout } from '@/catalog/editor/layout';
import { rulesOf } from '@/catalog/fields';
import { fieldWithRole } from '@/catalog/template/roles';
import type { FieldDef } from '@/catalog/types';
import { FormScroller, type RowEdge } from '@/components/FormScroller';
import type { EditorSession } from '@/services/editor/session';
import { observable, type Observable } from '@/utils/observable';

export interface Reveal {
  field: FieldDef;
  edge: RowEdge;
  /** The row is under the finger already. */
  staysInPlace?: boolean;
}

export class FieldFocus extends FormScroller {
  readonly activeId = observable<string | null>(null);
  readonly revealing = observable<Reveal | null>(null);
  /** A field that has opened stays open. */
  readonly foldedIds: Observable<ReadonlySet<string>>;
  private readonly boxes = new Map<string, TextInputInstance | null>();
  /** Takes the cursor when it mounts: a new item's title while it is empty, or else its first field. */
  readonly openingId: string | undefined;

  constructor(
    private readonly session: EditorSession,
    askedId: string | undefined,
  ) {
    super();
    const { fields } = session;
    this.foldedIds = observable(session.foldedIds);
    session.draft.subscribe(() => {
      for (const id of Object.keys(session.draft.get().inputs)) this.unfold(id);
    });
    const asked = fields.find(({ id }) => id === askedId);
    if (asked) this.reveal(asked);
    const first = fieldWithRole('title', fields) ?? fields[0];
    const isFresh = session.isNew && !session.restoredFrom && !asked;
    this.openingId = isFresh && !session.isFromEntry ? first?.id : undefined;
  }

  layoutOf(fields: FieldDef[]): EditorLayout {
    return editorLayout(fields, this.session.foldedIds, (field) => this.session.isAdded(field));
  }

  setBox(id: string, box: TextInputInstance | null): void {
    this.boxes.set(id, box);
  }

  /** Passes over fields that were carried in. */
  focusAfter(id: string): void {
    const fields = this.orderedFields;
    const next = fields
      .slice(fields.findIndex((field) => field.id === id) + 1)
      .filter((field) => !this.isCarriedIn(field))
      .map((field) => this.boxes.get(field.id))
      .find(Boolean);
    if (next) next.focus();
    else Keyboard.dismiss();
  }

  /** The field's row answers, which lets this be called before the row exists. */
  reveal(field: FieldDef, edge: RowEdge = 'start', staysInPlace = false): void {
    this.unfold(field.id);
    this.revealing.set({ field, edge, staysInPlace });
  }

  revealFirst(matches: (field: FieldDef) => boolean, edge?: RowEdge): void {
    const first = this.orderedFields.find(matches);
    if (first) this.reveal(first, edge);
  }

  bringIntoView({ field, edge, staysInPlace }: Reveal): void {
    // A cursor elsewhere, or high in a long note, would pull the form back to itself.
    const box = edge === 'start' || rulesOf(field).singleLine ? this.boxes.get(field.id) : null;
    if (box) box.focus();
    else Keyboard.dismiss();
    if (!staysInPlace) this.scrollTo(field.id, edge);
  }

  private get orderedFields(): FieldDef[] {
    const { open, folded, added } = this.layoutOf(this.session.fields);
    return [...open, ...folded, ...added];
  }

  private unfold(id: string): void {
    const folded = this.foldedIds.get();
    if (folded.has(id)) this.foldedIds.set(new Set([...folded].filter((other) => other !== id)));
  }

  private isCarriedIn(field: FieldDef): boolean {
    return (
      field.id in this.session.carrying.carried.get() && holdsValue(this.session.draft.get(), field)
    );
  }
}
