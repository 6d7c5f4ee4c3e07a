// Brings media into a draft, one file at a time, while the collector carries on typing.
import { omit } from 'es-toolkit';

import type { Draft } from '@/catalog/drafts';
import { MEDIA_FIELD_IS_FULL } from '@/catalog/fields/media';
import { rulesOf } from '@/catalog/fields';
import { filesOf } from '@/catalog/items';
import type { FieldDef, Input, Media, MediaById } from '@/catalog/types';
import { LIMITS } from '@/constants/limits';
import type { Drawing } from '@/device/sketchTypes';
import type { Take } from '@/device/microphone';
import { pickMedia, type PickSource, type PickedFile } from '@/device/picker';
import { Refusal } from '@/utils/errors';
import { observable, type Observable } from '@/utils/observable';
import { oneAtATime } from '@/utils/queue';
import { cleanText, counted } from '@/utils/words';

import { deleteFiles, discardTemporary } from '../mediaFiles';
import {
  importPhoto,
  importSketch,
  importTake,
  importVideo,
  rotatePhoto,
  type NewMedia,
} from '../mediaImport';

/** What attaching needs of the draft that holds the files. */
export interface AttachmentHost {
  readonly draft: Observable<Draft>;
  /** The stored item's records and the draft's. */
  readonly media: Observable<MediaById>;
  readonly fields: FieldDef[];
  readonly isClosed: boolean;
  inputOf(field: FieldDef): Input;
  withInput(draft: Draft, field: FieldDef, input: Input): Draft;
  change(update: (draft: Draft) => Draft): void;
  /** Resolves once the draft is stored. */
  flush(): Promise<void>;
}

export interface Progress {
  done: number;
  total: number;
}

export class Attachments {
  /** By field id, while files are on their way in. */
  readonly progress = observable<Record<string, Progress>>({});
  /** By field id: what went wrong in the latest attempt. */
  readonly problems = observable<Record<string, unknown[]>>({});
  private readonly enqueue = oneAtATime();

  constructor(private readonly host: AttachmentHost) {}

  get media(): Observable<MediaById> {
    return this.host.media;
  }

  idsIn(field: FieldDef): string[] {
    return this.host.inputOf(field) as string[];
  }

  roomIn(field: FieldDef): number {
    const { done = 0, total = 0 } = this.progress.get()[field.id] ?? {};
    return LIMITS.mediaPerField - this.idsIn(field).length - (total - done);
  }

  async settled(): Promise<void> {
    do await this.enqueue(() => Promise.resolve());
    while (Object.keys(this.progress.get()).length);
  }

  /** False if a file failed during the wait: leaving now would hide that from the collector. */
  async settledCleanly(): Promise<boolean> {
    const before = this.problems.get();
    await this.settled();
    return this.problems.get() === before;
  }

  async pick(field: FieldDef, source: PickSource): Promise<void> {
    this.problems.set(omit(this.problems.get(), [field.id]));
    let picked: PickedFile[] = [];
    try {
      if (this.roomIn(field) <= 0) throw new Refusal(MEDIA_FIELD_IS_FULL);
      this.host.change((draft) => ({ ...draft, pickingFor: field.id }));
      await this.host.flush();
      picked = await pickMedia(
        rulesOf(field).mediaKind === 'video' ? 'video' : 'photo',
        source,
        this.roomIn(field),
      );
    } catch (error) {
      this.report(field, error);
    }
    await this.addPicked(field, picked);
  }

  /** A file that cannot be used is named, and the others are kept. */
  async addPicked(field: FieldDef, picked: PickedFile[]): Promise<void> {
    this.host.change((draft) => ({ ...draft, pickingFor: null }));
    const room = Math.max(0, this.roomIn(field));
    if (picked.length > room) {
      this.report(
        field,
        new Refusal(`${MEDIA_FIELD_IS_FULL} ${counted(picked.length - room, 'file')} did not fit.`),
      );
    }
    const importFile = rulesOf(field).mediaKind === 'video' ? importVideo : importPhoto;
    const imports = picked.slice(0, room).map((file, index) => {
      const name = file.name ? `“${file.name}”` : `File ${index + 1}`;
      return this.add(field, () =>
        importFile(file, name).catch((error: unknown) => void this.report(field, error)),
      );
    });
    await Promise.all(imports);
    for (const { uri } of picked) discardTemporary(uri);
  }

