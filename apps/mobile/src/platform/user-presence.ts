import type { Lifecycle } from './lifecycle.ts';

/** A phone that shows the app is with its user, so `callback` runs at once. */
export function trackUserPresence(): Lifecycle['runWhenUserIsPresent'] {
  return (callback) => {
    callback();
    return () => undefined;
  };
}
