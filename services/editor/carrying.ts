// The inputs that an editor carries on to the next item.
import { cloneDeep, isEqual, mapValues, omit } from 'es-toolkit';

import type { CarriedInputs } from '@/catalog/editor/carriedInputs';
import { holdsValue, type Draft } from '@/catalog/editor/drafts';
import { inputFor } from '@/catalog/fields';
import type { FieldDef, Input, Values } from '@/catalog/types';
import { deviceLocale } from '@/device/system/locale';
import { observable, type Observable } from '@/utils/observable';

interface CarryingHost {
  readonly draft: Observable<Draft>;
  readonly fields: FieldDef[];
  inputOf(field: FieldDef): Input;
  setInput(field: FieldDef, input: Input): void;
  change(update: (draft: Draft) => Draft): void;
}

export class Carrying {
  readonly carried: Observable<CarriedInputs>;

  /** `last` is the item saved just before, which fills a field that is carried while empty. */
  constructor(
    private readonly host: CarryingHost,
    carried: CarriedInputs,
    private readonly last: Values,
  ) {
    this.carried = observable(carried);
  }

  get inputs(): Draft['inputs'] {
    return mapValues(this.carried.get(), ({ input }) => input);
  }

  toggle(field: FieldDef): void {
    const [{ host }, carried] = [this, this.carried.get()];
    if (!carried[field.id] && !holdsValue(host.draft.get(), field))
      host.setInput(field, inputFor(field, this.last[field.id], deviceLocale()));
    this.carried.set(
      carried[field.id] ? omit(carried, [field.id]) : { ...carried, ...this.enteredIn([field]) },
    );
    // What is carried does not count as a change.
    host.change((draft) => draft);
  }

  /** Stops carrying every field, and empties those that still hold what was carried in. */
  clear(): void {
    const [{ inputs }, entered] = [this, this.host.draft.get().inputs];
    const ids = Object.keys(inputs).filter((id) => isEqual(entered[id], inputs[id]));
    this.carried.set({});
    this.host.change((draft) => ({ ...draft, inputs: omit(draft.inputs, ids) }));
  }

  /** After a save: what the carried fields hold now is what the next item gets. */
  takeEntered(): void {
    const carried = this.carried.get();
    const entered = this.enteredIn(this.host.fields.filter(({ id }) => carried[id]));
    if (!isEqual(entered, carried)) this.carried.set(entered);
  }

  private enteredIn(fields: FieldDef[]): CarriedInputs {
    return Object.fromEntries(
      fields.map((field) => [
        field.id,
        { type: field.type, input: cloneDeep(this.host.inputOf(field)) },
      ]),
    );
  }
}
