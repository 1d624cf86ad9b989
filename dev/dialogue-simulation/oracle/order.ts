import assert from 'node:assert/strict';
import { listReplySentenceIds } from '../content.ts';
import type { Observation, Observer, SystemProbe } from '../observations.ts';
import type { Listener } from './listener.ts';

const SKIPPING_MEANINGS = ['skip', 'stop', 'stop talking', 'read everything'];

/** Asserts that what the agent wrote just before a request is read before it, unless the user skips it. */
export function monitorOrder(system: SystemProbe, listener: Listener): Observer {
  const playedIds = new Set<string>();
  const skippedIds = new Set<string>();
  let wasLoadFailureSpoken = false;

  function skipsReplies(observation: Observation): boolean {
    if (observation.type === 'buttonPressed') return observation.button !== 'play';
    if (observation.type === 'tapped') return observation.tap.startsWith('stop');
    if (observation.type !== 'speechRecognized') return false;
    return [observation.speech.meaning, listener.getIntent()].some((meaning) =>
      SKIPPING_MEANINGS.includes(meaning ?? ''),
    );
  }

  return (observation) => {
    const isSilent = observation.type === 'deviceChanged' && !system.hasSpokenOutput();
    if (isSilent || skipsReplies(observation)) {
      for (const sessionId of system.stores.sessions.getState().keys()) {
        for (const id of system.listReplySentences(sessionId)) skippedIds.add(id);
      }
    }
    if (observation.type !== 'playbackStarted') return;
    const { text } = observation;
    for (const id of listReplySentenceIds(text)) playedIds.add(id);
    wasLoadFailureSpoken ||= text.startsWith('I could not load');
    if (!/^(Approve or reject|Which store)/.test(text)) return;

    const history = system.stores.messages.getHistory(system.getShownSessionId() ?? '');
    if (wasLoadFailureSpoken && !history.store.getState().isSynchronized) return;
    const requestId = listener.getRequest()?.id ?? '';
    const explanation = system.explanations.get(requestId) ?? [];
    // Skipping a reply also skips what is appended to it later.
    if (explanation.some((id) => skippedIds.has(id))) return;
    const unreadId = explanation.find((id) => !playedIds.has(id));
    assert(unreadId === undefined, `${requestId} was read before "${unreadId}", which explains it`);
  };
}
