// Moves the cursor and the scroll position between fields without rendering the form again.
import { Keyboard, type TextInputInstance, type ViewInstance } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { EditorSession } from '@/hooks/useEditor';
import { observable } from '@/utils/observable';

/** Long enough for the form to have grown by a row that was just added. */
const SETTLE_MS = 60;

export class FieldFocus {
  readonly activeId = observable<string | null>(null);
  readonly revealing = observable<{ id: string } | null>(null);
  private readonly rows = new Map<string, ViewInstance | null>();
  private readonly boxes = new Map<string, TextInputInstance | null>();
  private scroller: KeyboardAwareScrollViewRef | null = null;
  private content: ViewInstance | null = null;
  /** Takes the cursor when it mounts: the first field of a new item. */
  readonly openingId: string | undefined;

  constructor(private readonly session: EditorSession) {
    const isFresh = session.draft.get().isNew && !session.restoredFrom;
    this.openingId = isFresh ? session.fields[0]?.id : undefined;
  }

  setScroller(scroller: KeyboardAwareScrollViewRef | null): void {
    this.scroller = scroller;
  }

  setContent(content: ViewInstance | null): void {
    this.content = content;
  }

  setRow(id: string, row: ViewInstance | null): void {
    this.rows.set(id, row);
  }

  setBox(id: string, box: TextInputInstance | null): void {
    this.boxes.set(id, box);
  }

  focusAfter(id: string): void {
    const ids = this.session.fields.map((field) => field.id);
    const next = ids
      .slice(ids.indexOf(id) + 1)
      .map((later) => this.boxes.get(later))
      .find(Boolean);
    if (next) next.focus();
    else Keyboard.dismiss();
  }

  /** The field's row answers, which lets this be called before the row exists. */
  reveal(id: string): void {
    this.revealing.set({ id });
  }

  bringIntoView(id: string): () => void {
    this.boxes.get(id)?.focus();
    const timer = setTimeout(() => {
      if (!this.content) return;
      this.rows
        .get(id)
        ?.measureLayout(this.content, (_x, y) => this.scroller?.scrollTo({ y, animated: true }));
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }

  revealFirst(matches: (id: string) => boolean): void {
    const first = this.session.fields.find(({ id }) => matches(id));
    if (first) this.reveal(first.id);
  }
}
