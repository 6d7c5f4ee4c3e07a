// Opens an editor's session: where it can, just before the screen, which is then drawn only once.
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { useEffect, useId, useRef, useState } from 'react';
import { useStore } from 'react-redux';

import type { Routes } from '@/constants/routes';
import { EditorSession, type HeadStart } from '@/services/editor/session';
import type { AppState } from '@/store';
import { carriedChanged } from '@/store/carriedInputs';

import { useRefresh } from './queryClient';

type EditorRoute = Routes['ItemEditor'];
type Store = ReturnType<typeof useStore<AppState>>;

/** Past this the screen comes first, so that the tap is answered. */
const MOST_WAIT_MS = 150;

/** From the tap until its screen has mounted. */
let readAhead: EditorSession | undefined;

function readAheadFor({ collectionId, itemId }: EditorRoute): EditorSession | undefined {
  if (!readAhead || readAhead.isClosed || readAhead.collectionId !== collectionId) return undefined;
  return (readAhead.isNew ? undefined : readAhead.itemId) === itemId ? readAhead : undefined;
}

function setReadAhead(session?: EditorSession): void {
  readAhead = session;
}

async function openSession(store: Store, route: EditorRoute, last: HeadStart['last']) {
  const { collectionId, itemId, title, barcode, entryId } = route;
  const carried = store.getState().carriedInputs.byCollection[collectionId];
  const headStart = last ? { carried, last } : { carried, title, barcode, entryId };
  const session = await EditorSession.open(collectionId, itemId, headStart);
  if (!itemId) {
    session.carrying.carried.subscribe(() =>
      store.dispatch(carriedChanged({ collectionId, carried: session.carrying.carried.get() })),
    );
  }
  return session;
}

export function useOpenEditor(): (route: EditorRoute) => void {
  const navigation = useNavigation<NavigationProp<Routes>>();
  const store = useStore<AppState>();
  const isOpening = useRef(false);
  async function open(route: EditorRoute): Promise<void> {
    if (isOpening.current) return;
    isOpening.current = true;
    // The screen meets any failure again, and shows it.
    const opening = openSession(store, route, undefined).catch(() => undefined);
    const ready = await Promise.race([opening, delay(MOST_WAIT_MS)]);
    isOpening.current = false;
    const isWanted = navigation.isFocused();
    if (ready && isWanted) setReadAhead(ready);
    else void opening.then((unused) => unused?.close());
    if (isWanted) navigation.navigate('ItemEditor', route);
  }
  return (route) => void open(route);
}

/**
 * Opens once for each round of a mounted editor, and is never read again behind its back. The
 * round before stays on screen until the next is ready. `last` is the item that it saved.
 */
export function useEditorSession<Round extends { number: number }>(
  route: EditorRoute,
  round: Round,
  last: HeadStart['last'],
): UseQueryResult<{ session: EditorSession; round: Round }> {
  const refresh = useRefresh();
  const store = useStore<AppState>();
  const [first] = useState(() => readAheadFor(route));
  useEffect(() => {
    setReadAhead(undefined);
    return () => void refresh();
  }, [refresh]);
  return useQuery({
    queryKey: ['editor', useId(), round.number],
    async queryFn({ signal }) {
      const session = await openSession(store, route, last);
      // The editor was left before it had opened.
      if (signal.aborted) void session.close();
      return { session, round };
    },
    initialData: first && !round.number ? { session: first, round } : undefined,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}
