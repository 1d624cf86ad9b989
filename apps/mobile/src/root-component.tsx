import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import type { PlatformServices } from './services/services.ts';

export function createRootComponent(platform: PlatformServices): ComponentType {
  // The dynamic import splits the web bundle into scripts that a browser parses in parallel.
  const startup = import('./start-app.tsx').then(({ startApp }) => startApp(platform));

  return function RootComponent() {
    // Suspense would delay the first screen by React's 300 ms fallback throttle.
    const [appElement, setAppElement] = useState<ReactNode>(null);
    useEffect(() => void startup.then(setAppElement), []);
    return appElement;
  };
}
