// Choices that outlast the app's run.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LayoutName } from '@/catalog/pdf/layouts';
import type { ThemeChoice } from '@/constants/theme';

import { catalogListed, dropUnlisted } from './leftovers';

export type ExportFormat = 'csv' | 'excel' | 'pdf';

interface ExportChoices {
  exportFormat: ExportFormat;
  pdfLayout: LayoutName;
  pdfHasAllPhotos: boolean;
  pdfOwner: string;
}

/** Only what differs from a checklist's usual fields is kept, so a field added later starts as usual. */
interface FieldChoices {
  omittedFromExport: Record<string, string[]>;
  addedToExport: Record<string, string[]>;
}

interface Preferences extends ExportChoices, FieldChoices {
  theme: ThemeChoice;
}

const initialState: Preferences = {
  theme: 'system',
  exportFormat: 'csv',
  pdfLayout: 'blocks',
  pdfHasAllPhotos: false,
  pdfOwner: '',
  omittedFromExport: {},
  addedToExport: {},
};

export const preferences = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChosen(state, { payload }: PayloadAction<ThemeChoice>) {
      state.theme = payload;
    },
    exportChosen(state, { payload }: PayloadAction<Partial<ExportChoices>>) {
      Object.assign(state, payload);
    },
    exportFieldsChosen(
      state,
      { payload }: PayloadAction<{ checklist: string; omitted: string[]; added: string[] }>,
    ) {
      state.omittedFromExport[payload.checklist] = payload.omitted;
      state.addedToExport[payload.checklist] = payload.added;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(catalogListed, (state, { payload }) => {
      dropUnlisted(state.omittedFromExport, Object.keys(payload));
      dropUnlisted(state.addedToExport, Object.keys(payload));
    }),
});

export const { themeChosen, exportChosen, exportFieldsChosen } = preferences.actions;
