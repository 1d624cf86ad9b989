import { createQuestion, createReplySentence } from './content.ts';
import { createAgentDisturbance, requestApproval, type Disturbance } from './disturbances.ts';
import type { UserSpeech } from './observations.ts';
import { pickOne, type Scenario } from './scenario.ts';
import type { SynthesisFault } from './simulated-phone.ts';
import type { SimulatedSession } from './simulated-session.ts';
import { describeObservation } from './trace.ts';
import { say, waitForMicrophone, waitForSilence } from './user-actions.ts';
import { definePhrase, type SpeechFactory } from './utterances.ts';

/** Exceeds the continuation window, the wait for an unfinished sentence and a round trip. */
const OUTCOME_TIMEOUT_MS = 10_000;
const TRIGGER_DELAY_MS = 10;
/** At most speech rates, a listening interval divides a reply of this length. */
const LONG_REPLY_SENTENCE_COUNT = 20;

/** `session` was shown when the episode began. A `Disturbance` is a step too. */
export type EpisodeStep = (scenario: Scenario, session: SimulatedSession) => void | Promise<void>;

export const listenToEnd: EpisodeStep = async (scenario) => {
  await waitForSilence(scenario, 2000, 30);
};

export function waitFor(durationMs: number): EpisodeStep {
  return ({ clock }) => clock.advance(durationMs);
}

/** Speaks as soon as the microphone is open. A string is a phrase and its own meaning. */
export function speak(phrase: string | SpeechFactory, fields?: Partial<UserSpeech>): EpisodeStep {
  const createSpeech = typeof phrase === 'string' ? definePhrase(phrase) : phrase;
  return (scenario) => say(scenario, { ...createSpeech(scenario), ...fields });
}

export function speakUntilCutOff(
  createSpeech: SpeechFactory,
  mode?: UserSpeech['mode'],
): EpisodeStep {
  return async (scenario) => {
    const timing = { durationMs: 400, recognitionMs: 0, failsRecognition: true };
    await scenario.phone.microphone.say({ ...createSpeech(scenario), mode }, timing);
    await scenario.clock.advance(0);
  };
}

export function combineSteps(...steps: EpisodeStep[]): EpisodeStep {
  return async (scenario, session) => {
    for (const runStep of steps) await runStep(scenario, session);
  };
}

/** Runs `steps`, and applies `disturb` directly after their first trace line that matches `pattern`. */
export function disturbAfter(
  pattern: RegExp,
  disturb: Disturbance,
  ...steps: EpisodeStep[]
): EpisodeStep {
  return async (scenario, session) => {
    const unsubscribe = scenario.onObservation((observation) => {
      if (!pattern.test(describeObservation(observation) ?? '')) return;
      unsubscribe();
      scenario.clock.setTimeout(() => disturb(scenario, session), TRIGGER_DELAY_MS);
    });
    await combineSteps(...steps)(scenario, session);
    unsubscribe();
  };
}

/** Applies `disturb` to the session with `sessionId`, or by default to the first other one. */
export function applyToOtherSession(disturb: Disturbance, sessionId?: string): Disturbance {
  return (scenario, session) => {
    const otherSession = [...scenario.companion.sessions.values()].find(
      ({ id }) => id === (sessionId ?? id) && id !== session.id,
    );
    if (otherSession) disturb(scenario, otherSession);
  };
}

export function setSynthesisFaults(...faults: SynthesisFault[]): Disturbance {
  return ({ phone }) => phone.setSynthesisFaults([...faults]);
}

export const showSession: Disturbance = ({ phone }, { id }) => phone.showSession(id);
export const disconnect: Disturbance = ({ link }) => link.disconnect();
export const reconnect: Disturbance = ({ link, random }) =>
  link.connect(pickOne(random, ['replay', 'snapshot'] as const));
export const finishTurn: Disturbance = (_scenario, session) => session.endTurn('finished');

export function setLatency(latencyMs?: number): Disturbance {
  return ({ link }) => link.setLatency(latencyMs);
}

export function setReadouts(readouts: boolean): Disturbance {
  return ({ phone }) => phone.updateSettings({ readouts });
}

export const writeLongReply = createAgentDisturbance(({ companion }, session) => {
  const sentences = Array.from({ length: LONG_REPLY_SENTENCE_COUNT }, () =>
    createReplySentence(companion.createSerialNumber()),
  );
  session.streamReply(sentences.join(''), true);
});

export const expireApprovals: Disturbance = (_scenario, session) => {
  for (const approval of session.records.approvals) session.resolveApproval(approval, 'expired');
};

export const askOneField = createAgentDisturbance(({ companion }, session) =>
  session.askQuestion(createQuestion(session.id, companion.createSerialNumber(), 'options')),
);

export const playApprovalReadout = combineSteps(
  createAgentDisturbance(requestApproval),
  listenToEnd,
);
export const playQuestionReadout = combineSteps(askOneField, listenToEnd);

export const expectOutcome: EpisodeStep = async (scenario) => {
  await waitForMicrophone(scenario);
  await scenario.clock.advance(OUTCOME_TIMEOUT_MS);
  scenario.observe({ type: 'outcomeDue' });
};
