// Search and filters. Never stored: an old filter must not hide a figure from someone in a shop.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { followOptions, type Filter, type Filters } from '@/catalog/finding/filters';

export interface Criteria {
  search: string;
  filters: Filters;
}

type In<T> = PayloadAction<{ collectionId: string } & T>;
type State = Record<string, Criteria>;

export const NO_CRITERIA: Criteria = { search: '', filters: {} };

const of = (state: State, collectionId: string) =>
  (state[collectionId] ??= { search: '', filters: {} });

export const criteria = createSlice({
  name: 'criteria',
  initialState: {} as State,
  reducers: {
    searchTyped(state, { payload }: In<{ search: string }>) {
      of(state, payload.collectionId).search = payload.search;
    },
    filterSet(state, { payload }: In<{ fieldId: string; filter: Filter | null }>) {
      const { filters } = of(state, payload.collectionId);
      if (payload.filter) filters[payload.fieldId] = payload.filter;
      else delete filters[payload.fieldId];
    },
    filtersSet(state, { payload }: In<{ filters: Filters }>) {
      of(state, payload.collectionId).filters = payload.filters;
    },
    /** The field has been deleted, or given another type. */
    fieldEmptied(state, { payload }: In<{ fieldId: string }>) {
      delete of(state, payload.collectionId).filters[payload.fieldId];
    },
    optionsChanged(
      state,
      { payload }: In<{ fieldId: string; options: string[]; renames: [string, string][] }>,
    ) {
      const { filters } = of(state, payload.collectionId);
      const filter = filters[payload.fieldId];
      if (filter)
        filters[payload.fieldId] = followOptions(filter, payload.options, new Map(payload.renames));
    },
  },
});

export const { searchTyped, filterSet, filtersSet, fieldEmptied, optionsChanged } =
  criteria.actions;
