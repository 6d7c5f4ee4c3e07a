// expo-print has no progress or cancel and works in memory, so it gets a chunk at a time.
import { PDFDict, PDFDocument, PDFName, PDFString, type PDFPage } from '@cantoo/pdf-lib';
import { TimeoutError, range, withTimeout } from 'es-toolkit';
import { printToFileAsync } from 'expo-print';

import { MARK, pdfDocument, type Printable } from '@/catalog/pdf/document';
import { Refusal } from '@/utils/errors';
import { stopIfCancelled, type Job } from '@/utils/job';

import { files } from '../files/files';
import { deviceLocale } from '../system/locale';
import { PdfMerger } from './pdfMerging';
import { shareExport } from '../sharing/sharing';
import { writeFile } from '../files/writeFile';

/** A chunk ends at either: 40 to 80 photos, or some 15 pages of table. */
const CHUNK = { characters: 2_000_000, pieces: 400 };
// iOS never answers if its web process dies.
const CHUNK_TIMEOUT_MS = 60_000;
const IOS_MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

const LETTER_REGIONS = /-(US|CA|MX|PH|CL|CO|VE)$/;
const paper = () =>
  LETTER_REGIONS.test(deviceLocale().tag)
    ? { width: 612, height: 792 }
    : { width: 595, height: 842 };

const MARK_STYLE = 'a { position: absolute; top: 2pt; bottom: 2pt; left: 0; width: 2pt; }';
const marked = (piece: string, at: number) => piece.replaceAll(MARK, `<a href="piece:${at}"></a>`);

async function print(html: string): Promise<PDFDocument> {
  // Expo Go on Android may not read the file that it is given.
  const { uri, base64 } = await withTimeout(
    () => printToFileAsync({ html, ...paper(), margins: IOS_MARGINS, base64: true }),
    CHUNK_TIMEOUT_MS,
  ).catch((error: unknown) => {
    throw error instanceof TimeoutError
      ? new Refusal('The PDF took too long to make. Try fewer items.')
      : error;
  });
  files.discardTemporary(uri);
  return PDFDocument.load(base64!);
}

/** Takes the marks off a page, and tells which pieces they were in. */
function takeMarks({ node }: PDFPage): number[] {
  const links = node.Annots();
  node.delete(PDFName.Annots);
  return range(links?.size() ?? 0).map((at) => {
    const action = links!.lookup(at, PDFDict).lookupMaybe(PDFName.of('A'), PDFDict);
    const address = action?.lookup(PDFName.of('URI'));
    return address instanceof PDFString ? Number(address.decodeText().split(':')[1]) : NaN;
  });
}

/**
 * A chunk's last page is seldom full. It ends instead at the last page that a piece begins, and
 * what follows is printed again with the next chunk. Without marks, as iOS may give, it stays whole.
 */
function lastCleanBreak(marks: number[][]): { page: number; piece: number } | undefined {
  for (let page = marks.length - 1; page >= marks.length / 2; page--) {
    const [before, after] = [marks[page - 1]!, marks[page]!];
    const piece = Math.min(...after);
    if (piece === Math.max(...before) + 1) return { page, piece };
  }
  return undefined;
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

    async function printWaiting(isEnd: boolean) {
      const body = toBody(waiting.map(marked), isStart);
      const printed = await print(pdfDocument(title, body, MARK_STYLE));
      stopIfCancelled(job);
      const marks = printed.getPages().map(takeMarks);
      const end = isEnd ? undefined : lastCleanBreak(marks);
      await merger.add(printed, range(end?.page ?? marks.length));
      waiting = end ? waiting.slice(end.piece) : [];
      isStart = false;
    }

    for await (const piece of pieces) {
      const characters = waiting.reduce((sum, { length }) => sum + length, 0);
      if (characters >= CHUNK.characters || waiting.length >= CHUNK.pieces)
        await printWaiting(false);
      waiting.push(piece);
    }
    await printWaiting(true);
    await merger.finish();
  });
  return () => shareExport(fileName, 'pdf');
}
