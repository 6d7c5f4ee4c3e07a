// How files are read, as people and spreadsheets save them.
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { writeXlsx } from 'hucre/xlsx';
import Papa from 'papaparse';

import { fieldSpec } from '@/catalog/template/templates';
import { LIMITS } from '@/constants/limits';
import { createShelf, fieldOf, launch } from '@/testing/catalog';
import { setTimeZone } from '@/testing/clock';
import { SEED } from '@/testing/fields';
import { answer, choose, csv, openFile, planFor, previewed, send } from '@/testing/importing';
import phone from '@/testing/phone';
import { unzipped, zipped } from '@/testing/zip';
import { Cancelled, Refusal } from '@/utils/errors';

beforeEach(launch);

const SHEET = 'xl/worksheets/sheet1.xml';
const read = async (content, options) => previewed(await openFile(content, options));
const leftOut = (file) => file.latest.table.leftOut.map(({ row, reason }) => [row, reason]);
const workbook = (...sheets) =>
  writeXlsx({ sheets: sheets.map((sheet, at) => ({ name: `Sheet ${at + 1}`, ...sheet })) });

/** Reads one column beside a column of names. */
async function readColumn(heading, cells, into) {
  const rows = [['Name', heading], ...cells.map((cell, at) => [`Figure ${at}`, cell])];
  const file = await openFile(Papa.unparse(rows, { quotes: true }), { into });
  const { field, question, remark } = file.latest.main.columns[1];
  const values = previewed(file).map((item) => item[field.name]);
  return { file, field, question, remark, values };
}

