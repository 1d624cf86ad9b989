import { router, useLocalSearchParams } from 'expo-router';
import { visibleSessionStore, type SessionKey } from './visible-session.ts';

export interface ProjectKey {
  hostId: string;
  projectId: string;
}

/** A reloaded page or a deep link has no previous screen and goes to Projects instead. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openProjects(): void {
  router.dismissTo('/');
}

export function openProject({ hostId, projectId }: ProjectKey): void {
  router.push(`/hosts/${hostId}/projects/${projectId}`);
}

/** Replaces the current project's screens instead of adding to the stack. */
export function switchProject({ hostId, projectId }: ProjectKey): void {
  router.dismissTo(`/hosts/${hostId}/projects/${projectId}`);
}

/** `hostId` names a host that no longer accepts this device. */
export function openPairing(hostId?: string): void {
  router.push({ pathname: '/pair', params: hostId ? { hostId } : {} });
}

export function openTasks({ hostId, projectId }: ProjectKey): void {
  router.push(`/hosts/${hostId}/projects/${projectId}/tasks`);
}

/** The stack holds one session screen. Switching within it keeps the voice view open. */
export function openSession({ hostId, sessionId }: SessionKey): void {
  if (visibleSessionStore.getState()) router.setParams({ hostId, sessionId });
  else
    router.push(`/hosts/${hostId}/sessions/${sessionId}`, { dangerouslySingular: (name) => name });
}

export function openVoiceHelp(): void {
  router.push('/voice-help');
}

export function setVoiceViewOpen(isOpen: boolean): void {
  router.setParams({ view: isOpen ? 'voice' : undefined });
}

/** Valid inside the session screen. */
export function useIsVoiceViewOpen(): boolean {
  return useLocalSearchParams().view === 'voice';
}
