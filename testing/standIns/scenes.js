// What a picture without pixels shows. It is written in the picture's comment, and outlives encoding.
const showing = (barcode) => `[shows ${barcode ?? ''}]`;

/** Empty for a picture of anything else, and undefined for one that has real pixels. */
const barcodeShownIn = (bytes) =>
  /\[shows (\d*)\]/.exec(Buffer.from(bytes).toString('latin1'))?.[1];

module.exports = { showing, barcodeShownIn };
