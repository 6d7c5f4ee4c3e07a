import { useQueryClient } from '@tanstack/react-query';

import type { FieldDef } from '@/catalog/types';
import { isAnyHeld } from '@/services/finding/holders';

/** Asks, at a tap, whether any item has a value in any of these fields. */
export function useIsAnyHeld(): (fields: FieldDef[]) => Promise<boolean> {
  const client = useQueryClient();
  return (fields) =>
    client.fetchQuery({
      queryKey: ['items', 'any held', fields.map(({ id }) => id)],
      queryFn: () => isAnyHeld(fields),
    });
}
