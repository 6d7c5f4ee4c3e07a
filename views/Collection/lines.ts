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
  section: S;
  start: number;
  /** 0 for a heading. */
  count: number;
}

export const typeOfLine = ({ count }: Line<unknown>): string => (count ? 'items' : 'heading');

/** Costs by the number of sections. A line is made only when the list comes near it. */
export class Lines<S extends Section> {
  readonly length: number;
  /** The lines that are headings. */
  readonly headings: number[] = [];
  private readonly firstLines: number[] = [];
  private readonly made: Line<S>[] = [];

  constructor(
    readonly sections: S[],
    private readonly abreast = 1,
  ) {
    let line = 0;
    for (const { label, count } of sections) {
      this.firstLines.push(line);
      if (label !== undefined) this.headings.push(line++);
      line += Math.ceil(count / abreast);
    }
    this.length = line;
  }

  slice(from: number, to: number): Line<S>[] {
    const { made, firstLines, sections, abreast } = this;
    let at = firstPast(0, sections.length, (index) => firstLines[index]! > made.length) - 1;
    for (let line = made.length; line < Math.min(to, this.length); line++) {
      if (line === firstLines[at + 1]) at++;
      const section = sections[at]!;
      const row = line - firstLines[at]! - (section.label === undefined ? 0 : 1);
      const passed = Math.max(0, row) * abreast;
      const count = row < 0 ? 0 : Math.min(abreast, section.count - passed);
      made.push({ section, start: section.start + passed, count });
    }
    return made.slice(from, to);
  }

  /** The index of the section that holds the item at this position. */
  sectionAt(position: number): number {
    const { sections } = this;
    return firstPast(1, sections.length, (index) => sections[index]!.start > position) - 1;
  }

  /** The line that shows the item at this position, or the heading over it if it is the first. */
  lineAt(position: number): number {
    const at = this.sectionAt(position);
    const { start, label } = this.sections[at]!;
    const heading = label === undefined || position === start ? 0 : 1;
    return this.firstLines[at]! + heading + Math.floor((position - start) / this.abreast);
  }
}
