// The order of each type, written plainly and without the app's own sort keys.
const plainly = (one, other) => (one > other) - (one < other);

/** Runs of digits and single characters, with punctuation as one space between words. */
const piecesOf = (text) =>
  text
    .normalize('NFD')
    .replace(/\p{M}|['’]/gu, '')
    .replace(/[\s\p{P}\p{Sm}]+/gu, ' ')
    .trim()
    .toLowerCase()
    .match(/\d+|./gu) ?? [];

function asText(oneText, otherText) {
  const [one, other] = [oneText, otherText].map(piecesOf);
  for (let at = 0; at < one.length && at < other.length; at++) {
    const pair = [one[at], other[at]];
    const order = plainly(...(pair.every((piece) => /\d/.test(piece)) ? pair.map(BigInt) : pair));
    if (order) return order;
  }
  return one.length - other.length;
}

const articleOf = (text) => /^["(]*(the|an?) /i.exec(text)?.[1].toLowerCase() ?? '';
const bare = (text) => text.replace(/^["(]*(the|an?) /i, '');
const plusIn = (text) => text.endsWith('+');

/** Values that differ only in a symbol or an article stand side by side, the plainest first. */
function asName(one, other, { ignoresArticles } = {}) {
  return (
    (ignoresArticles ? asText(bare(one), bare(other)) : asText(one, other)) ||
    plusIn(one) - plusIn(other) ||
    plainly(articleOf(one), articleOf(other))
  );
}

function placesOf(chosen, { options, sortsAlphabetically }) {
  const ordered = sortsAlphabetically ? [...options].sort(asText) : options;
  return chosen.map((one) => ordered.indexOf(one)).sort();
}

const by =
  (read, compare = plainly) =>
  (one, other, field) =>
    compare(read(one, field), read(other, field));

function inTurn(one, other) {
  const at = one.findIndex((entry, index) => entry !== other[index]);
  return at < 0 || at >= other.length ? one.length - other.length : one[at] - other[at];
}

export function hueThenLightness(hex) {
  const channels = hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));
  const [high, low] = [Math.max(...channels), Math.min(...channels)];
  if (high === low) return [Infinity, high];
  const top = channels.indexOf(high);
  const lean = (channels[(top + 1) % 3] - channels[(top + 2) % 3]) / (high - low);
  return [((top * 120 + lean * 60 + 360) % 360).toFixed(3) * 1, high + low];
}

function byPlace(one, other) {
  if (one.label && other.label) return asName(one.label, other.label);
  return one.label || other.label ? plainly(!one.label, !other.label) : other.lat - one.lat;
}

const elapsed = ({ elapsedMs, runningSince }) =>
  elapsedMs + (runningSince ? Date.now() - Date.parse(runningSince) : 0);

const COMPARATORS = {
  text: (one, other, _field, level) => asName(one, other, level),
  notes: asText,
  email: asText,
  url: by((url) => new URL(url).host.replace(/^www\./, ''), asText),
  phone: by((number) => number.match(/\d/g).join('')),
  list: by((rows) => rows[0], asText),
  choices: by(placesOf, inTurn),
  color: by(hueThenLightness, inTurn),
  location: byPlace,
  stopwatch: by(elapsed),
};

export function compareAt(level, one, other) {
  const { field, direction } = level;
  const unset = field.type === 'checkbox' ? false : undefined;
  const [a, b] = [one, other].map(({ values }) => values[field.name] ?? unset);
  if (a === undefined || b === undefined) return (a === undefined) - (b === undefined);
  const compare = COMPARATORS[field.type] ?? plainly;
  return compare(a, b, field, level) * (direction === 'asc' ? 1 : -1);
}

/** Items come oldest first, with values by field name and a count for each media field. */
export function inReferenceOrder(items, levels) {
  return [...items].sort((one, other) =>
    levels.reduce((order, level) => order || compareAt(level, one, other), 0),
  );
}
