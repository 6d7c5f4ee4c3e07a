import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { Values } from '@/catalog/types';
import { reportError } from '@/hooks/queryClient';
import { useSave } from '@/hooks/useEditor';
import { useObservable } from '@/hooks/useObservable';
import type { EditorSession } from '@/services/editor/session';
import { Refusal } from '@/utils/errors';

import type { FieldFocus } from './fieldFocus';
import { useCloseSaved } from './savedNotice';

export interface Saving {
  submit(addsAnother: boolean): void;
  /** A save is taking long enough to be worth a word. Most end before anything could be drawn. */
  isSlow: boolean;
  failure: unknown;
}

const SLOW_MS = 300;

export function useSaving(
  session: EditorSession,
  focus: FieldFocus,
  onAddAnother: (saved: Values) => void,
): Saving {
  const save = useSave(session);
  const closeSaved = useCloseSaved(session);
  const storageFailure = useObservable(session.keeper.failure);
  const [failure, setFailure] = useState<unknown>(null);
  const [isSlow, setIsSlow] = useState(false);
  const isBusy = useRef(false);

  // Any change, or a visit to another app, may have put the cause right. A disk that is still
  // full is reported again by the draft itself.
  const hasFailed = Boolean(failure ?? storageFailure);
  useEffect(() => {
    if (!hasFailed) return;
    const stop = session.draft.subscribe(() => setFailure(null));
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') session.change((draft) => draft);
    });
    return () => {
      stop();
      returns.remove();
    };
  }, [session, hasFailed]);

  async function attempt(addsAnother: boolean): Promise<void> {
    const { attachments, form } = session;
    if (!(await attachments.settledCleanly()))
      return focus.revealFirst(({ id }) => id in attachments.problems.get());
    const refused = await form.validate();
    if (refused.length) return focus.revealFirst((field) => refused.includes(field), 'end');
    if (session.isBlank) throw new Refusal('There is nothing to save yet. Enter something first.');
    const saved = await save(addsAnother);
    if (addsAnother) onAddAnother(saved);
    else closeSaved(saved);
  }

  function submit(addsAnother: boolean): void {
    if (isBusy.current || session.isClosed) return;
    isBusy.current = true;
    setFailure(null);
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
    void attempt(addsAnother)
      .catch((error: unknown) => {
        reportError(error);
        setFailure(error);
      })
      .finally(() => {
        isBusy.current = false;
        clearTimeout(timer);
        setIsSlow(false);
      });
  }

  return { submit, isSlow, failure: failure ?? storageFailure };
}
