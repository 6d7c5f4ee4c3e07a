// What stands over the list. Each part watches only what it shows.
import { useEffect, type ReactNode } from 'react';

import { activeFilters, describeFilter } from '@/catalog/finding/filters';
import type { Template } from '@/catalog/types';
import { ScanButton } from '@/components/scan/ScanButton';
import { Chip, ChipLine, Column, InBar, ListRow, Row, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { useAfterFrame } from '@/hooks/useAfterFrame';
import { warmUpSearch } from '@/hooks/useSearching';
import { useIsSelecting } from '@/hooks/useSelection';
import { useCriteriaActions, useFilters, useSearch } from '@/hooks/useStore';
import { counted } from '@/utils/words';

import { noteTyping } from './covering';
import { countOf, useListed } from './Listed';
import { SavedViewChips } from './SavedViews';
import { SearchBox } from './SearchBox';
import { ShowingButton } from './selecting';
import { SetAside } from './SetAside';
import { FilterButton, SortButton, ViewButton } from './ViewControls';

/** With room for two of these, as on a phone on its side, the search and the buttons share a line. */
const HALF_LINE = { flexGrow: 1, flexShrink: 1, flexBasis: 280 } as const;

function BesideSearch({ collectionId }: { collectionId: string }): ReactNode {
  const Control = useIsSelecting(collectionId) ? ShowingButton : ScanButton;
  return <Control collectionId={collectionId} />;
}

function Search({ template }: { template: Template }): ReactNode {
  const { setSearch } = useCriteriaActions(template.collection.id);
  const search = useSearch(template.collection.id);
  useEffect(() => () => noteTyping(false), []);
  return (
    <SearchBox
      label="Search"
      search={search}
      onChange={setSearch}
      onFocus={() => {
        noteTyping(true);
        warmUpSearch([template]);
      }}
      onBlur={() => noteTyping(false)}
      beside={<BesideSearch collectionId={template.collection.id} />}
    />
  );
}

function ItemCount(): ReactNode {
  const listing = useListed();
  const count = listing && countOf(listing);
  return (
    <Text small quiet testID="item-count" flexGrow={1} flexShrink={0} aria-live="polite">
      {count}
    </Text>
  );
}

function FilterChips({ template }: { template: Template }): ReactNode {
  // They mostly change behind the Filter sheet.
  const filters = activeFilters(useAfterFrame(useFilters(template.collection.id)), template.fields);
  const { setFilter } = useCriteriaActions(template.collection.id);
  if (!filters.length) return null;
  return (
    <ChipLine>
      {filters.map((active) => {
        const label = describeFilter(active, deviceLocale());
        return (
          <Chip
            key={active.field.id}
            label={label}
            aria-label={`Remove filter ${label}`}
            icon="close"
            tone="confirm"
            maxWidth={280}
            onPress={() => setFilter(active.field.id, null)}
          />
        );
      })}
    </ChipLine>
  );
}

function HiddenMatches({ collectionId }: { collectionId: string }): ReactNode {
  const hidden = useListed()?.hiddenByFilters;
  const { clearFilters } = useCriteriaActions(collectionId);
  if (!hidden) return null;
  return (
    <ListRow
      icon="eye"
      label={`${counted(hidden, 'more match', 'more matches')} hidden by filters`}
      help="Tap to show"
      onPress={clearFilters}
    />
  );
}

export function Toolbar({ template }: { template: Template }): ReactNode {
  return (
    <Column
      paddingHorizontal={SPACE.inset}
      paddingTop={SPACE.gap}
      paddingBottom={SPACE.hair}
      gap={SPACE.hair}
      readable
    >
      <Row wrap columnGap={SPACE.inset} rowGap={SPACE.hair}>
        <Column {...HALF_LINE}>
          <Search template={template} />
        </Column>
        <InBar>
          <Row gap={0} {...HALF_LINE}>
            <ItemCount />
            <SortButton template={template} />
            <FilterButton template={template} />
            <ViewButton template={template} />
          </Row>
        </InBar>
      </Row>
      <SavedViewChips template={template} />
      <FilterChips template={template} />
      <SetAside />
      <HiddenMatches collectionId={template.collection.id} />
    </Column>
  );
}
