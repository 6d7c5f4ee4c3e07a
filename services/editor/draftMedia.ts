// Reads and writes the media of a draft, field by field.
import { isEqual, omit, omitBy } from 'es-toolkit';

import type { Draft } from '@/catalog/editor/drafts';
import type { FieldDef, Input, Media, MediaById } from '@/catalog/types';
import type { Observable } from '@/utils/observable';

/** What attaching needs of the draft that holds the files. */
export interface AttachmentHost {
  readonly draft: Observable<Draft>;
  /** The stored item's records and the draft's. */
  readonly media: Observable<MediaById>;
  readonly stored: { media: Media[] };
  readonly fields: FieldDef[];
  readonly isClosed: boolean;
  inputOf(field: FieldDef): Input;
  withInput(draft: Draft, field: FieldDef, input: Input): Draft;
  change(update: (draft: Draft) => Draft): void;
  /** Resolves once the draft is stored. */
  flush(): Promise<void>;
}

type Unfinished = NonNullable<Draft['unfinished']>[string];

export const without = <T extends { id: string }>(list: T[], id: string): T[] =>
  list.filter((entry) => entry.id !== id);

export class DraftMedia {
  constructor(private readonly host: AttachmentHost) {}

  isOpen(field: FieldDef): boolean {
    return !this.host.isClosed && this.host.fields.some(({ id }) => id === field.id);
  }

  idsIn(field: FieldDef): string[] {
    return this.host.inputOf(field) as string[];
  }

  recordIn(field: FieldDef, id: string): Media | undefined {
    const isThere = this.isOpen(field) && this.idsIn(field).includes(id);
    return isThere ? this.host.media.get()[id] : undefined;
  }

  /** A record that is as it is stored has no place in the draft. */
  put(field: FieldDef, media: Media, ids = this.idsIn(field)): void {
    const changed = this.host.stored.media.some((stored) => isEqual(stored, media)) ? [] : [media];
    this.write(field, ids, (all) => [...without(all, media.id), ...changed]);
  }

  drop(field: FieldDef, id: string): void {
    const ids = this.idsIn(field).filter((other) => other !== id);
    this.setTurns(field, id, 0);
    this.write(field, ids, (all) => without(all, id));
  }

  unfinishedIn(field: FieldDef): Unfinished {
    return this.host.draft.get().unfinished?.[field.id] ?? {};
  }

  setUnfinished(field: FieldDef, change: Unfinished): void {
    const work = omitBy({ ...this.unfinishedIn(field), ...change }, (part) => !part);
    if (!this.isOpen(field) || isEqual(work, this.unfinishedIn(field))) return;
    this.host.change((draft) => {
      const others = omit(draft.unfinished ?? {}, [field.id]);
      const isLeft = Object.keys(work).length > 0;
      return { ...draft, unfinished: isLeft ? { ...others, [field.id]: work } : others };
    });
  }

  /** The quarter turns that a photo's files do not have yet. */
  turnsOf(field: FieldDef, id: string): number {
    return this.unfinishedIn(field).turns?.[id] ?? 0;
  }

  setTurns(field: FieldDef, id: string, count: number): void {
    const all = { ...this.unfinishedIn(field).turns, [id]: (count + 4) % 4 };
    const turns = omitBy(all, (times) => !times) as Record<string, number>;
    this.setUnfinished(field, { turns: Object.keys(turns).length ? turns : undefined });
  }

  private write(field: FieldDef, ids: string[], change: (media: Media[]) => Media[]): void {
    this.host.change((draft) =>
      this.host.withInput({ ...draft, media: change(draft.media) }, field, ids),
    );
  }
}
