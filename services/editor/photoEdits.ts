// Turns and crops. Each version is made from the photo as the editor first had it, so changes
// never pile up losses and a crop can be widened again.
import { omit } from 'es-toolkit';

import { filesOf } from '@/catalog/item/items';
import { UNEDITED, isSameEdit, turned, type PhotoEdit } from '@/catalog/media/photoEdit';
import type { Media } from '@/catalog/types';
import { observable } from '@/utils/observable';

import { releaseFiles } from '../media/mediaFiles';
import { editedPhoto } from '../media/mediaImport';

export interface Editing {
  original: Media;
  wanted: PhotoEdit;
  /** What the photo's present files show. */
  applied: PhotoEdit;
}

export class PhotoEdits {
  /** By media id. */
  readonly all = observable<Record<string, Editing>>({});

  get originals(): Media[] {
    return Object.values(this.all.get()).map(({ original }) => original);
  }

  of(photo: Media): Editing {
    return this.all.get()[photo.id] ?? { original: photo, wanted: UNEDITED, applied: UNEDITED };
  }

  /** Nothing is encoded until the edit is applied. */
  want(photo: Media, wanted: PhotoEdit): void {
    this.note(photo, { wanted });
  }

  turn(photo: Media): void {
    this.want(photo, turned(this.of(photo).wanted));
  }

  isWaiting(id: string): boolean {
    const editing = this.all.get()[id];
    return editing !== undefined && !isSameEdit(editing.wanted, editing.applied);
  }

  /** Offers the wanted version to `keep`. If it cannot be made, the photo stays as it was. */
  async apply(photo: Media, keep: (version: Media) => boolean): Promise<void> {
    const { original, wanted, applied } = this.of(photo);
    try {
      const version = isSameEdit(wanted, UNEDITED) ? original : await editedPhoto(original, wanted);
      if (keep(version)) this.note(photo, { applied: wanted });
      else if (version !== original) await releaseFiles(filesOf([version]));
    } catch (error) {
      this.want(photo, applied);
      throw error;
    }
  }

  forget(ids: string[]): void {
    this.all.set(omit(this.all.get(), ids));
  }

  private note(photo: Media, change: Partial<Editing>): void {
    this.all.set({ ...this.all.get(), [photo.id]: { ...this.of(photo), ...change } });
  }
}
