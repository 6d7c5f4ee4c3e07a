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
  const [from, to = from] = label
    .replace(/^[a-z]+ /i, '')
    .split(' – ')
    .map(Number);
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

/** Whether an item has its place under a heading, whose `first` item shows which value it is. */
export function belongsUnder({ label, isOneValue }, first, level) {
  const { name, type } = level.field;
  return (item) =>
    isOneValue
      ? !compareAt(level, first, item)
      : item.values[name] !== undefined && PROMISES[type](label, item.values[name], level);
}

/** Takes the items in their listed order, with values by field name. */
export function expectTrueGroups(groups, items, level) {
  const { name, type } = level.field;
  const parts = groups.map(({ start, count }) => items.slice(start, start + count));
  expect(parts.flat()).toEqual(items);
  expect(new Set(groups.map(({ label }) => label)).size).toBe(groups.length);
  groups.forEach((group, at) => {
    const [first] = parts[at];
    expect(group.isEmpties).toBe(first.values[name] === undefined && type !== 'checkbox');
    const belonging = items.filter(belongsUnder(group, first, level));
    expect([group.label, belonging]).toEqual([group.label, parts[at]]);
  });
}
