// React Native's stand-in ignores scrollTo. A phone moves the view, and reports it a frame later.
// FlashList's jest setup measures every line as 100 high and the list as 900.
import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { fire } from './app';

export const LINE = 100;

const scrollEvent = (x, y) => ({ nativeEvent: { contentOffset: { x, y } } });

beforeEach(() => {
  ScrollView.prototype.scrollTo.mockClear().mockImplementation(function ({ x = 0, y = 0 }) {
    setTimeout(() => this.props.onScroll?.(scrollEvent(x, y)), 16);
  });
});

/** Where the app itself has scrolled a view to, in order. */
export function scrollsMade(testId = 'item-list') {
  const { calls, contexts } = ScrollView.prototype.scrollTo.mock;
  return calls.map(([to]) => to).filter((_, at) => contexts[at].props.testID === testId);
}

export const itemList = () => screen.getByTestId('item-list');

export const scrollToLine = (line) => fire(itemList(), 'scroll', scrollEvent(0, line * LINE));
