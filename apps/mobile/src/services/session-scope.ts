import type { Host } from '@voice-coding/client';
import type { Session } from '@voice-coding/protocol';
import { createContext, use } from 'react';

export interface SessionScope {
  host: Host;
  sessionId: string;
  projectId: string;
}

export const SessionScopeContext = createContext<SessionScope | null>(null);
export const SessionContext = createContext<Session | null>(null);

/** The value is constant: another session mounts another tree. */
export function useSessionScope(): SessionScope {
  const scope = use(SessionScopeContext);
  if (!scope) throw new Error('useSessionScope was called outside SessionScopeContext');
  return scope;
}

/** Renders again when the session's status or stats change. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}
