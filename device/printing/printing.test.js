import { statSync } from 'node:fs';

import { range } from 'es-toolkit';

import { pagesOf } from '@/testing/pdf';
import phone from '@/testing/phone';

import { printPdf } from './printing';

const titlesOf = (count) => range(count).map((at) => `Figure ${at}`);

async function printed(count, filling = '') {
  async function* pieces() {
    for (const title of titlesOf(count)) yield `<section><h3>${title}</h3>${filling}`;
  }
  const toBody = (run, isStart) => (isStart ? '<header>' : '') + run.join('');
  const share = await printPdf('Shelf.pdf', { title: 'Shelf', pieces: pieces(), toBody }, {});
  await share();
  return phone.state.shared.at(-1).bytes;
}

afterEach(() => jest.useRealTimers());

test('chunks merge into one file that has each piece once, and pages numbered throughout', async () => {
  const pages = await pagesOf(await printed(900));
  expect(phone.state.printed).toHaveLength(3);
  expect(pages.flatMap(({ titles }) => titles)).toEqual(titlesOf(900));
  expect(pages.map(({ footer }) => footer)).toEqual(
    pages.map((_, at) => `Page ${at + 1} of ${pages.length}`),
  );
  expect(pages.filter(({ hasSummary }) => hasSummary)).toEqual([pages[0]]);
  expect(phone.state.printed.join()).not.toContain('<a ');
  expect(phone.cacheFiles()).toEqual(['exports/Shelf.pdf']);
});

test('the cross-reference table points at every object', async () => {
  const text = (await printed(450)).toString('latin1');
  const table = text.slice(Number(/startxref\n(\d+)/.exec(text)[1]));
  const offsets = table.match(/^\d{10}(?= 00000 n)/gm).map(Number);
  expect(table).toMatch(new RegExp(`^xref\n0 ${offsets.length + 1}\n`));
  expect(offsets.map((offset) => /^\d+(?= 0 obj)/.exec(text.substr(offset, 20))?.[0])).toEqual(
    offsets.map((_, at) => String(at + 1)),
  );
});

test('a large file is written while it is still being printed', async () => {
  const sizes = [];
  const { cache } = phone.state;
  const noteSize = {
    then: (resume) => resume(sizes.push(statSync(`${cache}/exports/Shelf.pdf`).size)),
  };
  phone.state.printAnswers = [noteSize, noteSize];
  await printed(30, 'x'.repeat(100_000));
  expect(sizes[1] - sizes[0]).toBeGreaterThan(1_000_000);
});

test('a printer that never answers ends in advice to export fewer items', async () => {
  jest.useFakeTimers();
  phone.state.printAnswers = [new Promise(() => {})];
  const outcome = printed(1).catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(61_000);
  expect(await outcome).toBe('The PDF took too long to make. Try fewer items.');
  expect(phone.cacheFiles()).toEqual([]);
});
