import type { ReactNode } from 'react';

import { displayValue } from '@/catalog/fields';
import { titleOf } from '@/catalog/item/items';
import { ItemFace } from '@/components/media/ItemFace';
import { Section } from '@/components/Section';
import { Column, Row, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import type { Preview } from '@/services/importing/openImport';
import { counted, oneLine } from '@/utils/words';

const SHOWN = 3;
const FACE = 52;

export function FirstRows({ preview }: { preview: Preview }): ReactNode {
  const { writes, fields } = preview.main;
  if (!writes.length) return null;
  return (
    <Section title="First items">
      {writes.slice(0, SHOWN).map(({ number, values, pictures }) => {
        const details = fields
          .filter(({ id, role }) => role !== 'title' && values[id] !== undefined)
          .map(
            (field) => `${field.name}: ${displayValue(field, values[field.id], deviceLocale())}`,
          );
        const photos = pictures.map(({ files }) => counted(files.length, 'new photo'));
        return (
          <Row key={number} testID="import-row" gap={SPACE.inset} alignItems="flex-start">
            <ItemFace values={values} fields={fields} size={FACE} />
            <Column flex={1}>
              <Text bold numberOfLines={2}>
                {oneLine(titleOf(values, { fields }))}
              </Text>
              <Text small quiet numberOfLines={4}>
                {[...photos, ...details].map(oneLine).join(' · ')}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Section>
  );
}
