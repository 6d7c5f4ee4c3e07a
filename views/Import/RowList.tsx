import { useState, type ReactNode } from 'react';

import { Button, Column, Row, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { oneLine, thousands } from '@/utils/words';

const FIRST_LINES = 5;
const MORE_LINES = 50;

interface RowListProps<T> {
  entries: T[];
  lineOf(entry: T): [row: number, text: string, ...details: string[]];
  /** A control beside each line. */
  beside?(entry: T): ReactNode;
  /** Wider ones, under it. */
  below?(entry: T): ReactNode;
}

/** A list by row, which may run to thousands: it shows the first few, and more on request. */
export function RowList<T>({ entries, lineOf, beside, below }: RowListProps<T>): ReactNode {
  const [shown, setShown] = useState(FIRST_LINES);
  const more = Math.min(entries.length - shown, MORE_LINES);
  if (!entries.length) return null;
  return (
    <Column gap={beside || below ? SPACE.gap : SPACE.tight}>
      {entries.slice(0, shown).map((entry, at) => {
        const [row, text, ...details] = lineOf(entry);
        return (
          <Row key={`${row} ${at}`}>
            <Column flex={1} gap={below ? SPACE.hair : 0}>
              <Text small numberOfLines={3}>
                <Text small quiet>{`Row ${thousands(row)}  `}</Text>
                {oneLine(text)}
              </Text>
              {details.map((detail) => (
                <Text key={detail} small quiet>
                  {detail}
                </Text>
              ))}
              {below?.(entry)}
            </Column>
            {beside?.(entry)}
          </Row>
        );
      })}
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
