// Every stated limit. The user guide lists the same figures.
export const LIMITS = {
  nameLength: 60,
  fields: 50,
  mediaPerField: 30,
  textLength: 2_000,
  notesLength: 50_000,
  options: 200,
  optionLength: 100,
  listRows: 500,
  decimals: 6,
  /** A double holds 15 significant digits exactly. */
  numberDigits: 15,
  sliderSteps: 100_000,
  searchWords: 20,
  sortLevels: 3,
  savedViews: 20,
  viewName: 40,
  historyPerItem: 200,
  captionLength: 200,
  videoMs: 2 * 60_000,
  audioMs: 10 * 60_000,
  photoSide: 4_096,
  thumbnailSide: 480,
  pdfItems: 2_500,
  sheetRows: 200_000,
  sheetColumns: 250,
  /** Of one sheet, with the empty cells between filled ones. */
  sheetCells: 1_200_000,
  /** Different values, counted column by column: they take the most memory. */
  sheetValues: 500_000,
  /** Of one sheet once unpacked. */
  workbookPartBytes: 200 * 1024 * 1024,
  /** Of a CSV file, and of the text in one sheet of a workbook. */
  sheetBytes: 50 * 1024 * 1024,
  zippedPictureBytes: 100 * 1024 * 1024,
  /** Excel's own limit. */
  excelCellLength: 32_767,
} as const;
