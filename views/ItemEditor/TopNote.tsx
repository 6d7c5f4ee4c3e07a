import type { ComponentProps, ReactNode } from 'react';

import type { IconName } from '@/catalog/fields/rules';
import { Icon, Row } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';

/** A line above the form about where its contents came from. */
export function TopNote({
  icon,
  children,
  ...rest
}: ComponentProps<typeof Row> & { icon: IconName; children: ReactNode }): ReactNode {
  return (
    <Row
      backgroundColor="card"
      borderRadius={RADIUS.chip}
      padding={SPACE.tight}
      paddingLeft={SPACE.gap}
      marginBottom={SPACE.gap}
      {...rest}
    >
      <Icon name={icon} size={18} />
      {children}
    </Row>
  );
}
