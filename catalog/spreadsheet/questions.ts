// What only the collector can settle. Nothing is imported while one of these is open.
import { isEqual, sumBy } from 'es-toolkit';

import { counted } from '@/utils/words';

import { ROLE_RULES } from '../template/roles';
import { cellText } from './cells';
import { withChoice, withDestination, type ColumnPlan } from './columns';
import { meaningOf } from './meanings';
import type { ImportPlan, PlanChoices } from './plan';
import type { StatusChanges } from './statusChanges';

type Answers = Pick<PlanChoices<unknown>, 'columns' | 'isSame' | 'moves'>;

export interface Answer {
  label: string;
  isChosen: boolean;
  change(choices: Answers): Partial<Answers>;
}

export interface PreviewQuestion {
  title: string;
  help: string;
  answers: Answer[];
  isSettled: boolean;
}

const SAMPLES = 2;

const asking = (title: string, help: string, answers: Answer[]): PreviewQuestion => ({
  title,
  help,
  answers,
  isSettled: answers.some(({ isChosen }) => isChosen),
});

function aboutReading({ column, question }: ColumnPlan, { columns }: Answers) {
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
function aboutRole(role: 'paid' | 'value', plans: ColumnPlan[], { columns }: Answers) {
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
  choices: Answers,
): PreviewQuestion[] {
  return [
    ...columns.flatMap((plan) => aboutReading(plan, choices)),
    ...(['paid', 'value'] as const).flatMap((role) => aboutRole(role, columns, choices)),
  ];
}

export function nearQuestion(
  parts: ImportPlan<unknown>[],
  { isSame }: Answers,
): PreviewQuestion | undefined {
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
  parts: { statusChanges?: StatusChanges }[],
  { moves }: Answers,
): PreviewQuestion | undefined {
  const count = sumBy(parts, ({ statusChanges }) => statusChanges?.changes.length ?? 0);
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

/** The first part is the main collection's. An answer can raise a question, so ask again after each. */
export function nextQuestion(
  parts: (ImportPlan<unknown> & { statusChanges?: StatusChanges })[],
  choices: Answers,
): PreviewQuestion | undefined {
  return [
    ...columnQuestions(parts[0]!, choices),
    nearQuestion(parts, choices),
    moveQuestion(parts, choices),
  ].find((question) => question && !question.isSettled);
}
