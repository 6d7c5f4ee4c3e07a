import type { ReactNode } from 'react';

import { SPACE } from '@/constants/theme';

import { Card, Column, Row, Text } from './themed';

interface SectionProps {
  title: string;
  help?: string;
  /** Stands beside the title. */
  action?: ReactNode;
  /** For rows that bring their own padding, so that a press tints them from edge to edge. */
  flush?: boolean;
  children?: ReactNode;
}

/** A card under a heading. */
export function Section({ title, help, action, flush, children }: SectionProps): ReactNode {
  return (
    <Card role="group" aria-label={title} {...(flush && { padding: SPACE.hair, gap: 0 })}>
      <Row {...(flush && { padding: SPACE.gap, paddingBottom: SPACE.hair })}>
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
