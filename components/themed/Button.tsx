import type { ReactNode } from 'react';

import type { IconName } from '@/catalog/fields/rules';
import { RADIUS, SPACE, type ColorName } from '@/constants/theme';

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

/** Children stand before the label. */
export function Button({
  label,
  icon,
  grow,
  small,
  tone = 'action',
  children,
  ...rest
}: ButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      tone={tone}
      row
      centered
      borderRadius={RADIUS.control}
      gap={SPACE.tight}
      paddingHorizontal={SPACE.inset}
      paddingVertical={SPACE.hair}
      maxWidth="100%"
      flexGrow={grow ? 1 : undefined}
      {...rest}
    >
      {icon && <Icon name={icon} size={small ? 16 : 18} />}
      {children}
      <Text small={small} flexShrink={1} numberOfLines={2}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  size?: number;
  color?: ColorName;
}

export function IconButton({ label, icon, size = 22, color, ...rest }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} centered borderRadius={RADIUS.control} {...rest}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
