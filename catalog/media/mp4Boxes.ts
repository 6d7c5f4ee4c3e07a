// Walks the boxes of an MP4 or QuickTime file.
import { numberIn, type ReadBytes, type Span } from './videoMetadata';

export interface Box extends Span {
  type: string;
  /** Where its content begins, after the size and the type. */
  body: number;
}

export const typeAt = (bytes: Uint8Array, at: number): string =>
  String.fromCharCode(...bytes.subarray(at, at + 4));

/** Stops at the first thing that is not a box, as players do. */
export async function boxesIn(
  read: ReadBytes,
  { body: from, end }: Pick<Box, 'body' | 'end'>,
): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let start = from; start + 8 <= end;) {
    const header = await read(start, Math.min(16, end - start));
    const stated = numberIn(header.subarray(0, 4));
    const isLarge = stated === 1 && header.length === 16;
    const size = isLarge ? numberIn(header.subarray(8)) : stated || end - start;
    const body = start + (isLarge ? 16 : 8);
    const type = typeAt(header, 4);
    if (start + size < body || !/^[ -~©]{4}$/.test(type)) break;
    boxes.push({ type, start, body, end: Math.min(end, start + size) });
    start += size;
  }
  return boxes;
}

export async function boxesOfType(read: ReadBytes, parent: Box, type: string): Promise<Box[]> {
  return (await boxesIn(read, parent)).filter((box) => box.type === type);
}

/** Of the first box down the path. Reading past its end throws a RangeError. */
export async function contentAt(
  read: ReadBytes,
  box: Box,
  ...path: string[]
): Promise<DataView | null> {
  const [type, ...rest] = path;
  if (!type) {
    const bytes = await read(box.body, box.end - box.body);
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }
  const [child] = await boxesOfType(read, box, type);
  return child ? contentAt(read, child, ...rest) : null;
}
