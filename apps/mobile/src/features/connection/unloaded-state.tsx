import type { Host } from '@voice-coding/client';
import type { ReactNode } from 'react';
import { LoadingState } from '../../design-system/index.ts';
import { useIsConnected } from '../../services/index.ts';

/** Replaces or ends a list whose items have not all loaded. */
export function UnloadedState({ host }: { host: Host }): ReactNode {
  return <LoadingState label={useIsConnected(host) ? 'Loading…' : 'Waiting for your desktop…'} />;
}
