import { LISTENING_PHRASES } from '../locales/en/dialogue/listening.ts';
import { MESSAGE_PHRASES } from '../locales/en/dialogue/messages.ts';
import { getReadoutSentences } from '../readout/markdown/sentence-stream.ts';
import type { CommandHandlers } from './commands.ts';
import { sendText } from './delivery.ts';
import { replaceDraft, sendCommand } from './effects.ts';
import { isFocused } from './focus.ts';
import {
  findLatestTurn,
  findSession,
  getDraft,
  listUnsentMessages,
  type HostedSession,
} from './hosts.ts';
import { sayAnswer, sayFeedback } from './readout-actions.ts';
import type { Action } from './state.ts';

/** Covers the tool calls between a turn's prompt and the messages that steered it. */
const SEARCHED_MESSAGE_COUNT = 200;

/** Resends the prompts of the latest turn, if that failed or was interrupted. */
function retryLatestTurn(target: HostedSession): Action {
  const { hostId, sessionId } = target;
  const firstPosition = findLatestTurn(target)?.firstPosition;
  const beforePosition =
    firstPosition === undefined ? undefined : firstPosition + SEARCHED_MESSAGE_COUNT;
  const input = {
    sessionId,
    beforePosition,
    limit: SEARCHED_MESSAGE_COUNT,
    omit: 'toolOutput',
  } as const;
  return sendCommand(hostId, 'message.list', input, ({ messages }) => {
    const prompts = messages.filter(({ role }) => role === 'user');
    const minPosition = Math.min(firstPosition ?? Infinity, prompts.at(-1)?.position ?? 0);
    const interruptedPrompts = prompts.filter(
      ({ position, detail }) =>
        position >= minPosition && detail.kind === 'prompt' && detail.isInterrupted,
    );
    if (interruptedPrompts.length === 0) return [sayFeedback(MESSAGE_PHRASES.nothingToResend)];
    return interruptedPrompts.map(({ id: messageId }, index) =>
      sendCommand(hostId, 'prompt.retry', { sessionId, messageId }, () =>
        index === 0 ? [sayFeedback(MESSAGE_PHRASES.resending)] : [],
      ),
    );
  });
}

export const MESSAGE_COMMANDS = {
  readBack(target, { dictation, lastUtterance }) {
    const text = dictation.name === 'dictating' ? getDraft(target) : lastUtterance.text;
    if (!text) return [sayFeedback(MESSAGE_PHRASES.nothingHeard)];
    return [sayAnswer(target, getReadoutSentences(MESSAGE_PHRASES.heard(text)))];
  },
  send(target, { hosts, dictation, lastUtterance: { text, session, isUnsent } }, { argument }) {
    const draft = `${getDraft(target).trim()} ${argument}`.trim();
    if (draft !== '') {
      return [{ type: 'dictationEnded' }, replaceDraft(target, ''), sendText(target, draft)];
    }
    const previousTarget =
      isUnsent && dictation.name !== 'dictating' ? findSession(hosts, session) : null;
    return [
      previousTarget && text
        ? sendText(previousTarget, text)
        : sayFeedback(MESSAGE_PHRASES.nothingToSend),
    ];
  },
  retry(target) {
    const { hostId } = target;
    const retries = listUnsentMessages(target)
      .filter(({ state }) => state === 'notDelivered')
      .map(({ id }): Action => ({ effect: 'retryMessage', hostId, messageId: id }));
    return retries.length > 0
      ? [...retries, sayFeedback(MESSAGE_PHRASES.resending)]
      : [retryLatestTurn(target)];
  },
  startDictation: (target, state) =>
    isFocused(state, target.sessionId)
      ? [{ type: 'dictationStarted', target }, sayFeedback(LISTENING_PHRASES.dictationStarted)]
      : [sayFeedback(LISTENING_PHRASES.notDictating)],
  cancelDictation(target, { dictation }) {
    if (dictation.name !== 'dictating') return [sayFeedback(LISTENING_PHRASES.notDictating)];
    return [
      { type: 'dictationEnded' },
      replaceDraft(target, dictation.initialDraft),
      sayFeedback(LISTENING_PHRASES.dictationCancelled),
    ];
  },
} satisfies CommandHandlers;
