import { range } from 'es-toolkit';

import { FIGURE_DEFAULT, detailsOffered, fieldSpec } from '../template/templates';
import { editorLayout, foldedIds } from './layout';
import { optionLines, showsEveryOption } from './optionLines';

const asFields = (specs) => specs.map((spec) => ({ ...spec, id: spec.name }));
const names = (fields) => fields.map(({ name }) => name);
const extras = (count) => range(count).map((at) => fieldSpec(`Extra ${at}`, 'text'));

test('the essentials come first, whatever the template’s order', () => {
  const fields = asFields([fieldSpec('Voice', 'audio'), ...[...FIGURE_DEFAULT].reverse()]);
  expect(names(editorLayout(fields, new Set(), () => false).open)).toEqual([
    ...['Photos', 'Name', 'Series', 'Number', 'Condition', 'Notes', 'Voice'],
    ...['Purchase date', 'Purchase price'],
  ]);
});

test('only past ten fields does any fold, and never one that is essential, required or wanted', () => {
  expect(foldedIds(asFields([...FIGURE_DEFAULT, ...extras(2)]), () => false).size).toBe(0);
  const needed = fieldSpec('Needed', 'text', { required: true });
  const fields = asFields([...FIGURE_DEFAULT, needed, ...extras(2)]);
  expect([...foldedIds(fields, ({ name }) => name.startsWith('Purchase'))]).toEqual([
    'Extra 0',
    'Extra 1',
  ]);
});

test('options keep their order and their lines, at any width and text size', () => {
  const options = range(40).map((at) => `${at}`.padEnd(1 + ((at * 7) % 60), 'x'));
  for (const width of [200, 294, 364, 694]) {
    for (const fontScale of [1, 2]) {
      const room = { width, fontScale, lines: 2 };
      const lines = optionLines(options, room);
      expect(lines.map((line) => line.length > 0)).toEqual([true, true]);
      expect(lines.flat()).toEqual(options.slice(0, lines.flat().length));
      expect(showsEveryOption(options, room)).toBe(false);
      expect(
        showsEveryOption(
          range(4).map((at) => `Summer convention exclusive ${at}`),
          room,
        ),
      ).toBe(room.width > 500 && room.fontScale === 1);
      expect(showsEveryOption(FIGURE_DEFAULT[3].options, room)).toBe(true);
    }
  }
});

test('details that the collection has under another name go last', () => {
  const own = ['Shelf', 'Bought from', 'Shopping notes'].map((name) => fieldSpec(name, 'text'));
  const offered = detailsOffered([...FIGURE_DEFAULT, ...own]);
  expect(names(offered.at(-1)[1])).toEqual(['Where I got it', 'Stored in']);
  expect(names(offered.slice(0, -1).flatMap(([, details]) => details))).not.toContain('Stored in');
  expect(detailsOffered(FIGURE_DEFAULT).at(-1)[0]).toBe('More to see');
});
