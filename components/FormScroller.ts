// Scrolls a form to one of its rows, without drawing the form again.
import type { ViewInstance } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** A row's label is at its start, and its error at its end. */
export type RowEdge = 'start' | 'end';

/** Long enough for the form to have grown by a row or an error that was just added. */
const SETTLE_MS = 60;
const FOLLOW_MS = 600;
/** What a small phone shows of a form above its keyboard. */
const SURELY_VISIBLE = 220;

export class FormScroller {
  private readonly rows = new Map<string, ViewInstance | null>();
  private scroller: KeyboardAwareScrollViewRef | null = null;
  private content: ViewInstance | null = null;
  private target: { id: string; edge: RowEdge; until: number } | undefined;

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

  scrollTo(id: string, edge: RowEdge): void {
    this.target = { id, edge, until: Date.now() + FOLLOW_MS };
    setTimeout(() => this.follow(), SETTLE_MS);
  }

  jumpToTop(): void {
    this.scroller?.scrollTo({ y: 0, animated: false });
  }

  /** For the content's `onLayout`: rows that come or go just after a scroll move its target. */
  follow(): void {
    if (!this.content || !this.target || Date.now() > this.target.until) return;
    const { id, edge } = this.target;
    this.rows.get(id)?.measureLayout(this.content, (_x, top, _width, height) => {
      const y = edge === 'start' ? top : top + Math.max(0, height - SURELY_VISIBLE);
      this.scroller?.scrollTo({ y, animated: true });
    });
  }
}