describe('the table', () => {
  const LINES = [
    ['Name', 'Series', 'Paid'],
    ['Sky Diver', 'Air, Sea', '12.50'],
    ['Owl "Hoot"', 'Woods; Fields', '3'],
    ['Émile', 'Woods; Fields', '1200'],
  ];
  const ITEMS = [
    { Name: 'Sky Diver', Series: 'Air, Sea', Paid: 12.5 },
    { Name: 'Owl "Hoot"', Series: 'Woods; Fields', Paid: 3 },
    { Name: 'Émile', Series: 'Woods; Fields', Paid: 1200 },
  ];

  test('is the same under any separator, line end, quoting, title and footer', () =>
    fc.assert(
      fc.asyncProperty(
        fc.record({
          delimiter: fc.constantFrom(',', ';', '\t', '|'),
          newline: fc.constantFrom('\n', '\r\n', '\r'),
          quotes: fc.boolean(),
          mark: fc.constantFrom('', '\ufeff'),
          hints: fc.boolean(),
          above: fc.subarray([
            ['My figures', '', ''],
            ['', '', ''],
            ['Details', '', 'Amounts'],
          ]),
          below: fc.subarray([
            ['', '', ''],
            ['Total', '', '1215.50'],
            ['', '', ''],
          ]),
        }),
        async ({ mark, hints, above, below, ...style }) => {
          const hint = hints ? `sep=${style.delimiter}${style.newline}` : '';
          const text = Papa.unparse([...above, ...LINES, ...below], style);
          expect(await read(mark + hint + text)).toEqual(ITEMS);
        },
      ),
      { seed: SEED, numRuns: 60 },
    ));

  test('says what it leaves out, by row', async () => {
    const file = await openFile(
      csv(
        'sep=;',
        'Regal;;;',
        ';;;',
        'Name;Leer;Preis;',
        '-;;€;',
        'Fee;;1,50;',
        ';;;',
        'Name;Leer;Preis;',
        'Troll;;2,50;',
        'Gesamt;;4,00;',
      ),
    );
    expect(previewed(file)).toEqual([
      { Name: 'Fee', Preis: 1.5 },
      { Name: 'Troll', Preis: 2.5 },
    ]);
    expect(leftOut(file)).toEqual([
      [1, 'separatorHint'],
      [2, 'aboveHeader'],
      [3, 'empty'],
      [5, 'signsOnly'],
      [7, 'empty'],
      [8, 'repeatedHeader'],
      [10, 'totals'],
    ]);
    expect(file.latest.table.emptyColumns).toEqual(['Leer']);
  });

  test.each([
    ['a sum without a label', ',30', true],
    ['a total that is out of date', 'Total:,25', true],
    ['a figure called Total', 'Total,5', false],
    ['a figure that cost as much as the rest', 'Total Eclipse,30', false],
    ['a price without a name', ',7', true],
    ['a total under a longer label', 'Total amount (2 figures),30', true],
    ['an average', 'Average,15', true],
    ['a total with a footnote under it', 'Subtotal,30\n\nPrices include tax', true],
  ])('tells totals from items: %s', async (_, last, isLeftOut) => {
    const file = await openFile(csv('Name,Paid', 'A,10', 'B,20', last));
    expect(previewed(file)).toHaveLength(isLeftOut ? 2 : 3);
    await choose(file, { isFigure: { 2: false, 4: true } });
    expect(file.latest.table.rowNumbers).toEqual([3, 4]);
  });

  test('keeps the first row of a file without a header, and takes another header on request', async () => {
    const file = await openFile(csv('Sky Diver,57', 'Owl,3'));
    expect(previewed(file)).toEqual([
      { 'Column A': 'Sky Diver', 'Column B': 57 },
      { 'Column A': 'Owl', 'Column B': 3 },
    ]);
    expect(planFor(file, 'Column A').field.role).toBe('title');
    await choose(file, { headerAt: 0 });
    expect(previewed(file)).toEqual([{ 'Sky Diver': 'Owl', 57: 3 }]);
  });

  test.each([
    ['Maker,Robot name', 'Robot name'],
    ['Maker,Robot', 'Robot'],
  ])('finds a title among %s', async (header, title) => {
    const file = await openFile(csv(header, 'Acme,Tin', 'Acme,Zinc'));
    expect(planFor(file, title).field.role).toBe('title');
  });

  test('can be split at another separator', async () => {
    const titles = ['Kept by Ann, Bo, Cy', 'Bought, given, found', 'Spring, summer, autumn'];
    const file = await openFile(csv(...titles, 'Name;Paid', 'Owl;5'));
    await choose(file, { separator: ';' });
    expect(previewed(file)).toEqual([{ Name: 'Owl', Paid: 5 }]);
  });

  test('keeps two columns of one name, and cells beyond the header', async () => {
    expect(await read(csv('Name,Price,Price', 'Owl,1,2,extra'))).toEqual([
      { Name: 'Owl', Price: 1, 'Price 2': 2, 'Column D': 'extra' },
    ]);
  });
});

