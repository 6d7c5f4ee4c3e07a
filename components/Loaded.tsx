import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { SPACE } from '@/constants/theme';
import { describeError } from '@/utils/errors';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { Button, Column, usePalette } from './themed';

export function Spinner({ label = 'Loading' }: { label?: string }): ReactNode {
  return <ActivityIndicator aria-label={label} color={usePalette().progress} />;
}

export function Pending({ query }: { query: UseQueryResult<unknown> }): ReactNode {
  if (!query.error) {
    return (
      <Column padding={SPACE.page}>
        <Spinner />
      </Column>
    );
  }
  return (
    <EmptyState
      icon="alert-circle"
      title="This could not be shown"
      help={describeError(query.error)}
    >
      <Button label="Try again" icon="refresh" onPress={() => void query.refetch()} />
    </EmptyState>
  );
}

/** Stands in for a whole screen until its data has arrived. */
export function LoadedScreen<T>({
  query,
  children,
}: {
  query: UseQueryResult<T>;
  children(data: T): ReactNode;
}): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen>
      <Pending query={query} />
    </Screen>
  );
}
