// Keeps the HTML for the test to read, and answers with a real PDF of one page.
const { countWrite } = require('./faults');
const { NO_SPACE, cacheFile } = require('./fileSystem');
const state = require('./state');

module.exports = {
  async printToFileAsync({ html }) {
    const { PDFDocument } = require('@cantoo/pdf-lib');
    countWrite(NO_SPACE);
    state.printed.push(html);
    const document = await PDFDocument.create();
    document.addPage();
    return { uri: cacheFile('pdf', await document.save()), numberOfPages: 1 };
  },
};
