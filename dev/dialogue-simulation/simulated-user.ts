import assert from 'node:assert/strict';
import {
  createAgentDisturbance,
  askQuestion,
  requestApproval,
  type Disturbance,
} from './disturbances.ts';
import type { UserSpeech } from './observations.ts';
import { finishWithLongReply } from './background-disturbances.ts';
import { createPicker, pickOne, type Scenario } from './scenario.ts';
import { say, sayAtOnce, waitForMicrophone, waitForSilence } from './user-actions.ts';
import {
  ANSWERS,
  definePhrase,
  REQUEST,
  RESPONSES,
  UTTERANCES,
  type SpeechFactory,
} from './utterances.ts';

const MAX_ACTION_COUNT = 20;
const RESPONSE_COUNT = 3;
const INTERRUPTION_INTERVAL_MS = 500;
const MAX_INTERRUPTION_WAIT_MS = 15_000;
/** Exceeds two ack timeouts, and an unanswered question's timeout. */
const SILENCE_DURATION_MS = 25_000;
const MAX_READ_EVERYTHING_COUNT = 200;

type Mode = NonNullable<UserSpeech['mode']>;

const MODES = {
  dictating: {
    phrase: 'start dictation',
    confirmation: 'Dictating.',
    exitPhrases: ['send that', 'cancel dictation'],
  },
  paused: { phrase: 'pause listening', confirmation: 'Paused.', exitPhrases: ['resume listening'] },
};

/** Speaks in a mode that the app has confirmed, and ends the mode by voice or by touch. */
async function useMode(
  scenario: Scenario,
  mode: Mode,
  pickUtterance: () => SpeechFactory,
): Promise<void> {
  const { random, clock, phone, presentedTexts } = scenario;
  const { phrase, confirmation, exitPhrases } = MODES[mode];

  function endModeByTouch(): void {
    const sessionIds = [...phone.host.stores.sessions.getState().keys()];
    if (mode === 'paused') phone.tap('listeningResumed');
    else phone.showSession(sessionIds.find((id) => id !== phone.getShownSessionId()) ?? null);
  }

  scenario.isPhoneUndisturbed = true;
  if (await waitForSilence(scenario, 4000, 3)) {
    const presentedCount = presentedTexts.length;
    await say(scenario, definePhrase(phrase)(scenario));
    if (presentedTexts.slice(presentedCount).some((text) => text.startsWith(confirmation))) {
      for (let count = random.getInteger(4); count > 0; count--) {
        const speech = pickOne(random, [pickUtterance(), pickUtterance(), REQUEST, ...ANSWERS])(
          scenario,
        );
        if (speech.meaning !== 'send that') await say(scenario, { ...speech, mode }, true);
      }
      await waitForMicrophone(scenario);
      const endsDuringSpeech = phone.microphone.isListening() && random.getBoolean(0.3);
      if (endsDuringSpeech) clock.setTimeout(endModeByTouch, 500);
      const createSpeech = endsDuringSpeech ? REQUEST : definePhrase(pickOne(random, exitPhrases));
      await say(scenario, { ...createSpeech(scenario), mode });
    }
    endModeByTouch();
  }
  scenario.isPhoneUndisturbed = false;
}

