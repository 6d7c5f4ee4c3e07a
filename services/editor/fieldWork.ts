// Slow work on a draft's files: done in order, counted and reported field by field.
import { omit } from 'es-toolkit';

import type { FieldDef } from '@/catalog/types';
import { observable } from '@/utils/observable';
import { oneAtATime } from '@/utils/queue';

export interface Progress {
  done: number;
  total: number;
}

export class FieldWork {
  /** By field id, while there is work under way. */
  readonly progress = observable<Record<string, Progress>>({});
  /** By field id: what went wrong in the latest attempt. */
  readonly problems = observable<Record<string, unknown[]>>({});
  private readonly enqueue = oneAtATime();
  private reportCount = 0;

  async settled(): Promise<void> {
    do await this.enqueue(() => Promise.resolve());
    while (Object.keys(this.progress.get()).length);
  }

  /** False if a file failed during the wait: leaving now would hide that from the collector. */
  async settledCleanly(): Promise<boolean> {
    const before = this.reportCount;
    await this.settled();
    return this.reportCount === before;
  }

  protected track<T>(field: FieldDef, work: () => Promise<T>): Promise<T> {
    this.count(field, { done: 0, total: 1 });
    return this.enqueue(() => work().finally(() => this.count(field, { done: 1, total: 0 })));
  }

  protected report(field: FieldDef, error: unknown): void {
    const all = this.problems.get();
    this.reportCount++;
    this.problems.set({ ...all, [field.id]: [...(all[field.id] ?? []), error] });
  }

  /** For when their cause may have gone: another attempt begins, or a file makes room. */
  protected forgetProblems(field: FieldDef): void {
    if (this.problems.get()[field.id]) this.problems.set(omit(this.problems.get(), [field.id]));
  }

  private count(field: FieldDef, more: Progress): void {
    const all = this.progress.get();
    const done = (all[field.id]?.done ?? 0) + more.done;
    const total = (all[field.id]?.total ?? 0) + more.total;
    this.progress.set(
      done < total ? { ...all, [field.id]: { done, total } } : omit(all, [field.id]),
    );
  }
}
