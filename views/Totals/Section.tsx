import type { ReactNode } from 'react';

import { Card, Column, Row, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';

interface SectionProps {
  title: string;
  /** What its amounts are. */
  help?: string;
  action?: ReactNode;
  children: ReactNode;
}

/** Its rows bring their own padding, so that a press tints them from edge to edge. */
export function Section({ title, help, action, children }: SectionProps): ReactNode {
  return (
    <Card role="group" aria-label={title} padding={SPACE.hair} gap={0}>
      <Row padding={SPACE.gap} paddingBottom={SPACE.hair}>
        <Column flex={1}>
          <Text bold large role="heading" aria-level={2}>
            {title}
          </Text>
          {help ? (
            <Text small quiet>
              {help}
            </Text>
          ) : null}
        </Column>
        {action}
      </Row>
      {children}
    </Card>
  );
}
