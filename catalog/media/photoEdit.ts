// The geometry of turning and cropping a photo. It imports nothing: each image worker loads it.

export interface Size {
  width: number;
  height: number;
}

/** The edges of a part of a picture, as shares of its width and height. */
export interface Crop {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

type Edge = keyof Crop;

/** Turned clockwise first, then cropped. */
export interface PhotoEdit {
  quarterTurns: number;
  crop: Crop;
}

export const WHOLE: Crop = { left: 0, top: 0, right: 1, bottom: 1 };
export const UNEDITED: PhotoEdit = { quarterTurns: 0, crop: WHOLE };

/** A further quarter turn, which keeps the same part of the picture. */
export function turned({ quarterTurns, crop }: PhotoEdit): PhotoEdit {
  const { left, top, right, bottom } = crop;
  return {
    quarterTurns: (quarterTurns + 1) % 4,
    crop: { left: 1 - bottom, top: left, right: 1 - top, bottom: right },
  };
}

export function isSameEdit(one: PhotoEdit, other: PhotoEdit): boolean {
  const isSameEdge = (edge: string) =>
    Math.abs(one.crop[edge as Edge] - other.crop[edge as Edge]) < 1e-6;
  return one.quarterTurns === other.quarterTurns && Object.keys(WHOLE).every(isSameEdge);
}

export function turnedSize({ width, height }: Size, quarterTurns: number): Size {
  return quarterTurns % 2 ? { width: height, height: width } : { width, height };
}

/** The largest size of this shape that fits the room. */
export function fitted({ width, height }: Size, room: Size): Size {
  const scale = Math.min(room.width / width, room.height / height);
  return { width: width * scale, height: height * scale };
}

/** Whole pixels, at least one each way, and never outside the picture. */
export function pixelsOf(crop: Crop, size: Size): Size & { originX: number; originY: number } {
  const width = Math.round((crop.right - crop.left) * size.width) || 1;
  const height = Math.round((crop.bottom - crop.top) * size.height) || 1;
  return {
    originX: Math.min(Math.round(crop.left * size.width), size.width - width),
    originY: Math.min(Math.round(crop.top * size.height), size.height - height),
    width,
    height,
  };
}

export function turnedTimes(edit: PhotoEdit, times: number): PhotoEdit {
  return times ? turnedTimes(turned(edit), times - 1) : edit;
}
