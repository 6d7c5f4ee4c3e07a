// Reads each column for where it goes, and makes the fields that this needs.
import { mapValues } from 'es-toolkit';

import { LIMITS } from '@/constants/limits';

import { pairFields } from '../bulk/pairing';
import { rulesOf } from '../fields';
import { hasOptions, isDateField } from '../fields/traits';
import { freeName } from '../template/naming';
import { fieldWithRole, isSingleRole } from '../template/roles';
import { FIGURE_DEFAULT, type FieldSpec } from '../template/templates';
import type { FieldDef, Template } from '../types';
import { cellText } from './cells';
import type { Destination } from './matching';
import { meaningOf } from './meanings';
import { newFieldFor } from './newField';
import { withNewOptions } from './options';
import { readColumn, styleOf, type ColumnReading, type Context } from './readColumn';
import type { Question, Style } from './styles';
import type { Column } from './table';

/** What the collector has decided about one column. */
export interface ColumnChoice {
  destination?: Destination;
  answer?: Partial<Style>;
}

/** By the column's index. */
export type ColumnChoices = Record<number, ColumnChoice>;

export interface ColumnPlan extends ColumnChoice, Partial<ColumnReading> {
  column: Column;
  destination: Destination;
  /** Where it goes unless it is skipped or sent elsewhere. */
  proposed: Destination;
  field?: FieldDef;
  question?: Question;
}

/** The fields of the collection as the import will leave it. */
export class GrowingTemplate {
  readonly fields: FieldDef[];

  constructor(
    readonly before: Template,
    private readonly newId: () => string,
  ) {
    this.fields = [...before.fields];
  }

  add(spec: FieldSpec, at = this.fields.length): FieldDef {
    const taken = this.fields.map(({ name }) => name);
    const field = {
      ...spec,
      name: freeName(spec.name, taken),
      id: this.newId(),
      collectionId: this.before.collection.id,
      order: at,
    };
    this.fields.splice(at, 0, field);
    return field;
  }

  /** Options that run from A to Z are an open list, such as shelves, and take the file's new ones. */
  withOptionsFor(column: Column, field: FieldDef): FieldDef {
    if (!hasOptions(field) || !field.sortsAlphabetically) return field;
    const options = withNewOptions(column, field);
    if (options.length === field.options.length) return field;
    return (this.fields[this.fields.indexOf(field)] = { ...field, options });
  }

  /** A new collection gets a title, photos and notes, whatever its file has. */
  addDefaultFields(): void {
    const { fields } = this;
    const addUsual = (name: string, at: number) => {
      const usual = FIGURE_DEFAULT.find((spec) => spec.name === name)!;
      if (fields.length < LIMITS.fields) this.add(usual, at);
    };
    const title = fieldWithRole('title', fields);
    if (title) fields.unshift(...fields.splice(fields.indexOf(title), 1));
    else addUsual('Name', 0);
    if (!fields.some(({ type }) => type === 'notes')) addUsual('Notes', fields.length);
    if (!fields.some(({ type }) => type === 'photos')) {
      addUsual('Photos', fields.length - Number(fields.at(-1)?.type === 'notes'));
    }
  }
}

/** One odd cell makes Text of a column of prices or dates, which deserves a word. */
async function whyText(column: Column, context: Context): Promise<string | undefined> {
  const usual = meaningOf(column.heading)?.usual;
  if (!usual || !(usual.isMoney || isDateField(usual))) return undefined;
  const { style } = await styleOf(column, usual.type, undefined, context);
  const { readings } = await readColumn(column, usual, style, context);
  const odd = column.distinct.find((cell) => readings.get(cell) === null);
  if (odd === undefined) return undefined;
  const { label } = rulesOf(usual);
  return `A ${label} field cannot hold “${cellText(odd).slice(0, LIMITS.nameLength)}”. Choose ${label} to keep such cells in the notes instead.`;
}

export async function planColumn(
  wanted: Pick<ColumnPlan, 'column' | 'destination' | 'proposed' | 'answer'>,
  template: GrowingTemplate,
  context: Context,
): Promise<ColumnPlan> {
  const { column, destination, answer } = wanted;
  const read = async (field: FieldDef, style: Style) => ({
    ...wanted,
    field,
    ...(await readColumn(column, field, style, context)),
  });
  if (destination.kind === 'new') {
    const { style, question } = await styleOf(column, destination.type, answer, context);
    const field = template.add(await newFieldFor(column, destination, style, context));
    const plan = { ...(await read(field, style)), question };
    return field.type === 'text' ? { ...plan, remark: await whyText(column, context) } : plan;
  }
  const own = template.fields.find(
    ({ id }) => destination.kind === 'field' && id === destination.fieldId,
  );
  if (!own) return column.isCounter ? { ...wanted, remark: 'It only counts the rows.' } : wanted;
  const field = template.withOptionsFor(column, own);
  const { style, question } = await styleOf(column, field.type, answer, context);
  return { ...(await read(field, style)), question };
}

export function withChoice(
  choices: ColumnChoices,
  { index }: Column,
  choice: ColumnChoice,
): ColumnChoices {
  return { ...choices, [index]: { ...choices[index], ...choice } };
}

/** A field takes one column and a role one field, so whichever column had it gives it up. */
export function withDestination(
  choices: ColumnChoices,
  plans: ColumnPlan[],
  column: Column,
  destination: Destination,
): ColumnChoices {
  const holder = plans.find(({ field }) =>
    destination.kind === 'field'
      ? destination.fieldId === field?.id
      : destination.kind === 'new' &&
        isSingleRole(destination.role) &&
        destination.role === field?.role,
  );
  const vacated = holder?.field
    ? withChoice(choices, holder.column, {
        destination: { kind: 'new', type: holder.field.type, role: null },
      })
    : choices;
  return withChoice(vacated, column, { destination });
}

/** The same choices for another collection. A column whose field has no partner there finds its own. */
export function choicesAmong(
  choices: ColumnChoices,
  from: FieldDef[],
  to: FieldDef[],
): ColumnChoices {
  const partners = pairFields(from, to);
  return mapValues(choices, ({ destination, answer }): ColumnChoice => {
    if (destination?.kind !== 'field') return { destination, answer };
    const partner = partners.get(destination.fieldId);
    return { destination: partner && { kind: 'field', fieldId: partner.id }, answer };
  });
}
