// Stores an open draft as it changes, and is its only writer until it ends.
import { hasChanges, keyOfDraft, type Draft } from '@/catalog/editor/drafts';
import { withSql, type Sql } from '@/db/connection';
import { Refusal } from '@/utils/errors';
import { observable } from '@/utils/observable';

import { watchForDeparture } from '../departures';
import { holdFiles } from '../media/mediaFiles';
import { keepDraft } from '../writing';

interface KeeperHost {
  draftToKeep(): Draft;
  /** Those of the item and the draft, and those that may return to the draft. */
  filesInUse(): string[];
  /** After another write. It refuses if the item or its collection has gone. */
  reread(sql: Sql): Promise<void>;
  /** Resolves once no file is on its way into the draft. */
  settled(): Promise<void>;
}

const DISCARDED = 'This draft was discarded.';
const OPENED_ELSEWHERE = 'This draft was opened in another editor.';

const keepers = new Map<string, DraftKeeper>();

/** For when the catalogue that they were about has gone. */
export function forgetOpenDrafts(): void {
  for (const keeper of keepers.values()) keeper.forget();
}

/** Ends the draft's open editor, if it has one. It refuses if that would lose something. */
export async function takeOverDraft(key: string): Promise<void> {
  await keepers.get(key)?.handOver();
}

export class DraftKeeper {
  /** Why the draft could not be stored, while that lasts. */
  readonly failure = observable<unknown>(null);
  /** Why it ended, where that was not its own editor's doing. */
  readonly endedBecause = observable<string | null>(null);
  private state: 'open' | 'committing' | 'ended' = 'open';
  private committing: Promise<unknown> = Promise.resolve();
  private pendingWrite: Promise<void> | null = null;
  private releasing: Promise<void> | undefined;
  private isOutdated = false;
  private readonly key: string;
  private readonly hold = holdFiles();
  private readonly stopWatching: () => void;

  constructor(
    draft: Draft,
    private isStored: boolean,
    private readonly host: KeeperHost,
  ) {
    this.key = keyOfDraft(draft);
    void keepers.get(this.key)?.end(OPENED_ELSEWHERE);
    keepers.set(this.key, this);
    this.stopWatching = watchForDeparture(draft, () => void this.reread());
  }

  get isOpen(): boolean {
    return this.state === 'open';
  }

  holdFiles(): void {
    if (this.isOpen) this.hold.add(this.host.filesInUse());
  }

  /** Changes made while the write waits its turn go with it. */
  flush(): Promise<void> {
    this.holdFiles();
    return (this.pendingWrite ??= withSql(async (sql) => {
      this.pendingWrite = null;
      await this.catchUp(sql);
      if (!this.isOpen) return;
      const draft = this.host.draftToKeep();
      const holdsAnything = hasChanges(draft) || draft.pickingFor !== null;
      if (holdsAnything || this.isStored) await keepDraft(sql, draft);
      this.isStored = holdsAnything;
    }).then(
      async () => {
        if (this.failure.get()) this.failure.set(null);
        if (this.isOpen) await this.hold.keepOnly(this.host.filesInUse());
      },
      (error: unknown) => {
        this.pendingWrite = null;
        this.failure.set(error);
      },
    ));
  }

  /** Follows what has been written from elsewhere, and ends if the item has gone. */
  reread(): Promise<void> {
    this.isOutdated = true;
    return withSql((sql) => this.catchUp(sql)).catch((error: unknown) => this.failure.set(error));
  }

  /** Ends the draft with one last write. If that fails, it is open again. */
  async endWith<T>(write: () => Promise<T>): Promise<T> {
    if (!this.isOpen) throw new Refusal(this.endedBecause.get() ?? DISCARDED);
    // From here no late write may bring the draft back.
    this.state = 'committing';
    try {
      const result = await (this.committing = write());
      await this.end();
      return result;
    } catch (error) {
      if (this.state === 'committing') this.state = 'open';
      throw error;
    }
  }

  /** Leaves the stored draft for a later editor. */
  async close(): Promise<void> {
    await this.comeToRest();
    await this.end();
  }

  async handOver(): Promise<void> {
    await this.comeToRest();
    if (this.failure.get()) await this.flush();
    if (this.isOpen && this.failure.get()) throw this.failure.get();
    await this.end(OPENED_ELSEWHERE);
  }

  /** Ends without releasing a file. */
  forget(reason?: string): void {
    if (this.state === 'ended') return;
    this.state = 'ended';
    keepers.delete(this.key);
    this.stopWatching();
    if (reason) this.endedBecause.set(reason);
  }

  private end(reason?: string): Promise<void> {
    this.forget(reason);
    return (this.releasing ??= this.hold.end());
  }

  private async comeToRest(): Promise<void> {
    await this.host.settled();
    await this.committing.catch(() => undefined);
    await this.pendingWrite;
  }

  private async catchUp(sql: Sql): Promise<void> {
    if (!this.isOutdated || !this.isOpen) return;
    try {
      await this.host.reread(sql);
      this.isOutdated = false;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      void this.end(error.message);
    }
  }
}
