import type { ReactNode } from 'react';

import type { FieldDef } from '@/catalog/types';
import { useSuggestions } from '@/hooks/useEditor';

import { Chip, ChipLine } from '../themed';

export function Suggestions({
  field,
  typed,
  onPick,
}: {
  field: FieldDef;
  typed: string;
  onPick(value: string): void;
}): ReactNode {
  const values = useSuggestions(field, typed);
  return (
    values.length > 0 && (
      <ChipLine>
        {values.map((value) => (
          <Chip
            key={value}
            label={value}
            aria-label={`Use ${value}`}
            tone="action"
            tabIndex={-1}
            maxWidth={260}
            onPress={() => onPick(value)}
          />
        ))}
      </ChipLine>
    )
  );
}
