import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { debounce, isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { likenessOf, type Likeness } from '@/catalog/finding/likeness';
import { findSameFigures, type SameFigure } from '@/services/editor/hints';
import type { EditorSession } from '@/services/editor/session';

import { useTemplates } from './useCatalog';

/** Half a name is often another figure's whole name, so the search waits for a pause. */
const PAUSE_MS = 200;

function likenessIn(session: EditorSession): Likeness {
  const fields = session.fields.filter(({ role }) => role);
  return likenessOf(session.read(fields).values, fields);
}

/** The stored items that are the figure being entered. They are read again on each `isInFront`. */
export function useSameFigures(session: EditorSession, isInFront: boolean): SameFigure[] {
  const [likeness, setLikeness] = useState(() => likenessIn(session));
  useEffect(() => {
    const follow = debounce(() => {
      const next = likenessIn(session);
      setLikeness((known) => (isEqual(known, next) ? known : next));
    }, PAUSE_MS);
    const stop = session.draft.subscribe(follow);
    return () => {
      stop();
      follow.cancel();
    };
  }, [session]);

  const { data: templates = [], dataUpdatedAt } = useTemplates();
  const { itemId } = session.draft.get();
  const { data = [] } = useQuery({
    queryKey: ['hints', itemId, likeness, dataUpdatedAt, isInFront],
    queryFn: () => findSameFigures(templates, likeness, itemId),
    enabled: Boolean(likeness.title && templates.length),
    placeholderData: keepPreviousData,
  });
  return likeness.title ? data : [];
}
