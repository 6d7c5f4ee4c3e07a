// Fills a collection for an export, and reads back what the printer's stand-in put on each page.
import { PDFDocument, PDFName, decodePDFRawStream } from '@cantoo/pdf-lib';

import { fieldWithRole } from '@/catalog/template/roles';
import { loadTemplate } from '@/services/collections';
import { write } from '@/services/writing';

/** Adds "Figure 0", "Figure 1" and so on, all at one instant. */
export async function addFigures(shelf, count) {
  const title = fieldWithRole('title', (await loadTemplate(shelf)).fields);
  const now = new Date().toISOString();
  const items = Array.from({ length: count }, (_, index) => ({
    after: {
      id: `figure-${index}`,
      collectionId: shelf,
      values: { [title.id]: `Figure ${index}` },
      createdAt: now,
      updatedAt: now,
      media: [],
    },
  }));
  await write(() => ({ items }));
}

const textOf = (stream) => Buffer.from(decodePDFRawStream(stream).decode()).toString();

export async function pagesOf(bytes) {
  const document = await PDFDocument.load(new Uint8Array(bytes), { parseSpeed: Infinity });
  return document.getPages().map(({ node }) => {
    const contents = node.Contents().asArray();
    const drawn = contents.map((ref) => textOf(document.context.lookup(ref))).join('');
    const html = textOf(node.lookup(PDFName.of('Shown')));
    return {
      titles: html.match(/(?<=<h3>).*?(?=<\/h3>)/g),
      footer: Buffer.from(/<(\w+)> Tj/.exec(drawn)[1], 'hex').toString(),
      hasSummary: html.includes('<header>'),
    };
  });
}
