import { Component, type ReactNode } from 'react';
import { ErrorState } from './states.tsx';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Confines a rendering error to one part of the screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <ErrorState
        title="This view ran into a problem"
        message="Your sessions keep running on your desktop."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
