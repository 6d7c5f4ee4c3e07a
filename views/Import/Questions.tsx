// What only the collector can settle.
import { isEqual } from 'es-toolkit';
import type { ReactNode } from 'react';

import { titleOf } from '@/catalog/item/items';
import { withChoice, type ColumnPlan } from '@/catalog/spreadsheet/columns';
import type { WhenOwned } from '@/catalog/spreadsheet/plan';
import type { Question } from '@/catalog/spreadsheet/styles';
import { CheckChips } from '@/components/CheckChips';
import { RadioChips } from '@/components/RadioChips';
import { Section } from '@/components/Section';
import { Column, RadioRow } from '@/components/themed';
import { LIMITS } from '@/constants/limits';
import { counted } from '@/utils/words';

import type { PartProps } from './parts';
import { RowList } from './RowList';

export const questionText = ({ column }: ColumnPlan, { cell }: Question): string =>
  `What is ${cell} in ${column.name}?`;

export function Readings({ preview, choices, choose }: PartProps): ReactNode {
  return preview.main.columns.map((plan) => {
    const { column, question } = plan;
    if (!question) return null;
    const title = questionText(plan, question);
    return (
      <Section key={column.index} title={title} help="The whole column is read the same way.">
        <RadioChips
          label={title}
          options={question.answers}
          nameOf={({ label }) => label}
          selected={question.answers.find(({ style }) =>
            isEqual(choices.columns[column.index]?.answer, style),
          )}
          onChange={({ style }) =>
            choose({ columns: withChoice(choices.columns, column, { answer: style }) })
          }
        />
      </Section>
    );
  });
}

const WHEN_OWNED: { value: WhenOwned; label: string; help: string }[] = [
  { value: 'skip', label: 'Skip them', help: 'Your items stay as they are' },
  { value: 'update', label: 'Update those items', help: 'An empty cell never erases a value' },
  { value: 'add', label: 'Add them again', help: 'As second copies' },
];

export function AlreadyOwned({ preview, choices, choose }: PartProps): ReactNode {
  const owned = preview.parts.flatMap((part) =>
    part.owned.map(({ row, values }) => ({ row, title: titleOf(values, part) })),
  );
  if (!owned.length) return null;
  const title = `${counted(owned.length, 'row is', 'rows are')} already owned`;
  return (
    <Section title={title}>
      <Column role="radiogroup" aria-label={title}>
        {WHEN_OWNED.map(({ value, ...row }) => (
          <RadioRow
            key={value}
            {...row}
            selected={choices.whenOwned === value}
            onPress={() => choose({ whenOwned: value })}
          />
        ))}
      </Column>
      <RowList entries={owned} lineOf={({ row, title }) => [row, title]} />
    </Section>
  );
}

export function ColumnsToKeep({ preview, choices, choose }: PartProps): ReactNode {
  if (!preview.main.isCrowded) return null;
  const plans = preview.main.columns.filter(({ proposed }) => proposed.kind !== 'skip');
  const isKept = ({ column, destination }: ColumnPlan) =>
    (choices.columns[column.index]?.destination ?? destination).kind !== 'skip';
  const keep = (names: string[]) => {
    const toggled = plans.find((plan) => isKept(plan) !== names.includes(plan.column.name));
    if (!toggled) return;
    const destination = isKept(toggled) ? ({ kind: 'skip' } as const) : toggled.proposed;
    choose({ columns: withChoice(choices.columns, toggled.column, { destination }) });
  };
  return (
    <Section
      title="Choose the columns to keep"
      help={`A collection holds up to ${LIMITS.fields} fields. With the ticked columns it has ${preview.main.fields.length}.`}
    >
      <CheckChips
        label="Columns to keep"
        options={plans.map(({ column }) => column.name)}
        selected={plans.filter(isKept).map(({ column }) => column.name)}
        onChange={keep}
      />
    </Section>
  );
}