describe('a proposed type', () => {
  test.each([
    ['Paid', ['12,50 €', '1.299,00 €', '8,- €', 'n/a'], 'number', [12.5, 1299, 8, undefined]],
    ['Paid', ['$1,234', '$9.99', '-'], 'number', [1234, 9.99, undefined]],
    ['Paid', ['1.234', '9,99'], 'number', [1234, 9.99]],
    ['Height', ['1.234', '9.9'], 'number', [1.234, 9.9]],
    ['Paid', ['2.499E+01', '1 200.00', '１２.５'], 'number', [24.99, 1200, 12.5]],
    ['Paid', ['about 5', '7'], 'text'],
    ['Paid', ['$5', '$5', '€7'], 'number', [5, 5, undefined]],
    ['Paid', ['8.33333333333333', '16.226675'], 'number', [8.33, 16.23]],
    ['Paid', ['5', '#DIV/0!'], 'number', [5, undefined]],
    ['Number', ['1.10', '1.9'], 'text'],
    ['Maker', ['Caf&eacute; &amp; Co', 'R&D; AT&T'], 'list', [['Café & Co'], ['R&D', 'AT&T']]],
    ['#', ['#57', '12.0'], 'number', [57, 12]],
    ['Number', ['007', '101'], 'text'],
    ['Ref', ['0412', '9000'], 'text'],
    ['Ref', ['4912345678904', '889698123457'], 'text'],
    ['Ref', ['4.91235E+12'], 'text'],
    ['SKU', ['51234'], 'text'],
    ['Ref', ['="007"', '="12"'], 'text', ['007', '12']],
    [
      'Seen',
      ['25.03.2024', '2.11.23', '0000-00-00'],
      'date',
      ['2024-03-25', '2023-11-02', undefined],
    ],
    ['Seen', ['3/25/2024', '11/2/2023'], 'date', ['2024-03-25', '2023-11-02']],
    ['Seen', ['25-Mar-24', 'November 2nd, 2023'], 'date', ['2024-03-25', '2023-11-02']],
    ['Seen', ['25. März 2024', '2023年11月2日'], 'date', ['2024-03-25', '2023-11-02']],
    ['Bought', ['45376', '20231102'], 'date', ['2024-03-25', '2023-11-02']],
    ['Score', ['45376', '45232'], 'number', [45376, 45232]],
    ['Bought', ['2024-05-11', 'Dec 2025'], 'text'],
    ['Bought', ['2024-05-11', '2023-02-00'], 'text'],
    ['Bought', ['2024-05-11', '2019'], 'text'],
    ['Bought', ['2023-02-29'], 'text'],
    ['Bought', ['25/03/2024', '03/25/2024'], 'text'],
    [
      'Signed',
      ['Yes', 'y', 'TRUE', 'x', '✓', '1', 'no'],
      'checkbox',
      [...Array(6).fill(true), undefined],
    ],
    ['Qty', ['1', '0'], 'number', [1, 0]],
    ['Wave', ['1', '1'], 'number', [1, 1]],
    ['My rating', ['★★★☆☆', '4/5', '0'], 'rating', [3, 4, 0]],
    ['My rating', ['8/10'], 'text'],
    ['At', ['9:05 pm', '00:30:00'], 'time', ['21:05', '00:30']],
    ['Seller', ["'+44 20 7946 0000"], 'phone', ['+44 20 7946 0000']],
    ['Seller', ['sam@example.com'], 'email'],
    ['Image', ['https://example.com/a.jpg'], 'url'],
    ['Maker', ['Dr.Who'], 'text'],
    [
      'Shelf',
      ['Top', 'top', 'Low', 'Top; Low', 'Low', 'Low'],
      'choices',
      [['Top'], ['Top'], ['Low'], ['Low', 'Top'], ['Low'], ['Low']],
    ],
    ['Series', ['A', 'A', 'A', 'B', 'B', 'B'], 'text'],
    ['Parts', ['Hat; Stand', 'Cape'], 'list', [['Hat', 'Stand'], ['Cape']]],
    ['Story', ['One\nTwo'], 'notes'],
  ])('for %s: %j is %s', async (heading, cells, type, values = cells) => {
    const column = await readColumn(heading, cells);
    expect([column.field.type, column.values, column.question]).toEqual([type, values, undefined]);
  });

  test('always fits every cell', () => {
    const cell = fc.constantFrom(
      ...[
        '7',
        '007',
        '1,5',
        '1.234',
        '0.1234567',
        '$3',
        '4 €',
        '2024-01-02',
        '13/01/24',
        '1/13/24',
      ],
      ...['45376', 'yes', '9:05', '0:01:02', 'a@example.com', 'www.example.com', 'a; b', 'Mint'],
      ...['#FF8800', '+44 20 7946', '51.50,-0.12', 'n/a', '', 'x'.repeat(2_001), 'a\nb'],
    );
    const heading = fc.constantFrom('Other', 'Paid', 'Bought', 'Number', 'Condition', 'Rating');
    return fc.assert(
      fc.asyncProperty(
        heading,
        fc.array(cell, { minLength: 1, maxLength: 3 }),
        async (name, cells) => {
          const rows = cells.map((text, at) => [`Figure ${at}`, text]);
          const file = await openFile(Papa.unparse([['Name', name], ...rows], { quotes: true }));
          const { misfits = 0 } = file.latest.main.columns[1] ?? {};
          expect([misfits, previewed(file).length]).toEqual([0, cells.length]);
        },
      ),
      { seed: SEED, numRuns: 300 },
    );
  });

  test('takes its currency from the cells before the device', async () => {
    phone.state.currency = 'GBP';
    const currencyOf = async (cell) => (await readColumn('Paid', [cell])).field.currency;
    expect([await currencyOf('5'), await currencyOf('5 €'), await currencyOf('$5')]).toEqual([
      'GBP',
      'EUR',
      'USD',
    ]);
  });

  test.each([
    ['Price (€)', 'EUR'],
    ['Price in USD', 'USD'],
    ['Price ($)', 'USD'],
  ])('takes its currency from the heading %s before the device', async (heading, currency) => {
    phone.state.currency = 'GBP';
    expect((await readColumn(heading, ['5'])).field).toMatchObject({ isMoney: true, currency });
  });

  test('counts bare amounts as the device’s currency, and keeps others apart', async () => {
    phone.state.currency = 'GBP';
    const { field, file } = await readColumn('Paid', ['5', '5', '¥17000']);
    expect([field.currency, previewed(file)[2].Notes]).toEqual(['GBP', 'Paid: ¥17000']);
  });

  test('says which cell made Text of a column of prices', async () => {
    expect((await readColumn('Paid', ['7', 'about 5'])).remark).toMatch(/cannot hold “about 5”/);
  });

  test('keeps a date’s time of day in the notes', async () => {
    const cells = ['2024-03-25T23:30:00-10:00', '2024-03-26 00:00:00'];
    expect(previewed((await readColumn('Bought', cells)).file)).toEqual([
      { Name: 'Figure 0', Bought: '2024-03-25', Notes: `Bought: ${cells[0]}` },
      { Name: 'Figure 1', Bought: '2024-03-26' },
    ]);
  });
});

