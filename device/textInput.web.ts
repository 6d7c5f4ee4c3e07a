import { TextInput, type KeyboardTypeOptions, type TextStyle } from 'react-native';

export const SheetTextInput = TextInput;

export const GROWS_WITH_TEXT = { fieldSizing: 'content' } as TextStyle;

export const SIGNED_KEYPAD: KeyboardTypeOptions = 'default';
