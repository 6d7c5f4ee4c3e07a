// Scrolls a form to one of its rows, without drawing the form again.
import type { ViewInstance } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** A row's label is at its start, and its error at its end. */
export type RowEdge = 'start' | 'end';

/** Long enough for the form to have grown by a row or an error that was just added. */
const SETTLE_MS = 60;
/** What a small phone shows of a form above its keyboard. */
const SURELY_VISIBLE = 180;

export class FormScroller {
  private readonly rows = new Map<string, ViewInstance | null>();
  private scroller: KeyboardAwareScrollViewRef | null = null;
  private content: ViewInstance | null = null;

  setScroller(scroller: KeyboardAwareScrollViewRef | null): void {
    this.scroller = scroller;
  }

  /** The view that holds the rows. */
  setContent(content: ViewInstance | null): void {
    this.content = content;
  }

  setRow(id: string, row: ViewInstance | null): void {
    this.rows.set(id, row);
  }

  /** Returns a function that calls it off. */
  scrollTo(id: string, edge: RowEdge): () => void {
    const timer = setTimeout(() => {
      if (!this.content) return;
      this.rows.get(id)?.measureLayout(this.content, (_x, top, _width, height) => {
        const y = edge === 'start' ? top : top + Math.max(0, height - SURELY_VISIBLE);
        this.scroller?.scrollTo({ y, animated: true });
      });
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }
}
