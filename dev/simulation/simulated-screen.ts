import { subscribeToToolOutput, type Host, type ToolOutputState } from '@voice-coding/client';
import type { Dispose, Message, ServerEvent } from '@voice-coding/protocol';
import { getMilestoneId, type TurnMonitor } from './turn-monitor.ts';

/** What one app process displays. It checks the rules for streams and cached messages as they apply. */
export interface SimulatedScreen {
  /** By message id. */
  toolOutputs: Map<string, ToolOutputState | undefined>;
  isSessionOpen: (sessionId: string) => boolean;
  toggleSession: (sessionId: string) => void;
  expandToolCall: (message: Message) => void;
}

export function createSimulatedScreen(
  { channel, stores }: Host,
  { violations, milestonePositions }: TurnMonitor,
): SimulatedScreen {
  const toolOutputs: SimulatedScreen['toolOutputs'] = new Map();
  /** By `sessionId`. A closed session keeps its key. */
  const historyDisposers = new Map<string, Dispose | undefined>();

  /** The dialogue reads a session's messages as soon as its `turn.end` or request arrives. */
  function isCurrentOrUnsynchronized(sessionId: string, lastPosition: number): boolean {
    const { messages, isSynchronized } = stores.messages.getHistory(sessionId).store.getState();
    const detail = messages.find(({ position }) => position >= lastPosition)?.detail;
    return !isSynchronized || (detail?.kind === 'reply' ? detail.isComplete : detail !== undefined);
  }

  function checkEvent(event: ServerEvent): void {
    if (event.type === 'agent.message' || event.type === 'message.update') {
      if (!historyDisposers.has(event.sessionId))
        violations.push(`a device received the stream of unopened session ${event.sessionId}`);
    }
    const milestone = milestonePositions.get(getMilestoneId(event) ?? '');
    if (milestone && !isCurrentOrUnsynchronized(milestone.sessionId, milestone.position))
      violations.push(`${event.type} preceded message ${milestone.position} on a device`);
  }

  channel.onEvent(checkEvent);
  return {
    toolOutputs,
    isSessionOpen: (sessionId) => historyDisposers.get(sessionId) !== undefined,
    toggleSession(sessionId) {
      const closeHistory = historyDisposers.get(sessionId);
      closeHistory?.();
      historyDisposers.set(
        sessionId,
        closeHistory ? undefined : stores.messages.openHistory(sessionId),
      );
      if (stores.messages.getHistory(sessionId).store.getState().isSynchronized)
        violations.push(`session ${sessionId} is synchronized without a page`);
    },
    expandToolCall({ id: messageId, sessionId }) {
      if (toolOutputs.has(messageId)) return;
      toolOutputs.set(messageId, undefined);
      subscribeToToolOutput(channel, { sessionId, messageId }, (state) =>
        toolOutputs.set(messageId, state),
      );
    },
  };
}
