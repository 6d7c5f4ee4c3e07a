// The collection's header while items are being selected.
import type { ReactNode } from 'react';

import { Button, Text } from '@/components/themed';
import { selectRows, useAreSelected, useSelectedCount } from '@/hooks/useSelection';
import type { Listing } from '@/services/finding/browsing';
import { thousands } from '@/utils/words';

export function SelectedCount({ collectionId }: { collectionId: string }): ReactNode {
  return (
    <Text bold role="heading" aria-level={1} aria-live="polite" numberOfLines={2} centered>
      {`${thousands(useSelectedCount(collectionId))} selected`}
    </Text>
  );
}

/** All that the search and the filters match. */
export function SelectAll({ listing: { seqs, query } }: { listing: Listing }): ReactNode {
  const areAll = useAreSelected(seqs) && seqs.length > 0;
  const label = areAll ? 'Deselect all' : 'Select all';
  return (
    <Button
      small
      label={label}
      aria-label={`${label} ${thousands(seqs.length)}`}
      disabled={!seqs.length}
      onPress={() => selectRows(query.template.collection.id, seqs, !areAll)}
    />
  );
}
