// Rows that are items already, and what an update would change in them.
import { sumBy, uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { displayValue } from '@/catalog/fields';
import type { WhenOwned } from '@/catalog/spreadsheet/plan';
import { movedRows } from '@/catalog/spreadsheet/statusChanges';
import { isUpdated, type Change } from '@/catalog/spreadsheet/updates';
import type { Value } from '@/catalog/types';
import { CheckChips } from '@/components/CheckChips';
import { Section } from '@/components/Section';
import { Column, Labelled, RadioRow, SwitchRow } from '@/components/themed';
import { deviceLocale } from '@/device/system/locale';
import { counted, dotted, oneLine, thousands } from '@/utils/words';

import { describeFigure } from './describeFigure';
import type { PartProps } from './parts';
import { RowList, inRowOrder } from './RowList';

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
  const moved = movedRows(preview).size;
  const counts = dotted(
    `${thousands(sumBy(preview.parts, ({ newCount }) => newCount) - moved)}\u00a0new`,
    moved > 0 && `${thousands(moved)}\u00a0moved`,
    `${thousands(changed.length)}\u00a0changed`,
    `${thousands(owned.length - changed.length)}\u00a0unchanged`,
  );
  const areOwned = preview.parts.every(
    (part) => !part.owned.length || part.target.template.collection.kind === 'owned',
  );
  const title = `${counted(owned.length, 'row is', 'rows are')} already ${areOwned ? 'owned' : 'here'}`;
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
        entries={inRowOrder(isUpdating ? changed : owned)}
        lineOf={({ row, values, fields, changes, newPictures }) => [
          row,
          describeFigure(values, fields),
          ...(isUpdating ? changes.map(describeChange) : []),
          ...(isUpdating && newPictures ? [counted(newPictures, 'new photo')] : []),
        ]}
      />
    </Section>
  );
}
