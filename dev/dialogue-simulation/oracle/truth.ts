import assert from 'node:assert/strict';
import { findSessionId } from '../content.ts';
import type { Observer, SystemProbe } from '../observations.ts';

/** `sessionId` is the session that the sentence names, or else the one that was shown at its start. */
type Claim = readonly [
  pattern: RegExp,
  isTrue: (system: SystemProbe, sessionId: string, sentence: string) => boolean,
];

function hasRequest(
  { stores }: SystemProbe,
  sessionId: string,
  kind: 'approvals' | 'questions',
): boolean {
  return (
    [...stores[kind].getState().values()].some((request) => request.sessionId === sessionId) &&
    stores.sessions.getState().has(sessionId)
  );
}

function getTurnState({ stores }: SystemProbe, sessionId: string): string | undefined {
  return stores.turns.getState().get(sessionId)?.state;
}

export function countHeldMessages({ stores }: SystemProbe, sessionId: string): number {
  return (
    stores.promptQueues
      .getState()
      .get(sessionId)
      ?.prompts.filter(({ isHeld }) => isHeld).length ?? 0
  );
}

const CLAIMS: readonly Claim[] = [
  [
    /is waiting for an approval|approval is still waiting/,
    (system, id) => hasRequest(system, id, 'approvals'),
  ],
  [/has a question|question is still waiting/, (system, id) => hasRequest(system, id, 'questions')],
  [/^Approve or reject/, (system, id) => hasRequest(system, id, 'approvals')],
  [
    /^Open the app to answer/,
    (system, id) =>
      !system.getDeviceState().isForeground &&
      (hasRequest(system, id, 'approvals') || hasRequest(system, id, 'questions')),
  ],
  [/^The agent has stopped/, (system, id) => getTurnState(system, id) === 'cancelled'],
  [/^Still working|is working:/, (system, id) => getTurnState(system, id) === 'running'],
  [/ is idle/, (system, id) => getTurnState(system, id) !== 'running'],
  [/has messages on hold/, (system, id) => countHeldMessages(system, id) > 0],
  [
    /^\d+ messages? on hold/,
    (system, id, sentence) => countHeldMessages(system, id) === parseInt(sentence),
  ],
  [
    /^I could not load/,
    ({ stores }, id) => !stores.messages.getHistory(id).store.getState().isSynchronized,
  ],
  [/^Lost the connection/, (system) => !system.isConnected()],
  [/^Connected to/, (system) => system.isConnected()],
  [/was not delivered/, (system) => system.countUndeliveredMessages() > 0],
  [
    /^Nothing needs you/,
    (system) =>
      [...system.stores.sessions.getState().keys()].every(
        (id) => !hasRequest(system, id, 'approvals') && !hasRequest(system, id, 'questions'),
      ),
  ],
];

/** Asserts that a sentence is true, by what the device knows, from its start to its end. */
export function monitorTruth(system: SystemProbe): Observer {
  const playedSentences = new Set<string>();
  /** "Repeat that" quotes, so it claims nothing. */
  let quotableSentences = new Set<string>();
  let shownSessionId = '';
  /** Set if the playing sentence was false at its start. One that is stopped at once makes no sound. */
  let falseSince = Infinity;
  /** How often each confirmation is due but has not been spoken. */
  const confirmationCounts = new Map([
    ['approved.', 0],
    ['rejected.', 0],
  ]);
  const discardedIds: string[] = [];
  let withdrawalCount = 0;

  function isSentenceTrue(sentence: string): boolean {
    const isTrue = CLAIMS.find(([pattern]) => pattern.test(sentence))?.[1];
    if (!isTrue || quotableSentences.has(sentence)) return true;
    return isTrue(system, findSessionId(sentence) ?? shownSessionId, sentence);
  }

  function countConfirmation(sentence: string, change: number): void {
    const count = confirmationCounts.get(sentence);
    if (count === undefined) return;
    assert(count + change >= 0, `"${sentence}" was said without an ack`);
    confirmationCounts.set(sentence, count + change);
  }

  return (observation) => {
    switch (observation.type) {
      case 'playbackStarted':
        shownSessionId = system.getShownSessionId() ?? '';
        falseSince = isSentenceTrue(observation.text) ? Infinity : system.now();
        playedSentences.add(observation.text);
        break;
      case 'playbackEnded':
        assert(system.now() <= falseSince, `"${observation.text}" was false at its start`);
        if (observation.result !== 'completed') break;
        assert(isSentenceTrue(observation.text), `"${observation.text}" is false`);
        countConfirmation(observation.text.toLowerCase(), -1);
        if (observation.text === 'Message withdrawn.') withdrawalCount++;
        break;
      case 'speechRecognized':
        if (observation.speech.meaning === 'repeat that')
          quotableSentences = new Set(playedSentences);
        break;
      case 'ackReceived':
        if (observation.commandType === 'approval.decide') {
          countConfirmation(`${(observation.result as { state?: string }).state}.`, 1);
        }
        break;
      case 'messageDiscarded':
        discardedIds.push(observation.messageId);
        break;
      case 'runEnded': {
        const withdrawnIds = discardedIds.filter((id) => !system.hasCompanionMessage(id));
        assert(
          withdrawalCount <= withdrawnIds.length,
          '"Message withdrawn." was said of a delivered message',
        );
        break;
      }
      default:
    }
  };
}
