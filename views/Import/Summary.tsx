// The first new items as the list will show them, and the figures to hold against the sheet.
import type { ReactNode } from 'react';

import { KIND_LABELS } from '@/catalog/collection/kinds';
import { withChoice } from '@/catalog/spreadsheet/columns';
import { movedRows } from '@/catalog/spreadsheet/statusChanges';
import type { Sums } from '@/catalog/spreadsheet/sums';
import type { FieldDef } from '@/catalog/types';
import { displayValue } from '@/catalog/fields';
import { ItemSummary } from '@/components/items/ItemSummary';
import { Section } from '@/components/Section';
import { Column, SwitchRow, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { usePictureAddress } from '@/hooks/useImport';
import type { Part } from '@/services/importing/openImport';
import { counted, dotted } from '@/utils/words';

import type { PartProps } from './parts';

const SHOWN = 3;

function describe({ items, copies, money }: Sums): string {
  return dotted(
    counted(items, 'item'),
    copies !== items && counted(copies, 'copy', 'copies'),
    // Spaces that do not break keep an amount beside its name.
    ...money.map(({ field, sum }) =>
      `${field.name} ${displayValue(field, sum, deviceLocale())}`.replaceAll(' ', '\u00a0'),
    ),
  );
}

function FirstItem({
  write,
  fields,
}: {
  write: Part['writes'][number];
  fields: FieldDef[];
}): ReactNode {
  const uri = usePictureAddress(write.pictures[0]?.files[0]);
  return <ItemSummary testID="import-row" values={write.values} fields={fields} uri={uri} />;
}

export function Summary({ preview, choices, choose }: PartProps): ReactNode {
  const { main, parts, status, table } = preview;
  if (!table.rows.length) return null;
  const plan = main.columns.find(({ column }) => column === status);
  // An item that is updated or moved has photos and notes that its row does not show.
  const moved = movedRows(preview);
  const isNewItem = ({ seq, number }: Part['writes'][number]) => !seq && !moved.has(number);
  const first = parts
    .flatMap(({ writes, fields }) =>
      writes
        .filter(isNewItem)
        .slice(0, SHOWN)
        .map((write) => ({ write, fields })),
    )
    .slice(0, SHOWN);
  return (
    <Section title="In the file">
      {parts.map(({ target: { template, isNew }, sums }) => (
        <Column key={template.collection.kind} testID="import-sums">
          {parts.length > 1 && (
            <Text small quiet>
              {main.target.isNew
                ? KIND_LABELS[template.collection.kind]
                : `${template.collection.name}${isNew ? ' (new)' : ''}`}
            </Text>
          )}
          <Text>{describe(sums)}</Text>
        </Column>
      ))}
      {plan && (
        <SwitchRow
          label="A collection for each status"
          help={`By the column ${plan.column.name}`}
          paddingHorizontal={0}
          isOn={plan.destination.kind === 'status'}
          onChange={(divides) => {
            const destination = divides ? undefined : plan.proposed;
            choose({ columns: withChoice(choices.columns, plan.column, { destination }) });
          }}
        />
      )}
      {first.length > 0 && (
        <Column marginHorizontal={-SPACE.inset}>
          {first.map((item) => (
            <FirstItem key={item.write.number} {...item} />
          ))}
        </Column>
      )}
    </Section>
  );
}
