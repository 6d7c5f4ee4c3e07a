// Moves the cursor and the scroll position between fields without rendering the form again.
import { isEqual } from 'es-toolkit';
import { Keyboard, type TextInputInstance } from 'react-native';

import { rulesOf } from '@/catalog/fields';
import { fieldWithRole } from '@/catalog/template/roles';
import type { FieldDef } from '@/catalog/types';
import { FormScroller, type RowEdge } from '@/components/FormScroller';
import type { EditorSession } from '@/services/editor/session';
import { observable } from '@/utils/observable';

import { inEditorOrder } from './fieldOrder';

export interface Reveal {
  field: FieldDef;
  edge: RowEdge;
}

export class FieldFocus extends FormScroller {
  readonly activeId = observable<string | null>(null);
  readonly revealing = observable<Reveal | null>(null);
  private readonly boxes = new Map<string, TextInputInstance | null>();
  /** Takes the cursor when it mounts: a new item's title, or else its first field. */
  readonly openingId: string | undefined;

  constructor(
    private readonly session: EditorSession,
    askedId: string | undefined,
  ) {
    super();
    const { fields } = session;
    const asked = fields.find(({ id }) => id === askedId);
    if (asked) this.reveal(asked);
    const isFresh = session.draft.get().isNew && !session.restoredFrom && !asked;
    this.openingId = isFresh ? (fieldWithRole('title', fields) ?? fields[0])?.id : undefined;
  }

  setBox(id: string, box: TextInputInstance | null): void {
    this.boxes.set(id, box);
  }

  /** Passes over fields that a pin has filled. */
  focusAfter(id: string): void {
    const fields = inEditorOrder(this.session.fields);
    const next = fields
      .slice(fields.findIndex((field) => field.id === id) + 1)
      .filter((field) => !this.isCarriedIn(field))
      .map((field) => this.boxes.get(field.id))
      .find(Boolean);
    if (next) next.focus();
    else Keyboard.dismiss();
  }

  /** The field's row answers, which lets this be called before the row exists. */
  reveal(field: FieldDef, edge: RowEdge = 'start'): void {
    this.revealing.set({ field, edge });
  }

  revealFirst(matches: (field: FieldDef) => boolean, edge?: RowEdge): void {
    const first = inEditorOrder(this.session.fields).find(matches);
    if (first) this.reveal(first, edge);
  }

  bringIntoView({ field, edge }: Reveal): void {
    // A cursor elsewhere, or high in a long note, would pull the form back to itself.
    const box = edge === 'start' || rulesOf(field).singleLine ? this.boxes.get(field.id) : null;
    if (box) box.focus();
    else Keyboard.dismiss();
    this.scrollTo(field.id, edge);
  }

  private isCarriedIn(field: FieldDef): boolean {
    const isBlank = isEqual(this.session.inputOf(field), rulesOf(field).blank);
    return field.id in this.session.carried.get() && !isBlank;
  }
}
