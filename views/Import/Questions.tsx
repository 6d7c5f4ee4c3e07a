// What only the collector can settle.
import type { ReactNode } from 'react';

import { withChoice, type ColumnPlan } from '@/catalog/spreadsheet/columns';
import { columnQuestions, type PreviewQuestion } from '@/catalog/spreadsheet/questions';
import { CheckChips } from '@/components/CheckChips';
import { RadioChips } from '@/components/RadioChips';
import { Section } from '@/components/Section';
import { LIMITS } from '@/constants/limits';

import type { PartProps } from './parts';

export function Question({
  question: { title, help, answers },
  choices,
  choose,
  children,
}: PartProps & { question: PreviewQuestion; children?: ReactNode }): ReactNode {
  return (
    <Section title={title} help={help}>
      <RadioChips
        label={title}
        options={answers}
        nameOf={({ label }) => label}
        selected={answers.find(({ isChosen }) => isChosen)}
        onChange={({ change }) => choose(change(choices))}
      />
      {children}
    </Section>
  );
}

export function ColumnQuestions(props: PartProps): ReactNode {
  return columnQuestions(props.preview.main, props.choices).map((question) => (
    <Question key={question.title} question={question} {...props} />
  ));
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
