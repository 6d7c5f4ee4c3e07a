// What the stored items can tell about the figure that is being entered.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { debounce, isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { LIKENESS_ROLES, likenessOf, type Likeness } from '@/catalog/finding/likeness';
import type { Template } from '@/catalog/types';
import type { EditorSession } from '@/services/editor/session';
import {
  findFiguresLike,
  suggestFromChecklists,
  type Figure,
  type LikeFigure,
} from '@/services/shopping/figures';

import { useTemplates } from './useCatalog';

/** Half a name is often another figure's whole name, so the search waits for a pause. */
const PAUSE_MS = 200;

const isChecklist = ({ collection }: Template) => collection.kind === 'checklist';

function likenessIn(session: EditorSession): Likeness {
  const fields = session.fields.filter(({ role }) => role && LIKENESS_ROLES.includes(role));
  return likenessOf(session.read(fields).values, fields);
}

function useLikeness(session: EditorSession): Likeness {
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
  return likeness;
}

/** The same figure and near ones. A checklist has every figure, so it counts only for itself. */
export function useSameFigures(session: EditorSession): LikeFigure[] {
  const likeness = useLikeness(session);
  const { data: templates = [], dataUpdatedAt } = useTemplates();
  const { itemId, collectionId } = session;
  const searched = templates.filter(
    (one) => !isChecklist(one) || one.collection.id === collectionId,
  );
  const isNamed = Boolean(likeness.title || likeness.barcode);
  const { data = [] } = useQuery({
    queryKey: ['items', 'alike', itemId, likeness, dataUpdatedAt],
    queryFn: () => findFiguresLike(searched, likeness, itemId),
    enabled: isNamed && searched.length > 0,
    placeholderData: keepPreviousData,
  });
  return isNamed ? data : [];
}

export function useChecklistEntries(session: EditorSession): Figure[] {
  const likeness = useLikeness(session);
  const { data: templates = [], dataUpdatedAt } = useTemplates();
  const others = templates.filter(({ collection }) => collection.id !== session.collectionId);
  const { data = [] } = useQuery({
    queryKey: ['hints', 'checklists', likeness, dataUpdatedAt],
    queryFn: () => suggestFromChecklists(others, likeness),
    placeholderData: keepPreviousData,
  });
  return data;
}
