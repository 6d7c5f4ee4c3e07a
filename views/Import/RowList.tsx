import { sortBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { Button, Column, Row, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { oneLine, thousands } from '@/utils/words';

const FIRST_LINES = 5;
const MORE_LINES = 50;
/** Entries of several lines would run into each other. */
const RULED = { borderTopWidth: 1, borderColor: 'line', paddingTop: SPACE.tight } as const;

interface RowListProps<T> {
  entries: T[];
  lineOf(entry: T): [row: number, text: string, ...details: string[]];
  /** A control beside each line. */
  beside?(entry: T): ReactNode;
  /** Wider ones, under it. */
  below?(entry: T): ReactNode;
}

/** For entries that were gathered collection by collection. */
export const inRowOrder = <T extends { row: number }>(entries: T[]): T[] =>
  sortBy(entries, ['row']);

/** A list by row, which may run to thousands: it shows the first few, and more on request. */
export function RowList<T>({ entries, lineOf, beside, below }: RowListProps<T>): ReactNode {
  const [shown, setShown] = useState(FIRST_LINES);
  const more = Math.min(entries.length - shown, MORE_LINES);
  if (!entries.length) return null;
  return (
    <Column gap={SPACE.tight}>
      {entries.slice(0, shown).map((entry, at) => {
        const [row, text, ...details] = lineOf(entry);
        const isTall = details.length > 0;
        return (
          <Row key={`${row} ${at}`} {...(isTall && RULED)}>
            <Column flex={1} gap={below ? SPACE.hair : 0}>
              <Text small bold={isTall} numberOfLines={3}>
                <Text small quiet>{`Row ${thousands(row)}  `}</Text>
                {oneLine(text)}
              </Text>
              {details.map((detail) => (
                <Text key={detail} small>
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