describe('a cell that reads two ways', () => {
  test.each([
    [
      'Bought',
      ['03/04/2024', '11/12/2023'],
      { 'Apr 3, 2024': '2024-04-03', 'Mar 4, 2024': '2024-03-04' },
    ],
    ['Paid', ['1,234', '20'], { '1234 (thousands)': 1234, '1.234 (decimals)': 1.234 }],
    ['Paid', ['1,234', '1,5', '1.5'], { '1234 (thousands)': 1234, '1.234 (decimals)': 1.234 }],
  ])('is asked about: %s %j', async (heading, cells, readings) => {
    const { file, question } = await readColumn(heading, cells);
    expect(question.cell).toBe(cells[0]);
    for (const [label, value] of Object.entries(readings)) {
      await answer(file, heading, label);
      expect(previewed(file)[0][heading]).toBe(value);
    }
  });

  test('is not asked about where both ways agree', async () => {
    expect((await readColumn('Bought', ['01/01/2024', '2024-03-04'])).question).toBeUndefined();
  });
});

describe('a collection’s own fields', () => {
  test('are matched by name, synonym and role', async () => {
    const into = await createShelf([
      fieldSpec('Who', 'text', { role: 'title' }),
      fieldSpec('Séries', 'text'),
      fieldSpec('Box', 'number', { role: 'boxNumber' }),
      fieldSpec('Spent', 'number', { role: 'paid', decimals: 2 }),
      fieldSpec('Purchase date', 'date'),
      fieldSpec('Notes', 'notes'),
    ]);
    const text = csv(
      'Character,se ries,No.,Price,Paid (€),Acquired,COMMENTS',
      'Owl,Woods,3,9,2.5,2024-01-02,Nice',
    );
    expect(await read(text, { into })).toEqual([
      {
        Who: 'Owl',
        Séries: 'Woods',
        Box: 3,
        Spent: 2.5,
        'Purchase date': '2024-01-02',
        Notes: 'Nice',
        Price: 9,
      },
    ]);
  });

  describe('take no amount in another currency', () => {
    const shelfIn = (currency, name = 'Purchase price') =>
      createShelf([
        fieldSpec('Name', 'text', { role: 'title' }),
        fieldSpec(name, 'number', { role: 'paid', decimals: 2, currency }),
      ]);

    test.each([
      ['USD', '5 €', { Notes: 'Purchase price: 5 €' }],
      ['EUR', '$5', { Notes: 'Purchase price: $5' }],
      ['EUR', '5 €', { 'Purchase price': 5 }],
      ['CAD', '$5', { 'Purchase price': 5 }],
      ['SEK', '5 kr', { 'Purchase price': 5 }],
      ['USD', '5', { 'Purchase price': 5 }],
      [null, '5 €', { 'Purchase price': 5 }],
    ])('in %s, given %s', async (currency, cell, values) => {
      const into = await shelfIn(currency);
      expect(await read(csv('Name,Purchase price', `Owl,${cell}`), { into })).toEqual([
        { Name: 'Owl', ...values },
      ]);
    });

    test('so a column under another name gets a field of its own', async () => {
      const { field, values } = await readColumn('Paid (€)', ['5'], await shelfIn('USD'));
      expect([field.name, field.currency, values]).toEqual(['Paid (€)', 'EUR', [5]]);
    });

    test('but a field whose own name says so reads its own export', async () => {
      const into = await shelfIn('USD', 'Cost (€)');
      expect((await readColumn('Cost (€)', ['5'], into)).values).toEqual([5]);
    });
  });

  test('send what they cannot hold to the notes, and stop no row', async () => {
    const text = csv(
      'Name,Number,Condition,Paid,Notes',
      'Owl,SE,mint / loose,1.5,Nice',
      ',2.5,Chewed,1.234,',
    );
    const file = await openFile(text, { into: await createShelf() });
    expect(previewed(file)).toEqual([
      {
        Name: 'Owl',
        Condition: ['Mint', 'Loose'],
        'Purchase price': 1.5,
        Notes: 'Nice\nNumber: SE',
      },
      { Notes: 'Number: 2.5\nCondition: Chewed\nPaid: 1.234' },
    ]);
    expect(file.latest.main.missingRequired).toMatchObject([
      { field: { name: 'Name' }, rows: [3] },
    ]);
  });

  test('gain a notes field when one is needed, and a slider is never snapped', async () => {
    const into = await createShelf([
      fieldSpec('Name', 'text'),
      fieldSpec('Grade', 'slider', { step: 2 }),
    ]);
    expect(await read(csv('Name,Grade', 'A,4', 'B,3'), { into })).toEqual([
      { Name: 'A', Grade: 4 },
      { Name: 'B', Notes: 'Grade: 3' },
    ]);
  });

  test('take one column each: the one displaced becomes a new field', async () => {
    const into = await createShelf();
    const file = await openFile(csv('Name,Price,Price', 'Owl,1700,12'), { into });
    await send(file, 'Price 2', {
      kind: 'field',
      fieldId: (await fieldOf(into, 'Purchase price')).id,
    });
    expect(previewed(file)).toEqual([{ Name: 'Owl', Price: 1700, 'Purchase price': 12 }]);
  });

  test('leave web addresses as links, whatever the column is called', async () => {
    const { field } = await readColumn(
      'Photos',
      ['https://example.com/a.jpg'],
      await createShelf(),
    );
    expect(field.type).toBe('url');
  });
});

