// Over the closest matches: which words they lack, and where else the figure that was meant may be.
import type { ReactNode } from 'react';

import { describeSetAside } from '@/catalog/finding/search';
import { fieldWithRole } from '@/catalog/template/roles';
import { ChipLine, Text } from '@/components/themed';
import { useCriteriaActions } from '@/hooks/useStore';
import type { Listing } from '@/services/finding/browsing';

import { useListed } from './Listed';
import { SearchOffers } from './NoMatches';
import { MatchesElsewhere } from './NothingListed';
import { useAddItem } from './useAddItem';

function Offers({ listing }: { listing: Listing }): ReactNode {
  const { template, search } = listing.query;
  const collectionId = template.collection.id;
  const { setSearch } = useCriteriaActions(collectionId);
  const addItem = useAddItem(collectionId);
  return (
    <ChipLine>
      <SearchOffers
        small
        search={search}
        searched={[template]}
        elsewhere={<MatchesElsewhere small collectionId={collectionId} search={search} />}
        onRespell={setSearch}
        onAdd={fieldWithRole('title', template.fields) && addItem}
      />
    </ChipLine>
  );
}

export function SetAside(): ReactNode {
  const listing = useListed();
  if (!listing?.setAside.length) return null;
  return (
    <>
      <Text small quiet role="status" numberOfLines={2}>
        {describeSetAside(listing.setAside)}
      </Text>
      {listing.seqs.length > 0 && <Offers listing={listing} />}
    </>
  );
}
