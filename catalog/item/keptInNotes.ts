// What no field can hold is kept in the item's notes, as "Column: text".
import { sameName } from '../template/naming';
import { FIGURE_DEFAULT } from '../template/templates';
import type { FieldDef } from '../types';

/** For a template that has no notes field. */
export const NOTES_SPEC = FIGURE_DEFAULT.find(({ type }) => type === 'notes')!;

export function notesFieldOf(fields: FieldDef[]): FieldDef | undefined {
  const candidates = fields.filter(({ type }) => type === 'notes');
  return candidates.find(({ name }) => sameName(name, NOTES_SPEC.name)) ?? candidates[0];
}

export const noteLine = (name: string, text: string): string => `${name}: ${text}`;

/** Leaves out the lines that are there already. */
export function withNoteLines(notes: string | undefined, lines: string[]): string {
  if (!notes) return lines.join('\n');
  return [notes, ...lines.filter((line) => !`\n${notes}\n`.includes(`\n${line}\n`))].join('\n');
}

/** The text of the line under this name, or ''. */
export function keptUnder(name: string, notes: string): string {
  const start = noteLine(name, '');
  return (
    notes
      .split('\n')
      .find((line) => line.startsWith(start))
      ?.slice(start.length) ?? ''
  );
}

/** Drops the lines under these names, but for the `spared`. */
export function withoutLinesUnder(
  names: string[],
  notes: string | undefined,
  spared: string[],
): string | undefined {
  if (!names.length || !notes) return notes;
  const sparedLines = spared.flatMap((text) => text.split('\n'));
  const isStale = (line: string) =>
    !sparedLines.includes(line) && names.some((name) => line.startsWith(noteLine(name, '')));
  return notes
    .split('\n')
    .filter((line) => !isStale(line))
    .join('\n')
    .trim();
}
