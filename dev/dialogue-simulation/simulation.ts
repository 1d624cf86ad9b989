import assert from 'node:assert/strict';
import { createEmitter } from '@voice-coding/protocol';
import { createSeededRandom } from '../simulation/seeded-random.ts';
import { createVirtualClock } from '../simulation/virtual-clock.ts';
import { listReplySentenceIds } from './content.ts';
import { startDisturbances } from './disturbance-schedule.ts';
import { runClosingEpisode, runOpeningEpisode } from './episodes.ts';
import type { Observation, Observer, SystemProbe } from './observations.ts';
import { createOracle } from './oracle/oracle.ts';
import type { Scenario } from './scenario.ts';
import { createSimulatedCompanion } from './simulated-companion.ts';
import { createSimulatedLink } from './simulated-link.ts';
import { startSimulatedPhone } from './simulated-phone.ts';
import { endConversation, holdConversation, showAnySession } from './simulated-user.ts';
import type { TraceEntry } from './trace.ts';

/** Far above any run, so that a timer loop fails instead of hanging. */
const MAX_STEP_COUNT = 30_000;
/** The sessions that a partial snapshot omits take one round trip. */
const SESSION_LOAD_DURATION_MS = 100;
const CLOSING_EPISODE_PROBABILITY = 0.15;

interface RunResult {
  /** Ends at the failure, if there is one. */
  trace: TraceEntry[];
  failure: Error | null;
}

/** Called from a microtask, the callback runs only once the microtask queue is empty. */
function flushMicrotasks(): Promise<void> {
  return new Promise((resolve) => process.nextTick(resolve));
}

function createSystemProbe({ clock, companion, link, phone, explanations }: Scenario): SystemProbe {
  const { host, getSettings, hasSpokenOutput, getDeviceState, getShownSessionId } = phone;
  return {
    now: clock.now,
    stores: host.stores,
    isConnected: link.isConnected,
    getSettings,
    hasSpokenOutput,
    getDeviceState,
    getShownSessionId,
    explanations,
    getDraft: (sessionId) => host.drafts.texts.getState().get(sessionId) ?? '',
    countUndeliveredMessages: () =>
      host.outbox.entries.getState().filter(({ state }) => state === 'notDelivered').length,
    listReplySentences: (sessionId) =>
      companion.sessions
        .get(sessionId)
        ?.records.messages.flatMap(({ text }) => listReplySentenceIds(text)) ?? [],
    listFinalReplySentences(sessionId) {
      const { turn, messages = [] } = companion.sessions.get(sessionId)?.records ?? {};
      if (!turn || turn.state === 'running' || turn.state === 'cancelled') return [];
      const reply = messages.slice(turn.firstPosition).findLast(({ role }) => role === 'agent');
      return listReplySentenceIds(reply?.text ?? '');
    },
    hasCompanionMessage: (messageId) =>
      [...companion.sessions.values()].some(({ records }) =>
        [...records.messages, ...records.prompts].some(({ id }) => id === messageId),
      ),
  };
}

/** Runs one conversation. The same `seed` gives the same trace. */
export async function runDialogueSimulation(seed: number): Promise<RunResult> {
  const random = createSeededRandom(seed);
  let stepCount = 0;
  const clock = createVirtualClock(() => {
    assert(++stepCount < MAX_STEP_COUNT, `the run exceeds ${MAX_STEP_COUNT} steps of the clock`);
    return flushMicrotasks();
  });
  const startTime = clock.now();
  const result: RunResult = { trace: [], failure: null };
  const presentedTexts: string[] = [];
  const observations = createEmitter<[Observation]>();

  // A violation is stored, since the dialogue would treat an exception as an engine failure.
  const observe: Observer = (observation) => {
    if (observation.type === 'playbackStarted') presentedTexts.push(observation.text);
    if (observation.type === 'screenRead') {
      presentedTexts.push(
        observation.question || (observation.requestId ? 'Approve or reject' : ''),
      );
    }
    observations.emit(observation);
    if (result.failure) return;
    result.trace.push({ elapsedMs: clock.now() - startTime, observation });
    try {
      checkObservation(observation);
    } catch (error) {
      result.failure = error as Error;
    }
  };
  const companion = createSimulatedCompanion(clock, random);
  const link = createSimulatedLink(companion, clock, observe);
  const phone = startSimulatedPhone(link, clock, random, observe);
  const scenario: Scenario = {
    random,
    clock,
    observe,
    onObservation: observations.subscribe,
    companion,
    link,
    phone,
    presentedTexts,
    explanations: new Map(),
    isPhoneUndisturbed: false,
  };
  const checkObservation = createOracle(createSystemProbe(scenario));

  try {
    await flushMicrotasks();
    link.connect('snapshot');
    await clock.advance(SESSION_LOAD_DURATION_MS);
    showAnySession(scenario);
    await runOpeningEpisode(scenario, seed);
    const stopDisturbances = startDisturbances(scenario);
    await holdConversation(scenario);
    stopDisturbances();
    if (random.getBoolean(CLOSING_EPISODE_PROBABILITY)) await runClosingEpisode(scenario, seed);
    await endConversation(scenario);
  } catch (error) {
    result.failure ??= error as Error;
  }
  return result;
}
