import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import type { IconName } from '@/catalog/fields/rules';
import { RADIUS, SPACE } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  /** Shares a row's spare width with its neighbours. */
  grow?: boolean;
  small?: boolean;
}

const CENTERED: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADIUS.control,
};
const LABELLED: ViewStyle = {
  ...CENTERED,
  gap: SPACE.tight,
  paddingHorizontal: SPACE.inset,
  paddingVertical: SPACE.hair,
  maxWidth: '100%',
};

export function Button({
  label,
  icon,
  grow,
  small,
  tone = 'action',
  style,
  ...rest
}: ButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      tone={tone}
      style={{ ...LABELLED, flexGrow: grow ? 1 : 0, ...style }}
      {...rest}
    >
      {icon && <Icon name={icon} size={small ? 16 : 18} />}
      <Text small={small} flexShrink={1} numberOfLines={2}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  style,
  ...rest
}: TouchableProps & { label: string; icon: IconName }): ReactNode {
  return (
    <Touchable aria-label={label} style={{ ...CENTERED, ...style }} {...rest}>
      <Icon name={icon} size={22} />
    </Touchable>
  );
}
