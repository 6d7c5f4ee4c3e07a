// Opens a new item's editor, in a collection that is asked for only where there is a choice.
import { templatesOfKind } from '@/catalog/collection/kinds';
import { DEAL_RULES } from '@/catalog/shopping/deals';
import { freeName } from '@/catalog/template/naming';
import { FIGURE_DEFAULT, inCurrency } from '@/catalog/template/templates';
import type { Template } from '@/catalog/types';
import type { Routes } from '@/constants/routes';
import { deviceCurrency } from '@/device/system/locale';
import { useCreateCollection, useLoadTemplates } from '@/hooks/useCatalog';

import { choose } from '../overlay';
import { useAppNavigation } from '../Screen';

/** What the new item starts with. */
export type Start = Omit<Routes['ItemEditor'], 'collectionId' | 'itemId' | 'fieldId'>;

export interface AddFigure {
  toOneOf(templates: Template[], start: Start): Promise<void>;
  /** An owned collection is started if there is none. */
  toShelf(start: Start): Promise<void>;
}

/** Call it from a screen. */
export function useAddFigure(): AddFigure {
  const navigation = useAppNavigation();
  const loadTemplates = useLoadTemplates();
  const create = useCreateCollection();

  async function toOneOf(templates: Template[], start: Start): Promise<void> {
    const entries = templates.map(({ collection: { id, name } }) => ({ label: name, value: id }));
    const collectionId = entries.length > 1 ? await choose('Add to', entries) : entries[0]?.value;
    if (collectionId) navigation.navigate('ItemEditor', { collectionId, ...start });
  }

  async function toShelf(start: Start): Promise<void> {
    const templates = await loadTemplates();
    const shelves = templatesOfKind('owned', templates);
    if (shelves.length) return toOneOf(shelves, start);
    const taken = templates.map(({ collection }) => collection.name);
    const specs = FIGURE_DEFAULT.map((spec) => inCurrency(spec, deviceCurrency()));
    return toOneOf(
      [await create(freeName(DEAL_RULES.purchase.usualName, taken), specs, 'owned')],
      start,
    );
  }

  return { toOneOf, toShelf };
}
