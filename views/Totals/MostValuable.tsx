import type { ReactNode } from 'react';

import { displayValue } from '@/catalog/fields';
import { filesWithId, leadingMediaId, subtitleOf, titleOf } from '@/catalog/item/items';
import type { FieldDef } from '@/catalog/types';
import { ItemFace } from '@/components/media/ItemFace';
import { useAppNavigation } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Column, Text, Touchable } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import type { ItemRow } from '@/services/finding/browsing';

interface MostValuableProps {
  /** What ranks them. */
  field: FieldDef;
  rows: ItemRow[];
  fields: FieldDef[];
}

export function MostValuable({ field, rows, fields }: MostValuableProps): ReactNode {
  const [navigation, locale] = [useAppNavigation(), deviceLocale()];
  return (
    <Section
      flush
      title={field.role === 'soldFor' ? 'Best sales' : 'Most valuable'}
      help={`${field.name} of one copy`}
    >
      {rows.map(({ id, collectionId, values, files }) => {
        const title = titleOf(values, { fields });
        const facts = subtitleOf(values, fields, locale);
        const amount = displayValue(field, values[field.id], locale);
        return (
          <Touchable
            key={id}
            aria-label={[title, facts, amount].filter(Boolean).join(', ')}
            onPress={() => navigation.navigate('ItemDetail', { collectionId, itemId: id })}
            row
            gap={SPACE.gap}
            paddingHorizontal={SPACE.gap}
            paddingVertical={SPACE.tight}
            borderRadius={RADIUS.chip}
          >
            <ItemFace
              values={values}
              fields={fields}
              file={filesWithId(leadingMediaId(values, fields), files).thumbUri}
              size={64}
            />
            <Column flex={1}>
              <Text bold numberOfLines={2}>
                {title}
              </Text>
              <Text small quiet numberOfLines={1}>
                {facts}
              </Text>
            </Column>
            <Text>{amount}</Text>
          </Touchable>
        );
      })}
    </Section>
  );
}
