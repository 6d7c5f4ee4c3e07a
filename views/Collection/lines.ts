// Lays a list's sections out as lines: a heading, then its items so many abreast.
import { firstPast } from '@/utils/lists';

export interface Section {
  /** The position of its first item. */
  start: number;
  count: number;
  /** Without one, the section has no heading. */
  label?: string;
  isEmpties?: boolean;
}

export interface Line<S> {
  /** The last section that has started, in this line or before it. */
  section: S;
  /** The sections that a heading names, each over the tile that it starts at. */
  headed: S[];
  start: number;
  /** 0 for a heading. */
  count: number;
}

/** A line of headings, and the lines of items down to the next such line. */
interface Band {
  firstLine: number;
  firstSection: number;
  /** The position of its first item, which may belong to a section that started above. */
  start: number;
  isHeaded: boolean;
}

/**
 * Whether a section goes on in a line that has `taken` tiles. It does where it fits, or where a
 * short section would otherwise have most of a line to itself.
 */
function sharesLine(count: number, taken: number, isOwnLine: boolean, abreast: number): boolean {
  return taken > 0 && (taken + count <= abreast || (isOwnLine && taken <= abreast / 2));
}

/** Costs by the number of sections. A line is made only when it is asked for. */
export class Lines<S extends Section> {
  readonly length: number;
  /** The lines that are headings. */
  readonly headings: number[] = [];
  private readonly bands: Band[] = [];

  constructor(
    readonly sections: S[],
    readonly abreast = 1,
  ) {
    let line = 0;
    /** The items in the latest band. */
    let filled = 0;
    for (let at = 0; at < sections.length; at++) {
      const { start, count, label } = sections[at]!;
      const taken = filled % abreast;
      const isFirstLine = filled < abreast;
      const band = this.bands[this.bands.length - 1];
      const shares = band?.isHeaded && sharesLine(count, taken, isFirstLine, abreast);
      if (!shares || !isFirstLine) {
        const carried = shares ? taken : 0;
        line += Math.ceil((filled - carried) / abreast);
        const isHeaded = label !== undefined;
        this.bands.push({ firstLine: line, firstSection: at, start: start - carried, isHeaded });
        if (isHeaded) this.headings.push(line++);
        filled = carried;
      }
      filled += count;
    }
    this.length = line + Math.ceil(filled / abreast);
  }

  at(line: number): Line<S> | undefined {
    if (line >= this.length) return undefined;
    const { bands, sections, abreast } = this;
    const next = firstPast(1, bands.length, (at) => bands[at]!.firstLine > line);
    const band = bands[next - 1]!;
    const own = sections.slice(band.firstSection, bands[next]?.firstSection);
    const section = own[own.length - 1]!;
    const row = line - band.firstLine - Number(band.isHeaded);
    if (row < 0) return { section, headed: own, start: band.start, count: 0 };
    const start = band.start + row * abreast;
    const count = Math.min(abreast, section.start + section.count - start);
    return { section, headed: [], start, count };
  }

  /** The index of the section that holds the item at this position. */
  sectionAt(position: number): number {
    const { sections } = this;
    return firstPast(1, sections.length, (index) => sections[index]!.start > position) - 1;
  }

  /** The line that shows the item at this position, or the heading over that line if it has one. */
  lineAt(position: number): number {
    const { bands } = this;
    const band = bands[firstPast(1, bands.length, (at) => bands[at]!.start > position) - 1];
    if (!band) return 0;
    const row = Math.floor((position - band.start) / this.abreast);
    return band.firstLine + (row && row + Number(band.isHeaded));
  }
}
