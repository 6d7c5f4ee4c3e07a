// Changes and removes the media that a draft has taken in.
import type { Draft } from '@/catalog/editor/drafts';
import { MEDIA_FIELD_IS_FULL } from '@/catalog/fields/media';
import { filesOf } from '@/catalog/item/items';
import type { PhotoEdit } from '@/catalog/media/photoEdit';
import type { SketchInProgress } from '@/catalog/media/strokes';
import type { FieldDef, Media, MediaById } from '@/catalog/types';
import { LIMITS } from '@/constants/limits';
import { rasterise } from '@/device/sketch/strokes';
import { Refusal } from '@/utils/errors';
import type { Observable } from '@/utils/observable';
import { characterCount, cleanText } from '@/utils/words';

import type { AttachmentHost } from './draftMedia';
import { MediaIntake } from './mediaIntake';
import { PhotoEdits } from './photoEdits';

export type { AttachmentHost };

export interface Removal {
  undo(): void;
  /** Gives up the way back, and with it any file that only the draft had. */
  confirm(): void;
}

export class Attachments extends MediaIntake {
  readonly edits = new PhotoEdits(this.inDraft);
  private readonly beingKept = new Map<SketchInProgress, Promise<void>>();
  private readonly undoable = new Set<Media>();

  get draft(): Observable<Draft> {
    return this.host.draft;
  }

  get media(): Observable<MediaById> {
    return this.host.media;
  }

  /** Files that have left the draft but may return to it. */
  get heldFiles(): string[] {
    return filesOf([...this.undoable, ...this.edits.originals]);
  }

  /** The drawing that is under way. */
  sketchIn(field: FieldDef): SketchInProgress | undefined {
    return this.inDraft.unfinishedIn(field).sketch;
  }

  setSketch(field: FieldDef, sketch: SketchInProgress | undefined): void {
    this.inDraft.setUnfinished(field, { sketch });
  }

  /** Makes a picture of the drawing that is under way. If that fails, the drawing stays. */
  async keepSketch(field: FieldDef): Promise<void> {
    const sketch = this.sketchIn(field);
    if (!sketch) return;
    if (!this.beingKept.has(sketch)) {
      const keeping = this.drawAndAdd(field, sketch).finally(() => this.beingKept.delete(sketch));
      this.beingKept.set(sketch, keeping);
    }
    await this.beingKept.get(sketch);
  }

  /** A turn is only noted, so that any number of them costs one encoding. */
  turn(field: FieldDef, id: string): void {
    this.inDraft.setTurns(field, id, this.inDraft.turnsOf(field, id) + 1);
  }

  /** Encodes the photos of the field that were turned since their last encoding. */
  async applyEdits(field: FieldDef): Promise<void> {
    const ids = Object.keys(this.inDraft.unfinishedIn(field).turns ?? {});
    await Promise.all(ids.map((id) => this.edit(field, id)));
  }

  /** False if the photo could not be changed, and the reason is among the field's problems. */
  edit(field: FieldDef, id: string, edit?: PhotoEdit): Promise<boolean> {
    this.forgetProblems(field);
    return this.track(field, () =>
      this.edits.apply(field, id, edit).then(
        () => true,
        (error: unknown) => (this.report(field, error), false),
      ),
    );
  }

  /** Also finishes any turn or drawing that has no file yet. */
  override async settled(): Promise<void> {
    const finishing = this.host.fields.flatMap((field) => [
      this.applyEdits(field),
      this.keepSketch(field).catch((error: unknown) => this.report(field, error)),
    ]);
    await Promise.all(finishing);
    await super.settled();
  }

  setMarks(
    field: FieldDef,
    id: string,
    marked: Partial<Pick<Media, 'marks' | 'width' | 'height'>>,
  ): void {
    const photo = this.inDraft.recordIn(field, id);
    if (photo) this.inDraft.put(field, { ...photo, ...marked });
  }

  /** Blank text removes the caption. */
  setCaption(field: FieldDef, id: string, text: string): void {
    const caption = cleanText(text).replace(/\s+/g, ' ') || null;
    if (caption && characterCount(caption) > LIMITS.captionLength) {
      throw new Refusal(`Use at most ${LIMITS.captionLength} characters.`);
    }
    const media = this.inDraft.recordIn(field, id);
    if (media) this.inDraft.put(field, { ...media, caption });
  }

  /** A stored file stays on disk until Save. One that is on its way in never arrives. */
  remove(field: FieldDef, id: string): void {
    this.forgetProblems(field);
    this.dropArrival(field, id);
    this.inDraft.drop(field, id);
  }

  /** Nothing, if it has already gone. */
  removeUndoably(field: FieldDef, id: string): Removal | undefined {
    const [media, place] = [this.inDraft.recordIn(field, id), this.idsIn(field).indexOf(id)];
    if (!media) return undefined;
    const turns = this.inDraft.turnsOf(field, id);
    this.undoable.add(media);
    this.remove(field, id);
    return {
      undo: () => {
        if (!this.undoable.delete(media) || !this.inDraft.isOpen(field)) return;
        if (this.roomIn(field) <= 0) throw new Refusal(MEDIA_FIELD_IS_FULL);
        const ids = this.idsIn(field);
        this.inDraft.put(field, media, [...ids.slice(0, place), id, ...ids.slice(place)]);
        this.inDraft.setTurns(field, id, turns);
      },
      confirm: () => {
        if (!this.undoable.delete(media)) return;
        this.edits.forget(id);
        void this.host.flush();
      },
    };
  }

  private async drawAndAdd(field: FieldDef, sketch: SketchInProgress): Promise<void> {
    if (this.roomIn(field) <= 0) throw new Refusal(MEDIA_FIELD_IS_FULL);
    this.forgetProblems(field);
    await this.addSketch(field, await rasterise(sketch));
    this.setSketch(field, undefined);
  }
}
