// The table slides sideways as a whole, and its first column and headings are moved back as far.
import { sumBy } from 'es-toolkit';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  Animated,
  PixelRatio,
  Platform,
  StyleSheet,
  View,
  type ScrollViewInstance,
  type ViewStyle,
} from 'react-native';

import { displayValue } from '@/catalog/fields';
import { titleOf } from '@/catalog/item/items';
import { chosenLevels, sortedBy, withDirection, withFieldAt } from '@/catalog/order/sortChoices';
import { directionWords, sortLevels, sortedValue } from '@/catalog/order/sorting';
import type { FieldDef, Item, Template } from '@/catalog/types';
import { tableColumns } from '@/catalog/order/views';
import { Tick } from '@/components/items/Tick';
import { Icon, Row, Text, Touchable, usePalette } from '@/components/themed';
import { SPACE, TOUCH } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { useRow } from '@/hooks/useListing';
import { useChooseView, useView, useViewChoice } from '@/hooks/useView';
import type { ItemQuery } from '@/services/finding/browsing';
import { oneLine } from '@/utils/words';

import { ItemTouchable, useIsTicked } from './ItemTouchable';
import { ARROWS } from './SortLevels';
import {
  ANYWHERE_ACROSS,
  columnsOf,
  layOutColumns,
  offsetShowing,
  type TableColumn,
} from './tableLayout';
import type { CellProps } from './useCell';

const TableContext = createContext<{ columns: TableColumn[]; slid: Animated.Value } | null>(null);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', borderBottomWidth: 1 },
  cell: { alignSelf: 'center', paddingLeft: SPACE.inset, paddingRight: SPACE.hair },
  fixed: { zIndex: 1 },
  first: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingLeft: SPACE.inset,
    paddingRight: SPACE.hair,
    borderRightWidth: 1,
  },
  shrinking: { flexShrink: 1 },
});

/** Stays where it is while the table slides under it. */
export function Fixed({
  width,
  style,
  children,
}: {
  width: number;
  style?: ViewStyle;
  children: ReactNode;
}): ReactNode {
  const { slid } = useContext(TableContext)!;
  return (
    <Animated.View style={[styles.fixed, style, { width, transform: [{ translateX: slid }] }]}>
      {children}
    </Animated.View>
  );
}

function ColumnHeading({
  template,
  column,
}: {
  template: Template;
  column: TableColumn;
}): ReactNode {
  const { collection, fields } = template;
  const view = useView(collection.id);
  const chooseView = useChooseView(collection.id);
  const { input } = usePalette();
  const levels = chosenLevels(fields, view.sort);
  const direction = column.id === levels[0].id ? levels[0].direction : undefined;
  const next = () =>
    direction
      ? withDirection(levels, column.id, direction === 'asc' ? 'desc' : 'asc')
      : withFieldAt(levels, 0, column, fields);
  return (
    <Touchable
      aria-label={`${column.name} column${direction ? `, ${directionWords(levels[0])}` : ''}`}
      accessibilityHint="Sorts by this column"
      fill={input}
      row
      flexGrow={1}
      width={column.width}
      gap={SPACE.hair}
      paddingLeft={SPACE.inset}
      paddingRight={SPACE.hair}
      pressRetentionOffset={ANYWHERE_ACROSS}
      onPress={() => chooseView(sortedBy(next(), view, fields))}
    >
      <Text small bold numberOfLines={2} flexShrink={1}>
        {column.name}
      </Text>
      {direction && <Icon name={ARROWS[direction]} size={14} />}
    </Touchable>
  );
}

