import { useEffect, type ComponentType } from 'react';
import { create } from 'zustand';
import { ErrorState, LoadingState } from './states.tsx';

/**
 * Loads a component's script at its first render. Unlike `React.lazy`, a failed download can be
 * retried, and the content is not delayed by the Suspense fallback throttle.
 */
export function createLazyComponent<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const useImportState = create<{ Component?: ComponentType<Props>; hasFailed?: boolean }>(
    () => ({}),
  );

  function loadComponent(): void {
    if (useImportState.getState().Component) return;
    useImportState.setState({ hasFailed: false });
    importComponent().then(
      (Component) => useImportState.setState({ Component }),
      (error: unknown) => {
        console.warn('importComponent failed:', error);
        useImportState.setState({ hasFailed: true });
      },
    );
  }

  return function LazyComponent(props) {
    const { Component, hasFailed } = useImportState();
    useEffect(() => loadComponent(), []);
    if (Component) return <Component {...props} />;
    if (!hasFailed) return <LoadingState label="Loading…" />;
    return <ErrorState message="Check the connection to your desktop." onRetry={loadComponent} />;
  };
}