describe('an Excel file', () => {
  const formatted = (value, numFmt) => ({ value, style: { numFmt } });

  test.each([
    ['Pacific/Honolulu', '1900'],
    ['Pacific/Kiritimati', '1904'],
  ])('is read as it shows, in %s with %s dates', async (zone, dateSystem) => {
    setTimeZone(zone);
    const cells = [
      { value: 'Owl' },
      formatted(7, '000'),
      formatted(new Date('2024-01-02T00:00:00Z'), 'dd/mm/yyyy'),
      formatted(new Date('2025-12-01T00:00:00Z'), 'mmm-yy'),
      formatted(0.5, 'hh:mm'),
      formatted(0.07, '0%'),
      { formula: '0.1+0.2', formulaResult: 0.1 + 0.2 },
      { value: 1.234 },
    ];
    const sheet = {
      name: 'Shelf',
      rows: [
        ['Name', 'Number', 'Bought', 'Due', 'At', 'Off', 'Paid', 'Height'],
        cells.map(() => null),
      ],
      cells: new Map(cells.map((cell, at) => [`1,${at}`, cell])),
    };
    const file = await openFile(await writeXlsx({ sheets: [sheet], dateSystem }));
    expect(previewed(file)).toEqual([
      {
        Name: 'Owl',
        Number: '007',
        Bought: '2024-01-02',
        Due: '2025-12',
        At: '12:00',
        Off: '7%',
        Paid: 0.3,
        Height: 1.234,
      },
    ]);
    expect(planFor(file, 'Height').question).toBeUndefined();
  });

  test('opens at the sheet that lists figures, and offers no empty or hidden one', async () => {
    const file = await openFile(
      await workbook(
        { rows: [['Read me'], ['Kept since 2019'], ['Ask Sam']] },
        { rows: [] },
        { rows: [['Name'], ['Secret']], hidden: true },
        { rows: [['Name'], ['Owl']] },
      ),
    );
    expect(file.spreadsheet.sheetNames).toEqual(['Sheet 1', 'Sheet 4']);
    expect(previewed(file)).toEqual([{ Name: 'Owl' }]);
  });

  test('keeps the part of a link after its #, which Excel stores apart', async () => {
    const cells = new Map([
      ['1,0', { value: 'Owl', hyperlink: { target: 'https://example.com/' } }],
    ]);
    const parts = await unzipped(await workbook({ rows: [['Name'], ['Owl']], cells }));
    const sheet = String(parts[SHEET]).replace('<hyperlink ', '$&location="/item?a=1&amp;b=2" ');
    expect(await read(await zipped({ ...parts, [SHEET]: sheet }))).toEqual([
      { Name: 'Owl', 'Name link': 'https://example.com/#/item?a=1&b=2' },
    ]);
  });

  test('gives a cell merged down several rows to each of them', async () => {
    const rows = [
      ['Series', 'Name'],
      ['Woods', 'Owl'],
      [null, 'Fox'],
      [null, 'Eel'],
    ];
    const merges = [{ startRow: 1, endRow: 2, startCol: 0, endCol: 0 }];
    const items = await read(await workbook({ rows, merges }));
    expect(items.map(({ Series }) => Series)).toEqual(['Woods', 'Woods', undefined]);
  });
});

