import type { Session } from '@voice-coding/protocol';
import type { ConversationHost, ConversationPorts, Observable, SessionKey } from './ports.ts';

export interface HostedSession {
  host: ConversationHost;
  session: Session;
}

type Hosts = Pick<ConversationPorts, 'hosts'>;

export function findSession({ hosts }: Hosts, key: SessionKey | null): HostedSession | null {
  const host = key && hosts.getState().get(key.hostId);
  const session = key && host?.stores.sessions.getState().get(key.sessionId);
  return host && session ? { host, session } : null;
}

export function getVisibleSession(ports: ConversationPorts): HostedSession | null {
  return findSession(ports, ports.screen.visibleSession.getState());
}

export function isSessionVisible({ screen }: ConversationPorts, sessionId: string): boolean {
  return screen.visibleSession.getState()?.sessionId === sessionId;
}

export function listSessions({ hosts }: Hosts): HostedSession[] {
  return [...hosts.getState().values()].flatMap((host) =>
    [...host.stores.sessions.getState().values()].map((session) => ({ host, session })),
  );
}

export function getSessionKey({ host, session }: HostedSession): SessionKey {
  return { hostId: host.id, sessionId: session.id };
}

/** Returns the session's oldest approval or question. */
export function findOldestItem<Item extends { sessionId: string }>(
  store: Observable<ReadonlyMap<string, Item>>,
  sessionId: string,
): Item | undefined {
  return [...store.getState().values()].find((item) => item.sessionId === sessionId);
}

export function hasActiveTurn({ status }: Session): boolean {
  return status === 'running' || status === 'awaitingApproval';
}
