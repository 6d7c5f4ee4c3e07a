// Rows that reorder by dragging their handle. Tapping the handle offers the same moves.
import { type ReactNode } from 'react';
import type { AnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { SPACE } from '@/constants/theme';
import { moved } from '@/utils/lists';

import { showMenu } from './overlay';
import { Column, IconButton, Row } from './themed';
import { useDragging } from './useDragging';

interface ReorderListProps<T> {
  rows: T[];
  keyOf(row: T): string;
  nameOf(row: T, index: number): string;
  renderRow(row: T, index: number): ReactNode;
  onReorder(rows: T[]): void;
  /** Scrolls along when a row is dragged to its edge. */
  scroller?: AnimatedRef<Animated.ScrollView>;
}

export function ReorderList<T>({
  rows,
  keyOf,
  nameOf,
  renderRow,
  onReorder,
  scroller,
}: ReorderListProps<T>): ReactNode {
  const dragging = useDragging();
  if (!rows.length) return null;

  const movesFrom = (index: number) =>
    [
      { label: 'Move up', icon: 'arrow-up' as const, to: index - 1 },
      { label: 'Move down', icon: 'arrow-down' as const, to: index + 1 },
    ]
      .filter(({ to }) => to >= 0 && to < rows.length)
      .map(({ to, ...entry }) => ({ ...entry, value: () => onReorder(moved(rows, index, to)) }));

  return (
    <Sortable.Grid
      data={rows}
      keyExtractor={keyOf}
      columns={1}
      rowGap={SPACE.tight}
      customHandle
      dragActivationDelay={120}
      activeItemScale={1.02}
      overDrag="vertical"
      itemEntering={null}
      itemExiting={null}
      scrollableRef={scroller}
      onDragStart={dragging.lift}
      onOrderChange={dragging.noteMovement}
      onDragEnd={({ data, fromIndex, toIndex }) => {
        dragging.drop(fromIndex !== toIndex);
        if (fromIndex !== toIndex) onReorder(data);
      }}
      renderItem={({ item, index }) => (
        <Row gap={0}>
          <Sortable.Handle>
            <IconButton
              label={`Move ${nameOf(item, index)}`}
              icon="reorder-two"
              disabled={rows.length < 2}
              accessibilityActions={movesFrom(index).map(({ label }) => ({ name: label, label }))}
              onAccessibilityAction={({ nativeEvent }) =>
                movesFrom(index)
                  .find(({ label }) => label === nativeEvent.actionName)
                  ?.value()
              }
              onPress={dragging.unlessDragged(() =>
                showMenu(nameOf(item, index), movesFrom(index)),
              )}
            />
          </Sortable.Handle>
          <Column flex={1}>{renderRow(item, index)}</Column>
        </Row>
      )}
    />
  );
}
