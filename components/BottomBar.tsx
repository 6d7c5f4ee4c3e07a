import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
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
        <InBar>{children}</InBar>
      </Column>
    </Column>
  );
}

interface ToolProps extends TouchableProps {
  label: string;
  icon: IconName;
  destructive?: boolean;
}

/** On a narrower phone, five labels fill the bar at the standard text size. */
const ROOM_TO_GROW = 360;

/** An icon over its label, so that five fit across the smallest phone. */
export function Tool({ label, icon, destructive, ...rest }: ToolProps): ReactNode {
  const color = destructive ? 'error' : 'text';
  const isNarrow = useWindowDimensions().width < ROOM_TO_GROW;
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
        <Text small centered color={color} maxFontSizeMultiplier={isNarrow ? 1 : undefined}>
          {label}
        </Text>
      </InBar>
    </Touchable>
  );
}
