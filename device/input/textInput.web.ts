import {
  Keyboard,
  TextInput,
  type KeyboardTypeOptions,
  type TextStyle,
  type ScrollViewProps,
} from 'react-native';

export const SheetTextInput = TextInput;

export const GROWS_WITH_TEXT = { fieldSizing: 'content' } as TextStyle;

export const SIGNED_KEYPAD: KeyboardTypeOptions = 'default';

/** Here 'on-drag' would also answer the list's own return to its top, in the middle of a search. */
export const DRAG_HIDES_KEYBOARD: Pick<ScrollViewProps, 'onTouchMove'> = {
  onTouchMove: () => Keyboard.dismiss(),
};

/** Here selectTextOnFocus waits for a timer, and would select the first keys typed as well. */
export const selectAllAtOnce = (input: unknown): void => (input as HTMLInputElement).select();
