import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorBoundary, ErrorState, ThemeContext, useSystemTheme } from './design-system/index.ts';
import { KeyboardProvider } from './platform/keyboard';
import { getPageUrl } from './platform/page-location';
import type { PlatformServices } from './platform/platform-services.ts';
import { routeContext } from './route-context.ts';
import { ServicesContext } from './services/services.ts';
import { startServices } from './start-services.ts';

/** `children` keep their identity when the scheme changes: rendering `ExpoRoot` again would remount every screen. */
function SystemThemeProvider({ children }: { children: ReactNode }): ReactNode {
  return <ThemeContext value={useSystemTheme()}>{children}</ThemeContext>;
}

async function createRouterElement(platform: PlatformServices): Promise<ReactNode> {
  const startup = startServices(platform);
  // This first use of `ExpoRoot` evaluates the router's modules while storage is being read.
  const Router = ExpoRoot;
  const services = await startup;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <KeyboardProvider>
          <ErrorBoundary>
            {/* The default location is read at import, while it still has the pairing token. */}
            <Router context={routeContext} location={getPageUrl()} />
          </ErrorBoundary>
        </KeyboardProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

/** Starts the services, and resolves to the app's root element. Never rejects. */
export async function startApp(platform: PlatformServices): Promise<ReactNode> {
  const content = await createRouterElement(platform).catch((error: unknown) => {
    platform.logWarning(`startServices failed: ${String(error)}`);
    return (
      <ErrorState
        title="The app couldn’t read its saved data"
        message="Check that this device has free space and allows the app to store data, then open the app again."
      />
    );
  });
  return <SystemThemeProvider>{content}</SystemThemeProvider>;
}
