// Stores a purchase or a sale in one write, which one Undo takes back.
import { FieldCrossing } from '@/catalog/history/following';
import { withValue } from '@/catalog/item/items';
import {
  DEAL_RULES,
  fieldsForDeal,
  valuesDealt,
  valuesKept,
  type DealKind,
} from '@/catalog/shopping/deals';
import { fieldWithRole } from '@/catalog/template/roles';
import { withFields } from '@/catalog/template/templates';
import { newId } from '@/device/privacy/crypto';
import { deviceCurrency } from '@/device/system/locale';
import type { Job } from '@/utils/job';

import type { Chosen } from '../bulk/chosen';
import { carryOutMove, type Destination, type Move, type Moved } from '../bulk/moving';
import { copyOf } from '../copying';
import { addingFiles } from '../media/mediaFiles';

/** It concerns one item. */
export interface Deal extends Chosen {
  kind: DealKind;
  to: Destination;
  /** Of one copy. */
  price: number | undefined;
  date: string | undefined;
  /** How many were sold, if not all. The others stay where they are. */
  copies?: number;
}

function moveFor({ kind, collectionId, seqs, to, copies }: Deal): Move {
  return {
    collectionId,
    seqs,
    to,
    addsMissing: true,
    reshapeTarget({ collection, fields }, source) {
      const place = { collectionId: collection.id, currency: deviceCurrency(), newId };
      return withFields(collection, fieldsForDeal(kind, source.fields, fields, place).fields);
    },
    valuesOf: ({ values }, { fields }) => valuesDealt(kind, values, fields, copies),
  };
}

export function storeDeal(deal: Deal, job: Job = {}): Promise<Moved> {
  const rules = DEAL_RULES[deal.kind];
  const cause = deal.kind === 'sale' ? 'sale' : 'move';
  return addingFiles((nameFile) =>
    carryOutMove(moveFor(deal), job, async ({ source, template, items, drafts, fieldPairs }) => {
      const { fields } = template.after;
      const { before, after: moved } = items[0]!;
      const priced = withValue(moved.values, fieldWithRole(rules.price.role!, fields)!, deal.price);
      const values = withValue(priced, fieldWithRole(rules.date.role!, fields)!, deal.date);
      const after = { ...moved, values };

      const kept = valuesKept(before.values, source.fields, deal.copies);
      if (!kept) return { cause, drafts, items: [{ before, after }] };
      const { item: sold } = await copyOf(after, fields, nameFile);
      const dealt = valuesDealt(deal.kind, before.values, source.fields, deal.copies);
      const crossing = new FieldCrossing(source.fields, fields, fieldPairs);
      return {
        cause,
        items: [{ after: sold }, { before, after: { ...before, values: kept } }],
        entryOfAdded: {
          movedFrom: deal.collectionId,
          values: crossing.changesOfMove(dealt, values),
        },
      };
    }),
  );
}
