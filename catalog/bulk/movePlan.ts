// What becomes of items' values in another collection, and of that collection's fields.
import { sortBy } from 'es-toolkit';

import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/utils/errors';
import { thousands } from '@/utils/words';

import { hasOptions, holdsFiles, mustHoldValue } from '../fields/traits';
import { lengthError } from '../fields/typedText';
import { titleOf } from '../item/items';
import { NOTES_SPEC, noteLine, notesFieldOf, withNoteLines } from '../item/keptInNotes';
import { nameError, sameName } from '../template/naming';
import { currenciesDiffer } from '../values/numbers';
import { appendedField, withFields, type FieldSpec } from '../template/templates';
import type { FieldDef, Locale, Template, Value, Values } from '../types';
import { fitter, wholeText, withOptionsFor, type Fit } from './fitting';
import { labelledName, pairFields } from './pairing';

export interface MoveChoices {
  /** Otherwise what has no field or option is kept in the notes. Files always get a field. */
  addsMissing: boolean;
  locale: Locale;
  newId(): string;
}

export interface ItemsByField {
  name: string;
  items: number;
}

/** What the collector is told first. */
export interface Forecast {
  addedFields: string[];
  addedOptions: { name: string; options: string[] }[];
  keptInNotes: ItemsByField[];
  lackingRequired: ItemsByField[];
}

/** How one of the source's fields reaches the target. Without `to`, its values go to the notes. */
interface FieldMapping {
  from: FieldDef;
  to: FieldDef | undefined;
  fit(value: Value): Fit;
  /** How many items' values did not fit whole. */
  misfitCount: number;
}

export class MovePlan {
  /** The target's fields as they will be. */
  private readonly fields: FieldDef[];
  private readonly mappings: FieldMapping[];
  /** By required field of the target, how many items leave it empty. */
  private readonly lackingRequired: Map<FieldDef, number>;

  /** `itemValues` holds those of every item that will be carried. */
  constructor(
    private readonly source: Template,
    private readonly target: Template,
    itemValues: Values[],
    private readonly choices: MoveChoices,
  ) {
    this.fields = [...target.fields];
    const isUsed = ({ id }: FieldDef) => itemValues.some((values) => values[id] !== undefined);
    const used = source.fields.filter(isUsed);
    // An unused field must not take the partner that a used one could have.
    const pairs = pairFields(used, target.fields);
    const spare = target.fields.filter((field) => ![...pairs.values()].includes(field));
    for (const [id, to] of pairFields(
      source.fields.filter((field) => !used.includes(field)),
      spare,
    ))
      pairs.set(id, to);
    this.addFieldsFor(
      used.filter(({ id }) => !pairs.has(id)),
      pairs,
    );

    this.mappings = source.fields.map((from) => {
      const paired = pairs.get(from.id);
      const to = paired && choices.addsMissing ? this.addOptions(from, paired, itemValues) : paired;
      return { from, to, fit: fitter(from, to), misfitCount: 0 };
    });
    const required = target.fields.filter(mustHoldValue);
    this.lackingRequired = new Map(required.map((field) => [field, 0]));
  }

  private add(spec: FieldSpec, purpose: string): FieldDef {
    const { id: collectionId, name } = this.target.collection;
    if (this.fields.length >= LIMITS.fields) {
      throw new Refusal(
        `“${name}” has no room for ${purpose}: a collection holds up to ${LIMITS.fields} fields. Remove one there first.`,
      );
    }
    const field = appendedField(spec, this.fields, { id: this.choices.newId(), collectionId });
    this.fields.push(field);
    return field;
  }

  private addFieldsFor(unpaired: FieldDef[], pairs: Map<string, FieldDef>): void {
    // Where room is short it goes to files and a title, and the last place to the notes.
    const isCrowded = this.fields.length + unpaired.length >= LIMITS.fields;
    const urgency = (field: FieldDef) => (holdsFiles(field) ? 0 : field.role === 'title' ? 1 : 2);
    for (const from of isCrowded ? sortBy(unpaired, [urgency]) : unpaired) {
      const reserved = notesFieldOf([...this.fields, from]) ? 0 : 1;
      const hasRoom = this.fields.length + reserved < LIMITS.fields;
      if (!holdsFiles(from) && !(this.choices.addsMissing && hasRoom)) continue;
      const isForeign = this.fields.some(
        (to) => currenciesDiffer(from, to) && sameName(from.name, to.name),
      );
      const name = isForeign && !nameError(labelledName(from)) ? labelledName(from) : from.name;
      pairs.set(from.id, this.add({ ...from, name }, `the files in ${from.name}`));
    }
  }

  private addOptions(from: FieldDef, to: FieldDef, itemValues: Values[]): FieldDef {
    if (!hasOptions(to)) return to;
    const values = itemValues.map((one) => one[from.id]).filter((value) => value !== undefined);
    return (this.fields[this.fields.indexOf(to)] = withOptionsFor(values, from, to));
  }

  /** The field that takes this one's values, if any does. */
  partnerOf(fieldId: string): FieldDef | undefined {
    return this.mappings.find(({ from }) => from.id === fieldId)?.to;
  }

  /** By the id of each of the source's fields, the id of the one that takes its values. */
  get fieldPairs(): Record<string, string> {
    return Object.fromEntries(
      this.mappings.flatMap(({ from, to }) => (to ? [[from.id, to.id]] : [])),
    );
  }

  /** Call it once for each item. `lines` are those that its notes gained. */
  carry(original: Values): { values: Values; lines: string[] } {
    const values: Values = {};
    const lines: string[] = [];
    for (const mapping of this.mappings) {
      const given = original[mapping.from.id];
      if (given === undefined) continue;
      const { value, isWhole } = mapping.fit(given);
      if (value !== undefined) values[mapping.to!.id] = value;
      if (isWhole) continue;
      mapping.misfitCount++;
      lines.push(noteLine(mapping.from.name, wholeText(given, mapping.from, this.choices.locale)));
    }
    if (lines.length) this.keepInNotes(lines, values, original);
    for (const [field, count] of this.lackingRequired)
      if (values[field.id] === undefined) this.lackingRequired.set(field, count + 1);
    return { values, lines };
  }

  private keepInNotes(lines: string[], values: Values, original: Values): void {
    const { id } =
      notesFieldOf(this.fields) ?? this.add(NOTES_SPEC, 'notes to keep what does not fit');
    const notes = withNoteLines(values[id] as string | undefined, lines);
    if (lengthError(notes, LIMITS.notesLength)) {
      throw new Refusal(
        `What does not fit would take the notes of “${titleOf(original, this.source)}” past ${thousands(LIMITS.notesLength)} characters. Shorten them first.`,
      );
    }
    values[id] = notes;
  }

  /** Ask once every item has been carried. */
  get template(): Template {
    return withFields(this.target.collection, this.fields);
  }

  get forecast(): Forecast {
    const { fields: before } = this.target;
    const withItems = (all: ItemsByField[]) => all.filter(({ items }) => items > 0);
    return {
      addedFields: this.fields.slice(before.length).map(({ name }) => name),
      addedOptions: before
        .map(({ name, options }, at) => ({
          name,
          options: this.fields[at]!.options.slice(options.length),
        }))
        .filter(({ options }) => options.length),
      keptInNotes: withItems(
        this.mappings.map(({ from, misfitCount }) => ({ name: from.name, items: misfitCount })),
      ),
      lackingRequired: withItems(
        [...this.lackingRequired].map(([{ name }, items]) => ({ name, items })),
      ),
    };
  }
}
