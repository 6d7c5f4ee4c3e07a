import type { ReactNode } from 'react';

import type { IconName } from '@/catalog/fields/rules';
import { Icon, Row, Text, Touchable, type TouchableProps } from '@/components/themed';
import { RADIUS, SPACE, type ColorName } from '@/constants/theme';

interface HeadingButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
  /** The colour behind the words. */
  pill?: string;
}

/** A few words at the foot of a thumb-sized target, which reaches up into the space between fields. */
export function HeadingButton({
  label,
  icon,
  color,
  pill,
  ...rest
}: HeadingButtonProps): ReactNode {
  return (
    <Touchable justifyContent="flex-end" alignItems="flex-end" fades {...rest}>
      <Row
        gap={SPACE.hair}
        marginBottom={2}
        paddingHorizontal={SPACE.tight}
        paddingVertical={2}
        borderRadius={RADIUS.round}
        backgroundColor={pill}
      >
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text small color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
