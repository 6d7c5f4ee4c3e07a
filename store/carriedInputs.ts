// Each collection's carried inputs, which outlast the app's run.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { withOptionsFollowed, type CarriedInputs } from '@/catalog/editor/carriedInputs';

import { optionsChanged } from './criteria';
import { catalogListed, dropUnlisted } from './leftovers';

const initialState: { byCollection: Record<string, CarriedInputs> } = { byCollection: {} };

export const carriedInputs = createSlice({
  name: 'carriedInputs',
  initialState,
  reducers: {
    carriedChanged(
      state,
      { payload }: PayloadAction<{ collectionId: string; carried: CarriedInputs }>,
    ) {
      state.byCollection[payload.collectionId] = payload.carried;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(catalogListed, (state, { payload }) => {
        dropUnlisted(state.byCollection, Object.keys(payload));
        for (const [id, carried] of Object.entries(state.byCollection))
          dropUnlisted(carried, payload[id]!);
      })
      .addCase(optionsChanged, (state, { payload }) => {
        const { collectionId, fieldId, options, renames } = payload;
        const carried = state.byCollection[collectionId];
        const entry = carried?.[fieldId];
        if (entry) carried[fieldId] = withOptionsFollowed(entry, options, new Map(renames));
      }),
});

export const { carriedChanged } = carriedInputs.actions;
