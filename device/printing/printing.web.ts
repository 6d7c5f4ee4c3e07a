// The browser makes the PDF itself, from its print dialog.
import { pdfDocument, type Printable } from '@/catalog/pdf/document';
import { stopIfCancelled, type Job } from '@/utils/job';

const FRAME_ID = 'print-frame';

// Phones get their numbers once their chunks are merged.
const PAGE_NUMBERS = `
@page { @bottom-center { content: "Page " counter(page) " of " counter(pages); color: #555; font: 8pt Helvetica, Arial, sans-serif; } }`;

export async function printPdf(
  fileName: string,
  { title, pieces, toBody }: Printable,
  job: Job,
): Promise<() => Promise<void>> {
  const all: string[] = [];
  for await (const piece of pieces) all.push(piece);
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title: fileName,
    srcdoc: pdfDocument(title, toBody(all, true), PAGE_NUMBERS),
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  stopIfCancelled(job);
  return async () => {
    frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
    frame.contentWindow?.print();
  };
}
