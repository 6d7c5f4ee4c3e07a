// Pairs rows with the items that they stand for. An item answers for one row only, so a second
// copy in the file is a second item, and a file that was imported before pairs off whole.
import { isEqual, sortBy, sumBy, uniq } from 'es-toolkit';

import type { Job } from '@/utils/job';

import { holdsFiles } from '../fields/traits';
import {
  differencesBetween,
  keysOf,
  likenessReader,
  type FigureKeys,
  type Likeness,
} from '../finding/likeness';
import { sameFigureFinder } from '../finding/namesakes';
import { dropSharedCodes } from '../finding/sharedCodes';
import { keptUnder } from '../item/keptInNotes';
import { fieldsWithRole } from '../template/roles';
import type { FieldDef, Values } from '../types';
import type { ColumnPlan } from './columns';
import { inTurns } from './inTurns';

/** Among namesakes, how far up and down the list a row looks for its item. */
const REACH = 20;

export interface Pairing {
  /** The item's index. */
  at: number;
  /** It is only a near match. */
  isNear: boolean;
}

interface Entry {
  at: number;
  values: Values;
  isPaired?: boolean;
}

interface Figure extends Entry {
  likeness: Likeness;
  keys: FigureKeys;
}

interface Setting {
  plans: ColumnPlan[];
  fields: FieldDef[];
  notes?: FieldDef;
}

/** A box number or variant that its field could not hold still tells figures apart from the notes. */
function likenessWithNotes({ plans, fields, notes }: Setting) {
  const read = likenessReader(fields);
  const namesOf = (role: string) =>
    plans.flatMap(({ column, field }) => (field?.role === role ? [column.name] : []));
  const [numbers, variants] = [namesOf('boxNumber'), namesOf('variant')];
  return (values: Values): Likeness => {
    const likeness = read(values);
    const text = notes && (values[notes.id] as string | undefined);
    if (!text) return likeness;
    const kept = (names: string[]) => names.map((name) => keptUnder(name, text));
    const variant = [likeness.variant, ...kept(variants)].filter(Boolean).join(', ');
    return { ...likeness, number: likeness.number || kept(numbers).join(''), variant };
  };
}

/** Two that are not the same figure may be one all the same, mended on one side since. */
function areNear(row: Figure, item: Figure): boolean {
  const [mine, theirs] = [row.keys, item.keys];
  const agree = (part: keyof FigureKeys) => mine[part] !== '' && mine[part] === theirs[part];
  const clash = (part: keyof FigureKeys) => mine[part] && theirs[part] && !agree(part);
  if (clash('variant') || clash('barcode')) return false;
  if (differencesBetween(row.likeness, item.likeness)) return true;
  const isPlaced = agree('series') && agree('number');
  return (
    mine.variant === theirs.variant &&
    ((agree('title') && !clash('number')) || agree('barcode') || isPlaced)
  );
}

async function groupsOf<E extends Entry>(entries: E[], keyOf: (entry: E) => string, job: Job) {
  const groups = new Map<string, E[]>();
  await inTurns(entries, job, (entry) => {
    const key = entry.isPaired ? '' : keyOf(entry);
    if (key) void (groups.get(key)?.push(entry) ?? groups.set(key, [entry]));
  });
  return groups;
}

/** By the index of each row that is, or may be, an item already. */
export async function pairWithOwned(
  rowValues: Values[],
  itemValues: Values[],
  setting: Setting,
  job: Job,
): Promise<Map<number, Pairing>> {
  const paired = new Map<number, Pairing>();
  if (!itemValues.length) return paired;
  const [rows = [], items = []] = [rowValues, itemValues].map((list) =>
    list.map((values, at): Entry => ({ at, values })),
  );
  const isOver = () => paired.size === Math.min(rows.length, items.length);
  const pair = (row: Entry, item: Entry | undefined, isNear = false) => {
    if (!item || row.isPaired || item.isPaired) return;
    row.isPaired = item.isPaired = true;
    paired.set(row.at, { at: item.at, isNear });
  };
  async function pairBy<E extends Entry>(
    [own, held]: E[][],
    keyOf: (entry: E) => string,
    pairGroup: (rows: E[], items: E[]) => void,
  ) {
    if (isOver()) return;
    const groups = await groupsOf(held!, keyOf, job);
    await inTurns(await groupsOf(own!, keyOf, job), job, ([key, group]) =>
      pairGroup(group, groups.get(key) ?? []),
    );
  }

  const ids = setting.plans.flatMap(({ field }) => (field && !holdsFiles(field) ? [field.id] : []));
  // A variant tells figures apart even where the file has no column for it.
  const variants = fieldsWithRole('variant', setting.fields).map(({ id }) => id);
  const exactIds = uniq([...ids, ...variants, setting.notes?.id ?? '']);
  await pairBy(
    [rows, items],
    ({ values }) => JSON.stringify(exactIds.map((id) => values[id])),
    (alike, held) => alike.forEach((row, at) => pair(row, held[at])),
  );
  if (isOver()) return paired;

  const read = likenessWithNotes(setting);
  const figures: Figure[][] = [];
  for (const entries of [rows, items]) {
    const own: Figure[] = [];
    await inTurns(entries, job, (entry) => {
      const likeness = read(entry.values);
      own.push({ ...entry, likeness, keys: keysOf(likeness) });
    });
    figures.push(own);
  }
  dropSharedCodes(...figures);
  const pairClosest = (namesakes: Figure[], held: Figure[], isNear = false) => {
    const candidates = namesakes.flatMap((row, at) =>
      held.slice(Math.max(0, at - REACH), at + REACH).flatMap((item) => {
        if (isNear && !areNear(row, item)) return [];
        const distance = sumBy(exactIds, (id) => Number(!isEqual(row.values[id], item.values[id])));
        return { row, item, distance };
      }),
    );
    for (const { row, item } of sortBy(candidates, ['distance'])) pair(row, item, isNear);
  };

  // Those that say the same go first, so that a row which says less takes no other row's item.
  const allKeys = ({ keys }: Figure) => (keys.title || keys.barcode) && JSON.stringify(keys);
  await pairBy(figures, allKeys, pairClosest);
  const [ownLeft = [], heldLeft = []] = figures.map((list) => list.filter((one) => !one.isPaired));
  const sameAs = sameFigureFinder(heldLeft);
  await inTurns((await groupsOf(ownLeft, allKeys, job)).values(), job, (group) =>
    pairClosest(
      group,
      sameAs(group[0]!.keys).filter(({ isPaired }) => !isPaired),
    ),
  );

  for (const parts of [
    ['title', 'number'],
    ['barcode'],
    ['series', 'number'],
    ['title'],
  ] as const) {
    const keyOf = ({ keys }: Figure) =>
      parts.every((part) => keys[part]) ? parts.map((part) => keys[part]).join('\n') : '';
    await pairBy(figures, keyOf, (namesakes, held) => pairClosest(namesakes, held, true));
  }
  return paired;
}
