import type { ReactNode } from 'react';

import type { IconName } from '@/catalog/fields/rules';
import { activeFilters, describeFilter } from '@/catalog/filters';
import { directionWords, sortLevels } from '@/catalog/sorting';
import type { ViewMode } from '@/catalog/types';
import { present, showMenu } from '@/components/overlay';
import { READABLE } from '@/components/Screen';
import {
  Chip,
  ChipLine,
  Column,
  Icon,
  IconButton,
  ListRow,
  Row,
  Text,
  TextField,
  Touchable,
} from '@/components/themed';
import { RADIUS, SPACE, TOUCH } from '@/constants/theme';
import { deviceLocale } from '@/device/locale';
import { useChooseView, useView } from '@/hooks/useView';
import type { ItemQuery, Listing } from '@/hooks/useListing';
import { useCriteriaActions } from '@/hooks/useStore';
import { counted, thousands } from '@/utils/words';

import { ColumnsSheet } from './ColumnsSheet';
import { FilterSheet } from './FilterSheet';
import { SortSheet } from './SortSheet';

const VIEWS: Record<ViewMode, { label: string; icon: IconName }> = {
  list: { label: 'List', icon: 'list' },
  grid: { label: 'Grid', icon: 'grid' },
  table: { label: 'Table', icon: 'reader' },
};

function countOf({ seqs, total }: Listing): string {
  return seqs.length === total
    ? counted(total, 'item')
    : `${thousands(seqs.length)} of ${thousands(total)}`;
}

function SearchBox({
  search,
  onChange,
}: {
  search: string;
  onChange(search: string): void;
}): ReactNode {
  return (
    <Column justifyContent="center">
      <TextField
        label="Search"
        placeholder="Search"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={search}
        style={{ paddingLeft: 38, paddingRight: TOUCH }}
        onChangeText={onChange}
      />
      <Column position="absolute" left={SPACE.gap} pointerEvents="none">
        <Icon name="search" size={18} color="quiet" />
      </Column>
      {search !== '' && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          style={{ position: 'absolute', right: 0 }}
          onPress={() => onChange('')}
        />
      )}
    </Column>
  );
}

export function Toolbar({
  query,
  listing,
}: {
  query: ItemQuery;
  listing: Listing | undefined;
}): ReactNode {
  const { template, search } = query;
  const collectionId = template.collection.id;
  const { viewMode } = useView(collectionId);
  const { setSearch, setFilter, clearFilters } = useCriteriaActions(collectionId);
  const chooseView = useChooseView(collectionId);
  const filters = activeFilters(query.filters, template.fields);
  const [sort] = sortLevels(template.fields, query.order.sort);

  const switchView = () =>
    showMenu('View', [
      ...(Object.keys(VIEWS) as ViewMode[]).map((mode) => ({
        ...VIEWS[mode],
        selected: mode === viewMode,
        value: () => chooseView({ viewMode: mode }),
      })),
      {
        label: 'Table columns',
        icon: 'options',
        value: () =>
          present((close) => <ColumnsSheet collectionId={collectionId} onClose={() => close()} />),
      },
    ]);

  return (
    <Column
      paddingHorizontal={SPACE.inset}
      paddingTop={SPACE.gap}
      paddingBottom={SPACE.hair}
      gap={SPACE.hair}
      style={READABLE}
    >
      <SearchBox search={search} onChange={setSearch} />
      <Row gap={0}>
        <Text small quiet testID="item-count" flexGrow={1} flexShrink={0} aria-live="polite">
          {listing && countOf(listing)}
        </Text>
        <Touchable
          aria-label={`Sort: ${sort.name}, ${directionWords(sort)}`}
          style={{
            flexShrink: 1,
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACE.hair,
            paddingHorizontal: SPACE.gap,
            borderRadius: RADIUS.control,
          }}
          onPress={() =>
            void present((close) => (
              <SortSheet collectionId={collectionId} onClose={() => close()} />
            ))
          }
        >
          <Icon name={sort.direction === 'asc' ? 'arrow-up' : 'arrow-down'} size={16} />
          <Text small numberOfLines={1} flexShrink={1}>
            {sort.name}
          </Text>
        </Touchable>
        <IconButton
          label="Filter"
          icon="filter"
          tone={filters.length ? 'confirm' : 'clear'}
          onPress={() =>
            void present((close) => <FilterSheet template={template} onClose={() => close()} />)
          }
        />
        <IconButton
          label={`View: ${VIEWS[viewMode].label}`}
          icon={VIEWS[viewMode].icon}
          onPress={switchView}
        />
      </Row>
      {filters.length > 0 && (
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
                onPress={() => setFilter(active.field.id, null)}
              />
            );
          })}
        </ChipLine>
      )}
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
