import { useState, type ReactNode } from 'react';

import {
  directionWords,
  sortLevels,
  sortablesOf,
  startingDirection,
  type SortLevel,
} from '@/catalog/sorting';
import type { Direction } from '@/catalog/types';
import { Sheet, attempt } from '@/components/overlay';
import { Button, Column, ListRow, RadioRow, Row, Text } from '@/components/themed';
import { useChooseView, useTemplate } from '@/hooks/useCollections';

const DIRECTIONS = [
  ['asc', 'Ascending'],
  ['desc', 'Descending'],
] as const;

export function SortSheet({
  collectionId,
  onClose,
}: {
  collectionId: string;
  onClose(): void;
}): ReactNode {
  const { data: template } = useTemplate(collectionId);
  const chooseView = useChooseView(collectionId);
  const [isSecond, setIsSecond] = useState(false);
  // A direction picked in this sheet holds for the next field too.
  const [pickedDirection, setPickedDirection] = useState<Direction>();
  if (!template) return null;

  const [first, second] = sortLevels(template);
  const level = isSecond ? second : first;
  const apply = (id: string, direction: Direction) =>
    attempt('Could not keep the sort', () =>
      chooseView(
        isSecond
          ? { thenFieldId: id, thenDir: direction }
          : { sortFieldId: id, sortDir: direction },
      ),
    );

  const tab = (label: string, forSecond: boolean, shown: SortLevel | undefined) => (
    <Column flex={1} gap={2}>
      <Button
        label={label}
        tone={forSecond === isSecond ? 'action' : 'neutral'}
        aria-expanded={forSecond === isSecond}
        onPress={() => {
          setIsSecond(forSecond);
          setPickedDirection(undefined);
        }}
      />
      <Text small quiet centered numberOfLines={1}>
        {shown?.name ?? 'Oldest item first'}
      </Text>
    </Column>
  );

  const header = (
    <>
      <Row alignItems="stretch">
        {tab('First by', false, first)}
        {tab('Then by', true, second)}
      </Row>
      {level && (
        <Row role="radiogroup" aria-label="Direction" alignItems="stretch">
          {DIRECTIONS.map(([direction, label]) => (
            <ListRow
              key={direction}
              role="radio"
              label={label}
              help={directionWords({ ...level, direction })}
              aria-checked={direction === level.direction}
              tone={direction === level.direction ? 'confirm' : 'neutral'}
              style={{ flex: 1 }}
              onPress={() => {
                setPickedDirection(direction);
                apply(level.id, direction);
              }}
            />
          ))}
        </Row>
      )}
    </>
  );

  return (
    <Sheet title="Sort" header={header} onClose={onClose}>
      <Column role="radiogroup" aria-label="Field">
        {sortablesOf(template.fields)
          .filter(({ id }) => !isSecond || id !== first.id)
          .map((sortable) => (
            <RadioRow
              key={sortable.id}
              label={sortable.name}
              icon={sortable.icon}
              selected={sortable.id === level?.id}
              onPress={() =>
                sortable.id !== level?.id &&
                apply(sortable.id, pickedDirection ?? startingDirection(sortable))
              }
            />
          ))}
      </Column>
      <Text small quiet>
        Items without a value come last in both directions.
      </Text>
    </Sheet>
  );
}
