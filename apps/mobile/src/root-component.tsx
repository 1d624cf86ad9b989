import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import type { PlatformServices } from './platform/platform-services.ts';
import { startApp } from './start-app.tsx';

export function createRootComponent(platform: PlatformServices): ComponentType {
  const startup = startApp(platform);

  return function RootComponent() {
    // Suspense would delay the first screen by React's 300 ms fallback throttle.
    const [appElement, setAppElement] = useState<ReactNode>(null);
    useEffect(() => void startup.then(setAppElement), []);
    return appElement;
  };
}
