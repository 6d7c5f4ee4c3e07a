import { useMemo, useState } from 'react';

import type { Template } from '@/catalog/types';
import { useItemAt } from '@/hooks/useItems';
import { useItemQuery, useListing } from '@/hooks/useListing';

export interface Neighbours {
  /** Counted from 0. Undefined when the list's search or filters leave the item out. */
  index: number | undefined;
  count: number | undefined;
  previousId: string | undefined;
  nextId: string | undefined;
}

/** The item's place in the list as the collection's screen has it now. */
export function useNeighbours(template: Template, seq: number): Neighbours {
  const { data: listing } = useListing(useItemQuery(template));
  const seqs = listing?.seqs;
  const found = useMemo(() => seqs?.indexOf(seq) ?? -1, [seqs, seq]);

  // An edit may take the item out of a filtered list. Next then goes on from where it stood.
  const [last, setLast] = useState({ seq, index: found });
  if (found >= 0 && (last.seq !== seq || last.index !== found)) setLast({ seq, index: found });
  const gap = last.seq === seq ? last.index : -1;
  const [before, after] = found >= 0 ? [found - 1, found + 1] : [gap - 1, gap];

  return {
    index: found >= 0 ? found : undefined,
    count: seqs?.length,
    previousId: useItemAt(listing, before),
    nextId: useItemAt(listing, after),
  };
}
