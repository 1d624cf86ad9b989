import type { ConnectionState, Host } from '@voice-coding/client';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { StatusIndicator, type ColorName } from '../../design-system/index.ts';

const INDICATORS: Record<ConnectionState['status'], { label: string; color: ColorName }> = {
  connecting: { label: 'Connecting', color: 'textMuted' },
  connected: { label: 'Connected', color: 'success' },
  reconnecting: { label: 'Offline', color: 'warning' },
  refused: { label: 'Not recognized', color: 'danger' },
  revoked: { label: 'Pairing ended', color: 'danger' },
  incompatible: { label: 'Update needed', color: 'danger' },
};

export function ConnectionIndicator({ host }: { host: Host }): ReactNode {
  return <StatusIndicator {...INDICATORS[useStore(host.connection, ({ status }) => status)]} />;
}
