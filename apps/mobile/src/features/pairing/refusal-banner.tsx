import type { Host } from '@voice-coding/client';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../design-system/index.ts';
import { goBack } from '../../navigation/navigation.ts';
import { getRefusalText } from '../connection/connection-text.ts';
import { REOPEN_WINDOW_TEXT } from './desktop-window-pairing.ts';

/** Explains why the app returned to Pairing. */
export function RefusalBanner({ host }: { host: Host }): ReactNode {
  const { status } = useStore(host.connection);
  const { name, role } = useStore(host.record);
  if (status === 'connected') {
    const actions = [{ label: 'Continue', onPress: goBack }];
    return <Banner tone="success" message={`${name} is connected again.`} actions={actions} />;
  }
  if (status !== 'refused' && status !== 'revoked') return null;
  return (
    <Banner
      tone="warning"
      message={getRefusalText(status, name)}
      detail={role === 'desktop' ? REOPEN_WINDOW_TEXT : 'Pair again to continue.'}
    />
  );
}
