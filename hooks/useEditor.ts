import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useId } from 'react';
import { useDispatch } from 'react-redux';

import type { FieldDef, Values } from '@/catalog/types';
import { canBecomeText, moveToBoxCode, turnIntoText } from '@/services/editor/boxCodes';
import { rankOptions, suggestValues } from '@/services/editor/hints';
import { moveHere } from '@/services/editor/moveHere';
import type { EditorSession } from '@/services/editor/session';
import { filterSet } from '@/store/criteria';

import { useRefresh, useWrite } from './queryClient';

/**
 * Closes the session with its screen, and follows what a page opened over it has changed. If that
 * has ended the session, `reopen` is called once the screen is in front.
 */
export function useSessionKept(session: EditorSession, reopen: () => void): void {
  const navigation = useNavigation();
  const refresh = useRefresh();
  const reopenIfEnded = useEffectEvent(() => {
    if (session.keeper.endedBecause.get() && navigation.isFocused()) reopen();
  });
  useEffect(() => {
    let wasCovered = false;
    const stops = [
      session.keeper.endedBecause.subscribe(() => reopenIfEnded()),
      navigation.addListener('blur', () => (wasCovered = true)),
      navigation.addListener('focus', () => {
        reopenIfEnded();
        if (wasCovered) void session.keeper.reread();
      }),
    ];
    return () => {
      stops.forEach((stop) => stop());
      if (!session.isClosed) void session.close().then(refresh);
    };
  }, [session, navigation, refresh]);
}

export function useMoveHere(): typeof moveHere {
  return useWrite(moveHere);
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
  /** Answers with the field that the code went to. */
  apply(): Promise<void> | FieldDef;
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
    queryKey: ['hints', field.id, { typed }],
    queryFn: () => suggestValues(field, typed),
    placeholderData: keepPreviousData,
  });
  return data ?? [];
}

/** Read once while it is on screen, so that no chip changes its place. */
export function useOptionsByUse(field: FieldDef): string[] | undefined {
  const { data, isError } = useQuery({
    queryKey: ['hints', field.id, 'options by use'],
    queryFn: () => rankOptions(field),
  });
  return isError ? field.options : data;
}
