import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { memo, useEffect, useState, type ComponentType } from 'react';
import { ErrorBoundary, ErrorState, ThemeContext, useSystemTheme } from './design-system/index.ts';
import { KeyboardProvider } from './platform/keyboard';
import { getPageUrl } from './platform/page-location';
import { routeContext } from './route-context.ts';
import { ServicesContext, type PlatformServices, type Services } from './services/services.ts';
import { startServices } from './start-services.ts';

/** Rendering `ExpoRoot` again, as a change of the colour scheme would, remounts every screen. */
const AppRouter = memo(function AppRouter() {
  // The default location is read at import, while it still has the pairing token.
  return <ExpoRoot context={routeContext} location={getPageUrl()} />;
});

export function createRootComponent(platform: PlatformServices): ComponentType {
  const startup = startServices(platform).catch((error: unknown) => {
    platform.logWarning(`startServices failed: ${String(error)}`);
    return 'failed' as const;
  });

  return function RootComponent() {
    const theme = useSystemTheme();
    // Suspense would delay the first screen by React's 300 ms fallback throttle.
    const [services, setServices] = useState<Services | 'starting' | 'failed'>('starting');
    useEffect(() => void startup.then(setServices), []);

    if (services === 'starting') return null;
    return (
      <ThemeContext value={theme}>
        {services === 'failed' ? (
          <ErrorState
            title="The app couldn’t read its saved data"
            message="Check that this device has free space and allows the app to store data, then open the app again."
          />
        ) : (
          <ServicesContext value={services}>
            <QueryClientProvider client={services.queryClient}>
              <KeyboardProvider>
                <ErrorBoundary>
                  <AppRouter />
                </ErrorBoundary>
              </KeyboardProvider>
            </QueryClientProvider>
          </ServicesContext>
        )}
      </ThemeContext>
    );
  };
}
