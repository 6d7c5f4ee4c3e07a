import type { ReactNode } from 'react';

import type { FieldDef } from '@/catalog/types';

import { CheckChips } from './CheckChips';

interface FieldChecklistProps {
  fields: FieldDef[];
  chosenIds: string[];
  onChange(chosenIds: string[]): void;
}

export function FieldChecklist({ fields, chosenIds, onChange }: FieldChecklistProps): ReactNode {
  const nameOf = (id: string) => fields.find((field) => field.id === id)?.name ?? '';
  return (
    <CheckChips
      label="Fields"
      options={fields.map(({ id }) => id)}
      nameOf={nameOf}
      selected={chosenIds}
      onChange={onChange}
    />
  );
}
