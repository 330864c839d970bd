import { router } from 'expo-router';
import { Component, type ReactNode } from 'react';

import { FailureScreen } from './failure-screen';

type State = { error: Error | null };

/** Contains a render failure to one screen. React offers error boundaries only as classes. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { error: null };

  static getDerivedStateFromError(error: Error): State {
    return { error };
  }

  override render(): ReactNode {
    if (this.state.error === null) {
      return this.props.children;
    }
    return (
      <FailureScreen
        title="This screen ran into a problem"
        message="Your folders and shortcuts are safe."
        error={this.state.error}
        onRetry={() => this.setState({ error: null })}
        onBack={router.canGoBack() ? () => router.back() : undefined}
      />
    );
  }
}
