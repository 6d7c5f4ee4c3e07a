import { screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { PixelRatio } from 'react-native';

import { FIGURE_DEFAULT, fieldSpec } from '@/catalog/template/templates';
import { createShelf, saveItems, sortShelf } from '@/testing/catalog';
import {
  control,
  fire,
  givenShelf,
  killAndReopen,
  maybeControl,
  openApp,
  openItem,
  openShelf,
  pressAndroidBack,
  select,
  settle,
  tap,
  tapAll,
  textBox,
  textsOf,
  tick,
  titles,
  type,
} from '@/testing/ui/app';
import { LINE, itemList, scrollToLine, scrollsMade } from '@/testing/ui/scrolling';
import { tapShifted } from '@/testing/ui/standIns/fingers';

const FIGURES = [
  {
    Name: 'Cowboy',
    Series: 'Toys',
    Number: '2',
    Condition: ['Mint'],
    'Purchase price': '5',
    Photos: 1,
  },
  { Name: 'The Knight', Series: 'Castle', Condition: ['Loose'], 'Purchase price': '12.50' },
  { Name: 'Rex', Series: 'Toys', Number: '1', Condition: ['Mint'], 'Purchase price': '0.10' },
  { Name: 'Skywalker' },
];

const headings = () => textsOf('group-header').map((text) => text.replace(/\s/g, ' '));
const rows = () => textsOf('item-row');

async function sortOn(...radios) {
  await tap(/^Sort: /);
  for (const name of radios) await (name === 'Then by' ? tap(name) : select(name));
  await tap('Done');
}

async function showAs(view) {
  await tap(/^View: /);
  await select(view);
}

async function openSorted(items, field) {
  const { shelf } = await givenShelf(items);
  await sortShelf(shelf, field);
  await openApp();
  await tap(/^Shelf, /);
}

describe('sorting', () => {
  test.each(['List', 'Grid', 'Large grid', 'Table'])(
    '%s has headings with a count, a named sum unless it is a grid, and the empties last both ways',
    async (view) => {
      await openShelf(FIGURES);
      await showAs(view);
      await sortOn('Series');
      expect(titles()).toEqual(['The Knight', 'Rex', 'Cowboy', 'Skywalker']);
      const sums = /grid/i.test(view) ? ['', ''] : [' Paid 12.50', ' Paid 5.10'];
      expect(headings().sort()).toEqual([
        `Castle · 1${sums[0]}`,
        'No series · 1',
        `Toys · 2${sums[1]}`,
      ]);
      await sortOn('Descending');
      expect(titles()).toEqual(['Rex', 'Cowboy', 'The Knight', 'Skywalker']);
    },
  );

  test('a row leaves out the date added and what its heading says, until headings are off', async () => {
    await openShelf(FIGURES);
    expect(rows()).toContain('Cowboy#2 · ToysMint');
    await sortOn('Series');
    expect(rows()).toContain('Cowboy#2Mint');
    await tap(/^Sort: /);
    await tap('Group under headings', 'switch');
    await tap('Done');
    expect(rows()).toContain('Cowboy#2 · ToysMint');
    expect(headings()).toEqual(['No series · 1']);
    await sortOn('Purchase price');
    expect(rows()).toContain('Cowboy5.00#2 · ToysMint');
  });

  test('takes three levels, drops one, and remembers them', async () => {
    await openShelf(FIGURES);
    await sortOn('Condition', 'Then by', 'Series', 'Descending');
    await killAndReopen();
    await tapAll(/^Shelf, /, 'Sort: Condition, Series, Number, Mint first');
    expect(maybeControl('Then by')).toBeNull();
    await tapAll(/^Level 3: Number/, 'Stop sorting by Number');
    expect(control('Descending', 'radio')).toBeChecked();
    await tap('Done');
    expect(control(/^Sort: Condition, Series, Mint/)).toBeVisible();
    expect(titles()).toEqual(['Cowboy', 'Rex', 'The Knight', 'Skywalker']);
  });

  test('money starts highest first, unless the direction was chosen before it', async () => {
    await openShelf(FIGURES);
    await sortOn('Name', 'Ascending', 'Purchase price');
    expect(titles()).toEqual(['The Knight', 'Cowboy', 'Rex', 'Skywalker']);
    await sortOn('Descending', 'Name');
    expect(titles()).toEqual(['The Knight', 'Skywalker', 'Rex', 'Cowboy']);
  });

  test('an earlier sort is one tap, and one that was only tried is not offered', async () => {
    await openShelf(FIGURES);
    await sortOn('Notes', 'Series');
    await sortOn('Name');
    await tap(/^Sort: /);
    expect(maybeControl(/^Recent sort: Notes/)).toBeNull();
    await tap('Recent sort: Series, Number, A to Z');
    expect(titles()).toEqual(['The Knight', 'Rex', 'Cowboy', 'Skywalker']);
  });

  test('options sort in their own order or from A to Z', async () => {
    await openShelf(FIGURES);
    await sortOn('Condition');
    expect(titles()).toEqual(['Cowboy', 'Rex', 'The Knight', 'Skywalker']);
    await tap(/^Sort: /);
    await select('A to Z');
    expect(control('A to Z', 'radio')).toBeChecked();
    await tap('Done');
    expect(titles()).toEqual(['The Knight', 'Cowboy', 'Rex', 'Skywalker']);
  });

  test('a switch ignores a leading article', async () => {
    await openSorted(FIGURES, 'Name');
    await tap(/^Sort: /);
    await tap('Ignore The, A and An', 'switch');
    await tap('Done');
    expect(titles()).toEqual(['Cowboy', 'The Knight', 'Rex', 'Skywalker']);
  });
});

describe('rows', () => {
  const SPECS = [
    ...FIGURE_DEFAULT,
    fieldSpec('Exclusive', 'text', { role: 'variant' }),
    fieldSpec('Qty', 'number', { role: 'quantity' }),
    fieldSpec('Lent to', 'text', { role: 'lentTo' }),
  ];
  const BATMAN = { Name: 'Batman', Series: 'Heroes', Number: '1' };

  test.each(['List', 'Grid'])(
    'the %s tells namesakes apart, and says a number once',
    async (view) => {
      const fair = { ...BATMAN, Exclusive: 'Fair', Qty: '2', 'Lent to': 'Sam', Notes: 'Dent' };
      await openShelf([fair, { ...BATMAN, Exclusive: 'Toy Barn', Photos: 1 }], SPECS);
      await showAs(view);
      for (const said of [/×2/, /Lent/]) expect(control(/^Batman.*Fair/)).toHaveTextContent(said);
      expect(control(/^Batman.*Toy Barn/)).not.toHaveTextContent(/×|Lent/);
      expect(within(itemList()).getAllByText(/#1/, { includeHiddenElements: true })).toHaveLength(
        2,
      );
      expect(screen.getAllByText(/#1/)).toHaveLength(2);
      expect(screen.queryAllByLabelText('Has a note')).toHaveLength(view === 'List' ? 1 : 0);
    },
  );

  test('a checklist marks what is owned, counts it, and can leave it out', async () => {
    await givenShelf(FIGURES);
    const wanted = ['Rex', 'Piglet'].map((Name) => ({ Name, Series: 'Toys' }));
    await saveItems(await createShelf(FIGURE_DEFAULT, 'Checklist'), wanted);
    await openApp();
    await tap(/^Checklist, /);
    await sortOn('Series');
    expect(headings()).toEqual(['Toys · 1 of 2 owned']);
    expect(control(/Rex/)).toHaveTextContent(/Owned/);
    expect(control(/Piglet/)).not.toHaveTextContent(/Owned/);
    await tap('Filter');
    await tap('Not owned', 'switch');
    await tap('Done');
    expect(titles()).toEqual(['Piglet']);
  });
});

describe('the table', () => {
  test('shows the ticked columns and the sorted one, sorts by a heading and brings its column into view', async () => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
    await openShelf(FIGURES);
    await tapAll('View: List', 'Table columns');
    for (const name of ['Series', 'Purchase price', 'Purchase date', 'Photos', 'Notes'])
      await tick(name);
    await tapAll('Done', 'Purchase price column');
    expect(titles()).toEqual(['The Knight', 'Cowboy', 'Rex', 'Skywalker']);
    expect(maybeControl(/^Series column/)).toBeNull();
    await sortOn('Series');
    expect(control(/^Series column, /)).toBeVisible();
    expect(control(/The Knight/)).toHaveTextContent(/Castle/);
    await sortOn('Notes');
    // Seven columns of 875 points in all, on a screen of 750.
    expect(scrollsMade('table').at(-1).x).toBe(125);
    await killAndReopen();
    await tap(/^Shelf, /);
    expect(control('View: Table')).toBeVisible();
  });

  test('the fixed heading takes a tap after the table has slid by itself', async () => {
    await openShelf(FIGURES);
    await showAs('Table');
    await sortOn('Notes');
    await tapShifted(control('Name column'), 400);
    await settle();
    expect(control(/^Name column, /)).toBeVisible();
  });

  test('columns widen with the system’s text size', async () => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1.5);
    await openShelf(FIGURES);
    await showAs('Table');
    expect(control('Series column')).toHaveStyle({ width: 225 });
    expect(screen.getByText('Castle')).toHaveStyle({ width: 225 });
  });
});

describe('a long list', () => {
  // Twelve waves of ten, each under a heading, and then ten without a series.
  const WAVES = range(130).map((at) => ({
    Name: `Figure ${at}`,
    ...(at < 120 && { Series: `Wave ${Math.floor(at / 10)}` }),
  }));
  const lineOfWave = (wave) => wave * 11;

  test('keeps its heading in view, and jumps to any group in two taps or one drag', async () => {
    await openSorted(WAVES, 'Series');
    await scrollToLine(lineOfWave(7) + 8);
    expect(headings()).toContain('Wave 7 · 10');
    expect(titles().length).toBeLessThan(30);

    await tapAll('Jump to a group', 'No series · 10');
    expect(scrollsMade().at(-1).y).toBe(lineOfWave(12) * LINE + 1);
    expect(titles()).toContain('Figure 120');

    await fire(screen.getByTestId('jump-track'), 'layout', {
      nativeEvent: { layout: { height: 52 + 13 * 40 } },
    });
    const handle = control('Jump to a group').parent;
    const finger = (pageY) => ({ nativeEvent: { pageX: 380, pageY } });
    handle.props.onStartShouldSetResponderCapture(finger(600));
    await fire(handle, 'responderMove', finger(600 - 8.5 * 40));
    expect(screen.getByTestId('jump-bubble')).toHaveTextContent('Wave 310 items');
    expect(scrollsMade().at(-1).y).toBe(lineOfWave(3) * LINE + 1);
    expect(titles()).toContain('Figure 30');
  });

  test('keeps its place in every view and under a detached screen, but not for a new sort', async () => {
    await openSorted(WAVES, 'Series');
    await scrollToLine(lineOfWave(8) + 4);
    for (const view of ['Grid', 'Table', 'Large grid', 'List']) {
      await showAs(view);
      expect(titles()).toContain('Figure 84');
    }
    expect(scrollsMade().at(-1).y).toBe((lineOfWave(8) + 4) * LINE + 1);

    const [list, shown, scrolls] = [itemList(), titles(), scrollsMade()];
    await openItem('Figure 84');
    await tap('Edit');
    let holder = list;
    while (holder.props.activityState === undefined) holder = holder.parent;
    expect(holder).toHaveProp('activityState', 0);
    await type('Number', '57');
    await tapAll('Save', 'Back');
    expect(itemList()).toBe(list);
    expect([titles(), scrollsMade()]).toEqual([shown, scrolls]);
    expect(control(/Figure 84/)).toHaveTextContent(/#57/);

    await sortOn('Name');
    expect(titles()).toContain('Figure 0');
  });
});

describe('finding', () => {
  async function openBesideWishlist() {
    await givenShelf(FIGURES);
    await saveItems(await createShelf(FIGURE_DEFAULT, 'Wishlist'), [
      { Name: 'Mothman' },
      { Name: 'Yeti' },
    ]);
    await openApp();
    await tap(/^Shelf, /);
  }

  test('the search box is never handed back what was typed into it', async () => {
    await openShelf(FIGURES);
    await type('Search', 'cow');
    expect(titles()).toEqual(['Cowboy']);
    const { value, defaultValue } = textBox('Search').props;
    expect([value, defaultValue]).toEqual([undefined, '']);
  });

  test('"No matches" offers a near spelling, another collection and adding the figure', async () => {
    await openBesideWishlist();
    await type('Search', 'skywaker');
    await tap('Did you mean “skywalker”?');
    expect(textBox('Search')).toHaveDisplayValue('skywalker');
    expect(titles()).toEqual(['Skywalker']);

    await type('Search', 'Mothman ');
    await tap('Add “Mothman”');
    expect(textBox('Name')).toHaveDisplayValue('Mothman');
    await killAndReopen();
    await tap(/^Shelf, /);
    await type('Search', 'moth');
    await tap('1 in Wishlist');
    expect(titles()).toEqual(['Mothman']);
  });

  test('switching collection keeps the search, and leaving ends it', async () => {
    await openBesideWishlist();
    await type('Search', 'y');
    await tap('Switch collection: Shelf');
    await select('Wishlist');
    expect(textBox('Search')).toHaveDisplayValue('y');
    expect(titles()).toEqual(['Yeti']);
    await tapAll('Back', /^Wishlist, /);
    expect(textsOf('item-count')).toEqual(['2 items']);
  });

  test('filters combine, show as chips and clear', async () => {
    await openShelf(FIGURES);
    await tap('Filter');
    await tick('Mint');
    await tap('Purchase price');
    await type('Purchase price from', '4');
    expect(screen.getByText('Showing 1 of 4')).toBeVisible();
    await tap('Done');
    expect([titles(), textsOf('item-count')]).toEqual([['Cowboy'], ['1 of 4']]);
    await tap(/^Remove filter Purchase price/);
    expect(titles()).toEqual(['Rex', 'Cowboy']);

    await type('Search', 'knight');
    expect(screen.getByText('No matches')).toBeVisible();
    expect(maybeControl(/^Add “/)).toBeNull();
    await tap('Clear filters');
    expect(titles()).toEqual(['The Knight']);
  });

  test('any field filters by having a value, and repeating text by its values', async () => {
    await openShelf(FIGURES);
    await tap('Filter');
    await tapAll('Photos', 'Series');
    await tick('Photos is empty');
    await type('Series contains', 'cas');
    expect(maybeControl('Toys · 2', 'checkbox')).toBeNull();
    await tick('Castle · 1');
    await tick('Toys · 2');
    await tap('Done');
    expect(titles()).toEqual(['Rex', 'The Knight']);
    await tapAll('Remove filter Series: Castle or Toys', 'Filter');
    await tick('Photos has a value');
    await tap('Done');
    expect(titles()).toEqual(['Cowboy']);
  });

  test('the Filter sheet has a line a field, and opens on what is filtered', async () => {
    await openShelf([...FIGURES, { ...FIGURES[2], 'Purchase date': '2026-03-04' }]);
    await tap('Filter');
    expect(screen.queryByLabelText('Purchase date from')).toBeNull();
    await tap('Doubles', 'switch');
    await tapAll('Done');
    expect(titles()).toEqual(['Rex', 'Rex']);
    await tapAll('Remove filter Doubles', 'Menu', 'Totals');
    await tap(/^2026/);
    await tap('Filter');
    expect(screen.getAllByRole('button', { expanded: true })[0]).toBe(
      control('Purchase date: 2026'),
    );
  });

  test('exact matches lead under their own heading, and a word set aside is named', async () => {
    await openShelf([{ Name: 'Rex' }, { Name: 'T-Rex Rider' }, { Name: 'Yeti' }]);
    await tap(/^Sort: /);
    await tap('Group under headings', 'switch');
    await tap('Done');
    await type('Search', 'rex');
    expect(titles()).toEqual(['Rex', 'T-Rex Rider']);
    expect(headings().sort()).toEqual([expect.stringMatching(/^Exact/), 'Other matches · 1']);
    await type('Search', 'giant yeti');
    expect(titles()).toEqual(['Yeti']);
    expect(screen.getByText(/without “giant”/)).toBeVisible();
    await tap('Add “giant yeti”');
    expect(textBox('Name')).toHaveDisplayValue('giant yeti');
  });

  test('a saved view is one tap, follows its field, and is never applied at launch', async () => {
    await openShelf(FIGURES);
    await sortOn('Name');
    await tap('Filter');
    await tick('Mint');
    await tapAll('Done', /^View: /, 'Save this view');
    await type('View name', 'Best');
    await tap('Save view');
    expect(control('Best, saved view, shown')).toBeVisible();
    await sortOn('Number');
    await showAs('Grid');
    await tapAll('Menu', 'Edit template', /^Condition/);
    await type('Option 1', 'Sealed');
    await tap('Save');

    await killAndReopen();
    await tap(/^Shelf, /);
    expect(titles()).toHaveLength(4);
    await tap('Best, saved view');
    expect(titles()).toEqual(['Cowboy', 'Rex']);
    expect(control('View: List')).toBeVisible();
    expect(control('Remove filter Condition: Sealed')).toBeVisible();
    await tapAll(/^View: /, 'Edit saved views', 'Best', 'Delete', 'Delete view');
    expect(maybeControl(/saved view/)).toBeNull();
  });

  test('the menu has no Map until an item has a place', async () => {
    await openShelf(FIGURES, [...FIGURE_DEFAULT, fieldSpec('Place', 'location')]);
    await tap('Menu');
    expect([maybeControl('Map'), control('Totals')]).toEqual([null, expect.anything()]);
  });

  test('a filter goes when its field changes type', async () => {
    await openShelf(FIGURES, [...FIGURE_DEFAULT, fieldSpec('Lent to', 'text')]);
    await tap('Filter');
    await tap('Lent to');
    await tick('Lent to has a value');
    await tapAll('Done', 'Menu', 'Edit template', 'Lent to', /^Type: /);
    await select('Date');
    await tapAll('Save', 'Back');
    expect([maybeControl(/^Remove filter/), textsOf('item-count')]).toEqual([null, ['4 items']]);
  });
});

describe('selecting', () => {
  const selected = () => screen.getByText(/^\d+ selected$/).children.join('');

  test.each(['List', 'Grid', 'Table'])(
    'in the %s a hold starts it, and Back leaves it',
    async (view) => {
      await openSorted(FIGURES, 'Series');
      await showAs(view);
      await fire(control(/Skywalker/), 'longPress');
      await openItem('The Knight');
      expect(control(/The Knight/)).toBeSelected();
      expect(control(/Rex/)).not.toBeSelected();
      await tick('Select group Toys');
      expect(selected()).toBe('4 selected');
      await openItem('Rex');
      expect(control('Select group Toys', 'checkbox')).not.toBeChecked();
      expect(selected()).toBe('3 selected');
      await pressAndroidBack();
      expect(control('Add item')).toBeVisible();
      expect(titles()).toHaveLength(4);
    },
  );

  test('showing only the unticked makes it a shelf check', async () => {
    await openShelf([{ Name: 'Yeti' }, { Name: 'Zorro' }, ...FIGURES]);
    await tapAll('Menu', 'Select', /^Rex/);
    await tap(/^Show ticked/);
    await select('Unticked');
    await openItem('Cowboy');
    expect(titles()).toEqual(['Skywalker', 'The Knight', 'Zorro', 'Yeti']);
    await tap(/^Show ticked/);
    await select('Ticked');
    expect([titles(), selected()]).toEqual([['Rex', 'Cowboy'], '2 selected']);
    await tap('Deselect all 2');
    expect(screen.getByText('Nothing is ticked')).toBeVisible();
    await tap('Cancel');
    expect(titles()).toHaveLength(6);
  });

  test('a handful is offered no Doubles, saved view or shelf check', async () => {
    await openShelf(FIGURES);
    await tap('Filter');
    expect(maybeControl('Doubles', 'switch')).toBeNull();
    await tapAll('Done', /^View: /);
    expect(maybeControl('Save this view')).toBeNull();
    await tapAll('Close', 'Menu', 'Select');
    expect(maybeControl(/^Show ticked/)).toBeNull();
  });

  test('takes all that match, and keeps them through the next search', async () => {
    await openShelf(FIGURES);
    await tapAll('Menu', 'Select');
    await type('Search', 'toys');
    await tap('Select all 2');
    await type('Search', 'castle');
    await tap('Select all 1');
    expect(selected()).toBe('3 selected');
    await tap('Deselect all 1');
    expect(selected()).toBe('2 selected');
    await tapAll('Cancel', 'Menu', 'Select');
    expect(selected()).toBe('0 selected');
  });
});
