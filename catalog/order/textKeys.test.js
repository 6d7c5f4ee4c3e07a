import { sortBy, uniq } from 'es-toolkit';
import fc from 'fast-check';

import { ENGLISH, GERMAN, SEED } from '@/testing/fields';

import { initialOf, orderKey, textKey } from './textKeys';

const speaking = (tag) => ({ tag, decimalMark: ',' });
const sorted = (texts, locale = ENGLISH) =>
  sortBy(
    texts.map((text) => ({ text, key: textKey(text, locale) })),
    ['key'],
  ).map(({ text }) => text);

test.each(
  [
    [['Quest IV', 'Quest V', 'Quest VIII', 'Quest IX', 'Quest X', 'Quest XIX', 'Quest XX']],
    [['Quest XXVIII', 'Quest XXIX', 'Quest XXX', 'Quest XXXVIII', 'Quest XXXIX']],
    [['Professor Owl', 'Professor X', 'Professor Zoom']],
    [['Phoenix', 'Phoenix IX', 'Phoenixa']],
    [['3 in', '3.05 in', '3.75 in', '3.8 in', '10 in']],
    [['3in', '3.7"', '3.75"', '3.8-inch']],
    [['9,25 cm', '9,5 cm', '10 cm', '1,000 cm']],
    [['500 pcs', '999 pcs', '1,000 pcs', '1500 pcs', '2\u202f000 pcs', '1,000,000 pcs']],
    [['Shelf 1.9', 'Shelf 1.10', 'Shelf 1.100', 'Shelf 2.1']],
    [['Shelf 1.9 middle', 'Shelf 1.10 middle']],
    [['Wave ٢', 'Wave 3', 'Wave ১০']],
    [['Åsa', 'Olle', 'Örn', 'Zorro']],
    [['Disney', 'Disney+', 'Disney Parks']],
    [['Olle', 'Zorro', 'Åsa', 'Örn'], speaking('sv-SE')],
    [['Ирис', 'Іван', 'Йода', 'Яга'], speaking('uk-UA')],
    [['500 Stück', '1.000 Stück'], GERMAN],
  ].map(([texts, locale]) => ({ texts, locale })),
)('$texts is in order', ({ texts, locale }) => {
  expect(sorted([...texts].reverse(), locale)).toEqual(texts);
});

test.each([
  ['Pokémon', 'POKEMON', true],
  ['Spider-Man', 'spider  man', true],
  ['Star Wars: Rebels', 'Star Wars - Rebels', true],
  ['Dr. Who', 'Dr Who', true],
  ['O’Hara', "O'Hara", true],
  ['Disney+', 'disney +', true],
  ['Batman™', 'Batman', true],
  ['#27', '27', true],
  ['Disney', 'Disney+', false],
  ['A', 'A-', false],
  ['A+', 'A-', false],
  ['K-On!', 'K-On!!', false],
  ['Batman', 'The Batman', false],
  ['A Wing', 'A-Wing', false],
  ['かき', 'かぎ', false],
  ['?', '!', false],
])('%s and %s are the same value: %s', (one, other, isSame) => {
  for (const ignoresArticles of [false, true]) {
    const [key, otherKey] = [one, other].map((text) => textKey(text, ENGLISH, ignoresArticles));
    expect(key === otherKey).toBe(isSame);
  }
});

test.each([
  ['en', ['가렌', '강백호', '까치', '나루토'], 'ㄱ ㄴ'],
  ['en', ['かおり', 'がんばる', 'きらら', 'ケロロ'], 'か'],
  ['en', ['初音', '孫悟空', '𠮷'], '漢'],
  ['en', ['🚀', '2B', '...', 'Åsa'], '# A'],
  ['sv', ['Asa', 'Åsa', 'Ägg', 'Øl', 'Örn'], 'A Å Ä Ö'],
  ['cs', ['Cecil', 'Chewbacca', 'Hulk', 'Iron'], 'C H Ch I'],
  ['tr', ['Işık', 'ırmak', 'İnci', 'iz'], 'I İ'],
])('in %s, %j stand under %s', (tag, texts, headings) => {
  const locale = speaking(tag);
  const initials = sorted(texts, locale).map((text) => initialOf(textKey(text, locale), locale));
  expect(uniq(initials).join(' ')).toBe(headings);
});

