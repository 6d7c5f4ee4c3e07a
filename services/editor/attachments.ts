// Adds, changes and removes a draft's media while the collector carries on typing.
import { limitAsync, noop, sum } from 'es-toolkit';

import { readBarcode } from '@/catalog/barcodes/readBarcode';
import type { Draft } from '@/catalog/editor/drafts';
import { MEDIA_FIELD_IS_FULL } from '@/catalog/fields/media';
import { rulesOf } from '@/catalog/fields';
import { filesOf } from '@/catalog/item/items';
import type { PhotoEdit } from '@/catalog/media/photoEdit';
import type { SketchInProgress } from '@/catalog/media/strokes';
import type { FieldDef, Media, MediaById } from '@/catalog/types';
import { LIMITS } from '@/constants/limits';
import { files } from '@/device/files/files';
import { newId } from '@/device/privacy/crypto';
import { PHOTOS_AT_ONCE } from '@/device/pictures/images';
import { decodeSmall } from '@/device/pictures/pixels';
import type { Drawing } from '@/device/sketch/sketchTypes';
import { rasterise } from '@/device/sketch/strokes';
import type { Take } from '@/device/sound/microphone';
import { pickMedia, type PickSource, type PickedFile } from '@/device/pictures/picker';
import { Refusal } from '@/utils/errors';
import { observable, type Observable } from '@/utils/observable';
import { characterCount, cleanText, counted } from '@/utils/words';

import { releaseFiles, discardTemporary } from '../media/mediaFiles';
import {
  importPhoto,
  importSketch,
  importTake,
  importVideo,
  type NewMedia,
} from '../media/mediaImport';
import { DraftMedia, without, type AttachmentHost } from './draftMedia';
import { FieldWork } from './fieldWork';
import { PhotoEdits } from './photoEdits';

export type { AttachmentHost };

/** A file on its way in. It has the id that its record will have. */
export interface Arrival {
  id: string;
  /** The picked photo itself, which can be shown before it is stored. */
  previewUri?: string;
}

export interface Removal {
  undo(): void;
  /** Gives up the way back, and with it any file that only the draft had. */
  confirm(): void;
}

/** As many as are in view at once. Each costs the screen a decoding of the whole photo. */
const PREVIEWS = 2;

export class Attachments extends FieldWork {
  /** By field id, in the order they will stand. */
  readonly arrivals = observable<Record<string, Arrival[]>>({});
  /** The digits of a barcode that the camera saw in a shot. */
  readonly seenBarcode = observable<string | null>(null);
  readonly edits: PhotoEdits;
  private readonly inDraft: DraftMedia;
  private readonly beingKept = new Map<SketchInProgress, Promise<void>>();
  private readonly refusals = new Map<string, number>();
  private readonly undoable = new Set<Media>();
  private readonly inTurn = limitAsync(
    (produce: () => Promise<NewMedia | undefined>) => produce(),
    PHOTOS_AT_ONCE,
  );

  constructor(private readonly host: AttachmentHost) {
    super();
    this.inDraft = new DraftMedia(host);
    this.edits = new PhotoEdits(this.inDraft);
  }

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

  /** How many of the files last picked for each field could not be used. */
  get leftOutCount(): number {
    return sum([...this.refusals.values()]);
  }

  idsIn(field: FieldDef): string[] {
    return this.inDraft.idsIn(field);
  }

  arrivalsIn(field: FieldDef): Arrival[] {
    return this.arrivals.get()[field.id] ?? [];
  }

  roomIn(field: FieldDef): number {
    return LIMITS.mediaPerField - this.idsIn(field).length - this.arrivalsIn(field).length;
  }

