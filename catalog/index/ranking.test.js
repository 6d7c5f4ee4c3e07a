import { difference, range } from 'es-toolkit';
import fc from 'fast-check';

import { SEED } from '@/testing/fields';

import { withEmptiesLast } from './ranking';

test('the members without a value follow in their own order, whatever the gaps between them', () => {
  const gaps = fc.array(fc.integer({ min: 1, max: 300 }), { maxLength: 40 });
  fc.assert(
    fc.property(gaps, gaps, (deleted, unset) => {
      const members = difference(range(1, 301), deleted);
      const holders = difference(members, unset).reverse();
      expect([...withEmptiesLast(holders, members, 400)]).toEqual([
        ...holders,
        ...difference(members, holders),
      ]);
    }),
    { seed: SEED },
  );
});
