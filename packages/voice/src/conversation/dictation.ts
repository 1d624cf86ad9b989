import type { Dispose } from '@voice-coding/protocol';
import type { Utterance } from '../input/listener-types.ts';
import type { ConversationContext } from './conversation-context.ts';
import { findOldestItem, hasActiveTurn, type HostedSession } from './hosted-session.ts';

const CONTINUATION_WINDOW_MS = 2000;
const MAX_WAITING_UTTERANCE_COUNT = 3;
const QUEUE_LIMIT_TEXT =
  'Three messages are waiting, so further speech goes to the draft. Say "send that" to send it.';

/** Both functions return false if the text went to the draft instead. */
export interface Dictation {
  sendUtterance: (target: HostedSession, utterance: Utterance) => boolean;
  /** Ignores `MAX_WAITING_UTTERANCE_COUNT`. */
  sendText: (target: HostedSession, text: string) => boolean;
}

export function getDraft({ host, session }: HostedSession): string {
  return host.drafts.texts.getState().get(session.id) ?? '';
}

function countWaitingUtterances({ host, session }: HostedSession): number {
  if (!hasActiveTurn(session)) return 0;
  const queuedPrompts = host.stores.promptQueues.getState().get(session.id)?.prompts ?? [];
  const entries = host.outbox.entries.getState().filter((entry) => entry.sessionId === session.id);
  return [...queuedPrompts, ...entries].filter((message) => message.spoken).length;
}

export function appendToDraft(target: HostedSession, text: string): void {
  const draft = getDraft(target);
  const separator = /\S/.test(draft.slice(-1)) ? ' ' : '';
  target.host.drafts.setDraft(target.session.id, draft + separator + text);
}

export function startDictation(context: ConversationContext): Dictation {
  const { clock, player } = context;
  let lastUtterance = { sessionId: '', endedAt: -Infinity };
  /** Why the latest text went to the draft. Each reason is spoken once until a message is sent. */
  let announcedRefusal: string | null = null;
  let cancelEarcon: Dispose | undefined;

  function hasPlayedAudioSince(time: number): boolean {
    return player.output.getLastAudibleTime() > time;
  }

  /** An earcon mutes the microphone, so it waits until no continuation can begin. */
  function scheduleEarcon(soundName: 'sent' | 'queued'): void {
    const scheduledAt = clock.now();
    const delayMs = Math.max(0, lastUtterance.endedAt + CONTINUATION_WINDOW_MS - scheduledAt);
    cancelEarcon?.();
    cancelEarcon = clock.setTimeout(() => {
      if (soundName === 'sent' && hasPlayedAudioSince(scheduledAt)) return;
      player.enqueue({ id: 'delivery', priority: 'feedback', parts: [{ soundName }] });
    }, delayMs);
  }

  function refuseText(target: HostedSession, text: string, refusal: string): void {
    appendToDraft(target, text);
    if (refusal !== announcedRefusal) context.sayFeedback({ soundName: 'failed' }, refusal);
    announcedRefusal = refusal;
  }

  function sendText(target: HostedSession, text: string, isContinuation = false): boolean {
    const { host, session } = target;
    const refusal = context.sendMessage(host.id, {
      sessionId: session.id,
      text,
      spoken: true,
      isContinuation,
      pendingApprovalId: findOldestItem(host.stores.approvals, session.id)?.id,
    });
    if (refusal !== null) {
      refuseText(target, text, refusal);
      return false;
    }
    announcedRefusal = null;
    player.remove(({ id }) => id === 'delivery');
    if (host.connection.getState().status !== 'connected') scheduleEarcon('queued');
    return true;
  }

  context.observeHosts((host) => [
    host.outbox.onDelivered((entry, { isQueued }) => {
      if (entry.spoken) scheduleEarcon(isQueued ? 'queued' : 'sent');
    }),
  ]);
  context.onDispose(() => cancelEarcon?.());

  return {
    sendText,
    sendUtterance(target, { transcript, startedAt, endedAt }) {
      const isContinuation =
        lastUtterance.sessionId === target.session.id &&
        startedAt - lastUtterance.endedAt <= CONTINUATION_WINDOW_MS &&
        !hasPlayedAudioSince(lastUtterance.endedAt);
      lastUtterance = { sessionId: target.session.id, endedAt };
      if (countWaitingUtterances(target) < MAX_WAITING_UTTERANCE_COUNT) {
        return sendText(target, transcript, isContinuation);
      }
      refuseText(target, transcript, QUEUE_LIMIT_TEXT);
      return false;
    },
  };
}