describe('a refusal names its cause', () => {
  const withSheetBytes = async (change) => {
    const parts = await unzipped(await workbook({ rows: [['Name'], ['Owl']] }));
    return zipped({ ...parts, [SHEET]: change(String(parts[SHEET])) });
  };
  const statingSize = async (size) => {
    const bytes = Buffer.from(await workbook({ rows: [['Name'], ['Owl']] }));
    bytes.writeUInt32LE(size, bytes.lastIndexOf(SHEET) - 22);
    return bytes;
  };

  test.each([
    ['Latin-1 text', () => Buffer.from('Name\nZoë\n', 'latin1'), /not UTF-8.*CSV UTF-8/],
    ['UTF-16 text', () => Buffer.from('\ufeffName\nOwl\n', 'utf16le'), /not UTF-8/],
    [
      'an older Excel file',
      () => Buffer.from('d0cf11e0a1b11ae1', 'hex'),
      /older Excel file \(\.xls\)/,
    ],
    ['an empty file', () => '', /is empty/],
    ['a header alone', () => csv('Name,Series'), /no rows/],
    ['an open quotation mark', () => csv('Name', '"Macho Max', 'Owl'), /row 2 opens a quotation/],
    [
      'a cut-off workbook',
      async () => (await workbook({ rows: [['A']] })).slice(0, 300),
      /cut short/,
    ],
    ['too many columns', () => csv('a,'.repeat(LIMITS.sheetColumns) + 'a'), /up to 250 columns/],
    ['too many rows', () => 'a\n'.repeat(LIMITS.sheetRows + 1), /up to 200,000 rows/],
    [
      'too many cells',
      () => `${','.repeat(249)}a\n`.repeat(LIMITS.sheetCells / 250 + 1),
      /up to 1,200,000 cells/,
    ],
    [
      'too many values',
      () =>
        range(LIMITS.sheetValues / 100 + 2)
          .map((row) => Array(100).fill(row).join())
          .join('\n'),
      /up to 500,000 different values/,
    ],
    [
      'a sheet that unpacks too large',
      () => statingSize(LIMITS.workbookPartBytes + 1),
      /MB once unpacked/,
    ],
    ['a sheet that hides its size', () => statingSize(0), /Excel file is damaged/],
    [
      'a sheet that is cut short',
      () => withSheetBytes((xml) => xml.slice(0, -30)),
      /Excel file is damaged/,
    ],
    [
      'a text that is not in the file',
      () => withSheetBytes((xml) => xml.replace('<v>1<', '<v>9<')),
      /Excel file is damaged/,
    ],
  ])('%s', async (_, content, message) => {
    const error = await openFile(await content()).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(Refusal);
    expect(error.message).toMatch(message);
  });
});

