import { memo, useCallback, type ReactNode } from 'react';

import type { IconName } from '@/catalog/fields/rules';
import { activeFilters, describeFilter } from '@/catalog/finding/filters';
import { chosenLevels, sortName } from '@/catalog/order/sortChoices';
import { directionWords } from '@/catalog/order/sorting';
import type { Template } from '@/catalog/types';
import type { View } from '@/catalog/order/views';
import { present, showMenu } from '@/components/overlay';
import {
  Chip,
  ChipLine,
  Column,
  Icon,
  IconButton,
  ListRow,
  Row,
  Text,
  Touchable,
} from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { warmUpSearch } from '@/hooks/useSearching';
import { useCriteriaActions, useFilters } from '@/hooks/useStore';
import { useChooseView, useView } from '@/hooks/useView';
import type { ItemQuery, Listing } from '@/services/finding/browsing';
import { counted } from '@/utils/words';

import { ColumnsSheet } from './ColumnsSheet';
import { FilterSheet } from './FilterSheet';
import { countOf } from './rowText';
import { SearchBox } from './SearchBox';
import { ARROWS } from './SortLevels';
import { SortSheet } from './SortSheet';

const VIEWS: { label: string; icon: IconName; choice: Partial<View> }[] = [
  { label: 'List', icon: 'list', choice: { viewMode: 'list' } },
  { label: 'Grid', icon: 'apps', choice: { viewMode: 'grid', gridSize: 'small' } },
  { label: 'Large grid', icon: 'grid', choice: { viewMode: 'grid', gridSize: 'large' } },
  { label: 'Table', icon: 'reader', choice: { viewMode: 'table' } },
];

const Controls = memo(function Controls({ template }: { template: Template }): ReactNode {
  const collectionId = template.collection.id;
  const view = useView(collectionId);
  const chooseView = useChooseView(collectionId);
  const isFiltered = activeFilters(useFilters(collectionId), template.fields).length > 0;
  const levels = chosenLevels(template.fields, view.sort);
  const shown = VIEWS.find(
    ({ choice }) =>
      choice.viewMode === view.viewMode && (choice.gridSize ?? view.gridSize) === view.gridSize,
  )!;

  const switchView = () =>
    showMenu('View', [
      ...VIEWS.map(({ choice, ...entry }) => ({
        ...entry,
        selected: choice === shown.choice,
        value: () => chooseView(choice),
      })),
      {
        label: 'Table columns',
        icon: 'options',
        value: () =>
          present((close) => <ColumnsSheet collectionId={collectionId} onClose={() => close()} />),
      },
    ]);

  return (
    <>
      <Touchable
        aria-label={`Sort: ${sortName(levels)}, ${directionWords(levels[0])}`}
        row
        flexShrink={1}
        gap={SPACE.hair}
        paddingHorizontal={SPACE.gap}
        borderRadius={RADIUS.control}
        onPress={() =>
          void present((close) => <SortSheet template={template} onClose={() => close()} />)
        }
      >
        <Icon name={ARROWS[levels[0].direction]} size={16} />
        <Text small numberOfLines={1} flexShrink={1}>
          {sortName(levels)}
        </Text>
      </Touchable>
      <IconButton
        label="Filter"
        icon="filter"
        tone={isFiltered ? 'confirm' : 'clear'}
        onPress={() =>
          void present((close) => <FilterSheet template={template} onClose={() => close()} />)
        }
      />
      <IconButton label={`View: ${shown.label}`} icon={shown.icon} onPress={switchView} />
    </>
  );
});

const FilterChips = memo(function FilterChips({ template }: { template: Template }): ReactNode {
  const filters = activeFilters(useFilters(template.collection.id), template.fields);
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
});

export function Toolbar({
  query: { template, search },
  listing,
}: {
  query: ItemQuery;
  listing: Listing | undefined;
}): ReactNode {
  const { setSearch, clearFilters } = useCriteriaActions(template.collection.id);
  const warmUp = useCallback(() => warmUpSearch([template]), [template]);
  return (
    <Column paddingHorizontal={SPACE.inset} paddingTop={SPACE.gap} gap={SPACE.hair} readable>
      <SearchBox label="Search" search={search} onChange={setSearch} onFocus={warmUp} />
      <Row gap={0}>
        <Text small quiet testID="item-count" flexGrow={1} flexShrink={0} aria-live="polite">
          {listing && countOf(listing)}
        </Text>
        <Controls template={template} />
      </Row>
      <FilterChips template={template} />
      {listing && listing.hiddenByFilters > 0 && (
        <ListRow
          icon="eye"
          label={`${counted(listing.hiddenByFilters, 'more match', 'more matches')} hidden by filters`}
          help="Tap to show"
          onPress={clearFilters}
        />
      )}
    </Column>
  );
}
