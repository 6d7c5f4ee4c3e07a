// The frame of every screen: header, safe areas and a scrolling body.
import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { ReactNode, Ref } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Routes } from '@/constants/routes';
import { SPACE, TOUCH } from '@/constants/theme';

import { Column, IconButton, InBar, Row, Text } from './themed';
import { READABLE } from './themed/layout';

export function useAppNavigation(): StackNavigationProp<Routes> {
  return useNavigation<StackNavigationProp<Routes>>();
}

function BackButton(): ReactNode {
  const navigation = useAppNavigation();
  return <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />;
}

interface ScreenProps {
  title?: ReactNode;
  left?: ReactNode;
  right?: ReactNode;
  children?: ReactNode;
}

export function Screen({ title, left, right, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <Column flex={1} backgroundColor="canvas">
      <Column backgroundColor="header" paddingTop={insets.top} {...sides}>
        <InBar>
          <Row padding={SPACE.tight}>
            <Row minWidth={TOUCH} minHeight={TOUCH}>
              {left === undefined ? <BackButton /> : left}
            </Row>
            <Row flex={1} justifyContent="center">
              {typeof title === 'string' ? (
                <Text bold large role="heading" aria-level={1} numberOfLines={1}>
                  {title}
                </Text>
              ) : (
                title
              )}
            </Row>
            <Row minWidth={TOUCH}>{right}</Row>
          </Row>
        </InBar>
      </Column>
      <Column flex={1} {...sides}>
        {children}
      </Column>
    </Column>
  );
}

interface BodyProps {
  children: ReactNode;
  /** The height of a bar that sits below the body and rides on the keyboard. */
  barHeight?: number;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

const FILL = { flex: 1 };

export function ScrollBody({ children, barHeight = 0, ref }: BodyProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      tabIndex={0}
      style={FILL}
      // Leaves room under the caret for an error or a line of suggestions.
      bottomOffset={barHeight + TOUCH + SPACE.page}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        ...READABLE,
        gap: SPACE.section,
        padding: SPACE.inset,
        // Above a bar, the last field must scroll clear of a notice.
        paddingBottom: SPACE.page + (barHeight ? TOUCH : bottom),
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