  async pick(field: FieldDef, source: PickSource): Promise<void> {
    this.forgetProblems(field);
    this.refusals.delete(field.id);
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
    const refuse = (error: unknown, count = 1): undefined => {
      this.refusals.set(field.id, (this.refusals.get(field.id) ?? 0) + count);
      this.report(field, error);
    };
    const room = Math.max(0, this.roomIn(field));
    const excess = picked.length - room;
    if (excess > 0) {
      refuse(new Refusal(`${MEDIA_FIELD_IS_FULL} ${counted(excess, 'file')} did not fit.`), excess);
    }
    const isVideo = rulesOf(field).mediaKind === 'video';
    const imports = picked.slice(0, room).map((file, index) => {
      const name = file.name ? `“${file.name}”` : `File ${index + 1}`;
      const produce = () => (isVideo ? importVideo : importPhoto)(file, name).catch(refuse);
      const previewUri = !isVideo && index < PREVIEWS ? file.uri : undefined;
      return this.add(field, produce, { id: newId(), previewUri });
    });
    await Promise.all(imports);
    for (const { uri } of picked) discardTemporary(uri);
  }

  /** Takes the shot's place at once, while the camera is still at work. Returns its id. */
  addShot(field: FieldDef, taking: Promise<string>): string {
    const id = newId();
    this.forgetProblems(field);
    taking.catch(noop);
    const hasRoom = this.roomIn(field) > 0;
    async function produce(): Promise<NewMedia> {
      if (!hasRoom) throw new Refusal(MEDIA_FIELD_IS_FULL);
      return importPhoto({ uri: await taking }, 'The photo');
    }
    void this.add(field, () => produce().catch((error) => void this.report(field, error)), { id })
      .then((photo) => photo && this.lookForBarcode(photo))
      // The photo itself is in, and a barcode can still be typed.
      .catch(noop)
      .finally(() => taking.then(discardTemporary, noop));
    return id;
  }

  addTake(field: FieldDef, take: Take): Promise<Media | undefined> {
    return this.add(field, () => importTake(take));
  }

  addSketch(field: FieldDef, drawing: Drawing): Promise<Media | undefined> {
    return this.add(field, () => importSketch(drawing));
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
    this.setArrivals(field, without(this.arrivalsIn(field), id));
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

  /** Files are made side by side, and join the draft in order, unless it went away meanwhile. */
  private add(
    field: FieldDef,
    produce: () => Promise<NewMedia | undefined>,
    arrival: Arrival = { id: newId() },
  ): Promise<Media | undefined> {
    const { id } = arrival;
    const isWanted = () => this.inDraft.isOpen(field) && this.arrivalsIn(field).includes(arrival);
    this.setArrivals(field, [...this.arrivalsIn(field), arrival]);
    const producing = this.inTurn(async () => (isWanted() ? produce() : undefined));
    // Its failure is met below, when its turn comes.
    producing.catch(noop);
    return this.track(field, async () => {
      const [outcome] = await Promise.allSettled([producing]);
      const isKept = isWanted();
      this.setArrivals(field, without(this.arrivalsIn(field), id));
      if (outcome.status === 'rejected') throw outcome.reason;
      if (!outcome.value) return undefined;
      const media = { ...outcome.value, id, itemId: this.host.draft.get().itemId };
      if (!isKept) return void (await releaseFiles(filesOf([media])));
      this.inDraft.put(field, media, [...this.idsIn(field), id]);
      return media;
    });
  }

  private async drawAndAdd(field: FieldDef, sketch: SketchInProgress): Promise<void> {
    if (this.roomIn(field) <= 0) throw new Refusal(MEDIA_FIELD_IS_FULL);
    this.forgetProblems(field);
    await this.addSketch(field, await rasterise(sketch));
    this.setSketch(field, undefined);
  }

  private async lookForBarcode({ localUri }: Media): Promise<void> {
    if (this.seenBarcode.get()) return;
    const barcode = readBarcode(await decodeSmall(await files.uriOf('media', localUri)));
    if (barcode) this.seenBarcode.set(barcode);
  }

  private setArrivals(field: FieldDef, arrivals: Arrival[]): void {
    this.arrivals.set({ ...this.arrivals.get(), [field.id]: arrivals });
  }
}
