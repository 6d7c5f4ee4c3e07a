import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { useDispatch, useStore } from 'react-redux';

import type { FieldDef, Values } from '@/catalog/types';
import type { Routes } from '@/constants/routes';
import { canBecomeText, moveToBoxCode, turnIntoText } from '@/services/editor/boxCodes';
import { suggestValues } from '@/services/editor/hints';
import { EditorSession, type HeadStart } from '@/services/editor/session';
import type { AppState } from '@/store';
import { filterSet } from '@/store/criteria';
import { carriedChanged } from '@/store/carriedInputs';

import { useRefresh, useWrite } from './queryClient';

/**
 * Opens once for each round of a mounted editor, and is never read again behind its back. The
 * round before stays on screen until the next is ready.
 */
export function useEditorSession(
  { collectionId, itemId }: Routes['ItemEditor'],
  headStart: Omit<HeadStart, 'carried'>,
  round: number,
): UseQueryResult<{ session: EditorSession; round: number }> {
  const refresh = useRefresh();
  const store = useStore<AppState>();
  useEffect(() => () => void refresh(), [refresh]);
  return useQuery({
    queryKey: ['editor', useId(), round],
    async queryFn() {
      const carried = store.getState().carriedInputs.byCollection[collectionId];
      const session = await EditorSession.open(collectionId, itemId, { ...headStart, carried });
      if (!itemId) {
        session.carried.subscribe(() =>
          store.dispatch(carriedChanged({ collectionId, carried: session.carried.get() })),
        );
      }
      return { session, round };
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

/** Long enough for the next item's form to be up. */
const CATCH_UP_MS = 250;

/** Resolves once the screens behind show the item, unless another item is to follow at once. */
export function useSave(session: EditorSession): (addsAnother: boolean) => Promise<Values> {
  const refresh = useRefresh();
  return (addsAnother) =>
    session
      .save()
      .finally(() => (addsAnother ? setTimeout(() => void refresh(), CATCH_UP_MS) : refresh()));
}

export interface CodeRemedy {
  /** Otherwise the code goes to a field of its own. */
  turnsIntoText: boolean;
  apply(): unknown;
}

/** How to keep a box code that this field refuses, once that is known. */
export function useCodeRemedy(session: EditorSession, field: FieldDef): CodeRemedy | undefined {
  const dispatch = useDispatch();
  const turn = useWrite(async () => {
    await turnIntoText(session, field);
    dispatch(filterSet({ collectionId: field.collectionId, fieldId: field.id, filter: null }));
  });
  const { data: turnsIntoText } = useQuery({
    queryKey: ['hints', field.id, { canBecomeText: useId() }],
    queryFn: () => canBecomeText(session, field),
  });
  if (turnsIntoText === undefined) return undefined;
  return { turnsIntoText, apply: turnsIntoText ? turn : () => moveToBoxCode(session, field) };
}

export function useSuggestions(field: FieldDef, typed: string): string[] {
  const { data } = useQuery({
    queryKey: ['hints', field.id, typed],
    queryFn: () => suggestValues(field, typed),
    placeholderData: keepPreviousData,
  });
  return data ?? [];
}
