import fc from 'fast-check';

import { SEED } from '@/testing/fields';

import { listReader } from './jsonLists';

function read(text, pieceLength = text.length) {
  const records = [];
  const reader = listReader((list, record) => records.push([list, record]));
  for (let at = 0; at < text.length; at += pieceLength) {
    reader.push(text.slice(at, at + pieceLength));
  }
  return { records, outline: reader.end() };
}

test('any records come out as JSON.parse gives them, however the text is cut or indented', () => {
  const awkward = fc.string({ unit: fc.constantFrom(...'"\\{}[]:,\n é🚀') });
  const list = fc.array(fc.record({ text: awkward, value: fc.jsonValue() }));
  const cut = fc.integer({ min: 1, max: 40 });
  fc.assert(
    fc.property(list, list, awkward, cut, fc.nat(2), (items, media, note, pieceLength, indent) => {
      const text = JSON.stringify({ items, note, media, format: 2 }, null, indent);
      const whole = JSON.parse(text);
      expect(read(text, pieceLength)).toEqual({
        records: ['items', 'media'].flatMap((name) => whole[name].map((one) => [name, one])),
        outline: { items: [], note, media: [], format: 2 },
      });
    }),
    { seed: SEED },
  );
});

test('a spoilt record costs only itself, and text that stops short has no outline', () => {
  expect(read('{"items":[{"a":1x},{"a":2}]}')).toEqual({
    records: [
      ['items', null],
      ['items', { a: 2 }],
    ],
    outline: { items: [] },
  });
  const cutShort = ['{"items":[{"a":1}', '{"items":[]', '{"items":[]}"', ''];
  expect(cutShort.map((text) => read(text, 3).outline)).toEqual([null, null, null, null]);
});
