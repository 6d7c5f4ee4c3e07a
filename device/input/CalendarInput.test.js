import { fireEvent, render, screen } from '@testing-library/react-native';

import { CalendarInput } from './CalendarInput';

const input = (onChange) => (
  <CalendarInput mode="date" label="Bought" value="2024-01-02" style={{}} onChange={onChange} />
);

test('an open picker keeps its callbacks through a render, yet reports to the latest', async () => {
  const [earlier, latest] = [jest.fn(), jest.fn()];
  await render(input(earlier));
  await fireEvent.press(screen.getByRole('button', { name: 'Bought' }));
  const { onValueChange, onDismiss } = screen.getByTestId('calendar-picker').props;

  await screen.rerender(input(latest));
  const picker = screen.getByTestId('calendar-picker');
  expect(picker.props.onValueChange).toBe(onValueChange);
  expect(picker.props.onDismiss).toBe(onDismiss);
  await fireEvent(picker, 'valueChange', {}, new Date(2024, 2, 4));
  expect([earlier.mock.calls, latest.mock.calls]).toEqual([[], [['2024-03-04']]]);
});
