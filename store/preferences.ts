// Choices that outlast the app's run.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ThemeChoice } from '@/constants/theme';

export type ExportFormat = 'csv' | 'pdf';

interface Preferences {
  theme: ThemeChoice;
  exportFormat: ExportFormat;
  /** The fields left out, by collection, so that a field added later is exported too. */
  omittedFromExport: Record<string, string[]>;
}

const initialState: Preferences = { theme: 'system', exportFormat: 'csv', omittedFromExport: {} };

export const preferences = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChosen(state, { payload }: PayloadAction<ThemeChoice>) {
      state.theme = payload;
    },
    exportFormatChosen(state, { payload }: PayloadAction<ExportFormat>) {
      state.exportFormat = payload;
    },
    exportFieldsOmitted(
      state,
      { payload }: PayloadAction<{ collectionId: string; fieldIds: string[] }>,
    ) {
      state.omittedFromExport[payload.collectionId] = payload.fieldIds;
    },
  },
});

export const { themeChosen, exportFormatChosen, exportFieldsOmitted } = preferences.actions;
