import { useSyncExternalStore } from 'react';

import type { FieldDef } from '@/catalog/types';
import type { Attachments } from '@/services/editor/attachments';
import type { Observable } from '@/utils/observable';

import { neverChanges, useDraftIds } from '../media/useDraftIds';
import type { Shot } from './Shots';

function useIfThere<T>(source: Observable<T> | undefined): T | undefined {
  return useSyncExternalStore(source?.subscribe ?? neverChanges, () => source?.get());
}

/** A field's photos, with those on their way in, and what last went wrong with one. */
export function useShots(
  attachments: Attachments | undefined,
  field: FieldDef,
): { shots: Shot[]; problem: unknown } {
  const byId = useIfThere(attachments?.media);
  const arrivals = useIfThere(attachments?.arrivals)?.[field.id] ?? [];
  const problem = useIfThere(attachments?.problems)?.[field.id]?.at(-1);
  const ids = useDraftIds(attachments, field);
  const shots = [...ids, ...arrivals.map(({ id }) => id)].map((id) => ({
    id,
    thumbUri: byId?.[id]?.thumbUri ?? null,
  }));
  return { shots, problem };
}
