import assert from 'node:assert/strict';
import { findSessionId } from '../content.ts';
import type { Observer, World } from '../observations.ts';

/** `sessionId` is the session that the sentence names, or else the one that was shown at its start. */
type Claim = readonly [
  pattern: RegExp,
  isTrue: (world: World, sessionId: string, sentence: string) => boolean,
];

function hasRequest(
  { stores }: World,
  sessionId: string,
  kind: 'approvals' | 'questions',
): boolean {
  return (
    [...stores[kind].getState().values()].some((request) => request.sessionId === sessionId) &&
    stores.sessions.getState().has(sessionId)
  );
}

function getTurnState({ stores }: World, sessionId: string): string | undefined {
  return stores.turns.getState().get(sessionId)?.state;
}

export function countHeldMessages({ stores }: World, sessionId: string): number {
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
    (world, id) => hasRequest(world, id, 'approvals'),
  ],
  [/has a question|question is still waiting/, (world, id) => hasRequest(world, id, 'questions')],
  [/^Approve or reject/, (world, id) => hasRequest(world, id, 'approvals')],
  [
    /^Open the app to answer/,
    (world, id) =>
      !world.getDeviceState().isForeground &&
      (hasRequest(world, id, 'approvals') || hasRequest(world, id, 'questions')),
  ],
  [/^The agent has stopped/, (world, id) => getTurnState(world, id) === 'cancelled'],
  [/^Still working|is working:/, (world, id) => getTurnState(world, id) === 'running'],
  [/ is idle/, (world, id) => getTurnState(world, id) !== 'running'],
  [/has messages on hold/, (world, id) => countHeldMessages(world, id) > 0],
  [
    /^\d+ messages? on hold/,
    (world, id, sentence) => countHeldMessages(world, id) === parseInt(sentence),
  ],
  [
    /^I could not load/,
    ({ stores }, id) => !stores.messages.getHistory(id).store.getState().isSynchronized,
  ],
  [/^Lost the connection/, (world) => !world.isConnected()],
  [/^Connected to/, (world) => world.isConnected()],
  [/was not delivered/, (world) => world.countUndeliveredMessages() > 0],
  [
    /^Nothing needs you/,
    (world) =>
      [...world.stores.sessions.getState().keys()].every(
        (id) => !hasRequest(world, id, 'approvals') && !hasRequest(world, id, 'questions'),
      ),
  ],
];

/** Invariant 4: a sentence is true, by what the device knows, from its start to its end. */
export function monitorTruth(world: World): Observer {
  const playedSentences = new Set<string>();
  /** "Repeat that" quotes, so it claims nothing. */
  let quotableSentences = new Set<string>();
  let shownSessionId = '';
  /** Set if the playing sentence was false at its start. One that is stopped at once makes no sound. */
  let falseSince = Infinity;
  /** How often each confirmation has been earned but not spoken. */
  const confirmationCounts = new Map([
    ['approved.', 0],
    ['rejected.', 0],
  ]);
  const discardedIds: string[] = [];
  let withdrawalCount = 0;

  function isSentenceTrue(sentence: string): boolean {
    const isTrue = CLAIMS.find(([pattern]) => pattern.test(sentence))?.[1];
    if (!isTrue || quotableSentences.has(sentence)) return true;
    return isTrue(world, findSessionId(sentence) ?? shownSessionId, sentence);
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
        shownSessionId = world.getShownSessionId() ?? '';
        falseSince = isSentenceTrue(observation.text) ? Infinity : world.now();
        playedSentences.add(observation.text);
        break;
      case 'playbackEnded':
        assert(world.now() <= falseSince, `"${observation.text}" was false at its start`);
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
        const withdrawnIds = discardedIds.filter((id) => !world.hasCompanionMessage(id));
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
