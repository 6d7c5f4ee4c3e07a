// The editor's frame. It stays up from one item of a run to the next, and only the form is new.
import { useEffect, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Values } from '@/catalog/types';
import { useKeyboardBarHeight } from '@/components/KeyboardBar';
import { Problem } from '@/components/Problem';
import { Screen, ScrollBody, useAppNavigation } from '@/components/Screen';
import { Button, Column } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { useSessionKept } from '@/hooks/useEditor';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { EditorSession } from '@/services/editor/session';

import { CarriedIn } from './CarriedIn';
import { Composer } from './Composer';
import { DraftCard } from './DraftCard';
import { FieldFocus } from './fieldFocus';
import { FieldRows } from './FieldRows';
import { HaulSoFar, type Haul } from './HaulSoFar';
import { useLeaveGuard } from './useLeaveGuard';
import { useSaving } from './useSaving';

interface EditorProps {
  session: EditorSession;
  /** Counts the sessions that this screen has had. */
  round: number;
  /** The field to open at. */
  fieldId: string | undefined;
  movedFrom: string | undefined;
  haul: Haul | undefined;
  onAddAnother(saved: Values): void;
  /** The session has ended, and the screen needs another. */
  onReopen(): void;
}

/** A file may be refused while its field is out of sight. */
function useRefusalsShown({ attachments: { problems } }: EditorSession, focus: FieldFocus): void {
  useEffect(() => {
    let known = problems.get();
    return problems.subscribe(() => {
      const before = known;
      known = problems.get();
      focus.revealFirst(({ id }) => (known[id]?.length ?? 0) > (before[id]?.length ?? 0));
    });
  }, [problems, focus]);
}

export function Editor(props: EditorProps): ReactNode {
  const { session, round, fieldId, haul } = props;
  const navigation = useAppNavigation();
  const focus = useMemo(() => new FieldFocus(session, fieldId), [session, fieldId]);
  const saving = useSaving(session, focus, props.onAddAnother);
  const save = useStableCallback(() => saving.submit(false));
  const addAnother = useStableCallback(() => saving.submit(true));
  const barHeight = useKeyboardBarHeight();
  useSessionKept(session, props.onReopen);
  useLeaveGuard(session);
  useRefusalsShown(session, focus);
  useLayoutEffect(() => {
    if (round) focus.jumpToTop();
  }, [round, focus]);

  return (
    <Screen
      title={session.isNew ? 'New item' : 'Edit item'}
      left={<Button label="Cancel" tone="neutral" onPress={() => navigation.goBack()} />}
      right={
        <Button
          label={saving.isSlow ? 'Saving…' : 'Save'}
          aria-label="Save"
          aria-busy={saving.isSlow}
          tone="confirm"
          onPress={save}
        />
      }
    >
      {Boolean(saving.failure) && (
        <Column padding={SPACE.inset} paddingBottom={0} readable>
          <Problem error={saving.failure} />
        </Column>
      )}
      <ScrollBody ref={(scroller) => focus.setScroller(scroller)} barHeight={barHeight}>
        <View
          ref={(content) => focus.setContent(content)}
          collapsable={false}
          onLayout={() => focus.follow()}
        >
          <DraftCard session={session} movedFrom={props.movedFrom} onDiscarded={props.onReopen} />
          {haul && <HaulSoFar haul={haul} />}
          <CarriedIn key={round} session={session} />
          <FieldRows round={round} session={session} focus={focus} isInRun={Boolean(haul)} />
        </View>
      </ScrollBody>
      <Composer
        session={session}
        focus={focus}
        onAddAnother={session.isNew ? addAnother : undefined}
      />
    </Screen>
  );
}
