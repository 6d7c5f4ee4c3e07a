// One visit to the recorder. A take goes into the draft the moment it ends and moves the one
// before it out, so however the visit ends, the draft has exactly the latest take.
import type { FieldDef } from '@/catalog/types';
import type { Take } from '@/device/sound/microphone';
import { Refusal } from '@/utils/errors';
import { observable } from '@/utils/observable';

import { discardTemporary } from '../media/mediaFiles';
import type { Attachments, Removal } from './attachments';

export interface HeardTake {
  take: Take;
  /** Null while it waits, as a temporary file, for another attempt to store it. */
  stored: { id: string; localUri: string } | null;
  /** The way back to the take that it replaced. */
  replaced?: Removal;
}

export interface TakesState {
  /** Oldest first. */
  takes: HeardTake[];
  isStoring: boolean;
  failure: unknown;
}

export class Takes {
  readonly state = observable<TakesState>({ takes: [], isStoring: false, failure: null });
  private isOver = false;
  private name = '';

  constructor(
    private readonly attachments: Attachments,
    private readonly field: FieldDef,
  ) {}

  get latest(): HeardTake | undefined {
    return this.state.get().takes.at(-1);
  }

  private update(change: Partial<TakesState>): void {
    this.state.set({ ...this.state.get(), ...change });
  }

  setFailure(failure: unknown): void {
    this.update({ failure });
  }

  async add(take: Take): Promise<void> {
    if (take.ending === 'cancelled') return discardTemporary(take.uri);
    const earlier = this.state.get().takes;
    const previous = this.latest?.stored;
    this.update({ isStoring: true, failure: null });
    try {
      const stored = await this.attachments.addTake(this.field, take);
      if (!stored) return;
      const replaced = previous
        ? this.attachments.removeUndoably(this.field, previous.id)
        : undefined;
      this.update({ takes: [...earlier, { take, stored, replaced }] });
      this.rename(this.name);
    } catch (failure) {
      // A refused take, such as an empty one, would only be refused again.
      const waiting = failure instanceof Refusal ? [] : [{ take, stored: null }];
      this.update({ takes: [...earlier, ...waiting], failure });
    } finally {
      this.update({ isStoring: false });
      if (this.isOver) this.end();
    }
  }

  async storeAgain(): Promise<void> {
    const { latest } = this;
    if (!latest || latest.stored) return;
    this.update({ takes: this.state.get().takes.slice(0, -1) });
    await this.add(latest.take);
  }

  /** Goes back to the take before it. */
  discardLatest(): void {
    const { latest } = this;
    if (!latest) return;
    this.update({ takes: this.state.get().takes.slice(0, -1), failure: null });
    if (latest.stored) this.attachments.remove(this.field, latest.stored.id);
    else discardTemporary(latest.take.uri);
    latest.replaced?.undo();
    this.rename(this.name);
  }

  /** The name is in the draft at once, and goes to whichever take is the latest. */
  rename(name: string): void {
    this.name = name;
    const stored = this.latest?.stored;
    if (stored) this.attachments.setCaption(this.field, stored.id, name);
  }

  /** Lets go of every take that is not in the draft, also of one that is still on its way. */
  end(): void {
    this.isOver = true;
    for (const { take, stored, replaced } of this.state.get().takes) {
      replaced?.confirm();
      if (!stored) discardTemporary(take.uri);
    }
  }
}
