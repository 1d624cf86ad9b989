import type { Message, QueuedPrompt, ServerEvent, Snapshot } from '@voice-coding/protocol';

/** Follows the companion's events and checks the rules for turns and held queues as they happen. */
export interface TurnMonitor {
  violations: string[];
  /** Messages that were held at some time, so that others may have overtaken them. */
  delayedIds: Set<string>;
  /** Messages of a cancelled turn, which the stop may have kept from the agent. */
  stoppedIds: Set<string>;
  /** For each message that was spoken during an approval, the id of that approval. */
  approvalIdsBySpeech: Map<string, string>;
  /** By `getMilestoneId`: the last message of the session at that event. */
  milestonePositions: Map<string, Pick<Message, 'sessionId' | 'position'>>;
  getQueue: (sessionId: string) => QueuedPrompt[];
  /** Call at each start of the companion. */
  applySnapshot: (snapshot: Snapshot) => void;
  applyEvent: (event: ServerEvent) => void;
  /** Call just before the companion receives `session.cancel`. */
  recordStop: (sessionId: string) => void;
  /** Call just before the companion receives `queue.resume`. */
  recordResume: (sessionId: string) => void;
  /** Permits the delivery of a held message during the synchronous `operation`. */
  allowDelivery: (messageId: string, operation: () => void) => void;
}

interface RunningTurn {
  id: string;
  messageIds: string[];
  isStopRequested: boolean;
  hasOpenReply: boolean;
}

/** Identifies an event that the messages before it must precede on every device. */
export function getMilestoneId(event: ServerEvent): string | undefined {
  if (event.type === 'turn.end') return event.turn.id;
  if (event.type === 'approval.request') return event.approval.id;
  return event.type === 'question.request' ? event.question.id : undefined;
}

export function createTurnMonitor(): TurnMonitor {
  const queues = new Map<string, QueuedPrompt[]>();
  const runningTurns = new Map<string, RunningTurn>();
  /** By `sessionId`. */
  const lastPositions = new Map<string, number>();
  const pendingApprovalIds = new Set<string>();
  /** Messages that must not be delivered until the user releases them. */
  const blockedIds = new Set<string>();
  const getQueue = (sessionId: string): QueuedPrompt[] => queues.get(sessionId) ?? [];

  function checkRule(isSatisfied: boolean, violation: string): void {
    if (!isSatisfied) monitor.violations.push(violation);
  }

  function setQueue(sessionId: string, prompts: QueuedPrompt[]): void {
    queues.set(sessionId, prompts);
    for (const { id, isHeld } of prompts) {
      if (!isHeld) continue;
      const isExpected = blockedIds.has(id) || monitor.approvalIdsBySpeech.has(id);
      checkRule(isExpected, `message ${id} is held without a cause`);
      monitor.delayedIds.add(id);
    }
  }

  function blockPrompts(prompts: QueuedPrompt[]): void {
    for (const { id } of prompts) blockedIds.add(id);
  }

  function applyTurnEnd({ sessionId, turn }: ServerEvent<'turn.end'>): void {
    const runningTurn = runningTurns.get(sessionId);
    runningTurns.delete(sessionId);
    checkRule(runningTurn?.id === turn.id, `turn ${turn.id} ended without a start`);
    checkRule(!runningTurn?.hasOpenReply, `turn ${turn.id} ended before its reply`);
    if (turn.state === 'failed') {
      blockPrompts(getQueue(sessionId));
      return;
    }
    const expectedState = runningTurn?.isStopRequested ? 'cancelled' : 'finished';
    checkRule(
      turn.state === expectedState,
      `turn ${turn.id} is ${turn.state}, not ${expectedState}`,
    );
    if (turn.state === 'cancelled')
      runningTurn?.messageIds.forEach((id) => monitor.stoppedIds.add(id));
  }

  function applyDelivery({ sessionId, message: { id } }: ServerEvent<'message.update'>): void {
    const approvalId = monitor.approvalIdsBySpeech.get(id) ?? '';
    checkRule(!blockedIds.has(id), `held message ${id} was delivered`);
    checkRule(!pendingApprovalIds.has(approvalId), `speech ${id} preceded its decision`);
    checkRule(runningTurns.has(sessionId), `message ${id} was delivered outside a turn`);
    runningTurns.get(sessionId)?.messageIds.push(id);
  }

  function recordPosition(event: ServerEvent): void {
    if (!('sessionId' in event)) return;
    const { sessionId } = event;
    const lastPosition = lastPositions.get(sessionId) ?? 0;
    const milestoneId = getMilestoneId(event);
    if (milestoneId)
      monitor.milestonePositions.set(milestoneId, { sessionId, position: lastPosition });
    if (event.type !== 'agent.message' && event.type !== 'message.update') return;
    const { position } = event.type === 'agent.message' ? event : event.message;
    lastPositions.set(sessionId, Math.max(position, lastPosition));
  }

  function applyEvent(event: ServerEvent): void {
    recordPosition(event);
    if (event.type === 'turn.start') {
      const { id } = event.turn;
      checkRule(!runningTurns.has(event.sessionId), `turn ${id} overlaps another`);
      runningTurns.set(event.sessionId, {
        id,
        messageIds: [],
        isStopRequested: false,
        hasOpenReply: false,
      });
    } else if (event.type === 'turn.end') {
      applyTurnEnd(event);
    } else if (event.type === 'prompt.queue') {
      setQueue(event.sessionId, event.prompts);
    } else if (event.type === 'agent.message') {
      const runningTurn = runningTurns.get(event.sessionId);
      if (runningTurn) runningTurn.hasOpenReply = !event.isComplete;
    } else if (event.type === 'message.update') {
      const { detail } = event.message;
      if (detail.kind === 'prompt' && !detail.isInterrupted) applyDelivery(event);
    } else if (event.type === 'approval.request') {
      pendingApprovalIds.add(event.approval.id);
    } else if (event.type === 'approval.resolved') {
      pendingApprovalIds.delete(event.id);
      if (event.state !== 'expired') return;
      blockPrompts(
        getQueue(event.sessionId).filter(
          ({ id }) => monitor.approvalIdsBySpeech.get(id) === event.id,
        ),
      );
    }
  }

  const monitor: TurnMonitor = {
    violations: [],
    delayedIds: new Set(),
    stoppedIds: new Set(),
    approvalIdsBySpeech: new Map(),
    milestonePositions: new Map(),
    getQueue,
    applyEvent,
    applySnapshot({ turns, promptQueues }) {
      for (const collection of [
        queues,
        runningTurns,
        lastPositions,
        pendingApprovalIds,
        blockedIds,
      ])
        collection.clear();
      for (const { id, state } of turns)
        checkRule(state !== 'running', `turn ${id} is running after a restart`);
      for (const { sessionId, prompts } of promptQueues) {
        blockPrompts(prompts);
        setQueue(sessionId, prompts);
      }
    },
    recordStop(sessionId) {
      const runningTurn = runningTurns.get(sessionId);
      if (!runningTurn) return;
      runningTurn.isStopRequested = true;
      blockPrompts(getQueue(sessionId));
    },
    recordResume: (sessionId) => getQueue(sessionId).forEach(({ id }) => blockedIds.delete(id)),
    allowDelivery(messageId, operation) {
      const wasBlocked = blockedIds.delete(messageId);
      operation();
      if (wasBlocked) blockedIds.add(messageId);
    },
  };
  return monitor;
}
