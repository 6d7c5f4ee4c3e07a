import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { IconName } from '@/catalog/fields/rules';
import { SPACE } from '@/constants/theme';

import { Icon, Text } from './themed';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  help?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, help, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.gap,
        padding: SPACE.page,
      }}
    >
      <Icon name={icon} size={44} color="quiet" />
      <Text large centered>
        {title}
      </Text>
      {help ? (
        <Text quiet centered maxWidth={340}>
          {help}
        </Text>
      ) : null}
      {children}
    </ScrollView>
  );
}
