// How History names what happened.
import { cleanText, counted } from '@/utils/words';

import { displayValue, rulesOf } from '../fields';
import type { FieldDef, Locale, Template, Value } from '../types';
import type { Cause, HistoryEntry, ValuePair } from './entries';

export interface FieldChange {
  field: FieldDef;
  pair: ValuePair;
  /** The field is of a collection that the item has left. */
  isLeftBehind: boolean;
}

/** An entry with its fields and its earlier collection looked up. */
export interface NamedEntry extends Pick<HistoryEntry, 'at' | 'cause'> {
  changes: FieldChange[];
  /** Only for a move. Null once that collection has been deleted. */
  movedFrom?: { id: string; name: string } | null;
}

export const CAUSE_NAMES: Record<Cause, string> = {
  editor: 'Editor',
  setField: 'Set field',
  import: 'Import',
  move: 'Move',
  sale: 'Sale',
  revert: 'Revert',
};

/** Its changes are in the order of the item's own template, which comes first. */
export function namedEntry(entry: HistoryEntry, templates: Template[]): NamedEntry {
  const { at, cause, values, movedFrom } = entry;
  const changes: FieldChange[] = [];
  for (const template of templates) {
    for (const field of template.fields) {
      const pair = values[field.id];
      if (pair) changes.push({ field, pair, isLeftBehind: template !== templates[0] });
    }
  }
  if (movedFrom === undefined) return { at, cause, changes };
  const left = templates.find(({ collection }) => collection.id === movedFrom)?.collection;
  return { at, cause, changes, movedFrom: left ? { id: left.id, name: left.name } : null };
}

export function showSide(value: Value | null, field: FieldDef, locale: Locale): string {
  if (value !== null) return displayValue(field, value, locale);
  return rulesOf(field).isYesOrNo ? 'No' : 'Empty';
}

export type Sides = [before: string, after: string];

const EXCERPT = { length: 160, lead: 30 };

/** Long texts are cut to where they start to differ, which in a note is often its end. */
export function excerptsOf(...sides: Sides): Sides {
  if (sides.every(({ length }) => length <= EXCERPT.length)) return sides;
  const [before, after] = sides;
  let same = 0;
  while (same < before.length && before[same] === after[same]) same++;
  const start = Math.max(0, same - EXCERPT.lead);
  const end = start + EXCERPT.length;
  const excerpt = (text: string) =>
    `${start ? '…' : ''}${cleanText(text.slice(start, end))}${text.length > end ? '…' : ''}`;
  return [excerpt(before), excerpt(after)];
}

export const originOf = ({ movedFrom }: NamedEntry): string =>
  movedFrom?.name ?? 'a deleted collection';

/** "Set Shelf on 40 items". `entry` is any of the action's, and `title` that of its item. */
export function describeAction(entry: NamedEntry, itemCount: number, title: string): string {
  const items = itemCount === 1 ? title : counted(itemCount, 'item');
  if (entry.movedFrom !== undefined) {
    const verb = { sale: 'Sold', revert: 'Moved back' }[entry.cause as string] ?? 'Moved';
    return `${verb} ${items} from ${originOf(entry)}`;
  }
  const words: Record<Cause, string> = {
    editor: `Edited ${items}`,
    setField: `Set ${entry.changes[0]?.field.name ?? 'a field'} on ${items}`,
    import: `Imported changes to ${items}`,
    move: `Changed ${items} in a move`,
    sale: `Sold copies of ${items}`,
    revert: `Reverted a change to ${items}`,
  };
  return words[entry.cause];
}

export interface RevertOutcome {
  /** Items that had at least one value put back. */
  reverted: number;
  /** Items with at least one value that was not put back. */
  leftAlone: number;
}

export function describeRevert({ reverted, leftAlone }: RevertOutcome): string {
  const done = `Reverted ${counted(reverted, 'item')}`;
  return leftAlone
    ? `${done}. Later changes to ${counted(leftAlone, 'item')} were left alone.`
    : done;
}
