import assert from 'node:assert/strict';
import type { Observer, SystemProbe } from '../observations.ts';
import type { Listener } from './listener.ts';
import { countHeldMessages } from './truth.ts';

/** Asserts that a stop is sent, nothing starts by itself after it, and the held messages are counted. */
export function monitorStops(system: SystemProbe, listener: Listener): Observer {
  /** The sessions that were stopped since the user last finished speaking. */
  const stoppedSessionIds = new Set<string>();
  /** The sessions whose held messages have not been counted aloud. Any input may skip that. */
  const uncountedSessionIds = new Set<string>();
  const heldCounts = new Map<string, number>();
  let stopRequestedAt = Infinity;
  let wasStopSentDuringSpeech = false;

  return (observation) => {
    assert(system.now() <= stopRequestedAt, '"stop the agent" sent no session.cancel');
    for (const sessionId of system.stores.promptQueues.getState().keys()) {
      const heldCount = countHeldMessages(system, sessionId);
      if (heldCount > (heldCounts.get(sessionId) ?? 0)) uncountedSessionIds.add(sessionId);
      if (heldCount === 0 || !system.hasSpokenOutput()) uncountedSessionIds.delete(sessionId);
      heldCounts.set(sessionId, heldCount);
    }
    const shownSessionId = system.getShownSessionId() ?? '';
    switch (observation.type) {
      case 'speechRecognized':
        stoppedSessionIds.clear();
        uncountedSessionIds.delete(shownSessionId);
        if (
          !wasStopSentDuringSpeech &&
          listener.getIntent() === 'stop the agent' &&
          system.getSettings().voiceCommands &&
          listener.getContext()?.sessionId === shownSessionId &&
          observation.speech.meaning !== 'yes'
        ) {
          stopRequestedAt = system.now();
        }
        break;
      case 'speechStarted':
        wasStopSentDuringSpeech = false;
        // A quick reply is sent before the utterance ends.
        stoppedSessionIds.clear();
        break;
      case 'tapped':
        uncountedSessionIds.delete(shownSessionId);
        break;
      case 'commandSent':
        if (observation.commandType !== 'session.cancel' || observation.input.turnId !== undefined)
          break;
        stopRequestedAt = Infinity;
        wasStopSentDuringSpeech = true;
        if (listener.getContext()?.isRecognized) stoppedSessionIds.add(observation.input.sessionId);
        break;
      case 'messageSubmitted':
        uncountedSessionIds.delete(shownSessionId);
        assert(
          !stoppedSessionIds.has(observation.sessionId),
          `"${observation.text}" was sent after a stop`,
        );
        break;
      case 'playbackStarted':
        if (/^\d+ messages? on hold/.test(observation.text))
          uncountedSessionIds.delete(shownSessionId);
        break;
      case 'silenceElapsed':
        assert(
          !uncountedSessionIds.has(shownSessionId),
          `the held messages of ${shownSessionId} were not counted`,
        );
        break;
      default:
    }
  };
}
