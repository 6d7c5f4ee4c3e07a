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
  onPress?(press: GestureResponderEvent): void;
  onLongPress?(press: GestureResponderEvent): void;
}

const styles = StyleSheet.create({
  enabled: { cursor: 'pointer', touchAction: 'manipulation' } as ViewStyle,
  disabled: { pointerEvents: 'box-none' },
});

/** A quick tap is reported only as it ends, when there is nothing left to show. */
const hasEnded = ({ nativeEvent }: GestureResponderEvent) =>
  ['mouseup', 'touchend'].includes((nativeEvent as unknown as Event).type);

export function Pressable({
  disabled,
  style,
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
      onPressIn={(press) => setPressed(!hasEnded(press))}
      onPressOut={() => setPressed(false)}
    >
      <View {...rest} style={[disabled ? styles.disabled : styles.enabled, style({ pressed })]} />
    </TouchableWithoutFeedback>
  );
}
