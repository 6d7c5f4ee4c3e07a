// Each collection's pinned fields, which outlast the app's run.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { withOptionsFollowed, type PinnedInputs } from '@/catalog/editor/pinnedInputs';

import { optionsChanged } from './criteria';
import { catalogListed, dropUnlisted } from './leftovers';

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
      .addCase(catalogListed, (state, { payload }) => {
        dropUnlisted(state.byCollection, Object.keys(payload));
        for (const [id, pins] of Object.entries(state.byCollection))
          dropUnlisted(pins, payload[id]!);
      })
      .addCase(optionsChanged, (state, { payload }) => {
        const { collectionId, fieldId, options, renames } = payload;
        const pins = state.byCollection[collectionId];
        const pin = pins?.[fieldId];
        if (pin) pins[fieldId] = withOptionsFollowed(pin, options, new Map(renames));
      }),
});

export const { pinsChanged } = pinnedInputs.actions;
