// What a heading promises about the items under it, written without the app's own keys.
import { compareAt, hueThenLightness } from './referenceOrder';

const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

function initialOf(text, { ignoresArticles, field }) {
  const named = ignoresArticles && field.type === 'text' ? text.replace(/^(the|an?) /i, '') : text;
  const [initial] = named.normalize('NFD').match(/[\p{L}\p{N}]/u);
  if (/\p{Script=Han}/u.test(initial)) return '漢';
  return /\d/.test(initial) ? '#' : initial.toUpperCase();
}

const underLetter = (textOf) => (label, value, level) => label === initialOf(textOf(value), level);

function inBand(label, value) {
  if (label === 'Below 0') return value < 0;
  const [from, to = from] = label.split(' – ').map(Number);
  return value >= from && value <= to;
}

const FAMILIES = Object.entries({
  Reds: 15,
  Oranges: 45,
  Yellows: 70,
  Greens: 170,
  Blues: 255,
  Purples: 300,
  'Pinks and crimsons': 360,
});

function inColorFamily(label, hex) {
  const [hue] = hueThenLightness(hex);
  return label === (FAMILIES.find(([, below]) => hue < below)?.[0] ?? 'Greys');
}

const PROMISES = {
  text: underLetter(String),
  notes: underLetter(String),
  email: underLetter(String),
  url: underLetter((url) => new URL(url).host.replace(/^www\./, '')),
  list: underLetter(([first]) => first),
  location: (label, place, level) =>
    label === (place.label ? initialOf(place.label, level) : 'Without a label'),
  phone: (label, number) => label === number.match(/\d/)[0],
  date: (label, date) =>
    [date.slice(0, 4), `${MONTHS[date.slice(5, 7) - 1]} ${date.slice(0, 4)}`].includes(label),
  time: (label, time) =>
    label.startsWith(`${time.slice(0, 2) % 12 || 12}:00`) &&
    label.endsWith(time < '12' ? 'AM' : 'PM'),
  number: inBand,
  slider: inBand,
  color: inColorFamily,
  stopwatch: (label) => label === 'Under a minute',
};

/** Takes the items in their listed order, with values by field name. */
export function expectTrueGroups(groups, items, level) {
  const valueOf = ({ values }) => values[level.field.name];
  const parts = groups.map(({ start, count }) => items.slice(start, start + count));
  expect(parts.flat()).toEqual(items);
  expect(new Set(groups.map(({ label }) => label)).size).toBe(groups.length);
  groups.forEach(({ label, isOneValue, isEmpties }, at) => {
    const [first] = parts[at];
    expect(isEmpties).toBe(valueOf(first) === undefined && level.field.type !== 'checkbox');
    const belongs = (item) =>
      isOneValue
        ? !compareAt(level, first, item)
        : valueOf(item) !== undefined && PROMISES[level.field.type](label, valueOf(item), level);
    expect([label, items.filter(belongs)]).toEqual([label, parts[at]]);
  });
}
