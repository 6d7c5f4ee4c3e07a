import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import {
  useCallback,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { AppState, Keyboard, Platform, Pressable, Text, View, type TextStyle } from 'react-native';

import { isDate, isTime, showDate, showTime } from '@/catalog/values/calendar';
import { SPACE } from '@/constants/theme';
import { DATE_FORMAT, TIME_FORMAT } from '@/utils/time';

import { isStrayTap } from './doubleTap';
import { deviceLocale } from '../system/locale';

export interface CalendarInputProps {
  mode: 'date' | 'time';
  label: string;
  /** 'YYYY-MM-DD', 'HH:mm', or '' for none. */
  value: string;
  style: TextStyle;
  placeholderColor: string;
  onChange(value: string): void;
}

// Built from local parts: a date parsed as an instant lands on the day before, west of Greenwich.
const MODES = {
  date: {
    format: DATE_FORMAT,
    isValid: isDate,
    show: showDate,
    toLocal: (date: string) => `${date}T12:00`,
  },
  time: {
    format: TIME_FORMAT,
    isValid: isTime,
    show: showTime,
    toLocal: (time: string) => `2000-01-01T${time}`,
  },
};

export function CalendarInput({
  mode,
  label,
  value,
  style,
  placeholderColor,
  onChange,
}: CalendarInputProps): ReactNode {
  const id = useId();
  const [isOpen, setIsOpen] = useState(false);
  const { format, isValid, show, toLocal } = MODES[mode];
  const isSet = isValid(value);
  const shown = isSet ? show(value, deviceLocale()) : `Choose a ${mode}`;

  // Android's dialog would stay above the PIN lock.
  useEffect(() => {
    if (!isOpen) return;
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'background' && setIsOpen(false),
    );
    return () => subscription.remove();
  }, [isOpen]);

  // Android's dialog goes back to its starting value whenever one of its callbacks changes.
  const latestOnChange = useRef(onChange);
  useLayoutEffect(() => void (latestOnChange.current = onChange));
  const close = useCallback(() => setIsOpen(false), []);
  const pick = useCallback(
    (_: unknown, picked: Date) => {
      if (Platform.OS === 'android') setIsOpen(false);
      latestOnChange.current(dayjs(picked).format(format));
    },
    [format],
  );

  function toggle(): void {
    Keyboard.dismiss();
    // The iOS wheel reports nothing until it is turned, so what it first shows is taken at once.
    if (Platform.OS === 'ios' && !isOpen && !isSet) onChange(dayjs().format(format));
    setIsOpen(!isOpen);
  }

  return (
    <View style={{ flex: 1 }}>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={shown}
        onPress={(press) => isStrayTap(press, id) || toggle()}
        style={({ pressed }) => ({ opacity: pressed ? 0.7 : 1 })}
      >
        <Text
          style={[
            style,
            { paddingVertical: SPACE.gap + 1, overflow: 'hidden' },
            !isSet && { color: placeholderColor },
          ]}
        >
          {shown}
        </Text>
      </Pressable>
      {isOpen && (isSet || Platform.OS === 'android') && (
        <DateTimePicker
          testID="calendar-picker"
          mode={mode}
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          value={dayjs(isSet ? toLocal(value) : dayjs().startOf('hour')).toDate()}
          onDismiss={close}
          onValueChange={pick}
        />
      )}
    </View>
  );
}
