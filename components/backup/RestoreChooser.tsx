// Asks what to take from a backup of which some is here already.
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';

import { allMissing, restoreLabel, type RestoreChoice } from '@/catalog/backup/choices';
import { isAllNew } from '@/catalog/backup/matching';
import type { ItemRecord } from '@/catalog/types';
import { SPACE } from '@/constants/theme';
import type { RestoreOffer } from '@/services/backup/restore';

import { BottomBar } from '../BottomBar';
import { ItemSummary } from '../items/ItemSummary';
import { FullScreen, type Close } from '../overlay';
import { Button, Column } from '../themed';
import { RestoreHeading } from './RestoreHeading';

/** Without an item, the heading of the collection at that place. */
interface Line {
  at: number;
  item?: ItemRecord;
}

function toggled(ids: ReadonlySet<string>, id: string): Set<string> {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}

export function RestoreChooser({
  offer: { comparisons, thumbnails },
  onClose,
}: {
  offer: RestoreOffer;
  onClose: Close<RestoreChoice[]>;
}): ReactNode {
  const [choices, setChoices] = useState<RestoreChoice[]>(() => comparisons.map(allMissing));
  const choose = (at: number, choice: RestoreChoice) =>
    setChoices((all) => all.map((other, place) => (place === at ? choice : other)));
  const lines = comparisons.flatMap((comparison, at): Line[] => {
    const items = isAllNew(comparison) || choices[at] === 'copy' ? [] : comparison.missing;
    return [{ at }, ...items.map((item) => ({ at, item }))];
  });
  const label = restoreLabel(comparisons, choices);

  function renderLine({ item: { at, item } }: { item: Line }) {
    const [comparison, choice = null] = [comparisons[at]!, choices[at]];
    const ticked = choice as ReadonlySet<string>;
    return (
      <Column readable>
        {item ? (
          <ItemSummary
            testID="missing-item"
            values={item.values}
            fields={comparison.shelf.fields}
            files={item.media.map(({ id, localUri, thumbUri }) => [
              id,
              localUri,
              thumbnails.get(thumbUri ?? '') ?? null,
            ])}
            isTicked={ticked.has(item.id)}
            onPress={() => choose(at, toggled(ticked, item.id))}
          />
        ) : (
          <RestoreHeading
            comparison={comparison}
            choice={choice}
            onChange={(next) => choose(at, next)}
          />
        )}
      </Column>
    );
  }

  return (
    <FullScreen title="Restore" subtitle="Nothing here is overwritten" onClose={() => onClose()}>
      <FlashList
        data={lines}
        keyExtractor={({ at, item }) => `${at} ${item?.id ?? ''}`}
        getItemType={({ item }) => (item ? 'item' : 'heading')}
        renderItem={renderLine}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <BottomBar>
        <Column padding={SPACE.hair}>
          <Button
            label={label ?? 'Nothing to restore'}
            icon="download"
            tone="confirm"
            disabled={!label}
            onPress={() => onClose(choices)}
          />
        </Column>
      </BottomBar>
    </FullScreen>
  );
}
