import type { ReactNode } from 'react';

import { confirmLoss, runOrTell } from '@/components/overlay';
import { Button, Text } from '@/components/themed';
import type { EditorSession } from '@/services/editor/session';
import { timeAgo } from '@/utils/time';

import { TopNote } from './TopNote';

interface DraftCardProps {
  session: EditorSession;
  /** The collection that the item has just been moved from. */
  movedFrom: string | undefined;
  onDiscarded(): void;
}

/** Says that the editor took up a draft, and offers to let it go. */
export function DraftCard({ session, movedFrom, onDiscarded }: DraftCardProps): ReactNode {
  async function startOver(): Promise<void> {
    const message = 'What you entered and did not save will be lost.';
    if (!(await confirmLoss('Discard draft?', message, 'Discard'))) return;
    await session.discard();
    onDiscarded();
  }
  if (movedFrom && session.restoredFrom) {
    return (
      <TopNote role="status" icon="checkmark-circle" backgroundColor="confirm">
        <Text small flex={1}>{`Moved here from ${movedFrom}. Save to add what you entered.`}</Text>
      </TopNote>
    );
  }
  return (
    session.restoredFrom && (
      <TopNote icon="create">
        <Text small flex={1}>{`Your draft from ${timeAgo(session.restoredFrom)} is back.`}</Text>
        <Button
          small
          label="Start over"
          tone="neutral"
          onPress={() => runOrTell('Could not discard the draft', startOver)}
        />
      </TopNote>
    )
  );
}
