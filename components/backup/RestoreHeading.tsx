// One collection of a backup, and how it is to be restored.
import type { ReactNode } from 'react';

import { allMissing, type RestoreChoice } from '@/catalog/backup/choices';
import { fieldsHere, isAllNew, type Comparison } from '@/catalog/backup/matching';
import { SPACE } from '@/constants/theme';
import { counted, thousands } from '@/utils/words';

import { Tick } from '../items/Tick';
import { RadioChips } from '../RadioChips';
import { Button, Column, ListRow, Row, Text } from '../themed';

interface RestoreHeadingProps {
  comparison: Comparison;
  choice: RestoreChoice;
  onChange(choice: RestoreChoice): void;
}

function describeMissing({ shelf, here, missing }: Comparison): string {
  const all = counted(shelf.items.length, 'item');
  if (!here)
    return `It is not on this device, but ${thousands(shelf.items.length - missing.length)} of its ${all} moved to other collections.`;
  if (!missing.length) return 'Nothing is missing.';
  return `${thousands(missing.length)} of ${all} ${missing.length === 1 ? 'is' : 'are'} missing.`;
}

function describeDeletedFields({ shelf, here }: Comparison): string {
  const placed = here && fieldsHere(shelf, here);
  const names = shelf.fields.filter(({ id }) => placed && !placed.has(id)).map(({ name }) => name);
  return names.length ? `Deleted fields stay deleted: ${names.join(', ')}. A copy has them.` : '';
}

export function RestoreHeading({ comparison, choice, onChange }: RestoreHeadingProps): ReactNode {
  const { shelf, here, missing } = comparison;
  const { name } = (here ?? shelf).collection;
  if (isAllNew(comparison)) {
    return (
      <Column paddingTop={SPACE.gap} paddingHorizontal={SPACE.hair}>
        <ListRow
          role="checkbox"
          aria-checked={choice !== null}
          label={name}
          help={`Not on this device. ${counted(missing.length, 'item')}.`}
          onPress={() => onChange(choice ? null : allMissing(comparison))}
        >
          <Tick isOn={choice !== null} />
        </ListRow>
      </Column>
    );
  }
  const ticked = choice === 'copy' ? null : choice;
  const note = ticked?.size ? describeDeletedFields(comparison) : '';
  return (
    <Column
      padding={SPACE.inset}
      paddingTop={SPACE.section}
      paddingBottom={SPACE.tight}
      gap={SPACE.gap}
    >
      <Row>
        <Column flex={1}>
          <Text bold large role="heading" aria-level={2}>
            {name}
          </Text>
          <Text small quiet>
            {choice === 'copy'
              ? `${counted(shelf.items.length, 'item')}, as a separate collection.`
              : describeMissing(comparison)}
          </Text>
        </Column>
        {ticked && missing.length > 1 && (
          <Button
            small
            tone="neutral"
            label={ticked.size ? 'Tick none' : 'Tick all'}
            onPress={() => onChange(ticked.size ? new Set() : allMissing(comparison))}
          />
        )}
      </Row>
      <RadioChips
        grow
        label={`How to restore ${name}`}
        options={['missing', 'copy']}
        nameOf={(way) =>
          way === 'copy' ? 'Add as a copy' : missing.length ? 'Missing only' : 'Leave as it is'
        }
        selected={choice === 'copy' ? 'copy' : 'missing'}
        onChange={(way) => onChange(way === 'copy' ? 'copy' : (ticked ?? allMissing(comparison)))}
      />
      {note ? (
        <Text small quiet>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
