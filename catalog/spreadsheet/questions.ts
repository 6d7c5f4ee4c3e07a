// What only the collector can settle. Nothing is imported while one of these is open.
import { isEqual, sumBy } from 'es-toolkit';

import { ROLE_RULES } from '../template/roles';
import { counted } from '@/utils/words';

import type { Arrivals } from './arrivals';
import { cellText } from './cells';
import { withChoice, withDestination, type ColumnPlan } from './columns';
import { meaningOf } from './meanings';
import type { ImportPlan, PlanChoices } from './plan';

type Settled = Pick<PlanChoices<unknown>, 'columns' | 'isSame' | 'moves'>;

export interface Answer {
  label: string;
  isChosen: boolean;
  change(choices: Settled): Partial<Settled>;
}

export interface OpenQuestion {
  title: string;
  help: string;
  answers: Answer[];
  isSettled: boolean;
}

const SAMPLES = 2;

const asking = (title: string, help: string, answers: Answer[]): OpenQuestion => ({
  title,
  help,
  answers,
  isSettled: answers.some(({ isChosen }) => isChosen),
});

function aboutReading({ column, question }: ColumnPlan, { columns }: Settled) {
  if (!question) return [];
  const answers = question.answers.map(({ label, style }): Answer => ({
    label,
    isChosen: isEqual(columns[column.index]?.answer, style),
    change: (choices) => ({ columns: withChoice(choices.columns, column, { answer: style }) }),
  }));
  const title = `What is ${question.cell} in ${column.name}?`;
  return asking(title, 'The whole column is read the same way.', answers);
}

/** Of two columns called Price, one is the list price. */
function aboutRole(role: 'paid' | 'value', plans: ColumnPlan[], { columns }: Settled) {
  const meaning = ({ column }: ColumnPlan) => meaningOf(column.heading);
  const holder = plans.find(
    (plan) =>
      meaning(plan)?.usual.role === role &&
      (plan.proposed.kind === 'field' ||
        (plan.proposed.kind === 'new' && plan.proposed.role === role)),
  );
  const rivals = plans.filter(
    (plan) =>
      holder &&
      (plan === holder ||
        (meaning(plan) === meaning(holder) &&
          plan.proposed.kind === 'new' &&
          plan.proposed.type === 'number')),
  );
  if (!holder || rivals.length < 2) return [];
  const isSettled = rivals.some(({ column }) => columns[column.index]?.destination);
  const answers = rivals.map(({ column }): Answer => ({
    label: `${column.name}: ${column.distinct.slice(0, SAMPLES).map(cellText).join(' · ')}`,
    isChosen: isEqual(columns[column.index]?.destination, holder.proposed),
    change: (choices) => ({
      columns: withDestination(choices.columns, plans, column, holder.proposed),
    }),
  }));
  const title = role === 'paid' ? 'Which column is what you paid?' : 'Which column is the value?';
  return {
    ...asking(
      title,
      `Totals use it as ${ROLE_RULES[role].label}. The other stays a field.`,
      answers,
    ),
    isSettled,
  };
}

export function columnQuestions(
  { columns }: ImportPlan<unknown>,
  choices: Settled,
): OpenQuestion[] {
  return [
    ...columns.flatMap((plan) => aboutReading(plan, choices)),
    ...(['paid', 'value'] as const).flatMap((role) => aboutRole(role, columns, choices)),
  ];
}

export function nearQuestion(
  parts: ImportPlan<unknown>[],
  { isSame }: Settled,
): OpenQuestion | undefined {
  const rows = parts.flatMap(({ near }) => near.map(({ row }) => row));
  if (!rows.length) return undefined;
  const open = rows.filter((row) => !(row in isSame));
  const answers = [true, false].map((answer): Answer => ({
    label: answer ? 'Same figures' : 'New figures',
    isChosen: rows.every((row) => isSame[row] === answer),
    change: (choices) => ({
      isSame: {
        ...choices.isSame,
        ...Object.fromEntries((open.length ? open : rows).map((row) => [row, answer])),
      },
    }),
  }));
  const title = `${counted(rows.length, 'row looks like an item', 'rows look like items')} you have`;
  return { title, help: 'Say for all of them, or for each.', answers, isSettled: !open.length };
}

export function moveQuestion(
  parts: { arrivals?: Arrivals }[],
  { moves }: Settled,
): OpenQuestion | undefined {
  const count = sumBy(parts, ({ arrivals }) => arrivals?.items.length ?? 0);
  if (!count) return undefined;
  const answers = [true, false].map((answer): Answer => ({
    label: answer ? 'Move and update' : 'Keep both',
    isChosen: moves === answer,
    change: () => ({ moves: answer }),
  }));
  const title = `${counted(count, 'figure has', 'figures have')} a new status`;
  return asking(
    title,
    'A moved item keeps its photos and notes, and takes its row’s values.',
    answers,
  );
}
