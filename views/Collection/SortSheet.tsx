import { memo, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';

import {
  directionWords,
  sortLevels,
  sortablesOf,
  startingDirection,
  type SortLevel,
  type Sortable,
} from '@/catalog/sorting';
import type { Direction, Template } from '@/catalog/types';
import { Sheet } from '@/components/overlay';
import { Button, Column, ListRow, RadioRow, Row, Text } from '@/components/themed';
import { useTemplate } from '@/hooks/useCatalog';
import { useChooseView, useView } from '@/hooks/useView';

const DIRECTIONS = [
  ['asc', 'Ascending'],
  ['desc', 'Descending'],
] as const;

/** A choice redraws two of these rows, however many fields there are. */
const FieldChoice = memo(function FieldChoice({
  sortable,
  selected,
  onPick,
}: {
  sortable: Sortable;
  selected: boolean;
  onPick(sortable: Sortable): void;
}): ReactNode {
  return (
    <RadioRow
      label={sortable.name}
      icon={sortable.icon}
      selected={selected}
      onPress={() => !selected && onPick(sortable)}
    />
  );
});

function SortChoices({ template, onClose }: { template: Template; onClose(): void }): ReactNode {
  const chooseView = useChooseView(template.collection.id);
  const [isSecond, setIsSecond] = useState(false);
  // A direction picked in this sheet holds for the next field too.
  const pickedDirection = useRef<Direction>(undefined);
  const sortables = useMemo(() => sortablesOf(template.fields), [template.fields]);

  const { sort } = useView(template.collection.id);
  const [first, second] = sortLevels(template.fields, sort);
  const level = isSecond ? second : first;
  const apply = useCallback(
    (id: string, direction: Direction) =>
      chooseView({
        sort: isSecond
          ? [
              { id: first.id, direction: first.direction },
              { id, direction },
            ]
          : [{ id, direction }, ...sort.slice(1)],
      }),
    [chooseView, isSecond, first.id, first.direction, sort],
  );
  const pick = useCallback(
    (sortable: Sortable) =>
      apply(sortable.id, pickedDirection.current ?? startingDirection(sortable)),
    [apply],
  );

  const tab = (label: string, forSecond: boolean, shown: SortLevel | undefined) => (
    <Column flex={1} gap={2}>
      <Button
        label={label}
        tone={forSecond === isSecond ? 'action' : 'neutral'}
        aria-expanded={forSecond === isSecond}
        onPress={() => {
          setIsSecond(forSecond);
          pickedDirection.current = undefined;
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
                pickedDirection.current = direction;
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
        {sortables
          .filter(({ id }) => !isSecond || id !== first.id)
          .map((sortable) => (
            <FieldChoice
              key={sortable.id}
              sortable={sortable}
              selected={sortable.id === level?.id}
              onPick={pick}
            />
          ))}
      </Column>
      <Text small quiet>
        Items without a value come last in both directions.
      </Text>
    </Sheet>
  );
}

export function SortSheet({
  collectionId,
  onClose,
}: {
  collectionId: string;
  onClose(): void;
}): ReactNode {
  const { data: template } = useTemplate(collectionId);
  return template && <SortChoices template={template} onClose={onClose} />;
}
