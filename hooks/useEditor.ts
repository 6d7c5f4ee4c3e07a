import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId } from 'react';

import { fieldWithRole } from '@/catalog/roles';
import type { FieldDef } from '@/catalog/types';
import { findAlreadyOwned, suggestValues, type Owned } from '@/services/editor/hints';
import { EditorSession } from '@/services/editor/session';

import { CATALOG, useRefresh, useWrite } from './queryClient';
import { useObservable } from './useObservable';

export type { Attachments } from '@/services/editor/attachments';
export type { EditorSession };

/** Opens once for each mounted editor, and is never read again behind its back. */
export function useEditorSession(
  collectionId: string,
  itemId?: string,
): UseQueryResult<EditorSession> {
  const refresh = useRefresh();
  useEffect(() => () => void refresh(['drafts', 'collections']), [refresh]);
  return useQuery({
    queryKey: ['editor', useId()],
    queryFn: () => EditorSession.open(collectionId, itemId),
    structuralSharing: false,
  });
}

export function useSave(session: EditorSession): EditorSession['save'] {
  return useWrite(() => session.save(), CATALOG);
}

export function useSuggestions(field: FieldDef, typed: string): string[] {
  const { data } = useQuery({
    queryKey: ['hints', field.id, typed],
    queryFn: () => suggestValues(field, typed),
    placeholderData: keepPreviousData,
  });
  return data ?? [];
}

export function useAlreadyOwned(session: EditorSession, titleField: FieldDef): Owned[] {
  const valueOf = (field?: FieldDef) => field && session.read([field]).values[field.id];
  const title = useObservable(session.draft, () => valueOf(titleField) as string | undefined);
  const number = useObservable(
    session.draft,
    () => valueOf(fieldWithRole('boxNumber', session.fields)) as number | undefined,
  );
  const { itemId } = session.draft.get();
  const { data } = useQuery({
    queryKey: ['hints', itemId, title, number],
    queryFn: () => (title ? findAlreadyOwned({ itemId, title, number }) : []),
    placeholderData: keepPreviousData,
  });
  return data ?? [];
}
