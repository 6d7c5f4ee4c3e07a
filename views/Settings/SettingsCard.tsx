import type { ReactNode } from 'react';

import { Card, Text } from '@/components/themed';

export function SettingsCard({
  title,
  help,
  children,
}: {
  title: string;
  help: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card>
      <Text bold role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
      <Text small quiet>
        {help}
      </Text>
    </Card>
  );
}
