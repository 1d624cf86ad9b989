import type { Host } from '@voice-coding/client';
import type { Session } from '@voice-coding/protocol';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { visibleSessionStore } from '../../navigation/visible-session.ts';
import { useIsConnected, useServices } from '../../services/index.ts';

/** While `isFocused`, publishes the session as the visible one, starts its agent and clears its bell. */
export function useVisibleSession(host: Host, session: Session, isFocused: boolean): void {
  const { lifecycle, logWarning, voice } = useServices();
  const { id: sessionId, unread, updatedAt } = session;
  const isForeground = useStore(lifecycle.isForeground);
  const isMicrophoneOn = useStore(
    voice.status,
    ({ availability }) => availability?.status === 'ready',
  );
  const isActive = useIsConnected(host) && isFocused && isForeground;

  useEffect(() => {
    if (isFocused) visibleSessionStore.setState({ hostId: host.id, sessionId }, true);
  }, [host.id, sessionId, isFocused]);

  // A cleanup of the effect above would publish null between two sessions.
  useEffect(() => {
    if (isFocused) return () => visibleSessionStore.setState(null, true);
  }, [isFocused]);

  const sendCommand = useEffectEvent((type: 'session.open' | 'session.read') => {
    host.channel.request(type, { sessionId }).catch((error: unknown) => {
      logWarning(`${type} failed for sessionId ${sessionId}: ${String(error)}`);
    });
  });

  useEffect(() => {
    if (isActive) sendCommand('session.open');
  }, [isActive, sessionId]);

  useEffect(() => {
    if (!isActive || !unread) return;
    // An unattended desktop window must not mark the session as read on other devices.
    if (host.record.getState().role === 'desktop' && !isMicrophoneOn) {
      return lifecycle.runWhenUserIsPresent(() => sendCommand('session.read'));
    }
    sendCommand('session.read');
  }, [host, isActive, isMicrophoneOn, lifecycle, sessionId, unread, updatedAt]);
}
