import { useSyncExternalStore } from 'react';

import type { FieldDef } from '@/catalog/types';
import type { Attachments } from '@/services/editor/attachments';

export const neverChanges = () => () => undefined;

/** The ids of a field's media. A change to any other input draws nothing. */
export function useDraftIds(attachments: Attachments | undefined, field: FieldDef): string[] {
  const joined = useSyncExternalStore(attachments?.draft.subscribe ?? neverChanges, () =>
    attachments?.idsIn(field).join(),
  );
  return joined ? joined.split(',') : [];
}
