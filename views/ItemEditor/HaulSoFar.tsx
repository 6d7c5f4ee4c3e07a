import type { ReactNode } from 'react';

import type { Values } from '@/catalog/types';
import { Column, Text } from '@/components/themed';

import { TopNote } from './TopNote';

/** What "Save and add another" has saved so far. */
export interface Haul {
  count: number;
  last: Values;
  message: string;
}

export function HaulSoFar({ haul }: { haul: Haul }): ReactNode {
  return (
    <TopNote role="status" icon="checkmark-circle" backgroundColor="confirm">
      <Column flex={1}>
        <Text small numberOfLines={2}>
          {haul.message}
        </Text>
        {haul.count === 1 && <Text small>Pin a field to reuse what you entered.</Text>}
      </Column>
      {haul.count > 1 && <Text small>{`${haul.count} added`}</Text>}
    </TopNote>
  );
}
