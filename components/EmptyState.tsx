import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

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

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.gap,
    padding: SPACE.page,
  },
});

export function EmptyState({ icon, title, help, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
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
