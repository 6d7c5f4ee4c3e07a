// The browser's own Pressable also renders for hover and focus, which nothing here shows.
import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  TouchableWithoutFeedback,
  View,
  type GestureResponderEvent,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

interface PressableProps extends Omit<ViewProps, 'style'> {
  disabled?: boolean;
  style(state: { pressed: boolean }): StyleProp<ViewStyle>;
  onPressIn?(): void;
  onPress?(press: GestureResponderEvent): void;
  onLongPress?(press: GestureResponderEvent): void;
}

const styles = StyleSheet.create({
  enabled: { cursor: 'pointer', touchAction: 'manipulation' } as ViewStyle,
  disabled: { pointerEvents: 'box-none' },
});

export function Pressable({
  disabled,
  style,
  onPressIn,
  onPress,
  onLongPress,
  ...rest
}: PressableProps): ReactNode {
  const [pressed, setPressed] = useState(false);
  return (
    <TouchableWithoutFeedback
      disabled={disabled}
      onPress={onPress}
      onLongPress={onLongPress}
      // A quick tap is reported only as it ends, when there is nothing left to show.
      onPressIn={({ type }) => setPressed(type !== 'mouseup' && type !== 'touchend')}
      onPressOut={() => setPressed(false)}
    >
      <View
        {...rest}
        onPointerDown={onPressIn}
        style={[disabled ? styles.disabled : styles.enabled, style({ pressed })]}
      />
    </TouchableWithoutFeedback>
  );
}
