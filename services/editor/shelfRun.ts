// Goes through a fixed list of items, changing one field of each. Every step is saved by itself.
import type { FieldSpec } from '@/catalog/template/templates';
import type { Seqs } from '@/db/items';
import { observable } from '@/utils/observable';

import { FieldEdit } from './fieldEdit';

export interface RunState {
  /** Counted from 0. */
  index: number;
  /** Null until the first item has been read, and where one could not be. */
  edit: FieldEdit | null;
  isBusy: boolean;
  /** The input was refused, and the run stays at this item. */
  isRefused: boolean;
  failure: unknown;
  isOver: boolean;
}

const SETTLED = { isBusy: false, isRefused: false, failure: null };

export class ShelfRun {
  readonly state = observable<RunState>({ ...SETTLED, index: -1, edit: null, isOver: false });
  private readonly savedIds = new Set<string>();
  private step = Promise.resolve();

  constructor(
    private readonly collectionId: string,
    private readonly seqs: Seqs,
    private readonly spec: FieldSpec,
  ) {}

  get savedCount(): number {
    return this.savedIds.size;
  }

  /** Also starts the run. */
  next(): Promise<void> {
    return this.move(1, 'save');
  }

  previous(): Promise<void> {
    return this.move(-1, 'save');
  }

  skip(): Promise<void> {
    return this.move(1, 'abandon');
  }

  /** Unlike a second Next, it is not dropped while a step is under way. */
  async finish(): Promise<void> {
    await this.step;
    await this.move(Infinity, 'save');
  }

  /** For a run that leaves the screen. Anything not yet saved stays as its item's draft. */
  async close(): Promise<void> {
    await this.step;
    await this.state.get().edit?.session.close();
  }

  private move(by: number, leaving: 'save' | 'abandon'): Promise<void> {
    const { isBusy, isOver } = this.state.get();
    if (isBusy || isOver) return this.step;
    this.update({ isBusy: true });
    return (this.step = this.leaveAndOpen(by, leaving).then(
      (reached) => this.update({ ...SETTLED, ...reached }),
      (failure: unknown) => this.update({ ...SETTLED, failure }),
    ));
  }

  private async leaveAndOpen(by: number, leaving: 'save' | 'abandon'): Promise<Partial<RunState>> {
    const { edit, index } = this.state.get();
    if (edit && !edit.session.isClosed) {
      const outcome = await edit[leaving]();
      if (outcome === 'refused') return { isRefused: true };
      if (outcome === 'saved') this.savedIds.add(edit.session.itemId);
    }
    for (let at = index + by; at >= 0 && at < this.seqs.length; at += by) {
      try {
        const opened = await FieldEdit.openRow(this.collectionId, this.seqs[at]!, this.spec);
        if (opened) return { index: at, edit: opened };
      } catch (failure) {
        return { index: at, edit: null, failure };
      }
    }
    return { isOver: true };
  }

  private update(change: Partial<RunState>): void {
    this.state.set({ ...this.state.get(), ...change });
  }
}
