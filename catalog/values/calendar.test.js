import fc from 'fast-check';

const NodeDate = Date;

/** Hermes carries a month, day or hour that is too large over into the next. */
function parseAsHermes(text) {
  const [year, month, ...rest] = text.match(/\d+/g).map(Number);
  return NodeDate.UTC(year, month - 1, ...rest);
}

class HermesDate extends NodeDate {
  static parse = parseAsHermes;

  constructor(value) {
    super(typeof value === 'string' ? parseAsHermes(value) : value);
  }
}

describe.each([
  ['Node', NodeDate],
  ['Hermes', HermesDate],
])('on %s', (_name, EngineDate) => {
  let isDate, isInstant;

  beforeEach(() => {
    // Afresh, since it remembers its answers.
    jest.resetModules();
    ({ isDate, isInstant } = require('./calendar'));
    global.Date = EngineDate;
  });
  afterEach(() => void (global.Date = NodeDate));

  test('only days of the calendar are dates', () => {
    const padded = (max) => fc.nat(max).map((part) => String(part).padStart(2, '0'));
    fc.assert(
      fc.property(fc.constantFrom(1900, 2000, 2023, 2024), padded(14), padded(33), (y, m, d) => {
        const days = [
          31,
          y === 2000 || y === 2024 ? 29 : 28,
          31,
          30,
          31,
          30,
          31,
          31,
          30,
          31,
          30,
          31,
        ];
        const exists = d >= 1 && d <= days[m - 1];
        expect(isDate(`${y}-${m}-${d}`)).toBe(exists);
        expect(isInstant(`${y}-${m}-${d}T09:30:00.000Z`)).toBe(exists);
      }),
      { seed: 13, numRuns: 500 },
    );
  });

  test.each([
    ['2024-01-02', true],
    ['2024-01-02T15:30:00+05:30', true],
    ['2024-01-02T25:30:00Z', false],
    ['2024-01-02T15:61:00Z', false],
    ['2024-01-02T15:30:75Z', false],
  ])('%s is an instant: %s', (text, expected) => {
    expect(isInstant(text)).toBe(expected);
  });
});
