// Saved views: a line of chips that apply them, and the menus that keep them.
import type { ReactNode } from 'react';

import { isHandful } from '@/catalog/collection/handful';
import { activeFilters } from '@/catalog/finding/filters';
import {
  arrangementOf,
  shownBy,
  showsTheSame,
  withViewAdded,
  withViewRenamed,
} from '@/catalog/order/savedViews';
import type { SavedView } from '@/catalog/order/views';
import type { Template } from '@/catalog/types';
import { NameDialog, confirmLoss, present, showMenu, type MenuActions } from '@/components/overlay';
import { Chip, ChipLine, Text } from '@/components/themed';
import { useCriteriaActions, useFilters } from '@/hooks/useStore';
import { useChooseView, useCurrentView, useView, useViewChoice } from '@/hooks/useView';

import { useLatestListing } from './Listed';

interface SavedViewActions {
  apply(saved: SavedView): void;
  edit(saved: SavedView): void;
  /** For the menu of views. A handful of items has no view worth saving until it is filtered. */
  menuEntries(): MenuActions;
}

export function useSavedViews({ collection, fields }: Template): SavedViewActions {
  const savedViews = useViewChoice(collection.id, 'savedViews');
  const currentView = useCurrentView(collection.id);
  const chooseView = useChooseView(collection.id);
  const { currentFilters, setFilters } = useCriteriaActions(collection.id);
  const listed = useLatestListing();
  const keep = (next: SavedView[]) => chooseView({ savedViews: next });
  const shown = () => shownBy(currentView(), currentFilters(), fields);

  const save = () =>
    present((close) => (
      <NameDialog
        title="Save this view"
        label="View name"
        action="Save view"
        onSubmit={(name) => keep(withViewAdded(savedViews, name, shown()))}
        onClose={() => close()}
      >
        <Text small quiet>
          The sort, the filters and the layout are then one tap away.
        </Text>
      </NameDialog>
    ));

  const rename = (saved: SavedView) =>
    present((close) => (
      <NameDialog
        title="Rename view"
        label="View name"
        action="Rename"
        initial={saved.name}
        onSubmit={(name) => keep(withViewRenamed(savedViews, saved, name))}
        onClose={() => close()}
      />
    ));

  const update = (saved: SavedView) =>
    keep(savedViews.map((one) => (one === saved ? { ...shown(), name: saved.name } : one)));

  async function remove(saved: SavedView): Promise<void> {
    if (await confirmLoss(`Delete “${saved.name}”?`, 'Its items stay as they are.', 'Delete view'))
      keep(savedViews.filter((one) => one !== saved));
  }

  const edit = (saved: SavedView) =>
    showMenu(saved.name, [
      { label: 'Replace with what is shown', icon: 'refresh', value: () => update(saved) },
      { label: 'Rename', icon: 'create', value: () => rename(saved) },
      { label: 'Delete', icon: 'trash', destructive: true, value: () => remove(saved) },
    ]);

  const pickToEdit = () =>
    showMenu(
      'Saved views',
      savedViews.map((saved) => ({
        label: saved.name,
        icon: 'bookmark',
        value: () => edit(saved),
      })),
    );

  return {
    apply(saved) {
      chooseView(arrangementOf(saved));
      setFilters(saved.filters);
    },
    edit,
    menuEntries: () => [
      (!isHandful(listed.get()?.total ?? 0) ||
        activeFilters(currentFilters(), fields).length > 0) && {
        label: 'Save this view',
        icon: 'bookmark',
        value: save,
      },
      savedViews.length > 0 && { label: 'Edit saved views', icon: 'bookmarks', value: pickToEdit },
    ],
  };
}

function Chips({ template, views }: { template: Template; views: SavedView[] }): ReactNode {
  const { apply, edit } = useSavedViews(template);
  const view = useView(template.collection.id);
  const filters = useFilters(template.collection.id);
  const { clearFilters } = useCriteriaActions(template.collection.id);
  return (
    <ChipLine>
      {views.map((saved) => {
        const selected = showsTheSame(saved, { ...view, filters }, template.fields);
        return (
          <Chip
            key={saved.name}
            label={saved.name}
            aria-label={`${saved.name}, saved view${selected ? ', shown' : ''}`}
            icon={selected ? 'checkmark' : 'bookmark'}
            tone={selected ? 'confirm' : 'action'}
            onPress={selected ? clearFilters : () => apply(saved)}
            onLongPress={() => edit(saved)}
          />
        );
      })}
    </ChipLine>
  );
}

export function SavedViewChips({ template }: { template: Template }): ReactNode {
  const views = useViewChoice(template.collection.id, 'savedViews');
  return views.length > 0 && <Chips template={template} views={views} />;
}
