import { useQuery } from '@tanstack/react-query';

import type { FieldDef } from '@/catalog/types';
import { isAnyHeld } from '@/services/finding/holders';

/** Whether any item has a value in any of these fields. */
export function useIsAnyHeld(fields: FieldDef[]): boolean {
  const { data } = useQuery({
    queryKey: ['items', 'any held', fields.map(({ id }) => id)],
    queryFn: () => isAnyHeld(fields),
    enabled: fields.length > 0,
  });
  return data ?? false;
}
