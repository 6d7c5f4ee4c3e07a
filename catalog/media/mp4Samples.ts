// Where the samples of an MP4 file's tracks lie. A table that is cut short throws a RangeError.
import { boxesOfType, contentAt, type Box } from './mp4Boxes';
import type { ReadBytes, Span } from './videoMetadata';

const uint64At = (view: DataView, at: number) =>
  view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);

/** One span for each chunk, which is a run of samples stored together. */
export async function* samplesOfTrack(read: ReadBytes, track: Box): AsyncGenerator<Span> {
  const table = (type: string) => contentAt(read, track, 'mdia', 'minf', 'stbl', type);
  const wideOffsets = await table('co64');
  const offsets = wideOffsets ?? (await table('stco'));
  if (!offsets?.getUint32(4)) return;
  const [runs, sizes] = [await table('stsc'), await table('stsz')];
  if (!runs || !sizes) throw new RangeError('A table is missing.');

  const [commonSize, sampleCount] = [sizes.getUint32(4), sizes.getUint32(8)];
  for (let chunk = 0, run = 0, sample = 0; chunk < offsets.getUint32(4); chunk++) {
    // A run is its first chunk, counted from 1, and then its number of samples in each chunk.
    if (run + 1 < runs.getUint32(4) && runs.getUint32(20 + run * 12) === chunk + 1) run++;
    const count = Math.min(runs.getUint32(12 + run * 12), sampleCount - sample);
    let length = commonSize * count;
    for (let at = sample; !commonSize && at < sample + count; at++)
      length += sizes.getUint32(12 + at * 4);
    sample += count;
    const start = wideOffsets ? uint64At(offsets, 8 + chunk * 8) : offsets.getUint32(8 + chunk * 4);
    yield { start, end: start + length };
  }
}

// Each flag says that a field is there. The fields follow one another in the order of their flags.
const HEADER = {
  base: 0x1,
  description: 0x2,
  duration: 0x8,
  size: 0x10,
  startsAtFragment: 0x20000,
};
const RUN = {
  offset: 0x1,
  firstFlags: 0x4,
  duration: 0x100,
  size: 0x200,
  flags: 0x400,
  delay: 0x800,
};

/** The bytes taken by those of the four-byte fields that are there. */
const widthOf = (flags: number, ...fields: number[]) =>
  4 * fields.filter((field) => flags & field).length;

function lengthOfRun(run: DataView, usualSize: number): number {
  const [flags, count] = [run.getUint32(0), run.getUint32(4)];
  if (!(flags & RUN.size)) return count * usualSize;
  const first = 8 + widthOf(flags, RUN.offset, RUN.firstFlags, RUN.duration);
  const step = widthOf(flags, RUN.duration, RUN.size, RUN.flags, RUN.delay);
  let length = 0;
  for (let sample = 0; sample < count; sample++) length += run.getUint32(first + sample * step);
  return length;
}

/** One span for each run. `usualSizes` are the movie's, by track id. */
export async function* samplesOfFragment(
  read: ReadBytes,
  fragment: Box,
  usualSizes: Map<number, number>,
): AsyncGenerator<Span & { trackId: number }> {
  let end = fragment.start;
  for (const part of await boxesOfType(read, fragment, 'traf')) {
    const header = await contentAt(read, part, 'tfhd');
    if (!header) continue;
    const [flags, trackId] = [header.getUint32(0), header.getUint32(4)];
    const sizeAt =
      8 + 2 * widthOf(flags, HEADER.base) + widthOf(flags, HEADER.description, HEADER.duration);
    const usualSize =
      flags & HEADER.size ? header.getUint32(sizeAt) : (usualSizes.get(trackId) ?? 0);
    if (flags & HEADER.base) end = uint64At(header, 8);
    else if (flags & HEADER.startsAtFragment) end = fragment.start;
    const base = end;
    for (const box of await boxesOfType(read, part, 'trun')) {
      const run = (await contentAt(read, box))!;
      const start = run.getUint32(0) & RUN.offset ? base + run.getInt32(8) : end;
      end = start + lengthOfRun(run, usualSize);
      yield { trackId, start, end };
    }
  }
}
