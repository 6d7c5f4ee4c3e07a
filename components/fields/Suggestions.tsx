import { useState, type ReactNode } from 'react';

import type { FieldDef } from '@/catalog/types';
import { TOUCH } from '@/constants/theme';
import { useSuggestions } from '@/hooks/useEditor';

import { Chip, ChipLine, Column, Text } from '../themed';

export interface Suggestion {
  label: string;
  pick(): void;
}

/** It is as high without any as with some, so what stands below it stays put. */
export function SuggestionLine({
  suggestions,
  otherwise,
}: {
  suggestions: Suggestion[];
  otherwise: string;
}): ReactNode {
  return (
    <Column minHeight={TOUCH} justifyContent="center">
      {suggestions.length ? (
        <ChipLine>
          {suggestions.map(({ label, pick }, at) => (
            <Chip
              key={at}
              label={label}
              aria-label={`Use ${label}`}
              tone="action"
              tabIndex={-1}
              maxWidth={280}
              onPress={pick}
            />
          ))}
        </ChipLine>
      ) : (
        <Text small quiet>
          {otherwise}
        </Text>
      )}
    </Column>
  );
}

/** The field's earlier values. Once there, the line stays for as long as the field is active. */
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
  const [isShown, setIsShown] = useState(false);
  if (values.length && !isShown) setIsShown(true);
  return (
    isShown && (
      <SuggestionLine
        suggestions={values.map((label) => ({ label, pick: () => onPick(label) }))}
        otherwise="No other suggestions"
      />
    )
  );
}
