// Changing one field without the editor: of one item, or of many in turn.
import { useEffect, useRef, useState } from 'react';

import type { FieldSpec } from '@/catalog/template/templates';
import type { Item } from '@/catalog/types';
import { FieldEdit } from '@/services/editor/fieldEdit';
import { ShelfRun } from '@/services/editor/shelfRun';

import { useRefresh } from './queryClient';

/** Opens the field for as long as `visit` lasts. What that leaves unsaved stays as a draft. */
export function useFieldVisit(): (
  item: Item,
  spec: FieldSpec,
  visit: (edit: FieldEdit) => Promise<unknown>,
) => Promise<void> {
  const refresh = useRefresh();
  const isOpening = useRef(false);
  return async ({ collectionId, id }, spec, visit) => {
    // The second half of a double tap comes before anything covers the control.
    if (isOpening.current) return;
    isOpening.current = true;
    const edit = await FieldEdit.open(collectionId, id, spec).finally(
      () => (isOpening.current = false),
    );
    await visit(edit).finally(() => edit.session.close().then(refresh));
  };
}

/** The screens behind the run are read again once, when it ends. */
export function useShelfRun(...plan: ConstructorParameters<typeof ShelfRun>): ShelfRun {
  const refresh = useRefresh();
  const [run] = useState(() => new ShelfRun(...plan));
  useEffect(() => {
    void run.next();
    return () => void run.close().then(refresh);
  }, [run, refresh]);
  return run;
}
