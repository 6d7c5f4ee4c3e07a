// Keeps the HTML for the test to read, and answers with a real PDF whose pages hold their share of it.
const { countWrite } = require('./faults');
const { NO_SPACE, hostCacheFile } = require('./fileSystem');
const state = require('./state');

const PIECES_PER_PAGE = 7;
const PIECE_START = /(?=<section|<tbody class="whole")/;

async function pdfOf(html, { width = 612, height = 792 }) {
  const { PDFDocument, PDFName } = require('@cantoo/pdf-lib');
  const document = await PDFDocument.create();
  const { context } = document;
  const [top, ...pieces] = html.split(PIECE_START);
  for (let at = 0; at < Math.max(1, pieces.length); at += PIECES_PER_PAGE) {
    const shown = (at ? '' : top) + pieces.slice(at, at + PIECES_PER_PAGE).join('');
    const { node } = document.addPage([width, height]);
    node.set(
      PDFName.of('Shown'),
      context.register(context.stream(new TextEncoder().encode(shown))),
    );
  }
  return Buffer.from(await document.save({ useObjectStreams: false, objectsPerTick: Infinity }));
}

module.exports = {
  async printToFileAsync({ html, base64, ...paper }) {
    countWrite(NO_SPACE);
    state.printed.push(html);
    await state.printAnswers?.shift();
    const bytes = await pdfOf(html, paper);
    return {
      uri: hostCacheFile('pdf', bytes),
      base64: base64 ? bytes.toString('base64') : undefined,
    };
  },
};
