import { AGENT_PHRASES } from '../locales/en/dialogue/sessions.ts';
import { hasKey } from '../output/readout-queue.ts';
import { describeActivity } from '../readout/activity.ts';
import { isAudible } from './audio.ts';
import { getFocusedSession, isFocused } from './focus.ts';
import { findLatestTurn, hasRunningTurn, isConnected, type HostedSession } from './hosts.ts';
import { isAudioSuspended } from './microphone.ts';
import { queueReadout, removeReadouts } from './readout-actions.ts';
import { findNarration } from './replies.ts';
import { getRequestKind } from './session-summary.ts';
import type { Action, DialogueState, Reducer } from './state.ts';

const READOUT_KEY = 'progress';
const FIRST_INTERVAL_MS = 20_000;
const MAX_INTERVAL_MS = 300_000;

export type ProgressState =
  { name: 'idle' } | { name: 'working'; sessionId: string; startedAt: number; intervalMs: number };

/** Returns what the agent is doing, such as "reading parser.ts". */
export function getActivity(target: HostedSession, state: DialogueState): string {
  const { feed } = state.replies;
  const messages =
    feed.name === 'loaded' && isFocused(state, target.sessionId) ? feed.messages : [];
  const toolCall = messages.findLast(({ role }) => role === 'tool');
  const isCurrent = toolCall && toolCall.position >= (findLatestTurn(target)?.firstPosition ?? 0);
  return describeActivity(isCurrent ? toolCall : undefined);
}

export function getProgressDeadline({ progress, audio }: DialogueState): number {
  if (progress.name === 'idle' || isAudible(audio)) return Infinity;
  return Math.max(progress.startedAt, audio.drainedAt) + progress.intervalMs;
}

function findWorkingSession(state: DialogueState): HostedSession | null {
  const target = getFocusedSession(state);
  const isWorking =
    target && hasRunningTurn(target) && isConnected(target.host) && !getRequestKind(target);
  return isWorking && state.environment.isForeground && !isAudioSuspended(state) ? target : null;
}

/** The agent's own words say more than its latest tool call. */
function announceProgress(target: HostedSession, state: DialogueState): Action {
  if (findNarration(state.replies, target).length > 0) return { type: 'narrationRequested' };
  const parts = [AGENT_PHRASES.progress(getActivity(target, state))];
  return queueReadout({ kind: 'progress', key: READOUT_KEY, parts });
}

/** Says what the focused session's agent is doing after a silence, at doubling intervals. */
export const reduceProgress: Reducer<ProgressState> = (progress, event, state) => {
  const { now } = state;
  switch (event.type) {
    case 'stateSettled': {
      const sessionId = findWorkingSession(state)?.sessionId;
      if (sessionId === (progress.name === 'working' ? progress.sessionId : undefined))
        return [progress];
      return [
        sessionId === undefined
          ? { name: 'idle' }
          : { name: 'working', sessionId, startedAt: now, intervalMs: FIRST_INTERVAL_MS },
        removeReadouts(hasKey(READOUT_KEY)),
      ];
    }
    case 'deadlineReached': {
      const target = findWorkingSession(state);
      if (progress.name === 'idle' || !target || now < getProgressDeadline(state))
        return [progress];
      const intervalMs = Math.min(progress.intervalMs * 2, MAX_INTERVAL_MS);
      return [{ ...progress, startedAt: now, intervalMs }, announceProgress(target, state)];
    }
    default:
      return [progress];
  }
};
