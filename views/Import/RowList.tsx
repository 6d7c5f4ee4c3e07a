import { useState, type ReactNode } from 'react';

import { Button, Column, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { oneLine, thousands } from '@/utils/words';

const FIRST_LINES = 5;
const MORE_LINES = 100;

/** A list by row, which may run to thousands: it shows the first few, and more on request. */
export function RowList<T>({
  entries,
  lineOf,
}: {
  entries: T[];
  lineOf(entry: T): [row: number, text: string];
}): ReactNode {
  const [shown, setShown] = useState(FIRST_LINES);
  const more = Math.min(entries.length - shown, MORE_LINES);
  return (
    <Column gap={SPACE.hair}>
      {entries
        .slice(0, shown)
        .map(lineOf)
        .map(([row, text], at) => (
          <Text key={at} small numberOfLines={3}>
            <Text small quiet>{`Row ${thousands(row)}  `}</Text>
            {oneLine(text)}
          </Text>
        ))}
      {more > 0 && (
        <Button
          small
          tone="neutral"
          label={`Show ${more} more`}
          onPress={() => setShown(shown + more)}
        />
      )}
    </Column>
  );
}
