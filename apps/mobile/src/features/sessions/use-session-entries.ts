import type { Client, Host } from '@voice-coding/client';
import type { Session } from '@voice-coding/protocol';
import { useEffect, useMemo, useState } from 'react';
import { useItems, useServices } from '../../services/index.ts';
import { observeHosts } from '../../services/observe-hosts.ts';
import { compareEntries, createSessionEntry, type SessionEntry } from './session-entries.ts';

/** Returns the entries of `sessions` in display order. */
export function useSessionEntries(host: Host, sessions: Session[]): SessionEntry[] {
  const approvals = useItems(host.stores.approvals);
  const questions = useItems(host.stores.questions);
  const promptQueues = useItems(host.stores.promptQueues);
  return useMemo(
    () =>
      sessions
        .map((session) => createSessionEntry(host, session, { approvals, questions, promptQueues }))
        .sort(compareEntries),
    [host, sessions, approvals, questions, promptQueues],
  );
}

function listAttentionEntries(client: Client): SessionEntry[] {
  const entries = [...client.hosts.getState().values()].flatMap((host) => {
    const { sessions, approvals, questions, promptQueues } = host.stores;
    const pending = {
      approvals: [...approvals.getState().values()],
      questions: [...questions.getState().values()],
      promptQueues: [...promptQueues.getState().values()],
    };
    return [...sessions.getState().values()]
      .map((session) => createSessionEntry(host, session, pending))
      .filter(({ group }) => group === 'blocked' || group === 'unread');
  });
  return entries.sort(compareEntries);
}

/** Returns the blocked and unread sessions of all hosts, as they were when last `isEnabled`. */
export function useAttentionEntries(isEnabled: boolean): SessionEntry[] {
  const { client } = useServices();
  const [entries, setEntries] = useState(() => listAttentionEntries(client));
  useEffect(() => {
    if (!isEnabled) return;
    function updateEntries(): void {
      const nextEntries = listAttentionEntries(client);
      setEntries((current) => (current.length + nextEntries.length === 0 ? current : nextEntries));
    }
    updateEntries();
    const subscriptions = [
      client.hosts.subscribe(updateEntries),
      observeHosts(client, ({ stores: { sessions, approvals, questions, promptQueues } }) => {
        const disposers = [sessions, approvals, questions, promptQueues].map((store) =>
          store.subscribe(updateEntries),
        );
        return () => disposers.forEach((dispose) => dispose());
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [client, isEnabled]);
  return entries;
}
