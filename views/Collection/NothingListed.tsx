// What a collection shows in place of its items: that it has none, or that none match.
import type { ReactNode } from 'react';

import { activeFilters } from '@/catalog/finding/filters';
import { fieldWithRole } from '@/catalog/template/roles';
import { EmptyState } from '@/components/EmptyState';
import { Button } from '@/components/themed';
import { useTemplates } from '@/hooks/useCatalog';
import { useMatchCounts } from '@/hooks/useSearching';
import { useCriteriaActions } from '@/hooks/useStore';
import type { Listing } from '@/services/finding/browsing';
import { thousands } from '@/utils/words';
import { useImportSpreadsheet } from '@/views/Import/useImportSpreadsheet';

import { NoMatches } from './NoMatches';
import { useAddItem } from './useAddItem';
import { useSwitchCollection } from './useSwitchCollection';

export function MatchesElsewhere({
  collectionId,
  search,
  small,
}: {
  collectionId: string;
  search: string;
  small?: boolean;
}): ReactNode {
  const { data: templates = [] } = useTemplates();
  const switchTo = useSwitchCollection(collectionId);
  const others = templates.filter(({ collection }) => collection.id !== collectionId);
  return useMatchCounts(others, search).map(({ template: { collection }, count }) => (
    <Button
      key={collection.id}
      small={small}
      label={`${thousands(count)} in ${collection.name}`}
      icon="albums"
      onPress={() => switchTo(collection.id)}
    />
  ));
}

export function NothingListed({ listing }: { listing: Listing }): ReactNode {
  const { template, search, filters, among, except } = listing.query;
  const collectionId = template.collection.id;
  const { setSearch, clearFilters } = useCriteriaActions(collectionId);
  const onAdd = useAddItem(collectionId);
  const { pickAndImport } = useImportSpreadsheet();
  const elsewhere = <MatchesElsewhere collectionId={collectionId} search={search} />;

  if (!listing.total) {
    return (
      <EmptyState
        icon="cube"
        title="No items"
        help="Add your first figure, with its photos, condition and notes."
      >
        <Button label="Add" icon="add" tone="confirm" onPress={() => onAdd()} />
        <Button
          label="Import spreadsheet"
          icon="document-attach"
          tone="clear"
          onPress={() => pickAndImport(collectionId)}
        />
        {elsewhere}
      </EmptyState>
    );
  }

  const isOnlyHidden = listing.hiddenByFilters > 0;
  const isFiltered = activeFilters(filters, template.fields).length > 0;
  if ((among ?? except) && !isFiltered && search.trim() === '') {
    return among ? (
      <EmptyState
        icon="ellipse-outline"
        title="Nothing is ticked"
        help="Show all items to tick some."
      />
    ) : (
      <EmptyState icon="checkmark-circle" title="Everything is ticked" help="No item is left." />
    );
  }

  const isSearched = search.trim() !== '' && !isOnlyHidden && !among && !except;
  function help(): string {
    if (among ?? except) return `Only the ${among ? 'ticked' : 'unticked'} items are shown.`;
    return isFiltered && !isSearched
      ? 'Try fewer filters.'
      : 'Check the spelling, or try fewer words.';
  }
  return (
    <NoMatches
      search={isSearched ? search : ''}
      searched={[template]}
      help={help()}
      elsewhere={elsewhere}
      onRespell={setSearch}
      onAdd={fieldWithRole('title', template.fields) && onAdd}
    >
      <Button
        label="Clear filters"
        icon="close"
        tone="neutral"
        onPress={() => {
          clearFilters();
          // Where only the filters hide the matches, the search is worth keeping.
          if (!isOnlyHidden) setSearch('');
        }}
      />
    </NoMatches>
  );
}
