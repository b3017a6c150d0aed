import { Component, type PropsWithChildren } from 'react';

import { EmptyState, Screen } from '@/components/ui';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          iconColor="weak"
          title="Something went wrong"
          message="Your history and settings are safe."
          actionLabel="Restart"
          onAction={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
