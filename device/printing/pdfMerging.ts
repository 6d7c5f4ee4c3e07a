// Joins PDFs into one numbered file, writing out each one's pictures and fonts as it arrives.
// pdf-lib's own `save` would hold them all, and then the whole file again in one array.
import {
  PDFCrossRefSection,
  PDFDocument,
  PDFRawStream,
  PDFTrailer,
  PDFTrailerDict,
  StandardFonts,
  grayscale,
  mergeUint8Arrays,
  typedArrayFor,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { chunk } from 'es-toolkit';

import { giveWay, type Job } from '@/utils/job';

import type { Write } from '../files/writeFile';

const PAGE_NUMBER = { size: 8, y: 22, color: grayscale(0.33) };
const OBJECTS_PER_WRITE = 20;

const joined = (...parts: (string | Uint8Array)[]) =>
  mergeUint8Arrays(parts.map((part) => (typeof part === 'string' ? typedArrayFor(part) : part)));

function bytesOf(part: Pick<PDFObject, 'sizeInBytes' | 'copyBytesInto'>): Uint8Array {
  // pdf-lib copies a stream's contents byte by byte, which is slow without a JIT.
  if (part instanceof PDFRawStream) {
    part.updateDict();
    return joined(bytesOf(part.dict), '\nstream\n', part.contents, '\nendstream');
  }
  const bytes = new Uint8Array(part.sizeInBytes());
  part.copyBytesInto(bytes, 0);
  return bytes;
}

export class PdfMerger {
  private readonly offsets = new Map<PDFRef, number>();
  private written = 0;

  private constructor(
    private readonly merged: PDFDocument,
    private readonly write: Write,
    private readonly job: Job,
  ) {}

  static async start(title: string, write: Write, job: Job): Promise<PdfMerger> {
    const merged = await PDFDocument.create();
    merged.setTitle(title);
    const merger = new PdfMerger(merged, write, job);
    await merger.append([bytesOf(merged.context.header)]);
    return merger;
  }

  async add(source: PDFDocument): Promise<void> {
    const { merged } = this;
    for (const page of await merged.copyPages(source, source.getPageIndices()))
      merged.addPage(page);
    const streams = this.unwritten().filter(([, object]) => object instanceof PDFRawStream);
    await this.writeObjects(streams);
    // Numbering a page looks up its contents, and needs only to find a stream there.
    for (const [ref] of streams) merged.context.assign(ref, merged.context.stream(''));
  }

  async finish(): Promise<void> {
    await this.numberPages();
    await this.merged.flush();
    await this.writeObjects(this.unwritten());
    const { context } = this.merged;
    const table = PDFCrossRefSection.create();
    for (const [ref] of context.enumerateIndirectObjects())
      table.addEntry(ref, this.offsets.get(ref)!);
    const { Root, Info } = context.trailerInfo;
    await this.append(
      [
        table,
        PDFTrailerDict.of(context.obj({ Size: context.largestObjectNumber + 1, Root, Info })),
        PDFTrailer.forLastCrossRefSectionOffset(this.written),
      ].map(bytesOf),
    );
  }

  private async numberPages(): Promise<void> {
    const font = await this.merged.embedFont(StandardFonts.Helvetica);
    const pages = this.merged.getPages();
    for (const [at, page] of pages.entries()) {
      const text = `Page ${at + 1} of ${pages.length}`;
      const x = (page.getWidth() - font.widthOfTextAtSize(text, PAGE_NUMBER.size)) / 2;
      page.drawText(text, { ...PAGE_NUMBER, x, font });
      await giveWay(this.job);
    }
  }

  private unwritten(): [PDFRef, PDFObject][] {
    return this.merged.context.enumerateIndirectObjects().filter(([ref]) => !this.offsets.has(ref));
  }

  private async writeObjects(objects: [PDFRef, PDFObject][]): Promise<void> {
    for (const some of chunk(objects, OBJECTS_PER_WRITE)) {
      let offset = this.written;
      const lines = some.map(([ref, object]) => {
        const line = joined(`${ref.objectNumber} 0 obj\n`, bytesOf(object), '\nendobj');
        this.offsets.set(ref, offset);
        offset += line.length + 1;
        return line;
      });
      await this.append(lines);
      await giveWay(this.job);
    }
  }

  private async append(lines: Uint8Array[]): Promise<void> {
    const bytes = joined(...lines.flatMap((line) => [line, '\n']));
    this.written += bytes.length;
    await this.write(bytes);
  }
}
