import type { Dispose } from '@voice-coding/protocol';
import { shallow } from 'zustand/vanilla/shallow';
import type { HostState } from '../dialogue/hosts.ts';
import type { DialogueHost, Dispatch } from './ports.ts';

function readHostState({
  id,
  record,
  connection,
  stores,
  outbox,
  drafts,
}: DialogueHost): HostState {
  return {
    id,
    name: record.getState().name,
    connectionStatus: connection.getState().status,
    projects: stores.projects.getState(),
    sessions: stores.sessions.getState(),
    turns: stores.turns.getState(),
    approvals: stores.approvals.getState(),
    questions: stores.questions.getState(),
    promptQueues: stores.promptQueues.getState(),
    gitOperations: stores.gitOperations.getState(),
    tasks: stores.tasks.getState(),
    projectIdsWithUnloadedSessions: stores.sessions.unloadedProjectIds.getState(),
    projectIdsWithUnloadedTasks: stores.tasks.unloadedProjectIds.getState(),
    unsentMessages: outbox.entries.getState(),
    drafts: drafts.texts.getState(),
  };
}

/** Reports the host's state after each event, snapshot or page, so that its stores always agree. */
export function observeHost(host: DialogueHost, dispatch: Dispatch): Dispose {
  const { channel, connection, stores, outbox, drafts } = host;
  let hostState = readHostState(host);
  let hasSnapshot = hostState.connectionStatus === 'connected';

  function reportChanges(): void {
    const previousState = hostState;
    hostState = readHostState(host);
    if (shallow(hostState, previousState)) return;
    dispatch({ type: 'hostChanged', host: hostState, isInitial: !hasSnapshot });
  }

  dispatch({ type: 'hostChanged', host: hostState, isInitial: true });
  const subscriptions = [
    ...[connection, outbox.entries, drafts.texts].map((store) => store.subscribe(reportChanges)),
    stores.onLoaded(reportChanges),
    channel.onSnapshot(() => {
      reportChanges();
      hasSnapshot = true;
    }),
    channel.onEvent((event) => {
      if (event.type === 'approval.resolved' && event.expiryReason) {
        dispatch({
          type: 'approvalExpired',
          approvalId: event.id,
          reason: event.expiryReason,
        });
      } else if (event.type === 'session.status' && !event.unread) {
        dispatch({ type: 'sessionRead', sessionId: event.sessionId });
      }
      reportChanges();
    }),
    outbox.onDelivered(({ spoken }, { isQueued }) => {
      if (spoken) dispatch({ type: 'spokenMessageDelivered', isQueued });
    }),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    dispatch({ type: 'hostRemoved', hostId: host.id });
  };
}
