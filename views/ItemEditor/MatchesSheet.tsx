// The stored figures that are, or are like, the one being entered.
import type { ReactNode } from 'react';

import { titleOf } from '@/catalog/item/items';
import { isNoneLeft } from '@/catalog/shopping/deals';
import { NONE_LEFT } from '@/catalog/shopping/scanAnswer';
import type { Collection, CollectionKind } from '@/catalog/types';
import { ItemSummary } from '@/components/items/ItemSummary';
import { Sheet } from '@/components/overlay';
import { Button, Column, Row, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import type { LikeFigure } from '@/services/shopping/figures';
import { dotted, thousands } from '@/utils/words';

const MOST_SHOWN = 12;

const VERDICTS: Record<CollectionKind, [same: string, near: string]> = {
  owned: ['Already owned', 'Similar owned'],
  wishlist: ['On your wishlist', 'Similar wanted'],
  sold: ['Sold before', 'Similar sold'],
  checklist: ['Already listed', 'Similar listed'],
};

export function verdictOn({ template, item, differences }: LikeFigure): string {
  if (isNoneLeft(template, item.values))
    return differences.length ? 'Similar, none left' : NONE_LEFT;
  return VERDICTS[template.collection.kind][differences.length ? 1 : 0];
}

interface MatchesSheetProps {
  matches: LikeFigure[];
  /** Where a new item is being entered. A figure that has been bought is moved, not entered again. */
  home: Collection | undefined;
  onLook(match: LikeFigure): void;
  onMove(match: LikeFigure): void;
  onClose(): void;
}

/** A sale stays on record, and nothing that is owned turns into a wish. */
const canMove = (from: Collection, to: Collection) =>
  from.id !== to.id && (from.kind === to.kind || (from.kind === 'wishlist' && to.kind === 'owned'));

export function MatchesSheet({
  matches,
  home,
  onLook,
  onMove,
  onClose,
}: MatchesSheetProps): ReactNode {
  const unshown = matches.length - MOST_SHOWN;
  return (
    <Sheet title={verdictOn(matches[0]!)} closeLabel="Close" onClose={onClose}>
      {matches.slice(0, MOST_SHOWN).map((match) => {
        const { template, item, whatDiffers } = match;
        const { collection, fields } = template;
        return (
          <Column key={item.id} testID="match">
            <Row>
              <Text small flex={1}>
                {dotted(`In ${collection.name}`, whatDiffers)}
              </Text>
              {home && canMove(collection, home) && (
                <Button
                  small
                  label="Move here"
                  aria-label={`Move here: ${titleOf(item.values, template)}, from ${collection.name}`}
                  icon="arrow-forward"
                  onPress={() => onMove(match)}
                />
              )}
            </Row>
            <Column marginHorizontal={-SPACE.inset}>
              <ItemSummary {...item} fields={fields} onPress={() => onLook(match)} />
            </Column>
          </Column>
        );
      })}
      {unshown > 0 && <Text small quiet>{`And ${thousands(unshown)} more`}</Text>}
    </Sheet>
  );
}
