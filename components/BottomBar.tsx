import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/catalog/fields/rules';
import { RADIUS, SPACE, TOUCH } from '@/constants/theme';

import { useBottomBar } from './overlay';
import { Column, Icon, InBar, Text, Touchable, type TouchableProps } from './themed';

/** With one line of tools, at the standard text size. */
export const TOOL_BAR_HEIGHT = TOUCH + 4 * SPACE.hair;

/** Clear of the home bar, with notices clear of it. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(TOOL_BAR_HEIGHT);
  useBottomBar(height);
  return (
    <Column backgroundColor="header" paddingBottom={bottom}>
      <Column
        readable
        paddingVertical={SPACE.hair}
        paddingHorizontal={SPACE.tight}
        gap={SPACE.hair}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {children}
      </Column>
    </Column>
  );
}

interface ToolProps extends TouchableProps {
  label: string;
  icon: IconName;
  destructive?: boolean;
}

/** An icon over its label, so that four fit across the smallest phone. */
export function Tool({ label, icon, destructive, ...rest }: ToolProps): ReactNode {
  const color = destructive ? 'error' : 'text';
  return (
    <Touchable
      aria-label={label}
      flex={1}
      centered
      minHeight={TOUCH + 2 * SPACE.hair}
      paddingVertical={SPACE.hair}
      borderRadius={RADIUS.control}
      {...rest}
    >
      <Icon name={icon} size={22} color={color} />
      <InBar>
        <Text small centered color={color}>
          {label}
        </Text>
      </InBar>
    </Touchable>
  );
}
