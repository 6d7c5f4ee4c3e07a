// The form that holds an item's inputs and errors. It runs without React, and rows attach to `control`.
import { yupResolver } from '@hookform/resolvers/yup';
import { createFormControl, type Resolver } from 'react-hook-form';
import * as yup from 'yup';

import type { FieldDef, Input } from '@/catalog/types';

type Inputs = Record<string, Input>;

interface FormHost {
  fields(): FieldDef[];
  errorOf(field: FieldDef, input: Input): string | undefined;
  onInput(field: FieldDef): void;
}

/** A restored id may hold dots or brackets, which the form would read as a path. */
export function inputName({ id }: FieldDef): string {
  return `field-${id.replace(/[^a-z\d-]/gi, (mark) => `_${mark.charCodeAt(0)}_`)}`;
}

function resolverFor(host: FormHost): Resolver<Inputs> {
  const schemaOf = (field: FieldDef) =>
    yup
      .mixed()
      .nullable()
      .test((input, { createError }) => {
        const error = host.errorOf(field, input as Input);
        // As a function, since yup would fill in any ${…} that a field's name holds.
        return !error || createError({ message: () => error });
      });
  return (inputs, context, options) => {
    const asked = host.fields().filter((field) => options.names?.includes(inputName(field)));
    const shape = Object.fromEntries(asked.map((field) => [inputName(field), schemaOf(field)]));
    return (yupResolver(yup.object(shape)) as Resolver<Inputs>)(inputs, context, options);
  };
}

export class ItemForm {
  private readonly form;
  /** By input name. */
  private readonly heldIds = new Map<string, string>();
  readonly control;

  constructor(private readonly host: FormHost) {
    this.form = createFormControl<Inputs>({ resolver: resolverFor(host) });
    this.control = this.form.control;
    this.form.subscribe({
      formState: { values: true },
      callback: ({ name }) => {
        const id = name && this.heldIds.get(name);
        const field = host.fields().find((candidate) => candidate.id === id);
        if (!field) return;
        host.onInput(field);
        this.recheck(field);
      },
    });
  }

  /** A field that the form already holds keeps its input. */
  hold(field: FieldDef, input: Input): void {
    const name = inputName(field);
    if (this.heldIds.has(name)) return;
    this.heldIds.set(name, field.id);
    this.form.register(name, { value: input });
  }

  get(field: FieldDef): Input {
    return this.form.getValues(inputName(field));
  }

  set(field: FieldDef, input: Input): void {
    this.form.setValue(inputName(field), input);
  }

  /** An error clears as it is fixed, but none appears before Save. */
  recheck(field: FieldDef): void {
    if (this.isRefused(field)) void this.form.trigger(inputName(field));
  }

  /** Shows each error beside its field, and resolves with those fields. */
  async validate(fields = this.host.fields()): Promise<FieldDef[]> {
    // Each field that is asked about costs a schema and a message to every row.
    const doubtful = fields.filter(
      (field) => this.isRefused(field) || this.host.errorOf(field, this.get(field)),
    );
    if (doubtful.length) await this.form.trigger(doubtful.map(inputName));
    return doubtful.filter((field) => this.isRefused(field));
  }

  private isRefused(field: FieldDef): boolean {
    return this.form.getFieldState(inputName(field)).invalid;
  }
}
