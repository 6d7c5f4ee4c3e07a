// Divides a sorted list into the groups that its first level's type asks for.
import { firstPast } from '@/utils/lists';

import { rulesOf } from '../fields';
import { byPeriod } from '../fields/groupings';
import type { Grouping, SortKey, Spread } from '../fields/rules';
import type { Filter } from '../finding/filters';
import { startsOf, type KeyList, type KeySpan } from '../index/keyList';
import type { FieldDef, Locale } from '../types';
import { marginWithId } from './gain';
import type { Sortable } from './sorting';

export interface Group {
  label: string;
  /** The position of its first item in the listing. */
  start: number;
  count: number;
  /** Its heading is the very value of its items, which their rows need not repeat. */
  isOneValue: boolean;
  /** Its items have no value to sort by. It is the last group. */
  isEmpties: boolean;
  /** Its items are in the field's index, as the empties and the unticked are not. */
  hasValues: boolean;
  /** It holds the exact matches of a search, whatever their values. It is the first group. */
  isExact?: boolean;
  /** On the sorted field, this shows the group's items alone, and any that join it later. */
  filter: Filter;
}

export interface Bands {
  grouping: Grouping;
  /** Among the keys, from the lowest up. */
  spans: KeySpan[];
}

function localMonth(instant: SortKey): string {
  const date = new Date(instant);
  return `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, '0')}`;
}

/** Found by halving, so that few keys are looked at. */
function endOfBand(keys: SortKey[], from: number, bandOf: (key: SortKey) => SortKey): number {
  const band = bandOf(keys[from]!);
  return firstPast(from + 1, keys.length, (at) => bandOf(keys[at]!) !== band);
}

/** Without a field, the keys are instants. */
export function bandsOf(
  field: FieldDef | undefined,
  { keys, rows }: KeyList,
  wishes: Omit<Spread, 'keys' | 'holders'>,
): Bands {
  if (!keys.length) return { grouping: {}, spans: [] };
  const spread = { ...wishes, keys, holders: rows.length };
  const grouping = field ? rulesOf(field).grouping(spread, field) : byPeriod(spread, localMonth);
  const spans: KeySpan[] = [];
  for (let from = 0; from < keys.length;) {
    const below = grouping.bandOf ? endOfBand(keys, from, grouping.bandOf) : from + 1;
    spans.push([from, below]);
    from = below;
  }
  return { grouping, spans };
}

const bandNameOf = ({ bandOf }: Grouping, key: SortKey) => String(bandOf?.(key) ?? key);

/** The keys that a band's filter asks for. */
export function spansOfBand(
  name: string,
  field: FieldDef,
  list: KeyList,
  locale: Locale,
): KeySpan[] {
  const { grouping, spans } = bandsOf(field, list, { locale, isBroad: false, isByLetter: true });
  const wanted = grouping.renamed?.(name) ?? name;
  return spans.filter(([from]) => bandNameOf(grouping, list.keys[from]!) === wanted);
}

/** From the lowest key up, and not yet placed. `shown` has the values of the bands without a label. */
export function groupsOfBands(
  { grouping, spans }: Bands,
  list: KeyList,
  shown: string[],
  ignoresArticles: boolean,
): Group[] {
  const starts = startsOf(list);
  return spans.map(([from, below], at) => {
    const key = list.keys[from]!;
    const named = grouping.label?.(key);
    const label = named ?? shown[at]!;
    return {
      label,
      start: 0,
      count: starts[below]! - starts[from]!,
      isOneValue: named === undefined || Boolean(grouping.isByValue),
      isEmpties: false,
      hasValues: true,
      filter: grouping.filter?.(key, label) ?? {
        kind: 'band',
        name: bandNameOf(grouping, key),
        label,
        ...(ignoresArticles && { ignoresArticles }),
      },
    };
  });
}

/** The groups at their new starts among `count` rows, without those that are left empty. */
export function regrouped(groups: Group[], starts: number[], count: number): Group[] {
  const kept: Group[] = [];
  for (let at = 0; at < groups.length; at++) {
    const start = starts[at]!;
    const size = (starts[at + 1] ?? count) - start;
    if (size) kept.push({ ...groups[at]!, start, count: size });
  }
  return kept;
}

/** "Gift from", "Where I got it", "Bought" and "#" cannot follow "No". */
const IS_NO_NOUN =
  /^(?:where|when|who|how) | (?:in|to|from|by|for|at|on)$|(?:ed|bought|paid|sold|^#)$/i;

/** "No purchase price", but "No EU release". */
export function emptiesLabel({ id, name, field }: Sortable): string {
  const margin = marginWithId(id);
  if (margin) return margin.lacking;
  if (field && rulesOf(field).isYesOrNo) return `${name}: no`;
  if (IS_NO_NOUN.test(name)) return `${name}: empty`;
  const noun = name.replace(/^my /i, '');
  return `No ${/^\p{Lu}(?!\p{Lu}| )/u.test(noun) ? noun.charAt(0).toLowerCase() + noun.slice(1) : noun}`;
}
