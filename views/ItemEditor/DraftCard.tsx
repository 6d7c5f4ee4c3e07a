import type { ReactNode } from 'react';

import { confirmLoss, runOrTell } from '@/components/overlay';
import { Button, Card, Row, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import type { EditorSession } from '@/services/editor/session';
import { timeAgo } from '@/utils/time';

/** Says that the editor took up a draft, and offers to let it go. */
export function DraftCard({
  session,
  onDiscarded,
}: {
  session: EditorSession;
  onDiscarded(): void;
}): ReactNode {
  async function startOver(): Promise<void> {
    const message = 'What you entered and did not save will be lost.';
    if (!(await confirmLoss('Discard draft?', message, 'Discard'))) return;
    await session.discard();
    onDiscarded();
  }
  return (
    session.restoredFrom && (
      <Card marginBottom={SPACE.gap}>
        <Row>
          <Text small flex={1}>{`Your draft from ${timeAgo(session.restoredFrom)} is back.`}</Text>
          <Button
            small
            label="Start over"
            tone="neutral"
            onPress={() => runOrTell('Could not discard the draft', startOver)}
          />
        </Row>
      </Card>
    )
  );
}
