// Turns and crops. Each version is made from the photo as the editor first had it, so changes
// never pile up losses and a crop can be widened again.
import { filesOf } from '@/catalog/item/items';
import { withMarksOf } from '@/catalog/media/marks';
import { UNEDITED, isSameEdit, turnedTimes, type PhotoEdit } from '@/catalog/media/photoEdit';
import type { FieldDef, Media } from '@/catalog/types';

import { releaseFiles } from '../media/mediaFiles';
import { editedPhoto } from '../media/mediaImport';
import type { DraftMedia } from './draftMedia';

export class PhotoEdits {
  /** By media id, with what the photo's present files show. */
  private readonly edited = new Map<string, { original: Media; applied: PhotoEdit }>();

  constructor(private readonly inDraft: DraftMedia) {}

  get originals(): Media[] {
    return [...this.edited.values()].map(({ original }) => original);
  }

  /** `shown` includes the turns that wait to be encoded. */
  of(field: FieldDef, photo: Media): { original: Media; applied: PhotoEdit; shown: PhotoEdit } {
    const { original = photo, applied = UNEDITED } = this.edited.get(photo.id) ?? {};
    const shown = turnedTimes(applied, this.inDraft.turnsOf(field, photo.id));
    return { original, applied, shown };
  }

  /** Encodes the edit, or else the turns that wait. If that fails, the photo stays as it was. */
  async apply(field: FieldDef, id: string, edit?: PhotoEdit): Promise<void> {
    const { inDraft } = this;
    const before = inDraft.recordIn(field, id);
    if (!before) return inDraft.setTurns(field, id, 0);
    const { original, applied, shown } = this.of(field, before);
    const wanted = edit ?? shown;
    const turns = wanted.quarterTurns - applied.quarterTurns;
    inDraft.setTurns(field, id, turns);
    if (isSameEdit(wanted, applied)) return;

    let version = original;
    try {
      if (!isSameEdit(wanted, UNEDITED)) version = await editedPhoto(original, wanted);
    } catch (error) {
      inDraft.setTurns(field, id, 0);
      throw error;
    }
    const photo = inDraft.recordIn(field, id);
    if (!photo) return releaseFiles(version === original ? [] : filesOf([version]));
    this.edited.set(id, { original, applied: wanted });
    inDraft.put(field, {
      ...withMarksOf(photo, applied, version, wanted),
      caption: photo.caption,
    });
    // It may have been turned again meanwhile.
    inDraft.setTurns(field, id, inDraft.turnsOf(field, id) - turns);
  }

  forget(id: string): void {
    this.edited.delete(id);
  }
}
