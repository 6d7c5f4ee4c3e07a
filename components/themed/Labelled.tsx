import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Column } from './Stacks';
import { Text } from './Text';

export function ErrorText({ children }: { children: string | undefined }): ReactNode {
  // VoiceOver does not announce alerts by itself.
  useEffect(() => {
    if (children && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return children ? (
    <Text small color="error" role="alert" aria-live="polite">
      {children}
    </Text>
  ) : null;
}

export function Labelled({
  label,
  error,
  grow,
  children,
}: {
  label: string;
  error?: string;
  grow?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap={SPACE.hair} flex={grow ? 1 : undefined}>
      <Text small quiet>
        {label}
      </Text>
      {children}
      <ErrorText>{error}</ErrorText>
    </Column>
  );
}
