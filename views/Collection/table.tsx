import { sumBy } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';

import { displayValue, rulesOf } from '@/catalog/fields';
import { titleOf } from '@/catalog/items';
import {
  directionWords,
  sortLevels,
  sortablesOf,
  sortedValue,
  type Sortable,
} from '@/catalog/sorting';
import { tableColumns, type View } from '@/catalog/views';
import type { Item, Template } from '@/catalog/types';
import { Icon, Row, Text, Touchable, usePalette } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/locale';
import { useChooseView, useView } from '@/hooks/useView';
import { useRow } from '@/hooks/useListing';

import { CellText } from './CellText';
import { ItemTouchable, oneLine, type CellProps } from './cells';

const widthOf = ({ field }: Sortable) =>
  (field && rulesOf(field).filter === 'text' ? 150 : 115) * PixelRatio.getFontScale();
const boxOf = (column: Sortable) => ({
  width: widthOf(column),
  flexGrow: 1,
  paddingLeft: SPACE.inset,
  paddingRight: SPACE.hair,
});

/** The chosen columns, and after them the one that the rows are sorted by. */
function columnsOf(template: Template, view: View): Sortable[] {
  const chosen = sortablesOf(tableColumns(template.fields, view)).filter(({ field }) => field);
  const [sort] = sortLevels(template.fields, view.sort);
  return chosen.some(({ id }) => id === sort.id) ? chosen : [...chosen, sort];
}

function textOf(column: Sortable, item: Item, template: Template): string {
  if (column.field?.role === 'title') return titleOf(item.values, template);
  const locale = deviceLocale();
  return column.field
    ? displayValue(column.field, item.values[column.id], locale)
    : sortedValue(column, item, locale);
}

export function tableWidth(template: Template, view: View): number {
  return sumBy(columnsOf(template, view), widthOf);
}

export function TableHeading({ template }: { template: Template }): ReactNode {
  const view = useView(template.collection.id);
  const chooseView = useChooseView(template.collection.id);
  const [sort] = sortLevels(template.fields, view.sort);
  return (
    <Row gap={0} backgroundColor="input" alignItems="stretch">
      {columnsOf(template, view).map((column) => {
        const direction = column.id === sort.id ? sort.direction : undefined;
        return (
          <Touchable
            key={column.id}
            aria-label={
              direction ? `${column.name} column, ${directionWords(sort)}` : `${column.name} column`
            }
            accessibilityHint="Sorts by this column"
            style={{
              ...boxOf(column),
              flexDirection: 'row',
              alignItems: 'center',
              gap: SPACE.hair,
            }}
            onPress={() =>
              chooseView({
                sort: [
                  { id: column.id, direction: direction === 'asc' ? 'desc' : 'asc' },
                  ...view.sort.slice(1),
                ],
              })
            }
          >
            <Text small bold numberOfLines={2} flexShrink={1}>
              {column.name}
            </Text>
            {direction && <Icon name={direction === 'asc' ? 'arrow-up' : 'arrow-down'} size={14} />}
          </Touchable>
        );
      })}
    </Row>
  );
}

export const TableCell = memo(function TableCell({ listing, index }: CellProps): ReactNode {
  const { template } = listing.query;
  const view = useView(template.collection.id);
  const row = useRow(listing, index);
  const { line } = usePalette();
  return (
    <ItemTouchable
      row={row}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        borderBottomWidth: 1,
        borderColor: line,
      }}
    >
      {row &&
        columnsOf(template, view).map((column) => {
          const isTitle = column.field?.role === 'title';
          const shown = oneLine(textOf(column, row, template));
          return (
            <CellText
              key={column.id}
              small
              bold={isTitle}
              quiet={!shown}
              testID={isTitle ? 'item-title' : undefined}
              numberOfLines={2}
              style={boxOf(column)}
            >
              {shown || '–'}
            </CellText>
          );
        })}
    </ItemTouchable>
  );
});
