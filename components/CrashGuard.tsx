import { Component, type ReactNode } from 'react';

import { reportError } from '@/hooks/queryClient';
import { messageOf } from '@/utils/errors';

import { EmptyState } from './EmptyState';
import { Button, Column } from './themed';

interface CrashGuardProps {
  children: ReactNode;
  onLeave?(): void;
}

export class CrashGuard extends Component<CrashGuardProps, { crash: string | null }> {
  override state: { crash: string | null } = { crash: null };

  static getDerivedStateFromError(error: unknown): { crash: string } {
    return { crash: messageOf(error) };
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
  }

  override render(): ReactNode {
    const { children, onLeave } = this.props;
    if (this.state.crash === null) return children;
    return (
      <Column flex={1} backgroundColor="canvas">
        <EmptyState
          icon="alert-circle"
          title="This screen stopped working"
          help={`Nothing was erased. ${this.state.crash}`}
        >
          <Button label="Try again" icon="refresh" onPress={() => this.setState({ crash: null })} />
          {onLeave && (
            <Button label="Go back" icon="chevron-back" tone="neutral" onPress={onLeave} />
          )}
        </EmptyState>
      </Column>
    );
  }
}
