import type { ReactNode } from 'react';

import { withChoice } from '@/catalog/spreadsheet/columns';
import { Section } from '@/components/Section';
import { SwitchRow, Text } from '@/components/themed';
import { thousands } from '@/utils/words';

import type { PartProps } from './parts';

/** Offers a collection for each status that a column names. */
export function Statuses({ preview, choices, choose }: PartProps): ReactNode {
  const plan = preview.main.columns.find(({ column }) => column === preview.status);
  if (!plan) return null;
  const isOn = plan.destination.kind === 'status';
  return (
    <Section title={plan.column.name}>
      <SwitchRow
        label="A collection for each status"
        paddingHorizontal={0}
        isOn={isOn}
        onChange={(divides) => {
          const destination = divides ? undefined : plan.proposed;
          choose({ columns: withChoice(choices.columns, plan.column, { destination }) });
        }}
      />
      {isOn &&
        preview.parts.map(({ target: { template, isNew }, writes }) => (
          <Text key={template.collection.kind} small>
            {`${thousands(writes.length)} to ${isNew ? 'a new collection, ' : ''}“${template.collection.name}”`}
          </Text>
        ))}
    </Section>
  );
}