/** `room` is the width of the screen's body. The children are the list of rows. */
export function Table({
  query: {
    template,
    order: { sort },
  },
  room,
  isEmpty,
  children,
}: {
  query: ItemQuery;
  room: number;
  isEmpty: boolean;
  children: ReactNode;
}): ReactNode {
  const { collection, fields } = template;
  const tableFieldIds = useViewChoice(collection.id, 'tableFieldIds');
  const scroller = useRef<ScrollViewInstance>(null);
  const [slid] = useState(() => new Animated.Value(0));
  const offset = useRef(0);
  const table = useMemo(() => {
    const shown = columnsOf(fields, tableColumns(fields, { tableFieldIds }), sort);
    return { columns: layOutColumns(shown, room, PixelRatio.getFontScale()), slid };
  }, [fields, tableFieldIds, sort, room, slid]);
  const [fixed, ...sliding] = table.columns;

  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: slid } } }], {
        useNativeDriver: Platform.OS !== 'web',
      }),
    [slid],
  );
  useEffect(() => {
    const listener = slid.addListener(({ value }) => void (offset.current = value));
    return () => slid.removeListener(listener);
  }, [slid]);
  useEffect(() => {
    const [{ id }] = sortLevels(fields, sort);
    const sorted = table.columns.find((column) => column.id === id);
    if (!sorted || !fixed) return;
    const x = offsetShowing(sorted, fixed, room, offset.current);
    scroller.current?.scrollTo({ x, animated: false });
  }, [table, fixed, room, fields, sort]);

  return (
    <TableContext value={table}>
      <Animated.ScrollView
        ref={scroller}
        testID="table"
        horizontal
        bounces={false}
        scrollEventThrottle={1}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
      >
        <View
          style={{
            width: Math.max(
              room,
              sumBy(table.columns, ({ width }) => width),
            ),
          }}
        >
          {!isEmpty && (
            <Row gap={0} alignItems="stretch" minHeight={TOUCH}>
              {fixed && (
                <Fixed width={fixed.width}>
                  <ColumnHeading template={template} column={fixed} />
                </Fixed>
              )}
              {sliding.map((column) => (
                <ColumnHeading key={column.id} template={template} column={column} />
              ))}
            </Row>
          )}
          {children}
        </View>
      </Animated.ScrollView>
    </TableContext>
  );
}

function valueIn(column: TableColumn, item: Item, fields: FieldDef[]): string {
  const field = fields.find(({ id }) => id === column.id);
  if (field) return displayValue(field, item.values[field.id], deviceLocale());
  return sortedValue(column, item, deviceLocale());
}

export function TableCell(cell: CellProps): ReactNode {
  const { template } = cell.listing.query;
  const [fixed, ...sliding] = useContext(TableContext)!.columns;
  const row = useRow(cell.listing, cell.index);
  const isTicked = useIsTicked(row);
  const { line, canvas, confirm } = usePalette();

  function text(column: TableColumn, style: ViewStyle): ReactNode {
    if (!row) return null;
    const isTitle = column.field?.role === 'title';
    const shown = isTitle ? titleOf(row.values, template) : valueIn(column, row, template.fields);
    return (
      <Text
        key={column.id}
        small
        bold={isTitle}
        quiet={!shown}
        testID={isTitle ? 'item-title' : undefined}
        numberOfLines={2}
        style={style}
      >
        {oneLine(shown) || '–'}
      </Text>
    );
  }

  const cover = { backgroundColor: isTicked ? confirm : canvas, borderColor: line };
  return (
    <ItemTouchable
      item={row}
      isTicked={isTicked}
      fades
      style={{ ...styles.line, borderColor: line }}
    >
      {fixed && (
        <Fixed width={fixed.width} style={{ ...styles.first, ...cover }}>
          <Tick isOn={isTicked} />
          {text(fixed, styles.shrinking)}
          {row && cell.listing.owned?.[row.seq] === 1 && (
            <View role="img" aria-label="Owned">
              <Icon name="checkmark-circle" size={16} color="on" />
            </View>
          )}
        </Fixed>
      )}
      {sliding.map((column) => text(column, { ...styles.cell, width: column.width }))}
    </ItemTouchable>
  );
}
