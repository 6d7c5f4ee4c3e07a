// Each collection's pinned fields, which outlast the app's run.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { withOptionsFollowed, type PinnedInputs } from '@/catalog/pinnedInputs';

import { collectionsListed, dropUnlisted } from './collections';
import { optionsChanged } from './criteria';

const initialState: { byCollection: Record<string, PinnedInputs> } = { byCollection: {} };

export const pinnedInputs = createSlice({
  name: 'pinnedInputs',
  initialState,
  reducers: {
    pinsChanged(state, { payload }: PayloadAction<{ collectionId: string; pins: PinnedInputs }>) {
      state.byCollection[payload.collectionId] = payload.pins;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(collectionsListed, (state, { payload }) => dropUnlisted(state.byCollection, payload))
      .addCase(optionsChanged, (state, { payload }) => {
        const { collectionId, fieldId, options, renames } = payload;
        const pins = state.byCollection[collectionId];
        const pin = pins?.[fieldId];
        if (pin) pins[fieldId] = withOptionsFollowed(pin, options, new Map(renames));
      }),
});

export const { pinsChanged } = pinnedInputs.actions;
