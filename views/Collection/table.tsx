import { sumBy } from 'es-toolkit';
import { memo, type ReactNode } from 'react';

import { displayValue, rulesOf } from '@/catalog/fields';
import { titleOf } from '@/catalog/items';
import { directionWords, sortLevels } from '@/catalog/sorting';
import { tableColumns } from '@/catalog/templates';
import type { FieldDef, Template } from '@/catalog/types';
import { attempt } from '@/components/overlay';
import { Icon, Row, Text, Touchable, usePalette } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/locale';
import { useChooseView } from '@/hooks/useCollections';
import { useRow } from '@/hooks/useListing';

import { ItemTouchable, oneLine, type CellProps } from './cells';

const widthOf = (field: FieldDef) => (rulesOf(field).filter === 'text' ? 170 : 130);
const boxOf = (field: FieldDef) => ({
  width: widthOf(field),
  flexGrow: 1,
  paddingHorizontal: SPACE.inset,
});

export function tableWidth(columns: FieldDef[]): number {
  return sumBy(columns, widthOf);
}

export function TableHeading({ template }: { template: Template }): ReactNode {
  const chooseView = useChooseView(template.collection.id);
  const [sort] = sortLevels(template);
  return (
    <Row gap={0} backgroundColor="input" alignItems="stretch">
      {tableColumns(template).map((field) => {
        const direction = field.id === sort.id ? sort.direction : undefined;
        return (
          <Touchable
            key={field.id}
            aria-label={
              direction ? `${field.name} column, ${directionWords(sort)}` : `${field.name} column`
            }
            accessibilityHint="Sorts by this column"
            style={{ ...boxOf(field), flexDirection: 'row', alignItems: 'center', gap: SPACE.hair }}
            onPress={() =>
              attempt('Could not keep the sort', () =>
                chooseView({
                  sortFieldId: field.id,
                  sortDir: direction === 'asc' ? 'desc' : 'asc',
                }),
              )
            }
          >
            <Text small bold numberOfLines={2} flexShrink={1}>
              {field.name}
            </Text>
            {direction && <Icon name={direction === 'asc' ? 'arrow-up' : 'arrow-down'} size={14} />}
          </Touchable>
        );
      })}
    </Row>
  );
}

export const TableCell = memo(function TableCell({
  template,
  listing,
  index,
}: CellProps): ReactNode {
  const row = useRow(listing, index);
  const { line } = usePalette();
  const columns = tableColumns(template);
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
      {row && !columns.length && (
        <Text paddingHorizontal={SPACE.inset}>{titleOf(row.values, template)}</Text>
      )}
      {row &&
        columns.map((field) => {
          const isTitle = field.id === template.collection.titleFieldId;
          const shown = isTitle
            ? titleOf(row.values, template)
            : displayValue(field, row.values[field.id], deviceLocale());
          return (
            <Text
              key={field.id}
              small
              bold={isTitle}
              quiet={!shown}
              testID={isTitle ? 'item-title' : undefined}
              numberOfLines={2}
              {...boxOf(field)}
            >
              {oneLine(shown) || '–'}
            </Text>
          );
        })}
    </ItemTouchable>
  );
});
