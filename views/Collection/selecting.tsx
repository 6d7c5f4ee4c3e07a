// The controls around the list while items are being selected.
import type { ReactNode } from 'react';

import type { Template } from '@/catalog/types';
import { showMenu } from '@/components/overlay';
import { Button, InBar, Text } from '@/components/themed';
import {
  countSelectedBeyond,
  selectRows,
  showOnly,
  useAreSelected,
  useSelectedCount,
  useShowing,
  type Showing,
} from '@/hooks/useSelection';
import { thousands } from '@/utils/words';
import { SelectionBar } from '@/views/Selection/SelectionBar';

import { useLatestListing, useListed } from './Listed';
import { useIsHandful } from './useIsHandful';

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

const SHOWINGS: { showing: Showing; label: string; help?: string }[] = [
  { showing: 'all', label: 'All' },
  { showing: 'ticked', label: 'Ticked' },
  { showing: 'unticked', label: 'Unticked', help: 'Tick off a shelf, and see what is missing' },
];

/** It stands in the scan button's place: a line of its own would move the list under a held finger. */
export function ShowingButton({ collectionId }: { collectionId: string }): ReactNode {
  const current = useShowing(collectionId);
  if (useIsHandful(useLatestListing()) && current === 'all') return null;
  const { label } = SHOWINGS.find(({ showing }) => showing === current)!;
  const pick = () =>
    showMenu(
      'Show',
      SHOWINGS.map(({ showing, ...entry }) => ({
        ...entry,
        selected: showing === current,
        value: () => showOnly(showing),
      })),
    );
  return (
    <InBar>
      <Button
        small
        label={label}
        aria-label={`Show ticked or unticked: ${label}`}
        icon="eye"
        tone={current === 'all' ? 'action' : 'confirm'}
        onPress={pick}
      />
    </InBar>
  );
}

export function SelectionActions({ template }: { template: Template }): ReactNode {
  const latest = useLatestListing();
  const hiddenCount = () => countSelectedBeyond(template.collection.id, latest.get()?.seqs ?? []);
  return <SelectionBar template={template} hiddenCount={hiddenCount} />;
}
