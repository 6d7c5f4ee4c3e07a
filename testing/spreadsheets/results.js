// Made-up sheets, laid out as different people keep them and saved by LibreOffice. A CSV is its
// workbook as shown, without the formulas and styles, and must give the same figures.
module.exports = {
  accountant: {
    layout: 'a title above, and a total, an average, a maximum and a footnote below',
    sums: '4 items · 5 copies · Cost $1,300.90',
    items: [
      { Item: 'Harbor Seal', Qty: 2, 'Box #': 11 },
      { Item: 'Puffin', Cost: 13.9 },
      { Item: 'Lighthouse Keeper', Cost: 1250 },
      { Item: 'Sum Sum' },
    ],
  },
  banded: {
    layout: 'coloured headings, and a figure with nothing but a name',
    sums: '5 items · Paid £43.50',
    items: [
      { Character: 'Badger', Series: 'Woodland', 'No.': 31, Bought: '2023-05-14' },
      { Character: 'Hedgehog', Series: 'Woodland' },
      { Character: 'Stoat', Series: 'Woodland' },
      { Character: 'Anglerfish', Series: 'Deep Sea' },
      { Character: 'Squid', Series: 'Deep Sea' },
    ],
  },
  'filled-down': {
    layout: 'row numbers, formulas and tick boxes prepared for forty figures',
    sums: '3 items · Paid $36.50 · Worth $61.00',
    items: [{ Name: 'Gnome' }, { Name: 'Troll', Gain: -4 }, { Name: 'Sprite' }],
  },
  imports: {
    layout: 'dollars and yen in one column',
    sums: '5 items · Price paid $74.97',
    items: [
      { Title: '雪だるま', Notes: 'Price paid: ¥4,800' },
      { JAN: '0412345678903', 'Price paid': 24.99 },
      { Title: 'Snow Owl' },
      { Notes: 'Price paid: ¥12,000' },
      { Title: 'Snow Hare' },
    ],
  },
  linked: {
    layout: 'links behind names and labels, escaped text and a comment',
    sums: '3 items · Paid $30.00',
    unread: ['Cell comments', 'Colours and strike-through'],
    items: [
      {
        Name: 'Moth',
        'Name link': 'https://example.com/guide/moth?a=1&b=2',
        Listing: 'https://example.com/sale/1',
      },
      { Name: 'Beetle & Grub' },
      { Name: 'Café Ant' },
    ],
  },
  lots: {
    layout: 'a price divided in three, units in the format, and a rounded barcode',
    sums: '3 items · Paid 24.99',
    items: [
      { Paid: 8.33, Height: '3.75 in', UPC: '889698123457', Released: '2025-12' },
      { Notes: 'UPC: 889698000000' },
      { UPC: '040000000006' },
    ],
  },
  'merged-series': {
    layout: 'a series merged down its figures, and wishes among them',
    sums: '3 items · Paid $15.50',
    items: [
      { Figure: 'Apple', Line: 'Orchard', Number: '007' },
      { Figure: 'Plum', Line: 'Orchard' },
      { Figure: 'Leek', Line: 'Garden' },
      { Figure: 'Pear', Line: 'Orchard' },
      { Figure: 'Kale', Line: 'Garden' },
    ],
  },
  outline: {
    layout: 'headings in the series column, with subtotals',
    sums: '3 items · Paid CA$52.00',
    items: [
      { Name: 'Juggler', Series: 'Circus' },
      { Name: 'Acrobat', Series: 'Circus' },
      { Name: 'Cowgirl', Series: 'Rodeo' },
    ],
  },
  painted: {
    layout: 'colour out to the last column and row, beside sheets that are too long',
    sums: '2 items · Paid $15.00',
    unread: ['The hidden sheet “Lookups”'],
    items: [{ Name: 'Robin' }, { Name: 'Wren' }],
  },
  regal: {
    layout: 'German, with numbered rows and sums under labels of its own',
    sums: '5 items · Preis €1,346.75',
    items: [
      { Name: 'Wichtel', 'Gekauft am': '2024-03-25' },
      { Name: 'Nixe', Preis: 1299 },
      { Name: 'Riese' },
      { Name: 'Taucher' },
      { Name: 'Krake' },
    ],
  },
  'side-panel': {
    layout: 'a running total, and a summary beside the first rows',
    sums: '4 items · Paid $80.00',
    items: [{ Name: 'Kettle' }, { Name: 'Whisk' }, { Name: 'Teapot' }, { Name: 'Ladle' }],
  },
  'totals-on-top': {
    layout: 'the totals first, and figures that are named like totals',
    sums: '3 items · Cost $35.00 · eBay value $67.50',
    items: [
      { 'Pop name': 'Average Joe', 'Pop #': 1 },
      { 'Pop name': 'Mean Machine' },
      { 'Pop name': 'Grand Wizard' },
    ],
  },
};
