import type { ReactNode } from 'react';

import type { FieldDef } from '@/catalog/types';
import { toggled } from '@/utils/lists';

import { Chip, Row } from './themed';

interface FieldChecklistProps {
  fields: FieldDef[];
  chosenIds: string[];
  onChange(chosenIds: string[]): void;
}

export function FieldChecklist({ fields, chosenIds, onChange }: FieldChecklistProps): ReactNode {
  return (
    <Row wrap>
      {fields.map(({ id, name }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          selected={chosenIds.includes(id)}
          onPress={() => onChange(toggled(chosenIds, id))}
        />
      ))}
    </Row>
  );
}
