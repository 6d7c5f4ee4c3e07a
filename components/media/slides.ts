import type { Media, MediaById } from '@/catalog/types';
import { clockTime } from '@/utils/time';

/** A picture or video among those of its field. */
export interface Slide {
  media: Media;
  /** "Photos 2". */
  name: string;
  /** "Photos 2 of 5". */
  title: string;
  /** Quarter turns that are shown, though the files do not have them yet. */
  turns?: number;
}

export const lengthOf = ({ durationMs }: Media): string =>
  durationMs ? clockTime(durationMs) : 'Video';

export const recordsOf = (ids: string[], byId: MediaById): Media[] =>
  ids.flatMap((id) => byId[id] ?? []);

export function slidesOf(fieldName: string, all: Media[]): Slide[] {
  return all.map((media, index) => {
    const name = `${fieldName} ${index + 1}`;
    return { media, name, title: `${name} of ${all.length}` };
  });
}

/** For a screen reader: the title, and then whatever else the slide shows in words. */
export function labelOf({ media, title }: Slide): string {
  const isMarked = media.marks && !media.marks.isHidden;
  return [title, media.kind === 'video' && lengthOf(media), isMarked && 'marked', media.caption]
    .filter(Boolean)
    .join(', ');
}

/** Width over height. Unknown for media restored from a backup that gave no size. */
export function shapeOf({ media: { width, height }, turns = 0 }: Slide): number | undefined {
  if (!width || !height) return undefined;
  return turns % 2 ? height / width : width / height;
}
