import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { ask, runOrTell } from '@/components/overlay';
import { useAppNavigation } from '@/components/Screen';
import { useObservable } from '@/hooks/useObservable';
import type { EditorSession } from '@/services/editor/session';

/** Cancel and every kind of Back ask first, but only when something has changed. */
export function useLeaveGuard(session: EditorSession): void {
  const navigation = useAppNavigation();
  const isChanged = useObservable(session.isChanged);
  const isImporting = useObservable(
    session.attachments.progress,
    (all) => Object.keys(all).length > 0,
  );
  const isGuarded = isChanged || isImporting;

  // A swipe would slide the screen away before the question could stop it.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !isGuarded && Platform.OS === 'ios' }),
    [navigation, isGuarded],
  );

  async function mayLeave(): Promise<boolean> {
    if (session.isClosed) return true;
    const answer = await ask('Discard changes?', 'This item has changes that are not saved.', [
      { label: 'Discard', tone: 'danger', value: 'discard' },
      { label: 'Keep as draft', tone: 'action', value: 'draft' },
      { label: 'Keep editing', tone: 'neutral' },
    ]);
    if (answer === 'discard') await session.discard();
    if (answer === 'draft') await session.setAside();
    return answer !== undefined;
  }

  usePreventRemove(isGuarded, ({ data }) =>
    runOrTell(
      'Could not leave the editor',
      async () => (await mayLeave()) && navigation.dispatch(data.action),
    ),
  );
}
