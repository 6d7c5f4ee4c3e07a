import fc from 'fast-check';

import { SEED } from '@/testing/fields';

import { listReader } from './jsonLists';

function read(text, pieceLength) {
  const records = [];
  const reader = listReader(
    ({ list, record }) => 'isRecord' in record && records.push([list, record]) > 0,
  );
  for (let at = 0; at < text.length; at += pieceLength) {
    reader.push(text.slice(at, at + pieceLength));
  }
  reader.end();
  return records;
}

const awkward = fc.string({ unit: fc.constantFrom(...'"\\{}[]:,\n é🚀') });
const list = fc.array(fc.record({ isRecord: fc.nat(), text: awkward, value: fc.jsonValue() }));
const cut = fc.integer({ min: 1, max: 40 });

test('any records come out as JSON.parse gives them, however the text is cut or indented', () => {
  fc.assert(
    fc.property(list, list, cut, fc.nat(2), (items, media, pieceLength, indent) => {
      const text = JSON.stringify({ items, note: 'kept', media, format: 2 }, null, indent);
      const whole = JSON.parse(text);
      expect(read(text, pieceLength)).toEqual(
        ['items', 'media'].flatMap((name) => whole[name].map((one) => [name, one])),
      );
    }),
    { seed: SEED },
  );
});

test('whatever overwrites a stretch of the text costs no record outside it', () => {
  const junk = fc.string({ unit: fc.constantFrom(...'\0"\\{}[],u1'), minLength: 1, maxLength: 30 });
  fc.assert(
    fc.property(list, junk, fc.nat(), cut, (items, overwriting, place, pieceLength) => {
      const text = JSON.stringify({ items });
      const [start, end] = [place % text.length, (place % text.length) + overwriting.length];
      const found = read(text.slice(0, start) + overwriting + text.slice(end), pieceLength);
      let at = '{"items":'.length;
      const untouched = items
        .map((item) => JSON.stringify(item))
        .filter(({ length }) => {
          at += length + 1;
          return at <= start || at - length >= end;
        });
      expect(found.map(([, record]) => JSON.stringify(record))).toEqual(
        expect.arrayContaining(untouched),
      );
    }),
    { seed: SEED, numRuns: 500 },
  );
});