describe('a workbook’s sheet', () => {
  async function withSheet(xml, strings) {
    const parts = await unzipped(await workbook({ rows: [['Name'], ['Owl']] }));
    const sheet = String(parts[SHEET]).replace('</sheetData>', `${xml}$&`);
    const shared = String(parts['xl/sharedStrings.xml']).replace('</sst>', `${strings ?? ''}$&`);
    return zipped({ ...parts, [SHEET]: sheet, 'xl/sharedStrings.xml': shared });
  }
  const numberAt = (place) => `<row r="${/\d+/.exec(place)}"><c r="${place}"><v>1</v></c></row>`;

  test.each([
    ['A200001', /up to 200,000 rows/],
    ['IQ60000', /up to 250 columns, and row 60,000 has more/],
  ])('is refused for a value in %s, and a large one unread', async (place, message) => {
    await expect(openFile(await withSheet(numberAt(place)))).rejects.toThrow(message);
    // Reading it would fail at the stray tag, with another message.
    const large = `</stray>${' '.repeat(5_000_000)}${numberAt(place)}`;
    await expect(openFile(await withSheet(large))).rejects.toThrow(message);
  });

  test('is read as other programs write it', async () => {
    const xml = `<x:row><x:c t="inlineStr"><x:is><x:r><x:t>Rocket </x:t></x:r><x:r><x:t>&#128640;</x:t></x:r></x:is></x:c></x:row>
      <row><c t="s"><v>2</v></c></row><row r="1048576"><c r="XFD1048576" s="0"/></row>`;
    const strings = '<si><t>雪</t><rPh><t>ユキ</t></rPh></si>';
    expect(await read(await withSheet(xml, strings))).toEqual(
      ['Owl', 'Rocket 🚀', '雪'].map((Name) => ({ Name })),
    );
  });

  test('is read no further into the shared texts than it needs', async () => {
    const unused = `${'<si><t>a</t></si>'.repeat(5_000)}</stray>`;
    expect(await read(await withSheet('', unused))).toEqual([{ Name: 'Owl' }]);
  });

  test('stops being read at Cancel, and leaves no file', async () => {
    const bytes = await workbook({ rows: [['Name'], ...Array(3_000).fill([7])] });
    const stop = new AbortController();
    const shares = [];
    const onProgress = (done, total) => shares.push(done / total) > 10 && stop.abort();
    const opening = openFile(bytes, { job: { signal: stop.signal, onProgress } });
    await expect(opening).rejects.toThrow(Cancelled);
    expect([shares.at(-1) < 0.5, phone.cacheFiles()]).toEqual([true, []]);
  });
});
