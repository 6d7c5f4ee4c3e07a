import { useEffect, useRef } from 'react';

import type { FieldDef } from '@/catalog/types';
import type { Attachments } from '@/services/editor/attachments';

import { showNotice } from '../overlay';

/** Removes a file from the draft and offers Undo, for as long as the field is on screen. */
export function useRemoval(
  attachments: Attachments,
  field: FieldDef,
): (id: string, name: string) => void {
  const takeDown = useRef<() => void>(undefined);
  useEffect(() => () => takeDown.current?.(), []);
  return (id, name) => {
    const removal = attachments.removeUndoably(field, id);
    if (!removal) return;
    takeDown.current = showNotice({
      message: `Removed ${name}`,
      action: { label: 'Undo', run: removal.undo },
      onEnd: removal.confirm,
    });
  };
}
