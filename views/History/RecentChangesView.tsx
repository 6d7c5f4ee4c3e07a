// A collection's changes by action, newest first.
import { useState, type ReactNode } from 'react';

import { describeRevert } from '@/catalog/history/wording';
import { EmptyState } from '@/components/EmptyState';
import { Pending } from '@/components/Loaded';
import { withProgressIfLong } from '@/components/overlay/withProgressIfLong';
import { Screen, ScrollBody } from '@/components/Screen';
import { Button, Card, Column, Row, Text } from '@/components/themed';
import { useUndoOffer } from '@/components/useUndoOffer';
import { SPACE } from '@/constants/theme';
import { useActionEntries, useActions, useHistoryWrites } from '@/hooks/useHistory';
import type { Action, TitledEntry } from '@/services/history/reading';
import { thousands } from '@/utils/words';

import { ChangeLine } from './ChangeLine';
import { Footer, PAGE_SIZE, RevertButton, showMoment } from './parts';

const linesOf = ({ changes }: TitledEntry) =>
  changes.map((change) => <ChangeLine key={change.field.id} change={change} />);

interface ActionProps {
  collectionId: string;
  action: Action;
}

function ActionItems({ collectionId, action, most }: ActionProps & { most: number }): ReactNode {
  const query = useActionEntries(collectionId, action.entry.at, most);
  if (!query.data) return <Pending query={query} />;
  return query.data.map((entry) => (
    <Column key={entry.seq}>
      <Text bold numberOfLines={2}>
        {entry.title}
      </Text>
      {linesOf(entry)}
    </Column>
  ));
}

function ActionCard({
  collectionId,
  action,
  onRevert,
}: ActionProps & { onRevert(): Promise<void> }): ReactNode {
  const [shown, setShown] = useState(0);
  const { summary, itemCount, entry } = action;
  return (
    <Card testID="history-action">
      <Row>
        <Column flex={1}>
          <Text bold role="heading" aria-level={2} numberOfLines={3}>
            {summary}
          </Text>
          <Text small quiet>
            {showMoment(entry.at)}
          </Text>
        </Column>
        <RevertButton what={`“${summary}”`} onPress={onRevert} />
      </Row>
      {itemCount === 1 && linesOf(entry)}
      {itemCount > 1 && shown > 0 && (
        <ActionItems collectionId={collectionId} action={action} most={shown} />
      )}
      {itemCount > Math.max(1, shown) && (
        <Button
          small
          tone="neutral"
          alignSelf="flex-start"
          label={shown ? `Show more of the ${thousands(itemCount)}` : 'Show the items'}
          onPress={() => setShown(shown + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

export function RecentChangesView({ collectionId }: { collectionId: string }): ReactNode {
  const [most, setMost] = useState(PAGE_SIZE);
  // One more than is shown tells whether there are earlier ones.
  const query = useActions(collectionId, most + 1);
  const { revertAction } = useHistoryWrites();
  const offerUndo = useUndoOffer();
  const actions = query.data;

  async function revert({ entry }: Action): Promise<void> {
    const { undo, ...outcome } = await withProgressIfLong('Reverting', (job) =>
      revertAction(collectionId, entry.at, job),
    );
    offerUndo(describeRevert(outcome), undo);
  }

  return (
    <Screen title="Recent changes">
      {!actions ? (
        <Pending query={query} />
      ) : actions.length ? (
        <ScrollBody>
          <Column gap={SPACE.gap}>
            {actions.slice(0, most).map((action) => (
              <ActionCard
                key={action.entry.at}
                collectionId={collectionId}
                action={action}
                onRevert={() => revert(action)}
              />
            ))}
          </Column>
          <Footer
            collectionId={collectionId}
            onEarlier={actions.length > most ? () => setMost(most + PAGE_SIZE) : undefined}
          />
        </ScrollBody>
      ) : (
        <EmptyState
          icon="time"
          title="No changes yet"
          help="Edits, imports and moves that change these items are listed here, and can be reverted."
        />
      )}
    </Screen>
  );
}
