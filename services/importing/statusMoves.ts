// Takes the items whose status has changed to their rows' collection, as Got it and Sold do.
import { uniq } from 'es-toolkit';

import type { Draft } from '@/catalog/editor/drafts';
import { copiesOf, valuesDealt, valuesKept } from '@/catalog/shopping/deals';
import type { StatusChanges } from '@/catalog/spreadsheet/statusChanges';
import type { ItemRecord, Template } from '@/catalog/types';
import type { Sql } from '@/db/connection';
import type { StoredRecord } from '@/db/items';

import { planMove, type Move } from '../bulk/moving';
import { copyOf } from '../copying';
import type { NameFile } from '../media/mediaFiles';
import type { Change, ItemChange } from '../writing';

export interface StatusMoves {
  /** The target, with any fields that the items need. */
  template: Template;
  /** By row number. Where some copies stay, those that go are a new item. */
  arriving: Map<number, { before?: StoredRecord; after: ItemRecord }>;
  /** The items that are left with fewer copies. */
  staying: ItemChange[];
  drafts: Change<Draft>[];
  fieldPairs: Record<string, string>;
}

export async function planStatusMoves(
  sql: Sql,
  { from, changes }: StatusChanges,
  target: { template: Template; isNew: boolean },
  nameFile: NameFile,
): Promise<StatusMoves> {
  const { id: collectionId, name: newName } = target.template.collection;
  const move: Move = {
    collectionId: from.collection.id,
    seqs: uniq(changes.map(({ seq }) => seq)),
    to: target.isNew ? { newName } : { collectionId },
    addsMissing: true,
    reshapeTarget: () => target.template,
  };
  const { items, drafts, fieldPairs, template } = await planMove(sql, move, {});
  const { fields } = template.after;
  const deal = target.template.collection.kind === 'sold' ? 'sale' : 'purchase';
  const bySeq = new Map(items.map((item) => [item.before.seq, item]));

  const arriving: StatusMoves['arriving'] = new Map();
  const staying = new Map<string, ItemChange>();
  for (const { row, seq, copies, left } of changes) {
    const { before, after: moved } = bySeq.get(seq)!;
    const all = copiesOf(before.values, from.fields);
    const values = valuesDealt(deal, moved.values, fields, copies < all ? copies : undefined);
    const after = { ...moved, collectionId, values };
    if (left) {
      const kept = valuesKept(before.values, from.fields, all - left)!;
      staying.set(before.id, { before, after: { ...before, values: kept } });
      arriving.set(row, { after: (await copyOf(after, fields, nameFile)).item });
    } else {
      staying.delete(before.id);
      arriving.set(row, { before, after });
    }
  }
  return {
    template: template.after,
    arriving,
    staying: [...staying.values()],
    drafts: drafts.filter(({ before }) => !staying.has(before!.itemId)),
    fieldPairs,
  };
}