const OWN_LETTERS = {
  en: 'éèåäöñçßøœ',
  de: 'äöüß',
  fr: 'àâçéèêëîïôœùû',
  sv: 'åäöéü',
  fi: 'åäöšž',
  da: 'æøåé',
  nb: 'æøåé',
  is: 'áðéíóúýþæö',
  es: 'ñáéíóúü',
  pl: 'ąćęłńóśźż',
  cs: 'áčďéěíňóřšťúůýž',
  sk: 'áäčďéíľňóôŕšťúýž',
  sl: 'čšžćđ',
  hr: 'čćđšž',
  hu: 'áéíóöőúüű',
  ro: 'ăâîșț',
  tr: 'çğıöşü',
  et: 'šžõäöü',
  lt: 'ąčęėįšųūž',
  lv: 'čģķļņšž',
  vi: 'ăâđêôơưặệớà',
};
const ALPHABETS = {
  ...Object.fromEntries(
    Object.entries(OWN_LETTERS).map(([tag, own]) => [tag, `abcdefghijklmnopqrstuvwyz${own}${own}`]),
  ),
  uk: 'абвгґдеєжзиіїйклмнопрстуфхцчшщьюя',
  ru: 'абвгдеёжзийклмнопрстуфхцчшщъыьэюя',
  sr: 'абвгдђежзијклљмнњопрстћуфхцчџш',
  el: 'αάβγδεέζηθικλμνξοπρσςτυφχψω',
  ja: 'あぁいうかがきぎしじつっづはばぱやゃわをんアカガッパン',
  ko: '가각강까나다따라마바빠사싸아자짜차카타파하힣',
};

test.each(Object.keys(ALPHABETS))('%s sorts as Intl.Collator does', (tag) => {
  const collator = new Intl.Collator(tag, { sensitivity: 'base', numeric: true });
  const letters = [...ALPHABETS[tag]];
  const word = fc.oneof(
    {
      arbitrary: fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength: 3 }),
      weight: 5,
    },
    fc.nat(120).map(String),
  );
  const text = fc
    .tuple(fc.array(word, { minLength: 1, maxLength: 2 }), fc.boolean())
    .map(([words, isLoud]) => (isLoud ? words.join(' ').toLocaleUpperCase(tag) : words.join(' ')));
  const locale = speaking(tag);
  const texts = sorted([...letters, ...fc.sample(text, { seed: SEED, numRuns: 1500 })], locale);
  const disagreements = texts.slice(1).flatMap((after, at) => {
    const isTie = orderKey(texts[at], locale) === orderKey(after, locale);
    return Math.sign(collator.compare(texts[at], after)) === (isTie ? 0 : -1)
      ? []
      : [[texts[at], after]];
  });
  expect(disagreements).toEqual([]);
});

test('any text has a key that pages can hold, and each heading is one run of keys', () => {
  const texts = fc.sample(fc.string({ unit: 'binary', maxLength: 4 }), {
    seed: SEED,
    numRuns: 1500,
  });
  const locale = speaking('sv');
  const keys = [...texts, 'Z🚀', 'Å', 'Z𠮷', 'Z3.5"'].map((text) => textKey(text, locale)).sort();
  expect(keys.filter((key) => /[\n\r\0]/.test(key) || !key.isWellFormed())).toEqual([]);
  // SQLite compares the bytes of UTF-8.
  expect([...keys].sort((one, other) => Buffer.from(one).compare(Buffer.from(other)))).toEqual(
    keys,
  );
  const headings = keys.map((key) => initialOf(key, locale));
  const runs = headings.filter((heading, at) => heading !== headings[at - 1]);
  expect(runs).toEqual(uniq(runs));
});
