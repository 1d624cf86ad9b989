import type { ReactNode } from 'react';

/** What can open over the visible session, whichever tabs it shows. */
export function SessionOverlays(): ReactNode {
  return <></>;
}