  addTake(field: FieldDef, take: Take): Promise<Media | undefined> {
    return this.add(field, () => importTake(take));
  }

  addSketch(field: FieldDef, drawing: Drawing): Promise<Media | undefined> {
    return this.add(field, () => importSketch(drawing));
  }

  /** Resolves with nothing if the draft or the field went away meanwhile. */
  private add(
    field: FieldDef,
    produce: () => Promise<NewMedia | undefined>,
  ): Promise<Media | undefined> {
    return this.track(field, async () => {
      const produced = await produce();
      if (!produced) return undefined;
      const media = { ...produced, itemId: this.host.draft.get().itemId };
      return this.keep(field, media, () => [...this.idsIn(field), media.id]);
    });
  }

  async rotate(field: FieldDef, id: string): Promise<void> {
    await this.track(field, async () => {
      const photo = this.host.media.get()[id];
      return photo && this.keep(field, await rotatePhoto(photo), () => this.idsIn(field));
    });
  }

  /** Blank text removes the caption. */
  setCaption(field: FieldDef, id: string, text: string): void {
    const caption = cleanText(text).replace(/\s+/g, ' ') || null;
    if (caption && caption.length > LIMITS.captionLength) {
      throw new Refusal(`Use at most ${LIMITS.captionLength} characters.`);
    }
    const media = this.host.media.get()[id];
    if (!media || media.caption === caption || !this.idsIn(field).includes(id)) return;
    this.host.change((draft) => ({
      ...draft,
      media: [...draft.media.filter((other) => other.id !== id), { ...media, caption }],
    }));
  }

  /** Files that have left the draft but may return to it. */
  get heldFiles(): string[] {
    return [];
  }

  /** A stored file stays on disk until Save. */
  remove(field: FieldDef, id: string): void {
    const ids = this.idsIn(field).filter((other) => other !== id);
    this.host.change((draft) =>
      this.host.withInput(
        { ...draft, media: draft.media.filter((media) => media.id !== id) },
        field,
        ids,
      ),
    );
  }

  private async keep(
    field: FieldDef,
    media: Media,
    idsAfter: () => string[],
  ): Promise<Media | undefined> {
    const ids = idsAfter();
    if (!this.isOpen(field) || !ids.includes(media.id)) {
      await deleteFiles(filesOf([media]));
      return undefined;
    }
    this.host.change((draft) => {
      const others = draft.media.filter(({ id }) => id !== media.id);
      return this.host.withInput({ ...draft, media: [...others, media] }, field, ids);
    });
    return media;
  }

  private isOpen(field: FieldDef): boolean {
    return !this.host.isClosed && this.host.fields.some(({ id }) => id === field.id);
  }

  private track<T>(field: FieldDef, work: () => Promise<T>): Promise<T | undefined> {
    this.count(field, { done: 0, total: 1 });
    return this.enqueue(async () => {
      try {
        return this.isOpen(field) ? await work() : undefined;
      } finally {
        this.count(field, { done: 1, total: 0 });
      }
    });
  }

  private count(field: FieldDef, more: Progress): void {
    const all = this.progress.get();
    const done = (all[field.id]?.done ?? 0) + more.done;
    const total = (all[field.id]?.total ?? 0) + more.total;
    this.progress.set(
      done < total ? { ...all, [field.id]: { done, total } } : omit(all, [field.id]),
    );
  }

  private report(field: FieldDef, error: unknown): void {
    const all = this.problems.get();
    this.problems.set({ ...all, [field.id]: [...(all[field.id] ?? []), error] });
  }
}
