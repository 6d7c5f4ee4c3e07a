import { range } from 'es-toolkit';

import { FIGURE_DEFAULT } from '../template/templates';
import { shownBy, showsTheSame, withViewAdded, withViewRenamed } from './savedViews';
import { DEFAULT_VIEW, withFieldIds } from './views';

const FIELDS = FIGURE_DEFAULT.map((spec) => ({ ...spec, id: spec.name }));
const VIEW = { ...DEFAULT_VIEW, sort: [{ id: 'Series', direction: 'asc' }] };
const FILTERS = { Number: { kind: 'numberRange', from: 5, to: undefined } };
const SHOWN = shownBy(VIEW, { ...FILTERS, Name: { kind: 'text', text: ' ' } }, FIELDS);

test('a view is known again after being stored, whatever cannot be seen', () => {
  const stored = JSON.parse(JSON.stringify(SHOWN));
  const isSame = (change) => showsTheSame(stored, { ...VIEW, filters: FILTERS, ...change }, FIELDS);
  expect(Object.keys(stored.filters)).toEqual(['Number']);
  expect([{}, { gridSize: 'large' }, { tableFieldIds: ['Name'] }].map(isSame)).not.toContain(false);
  const changes = [{ filters: {} }, { sort: [] }, { viewMode: 'grid' }, { isGrouped: false }];
  expect(changes.map(isSame)).not.toContain(true);
});

test('a name is needed, short and free, and there is a limit', () => {
  const views = withViewAdded(withViewAdded([], ' For trade ', SHOWN), 'Gifts', SHOWN);
  expect(views.map(({ name }) => name)).toEqual(['For trade', 'Gifts']);
  expect(() => withViewAdded(views, ' ', SHOWN)).toThrow('Enter a name');
  expect(() => withViewAdded(views, 'x'.repeat(41), SHOWN)).toThrow('at most 40');
  expect(() => withViewAdded(views, 'for TRADE', SHOWN)).toThrow('already a view');
  expect(() => withViewRenamed(views, views[0], 'gifts')).toThrow('already a view');
  expect(withViewRenamed(views, views[1], 'gifts')[1]).toEqual({ ...SHOWN, name: 'gifts' });
  const full = range(20).map((at) => ({ ...SHOWN, name: `View ${at}` }));
  expect(() => withViewAdded(full, 'One more', SHOWN)).toThrow('up to 20');
});

test('a restored copy’s saved views name the copy’s fields', () => {
  const view = { ...VIEW, savedViews: [{ ...SHOWN, name: 'High', tableFieldIds: ['Name'] }] };
  expect(withFieldIds(view, (id) => `new ${id}`).savedViews[0]).toMatchObject({
    sort: [{ id: 'new Series' }],
    tableFieldIds: ['new Name'],
    filters: { 'new Number': { from: 5 } },
  });
});
