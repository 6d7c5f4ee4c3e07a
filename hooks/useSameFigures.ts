// What the stored items can tell about the figure that is being entered.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { debounce, isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { LIKENESS_ROLES, likenessOf, type Likeness } from '@/catalog/finding/likeness';
import type { Template } from '@/catalog/types';
import { loadTemplates } from '@/services/collections';
import type { EditorSession } from '@/services/editor/session';
import {
  findFiguresLike,
  suggestFromChecklists,
  type Figure,
  type LikeFigure,
} from '@/services/shopping/figures';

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

/** Nothing is read before the figure has a name, nor again for an editor that has just saved. */
function useAsking(session: EditorSession) {
  const likeness = useLikeness(session);
  const isNamed = Boolean(likeness.title || likeness.barcode);
  const isAsked = () => isNamed && !session.isClosed;
  const { data: templates = [], dataUpdatedAt } = useQuery({
    queryKey: ['template', 'to compare'],
    queryFn: loadTemplates,
    enabled: isAsked,
  });
  const enabled = () => isAsked() && templates.length > 0;
  return { likeness, isNamed, templates, enabled, key: [session.itemId, likeness, dataUpdatedAt] };
}

/** The same figure and near ones. A checklist has every figure, so it counts only for itself. */
export function useSameFigures(session: EditorSession): LikeFigure[] {
  const { likeness, isNamed, templates, enabled, key } = useAsking(session);
  const { itemId, collectionId } = session;
  const searched = templates.filter(
    (one) => !isChecklist(one) || one.collection.id === collectionId,
  );
  const { data } = useQuery({
    queryKey: ['items', 'alike', ...key],
    queryFn: () => findFiguresLike(searched, likeness, itemId),
    enabled,
    placeholderData: keepPreviousData,
  });
  return (isNamed && data) || [];
}

export function useChecklistEntries(session: EditorSession): Figure[] {
  const { likeness, isNamed, templates, enabled, key } = useAsking(session);
  const others = templates.filter(({ collection }) => collection.id !== session.collectionId);
  const { data } = useQuery({
    queryKey: ['hints', 'checklists', ...key],
    queryFn: () => suggestFromChecklists(others, likeness),
    enabled,
    placeholderData: keepPreviousData,
  });
  return (isNamed && data) || [];
}
