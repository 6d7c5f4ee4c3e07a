import { useState, type ReactNode } from 'react';

import { Button } from '@/components/themed';
import { thousands } from '@/utils/words';

const FIRST_SHOWN = 8;
const STEP = 100;

interface ShowingMoreProps<T> {
  entries: T[];
  children(entry: T, at: number): ReactNode;
}

/** The first few entries, and a button that says how many more there are. */
export function ShowingMore<T>({ entries, children }: ShowingMoreProps<T>): ReactNode {
  const [room, setRoom] = useState(FIRST_SHOWN);
  // The button would take as much room as one more entry.
  const shown = entries.length > room + 1 ? entries.slice(0, room) : entries;
  const hidden = entries.length - shown.length;
  return (
    <>
      {shown.map(children)}
      {hidden > 0 && (
        <Button
          small
          tone="clear"
          icon="chevron-down"
          label={`Show ${hidden > STEP ? `${STEP} of ` : ''}${thousands(hidden)} more`}
          onPress={() => setRoom(room + STEP)}
        />
      )}
    </>
  );
}
