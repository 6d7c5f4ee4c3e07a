// The controls around the list while items are being selected.
import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';

import type { Template } from '@/catalog/types';
import { RadioChips } from '@/components/RadioChips';
import { Button, Text } from '@/components/themed';
import {
  countSelectedBeyond,
  selectRows,
  showOnly,
  useAreSelected,
  useSelectedCount,
  useShowing,
} from '@/hooks/useSelection';
import { thousands } from '@/utils/words';
import { SelectionBar } from '@/views/Selection/SelectionBar';

import { useLatestListing, useListed } from './Listed';

export function SelectedCount({ collectionId }: { collectionId: string }): ReactNode {
  return (
    <Text bold role="heading" aria-level={1} aria-live="polite" numberOfLines={2} centered>
      {`${thousands(useSelectedCount(collectionId))} selected`}
    </Text>
  );
}

/** All that the search and the filters match. */
export function SelectAll({ collectionId }: { collectionId: string }): ReactNode {
  const seqs = useListed()?.seqs ?? [];
  const areAll = useAreSelected(seqs) && seqs.length > 0;
  const label = areAll ? 'Deselect all' : 'Select all';
  return (
    <Button
      small
      label={label}
      aria-label={`${label} ${thousands(seqs.length)}`}
      disabled={!seqs.length}
      onPress={() => selectRows(collectionId, seqs, !areAll)}
    />
  );
}

const SHOWINGS = ['all', 'ticked', 'unticked'] as const;

/** With only the unticked shown, ticking off what is on a shelf leaves what is missing from it. */
export function ShowingChoice({ collectionId }: { collectionId: string }): ReactNode {
  return (
    <RadioChips
      label="Show"
      options={SHOWINGS}
      nameOf={capitalize}
      grow
      selected={useShowing(collectionId)}
      onChange={showOnly}
    />
  );
}

export function SelectionActions({ template }: { template: Template }): ReactNode {
  const latest = useLatestListing();
  const hiddenCount = () => countSelectedBeyond(template.collection.id, latest.get()?.seqs ?? []);
  return <SelectionBar template={template} hiddenCount={hiddenCount} />;
}
