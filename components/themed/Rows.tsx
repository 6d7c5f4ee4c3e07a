// Full-width rows for menus, pickers and settings.
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { IconName } from '@/catalog/fields/rules';
import { RADIUS, SPACE } from '@/constants/theme';

import { Icon } from './Icon';
import { Column } from './Stacks';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends TouchableProps {
  label: string;
  help?: string;
  icon?: IconName;
  destructive?: boolean;
}

export function ListRow({
  label,
  help,
  icon,
  destructive,
  children,
  ...rest
}: ListRowProps): ReactNode {
  const color = destructive ? 'error' : 'text';
  // A browser has no hints, so there a button is named by all of its text.
  const isNamedByText = Platform.OS === 'web' && Boolean(help) && !rest.role;
  return (
    <Touchable
      aria-label={isNamedByText ? undefined : label}
      accessibilityHint={help}
      row
      gap={SPACE.inset}
      borderRadius={RADIUS.control}
      paddingHorizontal={SPACE.gap}
      paddingVertical={SPACE.tight}
      {...rest}
    >
      {icon && <Icon name={icon} color={color} />}
      <Column flex={1}>
        <Text color={color}>{label}</Text>
        {help ? (
          <Text small quiet>
            {help}
          </Text>
        ) : null}
      </Column>
      {children}
    </Touchable>
  );
}

export function RadioRow({ selected, ...rest }: ListRowProps & { selected: boolean }): ReactNode {
  return (
    <ListRow role="radio" aria-checked={selected} tone={selected ? 'confirm' : 'clear'} {...rest}>
      {selected && <Icon name="checkmark" />}
    </ListRow>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...rest
}: ListRowProps & { isOn: boolean; onChange(isOn: boolean): void }): ReactNode {
  return (
    <ListRow role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} {...rest}>
      <Column
        width={48}
        padding={3}
        borderRadius={RADIUS.round}
        backgroundColor={isOn ? 'on' : 'quiet'}
        alignItems={isOn ? 'flex-end' : 'flex-start'}
      >
        <Column width={22} height={22} borderRadius={RADIUS.round} backgroundColor="header" />
      </Column>
    </ListRow>
  );
}
