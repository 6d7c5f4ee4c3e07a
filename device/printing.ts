import { PDFDocument } from '@cantoo/pdf-lib';
import { TimeoutError, withTimeout } from 'es-toolkit';
import { printToFileAsync } from 'expo-print';

import { Refusal } from '@/utils/errors';

import { files } from './files';
import { shareExport } from './sharing';
import { writeFile } from './writeFile';

export interface PdfJob {
  add(body: string): Promise<void>;
  /** Returns the step that hands the finished document to the collector. */
  finish(fileName: string): Promise<() => Promise<void>>;
}

// iOS never answers if its web process dies.
const CHUNK_TIMEOUT_MS = 60_000;
const IOS_MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

async function printChunk(html: string): Promise<Uint8Array> {
  const { uri } = await withTimeout(
    () => printToFileAsync({ html, margins: IOS_MARGINS }),
    CHUNK_TIMEOUT_MS,
  ).catch((error: unknown) => {
    throw error instanceof TimeoutError
      ? new Refusal('The PDF took too long to make. Try fewer items.')
      : error;
  });
  const reader = await files.openReader(uri);
  try {
    return await reader.read(0, reader.size);
  } finally {
    reader.close();
    files.discardTemporary(uri);
  }
}

/** Prints chunk after chunk, never two at once, and merges them. */
export async function startPdf(toDocument: (body: string) => string): Promise<PdfJob> {
  const merged = await PDFDocument.create();
  return {
    async add(body) {
      const chunk = await PDFDocument.load(await printChunk(toDocument(body)));
      for (const page of await merged.copyPages(chunk, chunk.getPageIndices()))
        merged.addPage(page);
    },
    async finish(fileName) {
      const bytes = await merged.save({ useObjectStreams: false });
      await writeFile('exports', fileName, (write) => write(bytes));
      return () => shareExport(fileName, 'pdf');
    },
  };
}
