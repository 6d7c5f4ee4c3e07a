import { memoize } from 'es-toolkit';
import { createContext, useContext, useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  type TextStyle,
} from 'react-native';

import { FONT, FONT_SIZE, RADIUS, SPACE, TOUCH, type Palette } from '@/constants/theme';
import { GROWS_WITH_TEXT, SheetTextInput, selectAllAtOnce } from '@/device/input/textInput';

import { usePalette } from './AppTheme';
import { takeStyles, type LayoutProps } from './layout';

export const InSheet = createContext(false);

export interface TextFieldProps
  extends Omit<TextInputProps, 'style' | 'pointerEvents'>, LayoutProps {
  label: string;
  invalid?: boolean;
  /** Takes the spare width of a row. */
  grow?: boolean;
  style?: TextStyle;
  ref?: Ref<TextInputInstance>;
}

const inputStylesOf = memoize((palette: Palette) => {
  const outlined = (borderColor: string) => ({
    minHeight: TOUCH,
    minWidth: 0,
    paddingHorizontal: SPACE.inset,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor,
    backgroundColor: palette.input,
    color: palette.text,
    fontFamily: FONT.regular,
    fontSize: FONT_SIZE.body,
  });
  return StyleSheet.create({
    resting: outlined(palette.input),
    focused: outlined(palette.quiet),
    invalid: outlined(palette.error),
  });
});

export function useInputStyle(invalid = false, isFocused = false): TextStyle {
  return inputStylesOf(usePalette())[invalid ? 'invalid' : isFocused ? 'focused' : 'resting'];
}

const MULTILINE: TextStyle = {
  minHeight: TOUCH * 2,
  paddingTop: SPACE.gap,
  paddingBottom: SPACE.gap,
  textAlignVertical: 'top',
  ...GROWS_WITH_TEXT,
};

export function TextField({
  label,
  invalid,
  grow,
  style,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const Input = useContext(InSheet) ? SheetTextInput : TextInput;
  const palette = usePalette();
  const layout: TextStyle[] = [];
  const rest = takeStyles(props, layout, palette);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Input
      selectTextOnFocus={selectTextOnFocus && !selectAllAtOnce}
      onFocus={(event) => {
        if (selectTextOnFocus) selectAllAtOnce?.(event.target);
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={palette.quiet}
      // The form scrolls instead, which is what keeps the caret above the keyboard.
      scrollEnabled={!rest.multiline}
      style={[
        useInputStyle(invalid, isFocused),
        rest.multiline && MULTILINE,
        grow && { flex: 1 },
        layout,
        style,
      ]}
      {...rest}
    />
  );
}
