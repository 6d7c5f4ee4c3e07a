import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  Platform,
  type KeyboardTypeOptions,
  type TextInput,
  type TextStyle,
  type ScrollViewProps,
} from 'react-native';

/** A sheet moves clear of the keyboard only for its own input. */
export const SheetTextInput = BottomSheetTextInput as unknown as typeof TextInput;

/** A phone's multi-line input grows by itself. */
export const GROWS_WITH_TEXT: TextStyle = {};

/** iOS's number pads have no minus key. */
export const SIGNED_KEYPAD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export const DRAG_HIDES_KEYBOARD: Pick<ScrollViewProps, 'keyboardDismissMode'> = {
  keyboardDismissMode: 'on-drag',
};

/** A phone's input honours selectTextOnFocus at once. */
export const selectAllAtOnce: ((input: unknown) => void) | undefined = undefined;
