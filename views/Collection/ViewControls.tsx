// The three buttons that say how the list is sorted, filtered and laid out.
import type { ReactNode } from 'react';

import type { IconName } from '@/catalog/fields/rules';
import { chosenLevels, sortName } from '@/catalog/order/sortChoices';
import { directionWords } from '@/catalog/order/sorting';
import type { View } from '@/catalog/order/views';
import type { Template } from '@/catalog/types';
import { present, showMenu } from '@/components/overlay';
import { LOW_SHARE } from '@/components/overlay/Sheet';
import { Icon, IconButton, Text, Touchable } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { useCriteriaActions, useIsFiltered } from '@/hooks/useStore';
import { useChooseView, useViewChoice } from '@/hooks/useView';

import { ColumnsSheet } from './ColumnsSheet';
import { presentOverList } from './covering';
import { FilterSheet } from './FilterSheet';
import { useLatestListing } from './Listed';
import { useSavedViews } from './SavedViews';
import { ARROWS } from './SortLevels';
import { SortSheet } from './SortSheet';

const VIEWS: { label: string; icon: IconName; choice: Partial<View> }[] = [
  { label: 'List', icon: 'list', choice: { viewMode: 'list' } },
  { label: 'Grid', icon: 'apps', choice: { viewMode: 'grid', gridSize: 'small' } },
  { label: 'Large grid', icon: 'grid', choice: { viewMode: 'grid', gridSize: 'large' } },
  { label: 'Table', icon: 'reader', choice: { viewMode: 'table' } },
];

export function SortButton({ template }: { template: Template }): ReactNode {
  const sort = useViewChoice(template.collection.id, 'sort');
  const levels = chosenLevels(template.fields, sort);
  return (
    <Touchable
      aria-label={`Sort: ${sortName(levels)}, ${directionWords(levels[0])}`}
      row
      flexShrink={1}
      gap={SPACE.hair}
      paddingHorizontal={SPACE.gap}
      borderRadius={RADIUS.control}
      onPress={() =>
        presentOverList(LOW_SHARE, (close) => <SortSheet template={template} onClose={close} />)
      }
    >
      <Icon name={ARROWS[levels[0].direction]} size={16} />
      <Text small numberOfLines={1} flexShrink={1}>
        {sortName(levels)}
      </Text>
    </Touchable>
  );
}

export function FilterButton({ template }: { template: Template }): ReactNode {
  const isFiltered = useIsFiltered(template);
  const { currentFilters } = useCriteriaActions(template.collection.id);
  const listed = useLatestListing();
  return (
    <IconButton
      label="Filter"
      icon="filter"
      tone={isFiltered ? 'confirm' : 'clear'}
      onPress={() =>
        presentOverList(1, (close) => (
          <FilterSheet
            template={template}
            filters={currentFilters()}
            listed={listed}
            onClose={close}
          />
        ))
      }
    />
  );
}

export function ViewButton({ template }: { template: Template }): ReactNode {
  const collectionId = template.collection.id;
  const viewMode = useViewChoice(collectionId, 'viewMode');
  const gridSize = useViewChoice(collectionId, 'gridSize');
  const chooseView = useChooseView(collectionId);
  const { menuEntries } = useSavedViews(template);
  const shown = VIEWS.find(
    ({ choice }) => choice.viewMode === viewMode && (choice.gridSize ?? gridSize) === gridSize,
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
      ...menuEntries(),
    ]);

  return <IconButton label={`View: ${shown.label}`} icon={shown.icon} onPress={switchView} />;
}
