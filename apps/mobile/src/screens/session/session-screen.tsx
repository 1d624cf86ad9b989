import type { Host } from '@voice-coding/client';
import { Redirect, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { UnavailableScreen } from '../../features/connection/unavailable-screen.tsx';
import { switchProject } from '../../navigation/navigation.ts';
import { useHost, useThrottledStore } from '../../services/index.ts';
import { SessionContext, SessionScopeContext } from '../../services/session-scope.ts';
import { SessionFrame } from './session-frame.tsx';

export function SessionScreen(): ReactNode {
  const { hostId, sessionId } = useLocalSearchParams<{ hostId: string; sessionId: string }>();
  const host = useHost(hostId);
  return host ? <HostSession host={host} sessionId={sessionId} /> : <Redirect href="/" />;
}

function HostSession({ host, sessionId }: { host: Host; sessionId: string }): ReactNode {
  const session = useThrottledStore(host.stores.sessions, (sessions) => sessions.get(sessionId));
  // Outlives the session, so that its deletion returns to its project.
  const [projectId, setProjectId] = useState(session?.projectId ?? '');
  if (session && session.projectId !== projectId) setProjectId(session.projectId);
  const project = useThrottledStore(host.stores.projects, (projects) => projects.get(projectId));
  const scope = useMemo(() => ({ host, sessionId, projectId }), [host, sessionId, projectId]);

  useEffect(() => host.stores.openSession(sessionId), [host, sessionId]);
  // For the voice command "list tasks".
  useEffect(() => host.stores.tasks.openProject(projectId), [host, projectId]);

  const isDeleted = !session && project !== undefined;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isDeleted && isFocused) switchProject({ hostId: host.id, projectId });
  }, [host.id, projectId, isDeleted, isFocused]);

  if (isDeleted) return null;
  if (!session || !project) return <UnavailableScreen host={host} subject="Session" />;
  return (
    <SessionScopeContext value={scope}>
      <SessionContext value={session}>
        <SessionFrame project={project} />
      </SessionContext>
    </SessionScopeContext>
  );
}
