// One item's changes, newest first.
import { useState, type ReactNode } from 'react';

import { isSameValue } from '@/catalog/history/entries';
import { isSaleOfSomeCopies } from '@/catalog/history/reverting';
import {
  CAUSE_NAMES,
  originOf,
  type FieldChange,
  type NamedEntry,
} from '@/catalog/history/wording';
import { EmptyState } from '@/components/EmptyState';
import { Pending } from '@/components/Loaded';
import { Screen, ScrollBody, useAppNavigation } from '@/components/Screen';
import { Card, Column, Row, Text } from '@/components/themed';
import { useUndoOffer } from '@/components/useUndoOffer';
import { SPACE } from '@/constants/theme';
import { useHistoryWrites, useItemHistory } from '@/hooks/useHistory';
import type { ItemHistory } from '@/services/history/reading';
import { dotted } from '@/utils/words';

import { ChangeLine } from './ChangeLine';
import { Footer, PAGE_SIZE, RevertButton, showMoment } from './parts';

interface EntryCardProps {
  entry: NamedEntry;
  item: ItemHistory['item'];
  onRevertValue(change: FieldChange): Promise<void>;
  onRevertMove(): Promise<void>;
}

function EntryCard({ entry, item, onRevertValue, onRevertMove }: EntryCardProps): ReactNode {
  const { at, cause, changes, movedFrom } = entry;
  const canRevert = ({ field, pair, isLeftBehind }: FieldChange) =>
    !isLeftBehind && !isSameValue(item.values[field.id], pair[0]);
  return (
    <Card testID="history-entry">
      <Text small bold role="heading" aria-level={3}>
        {dotted(showMoment(at), CAUSE_NAMES[cause])}
      </Text>
      {movedFrom !== undefined && (
        <Row>
          <Text flex={1}>Moved from {originOf(entry)}</Text>
          {movedFrom && movedFrom.id !== item.collectionId && (
            <RevertButton what={`the move from ${movedFrom.name}`} onPress={onRevertMove} />
          )}
        </Row>
      )}
      {changes.map((change) => (
        <ChangeLine key={change.field.id} change={change}>
          {canRevert(change) && (
            <RevertButton what={change.field.name} onPress={() => onRevertValue(change)} />
          )}
        </ChangeLine>
      ))}
    </Card>
  );
}

function Entries({ item, title, entries }: ItemHistory): ReactNode {
  const navigation = useAppNavigation();
  const { revertValue, revertMove } = useHistoryWrites();
  const offerUndo = useUndoOffer();
  const [most, setMost] = useState(PAGE_SIZE);
  const { id: itemId, collectionId } = item;

  async function revert(entry: NamedEntry, { field }: FieldChange): Promise<void> {
    const message = isSaleOfSomeCopies(entry)
      ? 'The sold copies are back'
      : `Reverted ${field.name}`;
    offerUndo(message, await revertValue(itemId, entry.at, field.id));
  }
  async function moveBack(entry: NamedEntry): Promise<void> {
    // The item's page, which lies below, is about to lose its item.
    navigation.pop(2);
    offerUndo(`Moved ${title} back to ${originOf(entry)}`, await revertMove(itemId, entry.at));
  }

  return (
    <ScrollBody>
      <Text bold large role="heading" aria-level={2} numberOfLines={2}>
        {title}
      </Text>
      <Column gap={SPACE.gap}>
        {entries.slice(0, most).map((entry) => (
          <EntryCard
            key={entry.at}
            entry={entry}
            item={item}
            onRevertValue={(change) => revert(entry, change)}
            onRevertMove={() => moveBack(entry)}
          />
        ))}
        {entries.length <= most && (
          <Text small quiet paddingHorizontal={SPACE.inset}>
            {dotted(showMoment(item.createdAt), 'Added')}
          </Text>
        )}
      </Column>
      <Footer
        collectionId={collectionId}
        itemId={itemId}
        onEarlier={entries.length > most ? () => setMost(most + PAGE_SIZE) : undefined}
      />
    </ScrollBody>
  );
}

export function HistoryView({ itemId }: { itemId: string }): ReactNode {
  const query = useItemHistory(itemId);
  const history = query.data;
  return (
    <Screen title="History">
      {!history ? (
        <Pending query={query} />
      ) : history.entries.length ? (
        <Entries {...history} />
      ) : (
        <EmptyState
          icon="time"
          title="No changes yet"
          help={`When a value of ${history.title} changes, the old one is kept here, and can be put back.`}
        />
      )}
    </Screen>
  );
}
