// expo-print has no progress or cancel and works in memory, so it gets a chunk at a time.
import { PDFDocument } from '@cantoo/pdf-lib';
import { TimeoutError, withTimeout } from 'es-toolkit';
import { printToFileAsync } from 'expo-print';

import { pdfDocument, type Printable } from '@/catalog/pdf/document';
import { Refusal } from '@/utils/errors';
import { stopIfCancelled, type Job } from '@/utils/job';

import { files } from '../files/files';
import { explainedByFullDisk } from '../files/fullDisk';
import { deviceLocale } from '../system/locale';
import { PdfMerger } from './pdfMerging';
import { shareExport } from '../sharing/sharing';
import { writeFile } from '../files/writeFile';

/** A chunk ends at either: 40 to 80 photos, or some 15 pages of table. The next starts a page. */
const CHUNK = { characters: 2_000_000, pieces: 400 };
// iOS never answers if its web process dies.
const CHUNK_TIMEOUT_MS = 60_000;
const IOS_MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

const LETTER_REGIONS = /-(US|CA|MX|PH|CL|CO|VE)$/;
const paper = () =>
  LETTER_REGIONS.test(deviceLocale().tag)
    ? { width: 612, height: 792 }
    : { width: 595, height: 842 };

async function print(html: string): Promise<PDFDocument> {
  // Expo Go on Android may not read the file that it is given.
  const { uri, base64 } = await withTimeout(
    () => printToFileAsync({ html, ...paper(), margins: IOS_MARGINS, base64: true }),
    CHUNK_TIMEOUT_MS,
  ).catch((error: unknown) => {
    throw error instanceof TimeoutError
      ? new Refusal('The PDF took too long to make. Try fewer items.')
      : explainedByFullDisk(error);
  });
  files.discardTemporary(uri);
  return PDFDocument.load(base64!);
}

/** Resolves with the step that hands the finished document to the collector. */
export async function printPdf(
  fileName: string,
  { title, pieces, toBody }: Printable,
  job: Job,
): Promise<() => Promise<void>> {
  await writeFile('exports', fileName, async (write) => {
    const merger = await PdfMerger.start(title, write, job);
    let waiting: string[] = [];
    let isStart = true;

    async function printWaiting() {
      const printed = await print(pdfDocument(title, toBody(waiting, isStart)));
      stopIfCancelled(job);
      await merger.add(printed);
      waiting = [];
      isStart = false;
    }

    for await (const piece of pieces) {
      const characters = waiting.reduce((sum, { length }) => sum + length, 0);
      if (characters >= CHUNK.characters || waiting.length >= CHUNK.pieces) await printWaiting();
      waiting.push(piece);
    }
    await printWaiting();
    await merger.finish();
  });
  return () => shareExport(fileName, 'pdf');
}
