import type { ReactNode } from 'react';

import { displayValue } from '@/catalog/fields';
import type { FieldDef } from '@/catalog/types';
import { ItemSummary } from '@/components/items/ItemSummary';
import { useAppNavigation } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Column } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import type { ItemRow } from '@/services/finding/browsing';

interface MostValuableProps {
  /** What ranks them. */
  field: FieldDef;
  rows: ItemRow[];
  fields: FieldDef[];
}

export function MostValuable({ field, rows, fields }: MostValuableProps): ReactNode {
  const navigation = useAppNavigation();
  const title = field.role === 'soldFor' ? 'Best sales' : 'Most valuable';
  return (
    <Section flush title={title} help={`${field.name}, for one copy`}>
      <Column marginHorizontal={-SPACE.hair} marginBottom={SPACE.hair}>
        {rows.map(({ id, collectionId, values, files }) => (
          <ItemSummary
            key={id}
            values={values}
            fields={fields}
            files={files}
            badge={{ label: displayValue(field, values[field.id], deviceLocale()), tint: null }}
            onPress={() => navigation.navigate('ItemDetail', { collectionId, itemId: id })}
          />
        ))}
      </Column>
    </Section>
  );
}
