// Brings files into a draft, in order, while the collector carries on typing.
import { limitAsync, noop, omit, sum } from 'es-toolkit';

import { readBarcode } from '@/catalog/barcodes/readBarcode';
import { rulesOf } from '@/catalog/fields';
import { MEDIA_FIELD_IS_FULL } from '@/catalog/fields/media';
import { filesOf } from '@/catalog/item/items';
import type { FieldDef, Media } from '@/catalog/types';
import { LIMITS } from '@/constants/limits';
import { files } from '@/device/files/files';
import { PHOTOS_AT_ONCE } from '@/device/pictures/images';
import {
  pickMedia,
  takeInterruptedPick,
  type PickSource,
  type PickedFile,
} from '@/device/pictures/picker';
import { decodeSmall } from '@/device/pictures/pixels';
import { newId } from '@/device/privacy/crypto';
import type { Drawing } from '@/device/sketch/sketchTypes';
import type { Take } from '@/device/sound/microphone';
import { Refusal } from '@/utils/errors';
import { observable } from '@/utils/observable';
import { counted } from '@/utils/words';

import { discardTemporary, releaseFiles } from '../media/mediaFiles';
import {
  importPhoto,
  importSketch,
  importTake,
  importVideo,
  type NewMedia,
} from '../media/mediaImport';
import { DraftMedia, without, type AttachmentHost } from './draftMedia';
import { FieldWork } from './fieldWork';

/** A file on its way in. It has the id that its record will have. */
export interface Arrival {
  id: string;
  /** The picked photo itself, which can be shown before it is stored. */
  previewUri?: string;
}

/** As many as are in view at once. Each costs the screen a decoding of the whole photo. */
const PREVIEWS = 2;

export class MediaIntake extends FieldWork {
  /** By field id, in the order they will stand. */
  readonly arrivals = observable<Record<string, Arrival[]>>({});
  /** The digits of a barcode that the camera saw in a shot. */
  readonly seenBarcode = observable<string | null>(null);
  protected readonly inDraft: DraftMedia;
  private readonly refusals = new Map<string, number>();
  private readonly inTurn = limitAsync(
    (produce: () => Promise<NewMedia | undefined>) => produce(),
    PHOTOS_AT_ONCE,
  );

  constructor(protected readonly host: AttachmentHost) {
    super();
    this.inDraft = new DraftMedia(host);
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
    // A shot exists nowhere else, so the draft names its file until it is in.
    taking.then((uri) => {
      const isArriving = this.arrivalsIn(field).some((arrival) => arrival.id === id);
      if (isArriving) this.setShots(field, { ...this.shotsIn(field), [id]: uri });
    }, noop);
    const hasRoom = this.roomIn(field) > 0;
    async function produce(): Promise<NewMedia> {
      if (!hasRoom) throw new Refusal(MEDIA_FIELD_IS_FULL);
      return importPhoto({ uri: await taking }, 'The photo');
    }
    void this.add(field, () => produce().catch((error) => void this.report(field, error)), { id })
      .then((photo) => photo && this.lookForBarcode(photo))
      // The photo itself is in, and a barcode can still be typed.
      .catch(noop)
      .then(() => this.host.flush())
      .finally(() => taking.then(discardTemporary, noop));
    return id;
  }

  /** Brings in what a kill cut off: shots not yet encoded, and what Android's camera returned. */
  async recover(): Promise<void> {
    const { pickingFor } = this.host.draft.get();
    for (const field of this.host.fields) {
      const shots = Object.values(this.shotsIn(field));
      if (!shots.length && field.id !== pickingFor) continue;
      const picked = field.id === pickingFor ? await takeInterruptedPick() : [];
      // Each has one more try: a shot too large for the phone's memory must not end every launch.
      this.setShots(field, {});
      await this.host.flush();
      const taken = shots.map((uri) => ({ uri, name: null, mime: null, durationMs: null }));
      await this.addPicked(field, [...taken, ...picked]);
    }
  }

  addTake(field: FieldDef, take: Take): Promise<Media | undefined> {
    return this.add(field, () => importTake(take));
  }

  addSketch(field: FieldDef, drawing: Drawing): Promise<Media | undefined> {
    return this.add(field, () => importSketch(drawing));
  }

  /** A file that is still on its way in then never arrives. */
  protected dropArrival(field: FieldDef, id: string): void {
    this.setArrivals(field, without(this.arrivalsIn(field), id));
    this.setShots(field, omit(this.shotsIn(field), [id]));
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
      this.dropArrival(field, id);
      if (outcome.status === 'rejected') throw outcome.reason;
      if (!outcome.value) return undefined;
      const media = { ...outcome.value, id, itemId: this.host.draft.get().itemId };
      if (!isKept) return void (await releaseFiles(filesOf([media])));
      this.inDraft.put(field, media, [...this.idsIn(field), id]);
      return media;
    });
  }

  private async lookForBarcode({ localUri }: Media): Promise<void> {
    if (this.seenBarcode.get()) return;
    const barcode = readBarcode(await decodeSmall(await files.uriOf('media', localUri)));
    if (barcode) this.seenBarcode.set(barcode);
  }

  private shotsIn(field: FieldDef): Record<string, string> {
    return this.inDraft.unfinishedIn(field).shots ?? {};
  }

  private setShots(field: FieldDef, shots: Record<string, string>): void {
    this.inDraft.setUnfinished(field, { shots: Object.keys(shots).length ? shots : undefined });
  }

  private setArrivals(field: FieldDef, arrivals: Arrival[]): void {
    this.arrivals.set({ ...this.arrivals.get(), [field.id]: arrivals });
  }
}
