// Rows that are, or may be, items already, and what an update would change in them.
import { sumBy, uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { displayValue } from '@/catalog/fields';
import { likenessOf } from '@/catalog/finding/likeness';
import { titleOf } from '@/catalog/item/items';
import type { WhenOwned } from '@/catalog/spreadsheet/plan';
import { moveQuestion, nearQuestion } from '@/catalog/spreadsheet/questions';
import { isUpdated, type Change } from '@/catalog/spreadsheet/updates';
import type { FieldDef, Value, Values } from '@/catalog/types';
import { CheckChips } from '@/components/CheckChips';
import { RadioChips } from '@/components/RadioChips';
import { Section } from '@/components/Section';
import { Column, Labelled, RadioRow, SwitchRow } from '@/components/themed';
import { deviceLocale } from '@/device/system/locale';
import { counted, dotted, oneLine, thousands } from '@/utils/words';

import type { PartProps } from './parts';
import { Question } from './Questions';
import { RowList } from './RowList';

const WHEN_OWNED: { value: WhenOwned; label: string; help: string }[] = [
  { value: 'skip', label: 'Skip them', help: 'Your items stay as they are' },
  { value: 'update', label: 'Update those items', help: 'An empty cell never erases a value' },
  { value: 'add', label: 'Add them again', help: 'As second copies' },
];

function describeChange({ field, before, after }: Change): string {
  const shown = (value?: Value) =>
    value === undefined ? 'empty' : oneLine(displayValue(field, value, deviceLocale()));
  // What is added to long notes would be out of sight at their end.
  const added =
    field.type === 'notes' && before && (after as string | undefined)?.startsWith(before as string);
  if (added)
    return `${field.name}: adds ${shown((after as string).slice((before as string).length).trim())}`;
  return `${field.name}: ${shown(before)} → ${shown(after)}`;
}

function describeFigure(values: Values, fields: FieldDef[]): string {
  const { number, series, variant } = likenessOf(values, fields);
  return dotted(titleOf(values, { fields }), variant, number && `#${number}`, series);
}

export function NearMatches(props: PartProps): ReactNode {
  const { preview, choices, choose } = props;
  const question = nearQuestion(preview.parts, choices);
  if (!question) return null;
  const near = preview.parts.flatMap(({ near: own, fields }) =>
    own.map((one) => ({ ...one, fields })),
  );
  return (
    <Question question={question} {...props}>
      <RowList
        entries={near}
        lineOf={({ row, values, item, fields }) => [
          row,
          describeFigure(values, fields),
          `You have ${describeFigure(item, fields)}`,
        ]}
        below={({ row }) =>
          near.length > 1 && (
            <RadioChips
              label={`Row ${row}`}
              options={[true, false]}
              nameOf={(isSame) => (isSame ? 'Same' : 'New')}
              selected={choices.isSame[row]}
              onChange={(isSame) => choose({ isSame: { ...choices.isSame, [row]: isSame } })}
            />
          )
        }
      />
    </Question>
  );
}

export function NewStatuses(props: PartProps): ReactNode {
  const { parts } = props.preview;
  const question = moveQuestion(parts, props.choices);
  if (!question) return null;
  const lines = parts.flatMap(({ arrivals, target }) =>
    arrivals
      ? arrivals.items.map((item) => ({ ...item, from: arrivals.from, to: target.template }))
      : [],
  );
  return (
    <Question question={question} {...props}>
      <RowList
        entries={lines}
        lineOf={({ row, values, from, to }) => [
          row,
          describeFigure(values, from.fields),
          `${from.collection.name} → ${to.collection.name}`,
        ]}
      />
    </Question>
  );
}

function FieldsToUpdate({ preview, choices, choose }: PartProps): ReactNode {
  const fields = uniqBy(
    preview.parts.flatMap(({ differing }) => differing),
    ({ name }) => name,
  );
  if (!fields.length) return null;
  const updated = fields.filter((field) => isUpdated(field, choices));
  const tick = (names: string[]) => {
    const { name } = fields.find(
      (field) => updated.includes(field) !== names.includes(field.name),
    )!;
    choose({ isUpdated: { ...choices.isUpdated, [name]: names.includes(name) } });
  };
  return (
    <>
      <Labelled label="Fields to update">
        <CheckChips
          label="Fields to update"
          options={fields.map(({ name }) => name)}
          selected={updated.map(({ name }) => name)}
          onChange={tick}
        />
      </Labelled>
      {updated.some(({ type }) => type === 'notes') && (
        <SwitchRow
          label="Replace notes"
          help="Otherwise the file’s lines are added to yours"
          paddingHorizontal={0}
          isOn={choices.replacesNotes}
          onChange={(replacesNotes) => choose({ replacesNotes })}
        />
      )}
    </>
  );
}

export function AlreadyOwned(props: PartProps): ReactNode {
  const { preview, choices, choose } = props;
  const owned = preview.parts.flatMap(({ owned: own, fields }) =>
    own.map((one) => ({ ...one, fields })),
  );
  if (!owned.length) return null;
  const changed = owned.filter(({ changes, newPictures }) => changes.length || newPictures);
  const counts = dotted(
    `${thousands(sumBy(preview.parts, ({ newCount }) => newCount))} new`,
    `${thousands(changed.length)} changed`,
    `${thousands(owned.length - changed.length)} unchanged`,
  );
  const title = `${counted(owned.length, 'row is', 'rows are')} already ${preview.main.target.template.collection.kind === 'owned' ? 'owned' : 'here'}`;
  const isUpdating = choices.whenOwned === 'update';
  return (
    <Section title={title} help={counts}>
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
      {isUpdating && <FieldsToUpdate {...props} />}
      <RowList
        entries={isUpdating ? changed : owned}
        lineOf={({ row, values, fields, changes, newPictures }) => [
          row,
          titleOf(values, { fields }),
          ...(isUpdating ? changes.map(describeChange) : []),
          ...(isUpdating && newPictures ? [counted(newPictures, 'new photo')] : []),
        ]}
      />
    </Section>
  );
}
