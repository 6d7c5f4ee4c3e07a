// The page that is printed to PDF. In this folder, all that the collector typed goes through `escape`.
import { escape } from 'es-toolkit';

/** A document as a stream of pieces, so that a printer can take any run of them at a time. */
export interface Printable {
  title: string;
  /** Each is an item or a row of items, with the heading that it comes under if it is the first. */
  pieces: AsyncIterable<string>;
  /** The run that starts the document has the summary above it. */
  toBody(pieces: string[], isStart: boolean): string;
}

// WebKit ignores `break-after`, so a heading shares one unbroken box with its first item.
const STYLE = `
@page { margin: 16mm; }
body { margin: 0; color: #171717; font: 9.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
h1, h2, h3, p, dl, dd, figure { margin: 0; }
table { border-collapse: collapse; }
th, td { padding: 0; font-weight: normal; text-align: left; vertical-align: top; }
td, .long { white-space: pre-wrap; }
img { display: block; object-fit: contain; }
th, dt, small, figcaption, .quiet { color: #555; }
.whole { break-inside: avoid; page-break-inside: avoid; }

header { padding-bottom: 4mm; }
h1 { font-size: 22pt; }
header p { margin-top: 1mm; font-size: 11pt; }
header dl { display: flex; flex-wrap: wrap; gap: 3mm; margin-top: 4mm; }
header dl div { flex: 1 0 36mm; padding: 3mm; border-radius: 2mm; background: #f2f2f2; }
header dd { font-size: 15pt; font-weight: bold; }
small { display: block; font-size: 8.5pt; font-weight: normal; }

.group { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline; column-gap: 4mm; padding: 3mm 0 1mm; border-bottom: 1pt solid #171717; }
h2 { font-size: 13pt; }

.frame { position: relative; display: inline-block; max-width: 100%; vertical-align: top; }
.frame svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }

article { display: flex; gap: 4mm; padding: 1.5mm 0; border-top: 0.5pt solid #ccc; }
.group + article { border-top: 0; }
article > div { flex: 1; min-width: 0; }
article > .frame { flex: none; align-self: flex-start; }
article img { max-width: 44mm; max-height: 31mm; }
h3 { font-size: 11pt; }
article dl { display: flex; flex-wrap: wrap; font-size: 8.5pt; line-height: 1.25; }
article dl div { width: 26mm; padding: 0.7mm 2mm 0 0; box-sizing: border-box; }
article dl .wide { width: 52mm; }
article dt { font-size: 6.5pt; }
article dd { white-space: pre-wrap; }
p.long { padding-bottom: 2mm; }
.long b { display: block; color: #555; font-weight: normal; }
figure { display: inline-block; width: 25%; padding: 0 2mm 2mm 0; box-sizing: border-box; vertical-align: top; font-size: 8.5pt; }
figure img { max-width: 100%; max-height: 55mm; }

.items { width: 100%; table-layout: fixed; font-size: 8.5pt; }
.items thead th { font-size: 8pt; font-weight: bold; vertical-align: bottom; }
.items thead th, .item td { padding: 0.8mm 2mm 0.8mm 0; }
.item td { border-top: 0.5pt solid #ccc; }
.items td.long { padding: 0 0 1.5mm 4mm; }
.items td.rest { padding: 0 0 0.8mm; }
.items td.rest:empty { padding: 0; }
.items .long b { display: inline; margin-right: 1.5mm; }
.items .number { padding-right: 3mm; text-align: right; }
.items img { max-width: 10mm; max-height: 11mm; }

.tiles { display: flex; padding-top: 2mm; }
.tiles > div { width: 25%; padding: 0 1.5mm; box-sizing: border-box; font-size: 8.5pt; text-align: center; }
.tiles .frame { display: block; }
.tiles img, .face { width: 100%; height: 42mm; }
.tiles .frame, .face { margin-bottom: 1mm; }
.face { border-radius: 2mm; font-size: 20pt; font-weight: bold; line-height: 42mm; }
.tiles h3 { margin: 0; font-size: 9.5pt; }`;

/** `style` is what one printer adds. */
export function pdfDocument(title: string, body: string, style = ''): string {
  return `<!DOCTYPE html><html><head><meta charset="utf-8"><title>${escape(title)}</title><style>${STYLE}${style}</style></head><body>${body}</body></html>`;
}
