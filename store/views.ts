// Each collection's sort and view. A choice shows at once, and is stored behind it.
import {
  createListenerMiddleware,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { followOptions } from '@/catalog/finding/filters';
import { withFilterChanged } from '@/catalog/order/savedViews';
import { DEFAULT_VIEW, type View } from '@/catalog/order/views';
import { noteFailure } from '@/services/errorLog';
import { storeView } from '@/services/finding/viewChoices';

import { fieldEmptied, optionsChanged } from './criteria';

type State = Record<string, View>;

export const views = createSlice({
  name: 'views',
  initialState: {} as State,
  reducers: {
    viewsLoaded: (state, { payload }: PayloadAction<State>) => ({ ...payload, ...state }),
    viewChosen(state, { payload }: PayloadAction<{ collectionId: string; choice: Partial<View> }>) {
      const { collectionId, choice } = payload;
      state[collectionId] = { ...(state[collectionId] ?? DEFAULT_VIEW), ...choice };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(optionsChanged, (state, { payload }) => {
        const view = state[payload.collectionId];
        if (!view) return;
        view.savedViews = withFilterChanged(view.savedViews, payload.fieldId, (filter) =>
          followOptions(filter, payload.options, new Map(payload.renames)),
        );
      })
      .addCase(fieldEmptied, (state, { payload }) => {
        const view = state[payload.collectionId];
        if (view) view.savedViews = withFilterChanged(view.savedViews, payload.fieldId, () => null);
      }),
});

export const { viewsLoaded, viewChosen } = views.actions;

export const viewKeeper = createListenerMiddleware<{ views: State }>();

viewKeeper.startListening({
  matcher: isAnyOf(viewChosen, optionsChanged, fieldEmptied),
  async effect(action, { delay, getState }) {
    const { collectionId } = (action as PayloadAction<{ collectionId: string }>).payload;
    // The rows for the new choice are read first.
    await delay(0);
    const view = getState().views[collectionId];
    if (view) await storeView(collectionId, view).catch(noteFailure);
  },
});
