import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { fire, openShelf, tap } from '@/testing/ui/app';
import { scrollsMade } from '@/testing/ui/scrolling';

const layout = (measures) => ({ nativeEvent: { layout: measures } });

test('an input stays in view when the keyboard shortens its sheet, and when the focus moves', async () => {
  await openShelf([{ Name: 'Rex' }]);
  await tap('Filter');
  const [scroller, body] = ['sheet-scroller', 'sheet-body'].map((id) => screen.getByTestId(id));
  const focusAt = (top) =>
    jest
      .spyOn(TextInput.State, 'currentlyFocusedInput')
      .mockReturnValue({ measureLayout: (_, tell) => tell(0, top, 300, 44) });
  const scrolls = () => scrollsMade('sheet-scroller').map(({ y }) => y);
  await fire(body, 'layout', layout({ y: 100 }));
  await fire(scroller, 'layout', layout({ height: 750 }));

  focusAt(500);
  await fire(body, 'focus');
  expect(scrolls()).toEqual([]);
  await fire(scroller, 'layout', layout({ height: 400 }));
  expect(scrolls()).toEqual([301]);
  focusAt(400);
  await fire(body, 'focus');
  focusAt(600);
  await fire(body, 'focus');
  expect(scrolls()).toEqual([301, 401]);
  // On a phone on its side, the input must not pass under the title.
  await fire(scroller, 'layout', layout({ height: 150 }));
  expect(scrolls().at(-1)).toBe(600);
});