/** Answers what was said last or says anything at all, at times unclearly or too early. */
export async function holdConversation(scenario: Scenario): Promise<void> {
  const { random, clock, phone, presentedTexts } = scenario;
  const pickUtterance = createPicker(random, UTTERANCES);
  const uncertaintyProbability = pickOne(random, [0.03, 0.1, 0.25]);
  let lastSpeech = { text: '', presentedCount: 0 };

  /** Speaks into a readout, if the microphone is open during one before the wait is over. */
  async function interruptReadout(): Promise<void> {
    const { microphone } = phone;
    const session = scenario.companion.sessions.get(phone.getShownSessionId() ?? '');
    if (!session || !phone.getSettings().voiceInterruption) return;
    finishWithLongReply(scenario, session);
    // Speech during the gate's warm-up would count as echo.
    await clock.advance(pickOne(random, [0, 4000, 4000, 4000]));
    for (let waitMs = 0; waitMs < MAX_INTERRUPTION_WAIT_MS; waitMs += INTERRUPTION_INTERVAL_MS) {
      await clock.advance(INTERRUPTION_INTERVAL_MS);
      if (!microphone.isCapturing() || microphone.isListening() || random.getBoolean(0.4)) continue;
      const createSpeech = pickOne(random, [pickUtterance(), REQUEST, definePhrase('stop'), null]);
      await sayAtOnce(scenario, createSpeech?.(scenario) ?? null, true);
    }
  }

  async function speak(): Promise<void> {
    await waitForMicrophone(scenario);
    const lastText =
      presentedTexts.length > lastSpeech.presentedCount ? presentedTexts.at(-1) : lastSpeech.text;
    const responses = RESPONSES.find(([pattern]) => pattern.test(lastText ?? ''))?.[1];
    const createSpeech =
      responses && random.getBoolean(0.7) ? pickOne(random, responses) : pickUtterance();
    const intendedSpeech = createSpeech(scenario);
    const uncertaintyFactor = intendedSpeech.meaning === 'approve' ? 2 : 1;
    const speech = {
      ...intendedSpeech,
      isUncertain: random.getBoolean(uncertaintyProbability * uncertaintyFactor),
      isStartClipped: random.getBoolean(uncertaintyProbability / 2),
    };
    lastSpeech = { text: speech.text, presentedCount: presentedTexts.length };
    await say(scenario, speech, true);
  }

  /** Most guards apply only to a request that was heard to its end, which chance rarely allows. */
  async function respondToRequest(openRequest: Disturbance): Promise<void> {
    const session = scenario.companion.sessions.get(phone.getShownSessionId() ?? '');
    if (!session) return;
    const { approvals, questions } = session.records;
    if (approvals.length + questions.length === 0)
      createAgentDisturbance(openRequest)(scenario, session);
    for (let count = 0; count < RESPONSE_COUNT; count++) {
      await waitForSilence(scenario, 2000, 10);
      await speak();
    }
  }

  const pickAction = createPicker<() => Promise<void>>(random, [
    [60, speak],
    [6, () => respondToRequest(requestApproval)],
    [2, () => respondToRequest(askQuestion)],
    [2, () => say(scenario, null)],
    [10, interruptReadout],
    [2, () => clock.advance(SILENCE_DURATION_MS)],
    [1, () => useMode(scenario, 'dictating', pickUtterance)],
    [1, () => useMode(scenario, 'paused', pickUtterance)],
  ]);
  for (let count = 1 + random.getInteger(MAX_ACTION_COUNT); count > 0; count--) {
    await clock.advance(pickOne(random, [0, 100, 100, 1000, 4000]));
    if (phone.getShownSessionId() === null) showAnySession(scenario);
    // Only a dictation that begins after a request could be taken as the response to it.
    const followsRequest = /^(Option 3|Approve or)/.test(presentedTexts.at(-1) ?? '');
    if (followsRequest && random.getBoolean(0.15))
      await useMode(scenario, 'dictating', pickUtterance);
    else await pickAction()();
  }
}

export function showAnySession({ phone, random }: Scenario): void {
  phone.showSession(pickOne(random, [...phone.host.stores.sessions.getState().keys()]));
}

/** After the last disturbance, the app must become idle with no readout outstanding. */
export async function endConversation(scenario: Scenario): Promise<void> {
  const { random, link, phone, presentedTexts, observe } = scenario;
  if (phone.getShownSessionId() === null) showAnySession(scenario);
  // The first progress line is due in this period.
  scenario.clock.setTimeout(
    () => scenario.companion.sessions.get(phone.getShownSessionId() ?? '')?.endTurn('finished'),
    SILENCE_DURATION_MS - 1000 - random.getInteger(6000),
  );
  if (await waitForSilence(scenario, SILENCE_DURATION_MS, 1)) observe({ type: 'silenceElapsed' });
  link.setLatency();
  link.disconnect();
  link.connect('replay');
  // A deletion may have been in flight.
  if (phone.getShownSessionId() === null) showAnySession(scenario);
  assert(
    await waitForSilence(scenario, SILENCE_DURATION_MS, 200),
    'the app does not return to listening',
  );
  observe({ type: 'silenceElapsed' });

  const sessionId = phone.getShownSessionId();
  if (sessionId !== null && phone.hasSpokenOutput() && random.getBoolean(0.05)) {
    phone.setSynthesisFaults([]);
    const presentedCount = presentedTexts.length;
    for (let count = 0; count < MAX_READ_EVERYTHING_COUNT; count++) {
      await say(scenario, definePhrase('read everything')(scenario));
      await waitForSilence(scenario, 3000, 1000);
      if (presentedTexts.includes('There is nothing more to read.', presentedCount)) break;
    }
    observe({ type: 'everythingRead', sessionId });
  }
  observe({ type: 'runEnded' });
}
