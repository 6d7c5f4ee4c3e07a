import { useEffect } from 'react';
import { Platform } from 'react-native';

import { ask, runOrTell } from '@/components/overlay';
import { useAppNavigation } from '@/components/Screen';
import type { EditorSession } from '@/services/editor/session';

function wouldLoseSomething({ isClosed, isChanged, attachments }: EditorSession): boolean {
  return !isClosed && (isChanged.get() || Object.keys(attachments.progress.get()).length > 0);
}

async function mayLeave(session: EditorSession): Promise<boolean> {
  const answer = await ask('Discard changes?', 'This item has changes that are not saved.', [
    { label: 'Discard', tone: 'danger', value: 'discard' },
    { label: 'Keep as draft', tone: 'action', value: 'draft' },
    { label: 'Keep editing', tone: 'neutral' },
  ]);
  if (answer === 'discard') await session.discard();
  if (answer === 'draft') await session.setAside();
  return answer !== undefined;
}

/** Cancel and every kind of Back ask first, but only when something has changed. */
export function useLeaveGuard(session: EditorSession): void {
  const navigation = useAppNavigation();

  // Unlike usePreventRemove, a listener does not draw the whole navigator at the first keystroke.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!wouldLoseSomething(session)) return;
        event.preventDefault();
        runOrTell(
          'Could not leave the editor',
          async () => (await mayLeave(session)) && navigation.dispatch(event.data.action),
        );
      }),
    [navigation, session],
  );

  // A swipe would slide the screen away before the question could stop it.
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    let gestureEnabled = true;
    function allowSwipe(isAllowed: boolean): void {
      if (isAllowed === gestureEnabled) return;
      gestureEnabled = isAllowed;
      navigation.setOptions({ gestureEnabled });
    }
    const follow = () => allowSwipe(!wouldLoseSomething(session));
    const stops = [session.isChanged, session.attachments.progress].map((one) =>
      one.subscribe(follow),
    );
    follow();
    return () => {
      stops.forEach((stop) => stop());
      allowSwipe(true);
    };
  }, [navigation, session]);
}
