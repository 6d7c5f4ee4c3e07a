// Each collection's sort and view. A choice shows at once, and is stored behind it.
import { createListenerMiddleware, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_VIEW, type View } from '@/catalog/order/views';
import { noteFailure } from '@/services/errorLog';
import { storeView } from '@/services/finding/viewChoices';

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
});

export const { viewsLoaded, viewChosen } = views.actions;

export const viewKeeper = createListenerMiddleware<{ views: State }>();

viewKeeper.startListening({
  actionCreator: viewChosen,
  async effect({ payload: { collectionId } }, { delay, getState }) {
    // The rows for the new choice are read first.
    await delay(0);
    await storeView(collectionId, getState().views[collectionId]!).catch(noteFailure);
  },
});
