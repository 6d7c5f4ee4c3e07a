// The table slides sideways as a whole, and its first column and headings are moved back as far.
import { sumBy } from 'es-toolkit';
import {
  createContext,
  memo,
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
import { directionWords, sortLevels } from '@/catalog/order/sorting';
import type { Template } from '@/catalog/types';
import { tableColumns } from '@/catalog/order/views';
import { Icon, Row, Text, Touchable, usePalette } from '@/components/themed';
import { SPACE, TOUCH } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { useRow } from '@/hooks/useListing';
import { useChooseView, useView } from '@/hooks/useView';
import { oneLine } from '@/utils/words';

import { CellText } from '@/components/items/CellText';
import { ItemTouchable, useIsTicked, type CellProps } from './ItemTouchable';
import { ARROWS } from './SortLevels';
import { ANYWHERE_ACROSS, layOutColumns, offsetShowing, type TableColumn } from './tableLayout';
import { Tick } from '@/components/items/Tick';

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
  template,
  room,
  children,
}: {
  template: Template;
  room: number;
  children: ReactNode;
}): ReactNode {
  const view = useView(template.collection.id);
  const scroller = useRef<ScrollViewInstance>(null);
  const [slid] = useState(() => new Animated.Value(0));
  const offset = useRef(0);
  const table = useMemo(() => {
    const shown = tableColumns(template.fields, view);
    return { columns: layOutColumns(shown, room, PixelRatio.getFontScale()), slid };
  }, [template.fields, view, room, slid]);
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
    const [{ id }] = sortLevels(template.fields, view.sort);
    const sorted = table.columns.find((column) => column.id === id);
    if (!sorted || !fixed) return;
    const x = offsetShowing(sorted, fixed, room, offset.current);
    scroller.current?.scrollTo({ x, animated: false });
  }, [table, fixed, room, template.fields, view.sort]);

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
          {children}
        </View>
      </Animated.ScrollView>
    </TableContext>
  );
}

export const TableCell = memo(function TableCell(cell: CellProps): ReactNode {
  const { template } = cell.listing.query;
  const [fixed, ...sliding] = useContext(TableContext)!.columns;
  const row = useRow(cell.listing, cell.index);
  const isTicked = useIsTicked(cell);
  const { line, canvas, confirm } = usePalette();

  function text({ field }: TableColumn, style: ViewStyle): ReactNode {
    if (!row) return null;
    const isTitle = field.role === 'title';
    const shown = isTitle
      ? titleOf(row.values, template)
      : displayValue(field, row.values[field.id], deviceLocale());
    return (
      <CellText
        key={field.id}
        small
        bold={isTitle}
        quiet={!shown}
        testID={isTitle ? 'item-title' : undefined}
        numberOfLines={2}
        style={style}
      >
        {oneLine(shown) || '–'}
      </CellText>
    );
  }

  const cover = { backgroundColor: isTicked ? confirm : canvas, borderColor: line };
  return (
    <ItemTouchable
      cell={cell}
      item={row}
      isTicked={isTicked}
      fades
      style={{ ...styles.line, borderColor: line }}
    >
      {fixed && (
        <Fixed width={fixed.width} style={{ ...styles.first, ...cover }}>
          <Tick isOn={isTicked} />
          {text(fixed, styles.shrinking)}
        </Fixed>
      )}
      {sliding.map((column) => text(column, { ...styles.cell, width: column.width }))}
    </ItemTouchable>
  );
});
