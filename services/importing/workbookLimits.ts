// Refuses a workbook that is past a limit before the library reads it, which can take a minute.
import type { FileEntry } from '@zip.js/zip.js';
import { parseCellRef } from 'hucre/xlsx';

import { checkPlace, isWithinLimits } from '@/catalog/spreadsheet/cells';
import { LIMITS } from '@/constants/limits';
import type { FileReader } from '@/device/files/fileTypes';
import { Cancelled, Refusal } from '@/utils/errors';
import { giveWay, type Job } from '@/utils/job';

import { filesIn } from '../zip/entries';
import { zipSink } from '../zip/streams';

/** Deflate needs no more for an empty entry. */
const EMPTY_ENTRY_BYTES = 16;
/** The library reads a smaller sheet in a second or two. */
const LARGE_SHEET_BYTES = 2_000_000;
const SAMPLE_BYTES = 2_048;
const EXTENT = /<dimension ref="\w+:(\w+)"/;
const FILLED_CELL = /<c r="(\w+)"[^>]*>(?:<f[^>]*>(?:[^<]*<\/f>)?)?<(?:v>[^<]|is>)/g;

const textOf = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

/**
 * A sheet may overstate its extent, so only a value past a limit refuses it. The end of each
 * unpacked piece is enough to look at: every row is checked again when it is read.
 */
async function skim(sheet: FileEntry, job: Job): Promise<void> {
  const enough = new AbortController();
  const look = async (piece: Uint8Array) => {
    const extent = EXTENT.exec(textOf(piece.subarray(0, SAMPLE_BYTES)))?.[1];
    if (extent && isWithinLimits(parseCellRef(extent))) return enough.abort();
    for (const [, place] of textOf(piece.subarray(-SAMPLE_BYTES)).matchAll(FILLED_CELL))
      checkPlace(parseCellRef(place!));
    await giveWay(job);
  };
  await sheet.getData(zipSink(look), { signal: enough.signal }).catch((error: unknown) => {
    // Damage is left for the library to name.
    if (error instanceof Refusal || error instanceof Cancelled) throw error;
  });
}

export async function checkWorkbookLimits(file: FileReader, name: string, job: Job): Promise<void> {
  const largeSheets: FileEntry[] = [];
  let unpacked = 0;
  for await (const entry of filesIn(file, name)) {
    const { filename, uncompressedSize, compressedSize } = entry;
    // The library holds each entry to its stated size, but takes a size of 0 as no limit.
    unpacked +=
      !uncompressedSize && compressedSize > EMPTY_ENTRY_BYTES ? Infinity : uncompressedSize;
    if (filename.startsWith('xl/worksheets/') && uncompressedSize > LARGE_SHEET_BYTES)
      largeSheets.push(entry);
  }
  if (unpacked > LIMITS.sheetBytes) {
    throw new Refusal(
      `An Excel file can be up to ${LIMITS.sheetBytes / 2 ** 20} MB once unpacked. Save the sheet you want as “CSV UTF-8”, which is much smaller.`,
    );
  }
  for (const sheet of largeSheets) await skim(sheet, job);
}
